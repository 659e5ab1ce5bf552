import {
  createTable,
  ID,
  INSTANT,
  INTEGER,
  outliving,
  partOf,
  TEXT,
  type Migration,
} from './ddl';

export const photos: Migration = schema =>
  createTable(
    schema,
    'photos',
    {
      id: ID,
      tribeId: partOf('tribes'),
      classId: partOf('classes'),
      postedBy: partOf('users'),
      storagePath: TEXT,
      width: INTEGER,
      height: INTEGER,
      postedAt: 'bigint',
      expiresAt: INSTANT,
      reportedAt: 'bigint',
      reportedBy: outliving('users'),
    },
    {
      indexes: [
        ['tribeId'],
        ['classId'],
        ['postedBy'],
        ['reportedBy'],
        ['expiresAt'],
      ],
    },
  );
