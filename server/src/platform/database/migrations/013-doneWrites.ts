import {createTable, ID, INSTANT, partOf, TEXT, type Migration} from './ddl';

export const doneWrites: Migration = schema =>
  createTable(
    schema,
    'doneWrites',
    {
      id: ID,
      userId: partOf('users'),
      request: TEXT,
      bodyHash: TEXT,
      answer: 'text',
      doneAt: INSTANT,
    },
    {indexes: [['userId'], ['doneAt']]},
  );
