import {createTable, ID, INSTANT, partOf, TEXT, type Migration} from './ddl';

export const mixes: Migration = schema =>
  createTable(
    schema,
    'mixes',
    {
      id: ID,
      tribeId: partOf('tribes'),
      title: TEXT,
      playlistUrl: 'text',
      tracks: TEXT,
      createdAt: INSTANT,
    },
    {indexes: [['tribeId', 'createdAt', 'id']]},
  );
