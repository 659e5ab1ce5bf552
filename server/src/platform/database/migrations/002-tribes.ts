import {
  createTable,
  ID,
  INSTANT,
  maybePartOf,
  outliving,
  partOf,
  TEXT,
  ZERO,
  type Migration,
} from './ddl';

export const tribes: Migration = async schema => {
  await createTable(
    schema,
    'tribes',
    {
      id: ID,
      ownerId: `${TEXT} references users`,
      name: TEXT,
      disciplines: TEXT,
      timezone: TEXT,
      inviteCode: TEXT,
      createdAt: INSTANT,
    },
    {unique: [['inviteCode']], indexes: [['ownerId', 'createdAt']]},
  );
  await createTable(
    schema,
    'memberships',
    {
      id: ID,
      tribeId: partOf('tribes'),
      userId: partOf('users'),
      role: TEXT,
      status: TEXT,
      permissions: TEXT,
      requestedAt: INSTANT,
      joinedAt: 'bigint',
      referredBy: outliving('users'),
    },
    {
      unique: [['userId', 'tribeId']],
      indexes: [['tribeId', 'status'], ['referredBy']],
    },
  );
  await createTable(
    schema,
    'pastMemberships',
    {membershipId: partOf('memberships'), joinedAt: INSTANT, leftAt: INSTANT},
    {indexes: [['membershipId']]},
  );
  await createTable(
    schema,
    'staffInvites',
    {
      id: ID,
      tribeId: partOf('tribes'),
      code: TEXT,
      permissions: TEXT,
      expiresAt: INSTANT,
    },
    {unique: [['code']], indexes: [['tribeId']]},
  );
  await createTable(
    schema,
    'notices',
    {
      id: ID,
      userId: partOf('users'),
      tribeId: maybePartOf('tribes'),
      aboutUserId: maybePartOf('users'),
      kind: TEXT,
      params: TEXT,
      subject: 'text',
      createdAt: INSTANT,
      delivered: ZERO,
      read: ZERO,
    },
    {
      indexes: [
        ['userId', 'createdAt'],
        ['tribeId'],
        ['aboutUserId'],
        ['createdAt'],
      ],
    },
  );
};
