import {
  createTable,
  ID,
  INSTANT,
  INTEGER,
  maybePartOf,
  outliving,
  partOf,
  TEXT,
  ZERO,
  type Migration,
} from './ddl';

export const community: Migration = async schema => {
  await createTable(
    schema,
    'polls',
    {
      id: ID,
      tribeId: partOf('tribes'),
      question: TEXT,
      options: TEXT,
      closesAt: INSTANT,
    },
    {indexes: [['tribeId', 'closesAt', 'id']]},
  );
  await createTable(
    schema,
    'votes',
    {pollId: partOf('polls'), userId: partOf('users'), optionIndex: INTEGER},
    {primary: ['pollId', 'userId'], indexes: [['userId']]},
  );
  await createTable(
    schema,
    'posts',
    {
      id: ID,
      tribeId: partOf('tribes'),
      shownAt: INSTANT,
      occasion: TEXT,
      celebration: 'text',
      userId: maybePartOf('users'),
      detail: 'text',
      pollId: maybePartOf('polls'),
      mixId: maybePartOf('mixes'),
    },
    {
      unique: [['tribeId', 'occasion']],
      indexes: [
        ['tribeId', 'shownAt', 'id'],
        ['userId'],
        ['pollId'],
        ['mixId'],
      ],
    },
  );
  await createTable(
    schema,
    'messages',
    {
      id: ID,
      tribeId: partOf('tribes'),
      fromUserId: partOf('users'),
      toUserId: maybePartOf('users'),
      requestId: outliving('messages'),
      answered: ZERO,
      body: TEXT,
      sentAt: INSTANT,
    },
    {
      indexes: [
        ['tribeId', 'toUserId', 'sentAt'],
        ['fromUserId', 'sentAt'],
        ['toUserId', 'sentAt'],
        ['requestId'],
      ],
    },
  );
  await createTable(
    schema,
    'mornings',
    {tribeId: partOf('tribes'), lastDate: TEXT, nextAt: INSTANT},
    {primary: ['tribeId']},
  );
};
