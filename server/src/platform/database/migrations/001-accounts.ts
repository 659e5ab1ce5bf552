import {
  createTable,
  ID,
  INSTANT,
  INTEGER,
  maybePartOf,
  partOf,
  TEXT,
  ZERO,
  type Migration,
} from './ddl';

export const accounts: Migration = async schema => {
  await createTable(
    schema,
    'users',
    {
      id: ID,
      email: TEXT,
      emailConfirmed: ZERO,
      passwordHash: 'text',
      name: TEXT,
      searchName: TEXT,
      birthday: 'text',
      avatarId: 'text',
      weeklyGoal: INTEGER,
      signUpZone: TEXT,
      firstTribeZone: 'text',
      prefersNoPhotos: ZERO,
      celebrated: `${INTEGER} default 1`,
      proUntil: `${INSTANT} default 0`,
      eliteUntil: `${INSTANT} default 0`,
      createdAt: INSTANT,
    },
    {unique: [['email']]},
  );
  await createTable(
    schema,
    'sessions',
    {
      tokenHash: TEXT,
      userId: partOf('users'),
      lastUsedAt: INSTANT,
      mayResetUntil: INSTANT,
    },
    {primary: ['tokenHash'], indexes: [['userId'], ['lastUsedAt']]},
  );
  await createTable(
    schema,
    'mailedLinks',
    {tokenHash: ID, email: TEXT, purpose: TEXT, expiresAt: INSTANT},
    {indexes: [['email'], ['expiresAt']]},
  );
  await createTable(
    schema,
    'privateLinks',
    {token: ID, userId: partOf('users'), kind: TEXT},
    {unique: [['userId', 'kind']]},
  );
  await createTable(
    schema,
    'throttles',
    {key: ID, count: INTEGER, resetsAt: INSTANT},
    {indexes: [['resetsAt']]},
  );
  await createTable(
    schema,
    'mails',
    {
      id: ID,
      userId: maybePartOf('users'),
      recipient: TEXT,
      subject: TEXT,
      body: TEXT,
      attempts: ZERO,
      nextAttemptAt: INSTANT,
      expiresAt: INSTANT,
    },
    {indexes: [['nextAttemptAt'], ['userId']]},
  );
};
