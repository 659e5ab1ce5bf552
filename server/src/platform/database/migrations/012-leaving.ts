import {createTable, INSTANT, partOf, type Migration} from './ddl';

export const leaving: Migration = schema =>
  createTable(
    schema,
    'transfers',
    {tribeId: partOf('tribes'), userId: partOf('users'), joinedAt: INSTANT},
    {primary: ['tribeId'], indexes: [['userId']]},
  );
