import {
  createTable,
  ID,
  INSTANT,
  INTEGER,
  outliving,
  partOf,
  TEXT,
  ZERO,
  type Migration,
} from './ddl';

export const classes: Migration = async schema => {
  const details = {
    id: ID,
    tribeId: partOf('tribes'),
    discipline: TEXT,
    room: TEXT,
    durationMin: INTEGER,
    capacity: INTEGER,
  };
  await createTable(
    schema,
    'classSeries',
    {
      ...details,
      firstLocalStart: TEXT,
      nextOccurrence: INTEGER,
      nextStartsAt: 'bigint',
    },
    {indexes: [['tribeId'], ['nextStartsAt']]},
  );
  await createTable(
    schema,
    'classes',
    {
      ...details,
      seriesId: outliving('classSeries'),
      occurrence: INTEGER,
      startsAt: INSTANT,
      cancelledAt: 'bigint',
      revision: ZERO,
      booked: ZERO,
      waiting: ZERO,
      checkedIn: ZERO,
      corrections: ZERO,
    },
    {
      unique: [['seriesId', 'occurrence']],
      indexes: [['tribeId', 'startsAt', 'id']],
    },
  );
  await createTable(
    schema,
    'bookings',
    {
      classId: partOf('classes'),
      userId: partOf('users'),
      startsAt: INSTANT,
      status: TEXT,
      isStaff: INTEGER,
      turn: INTEGER,
      createdAt: INSTANT,
    },
    {primary: ['classId', 'userId'], indexes: [['userId', 'startsAt']]},
  );
  await createTable(
    schema,
    'checkIns',
    {
      id: TEXT,
      userId: partOf('users'),
      classId: outliving('classes'),
      tribeId: outliving('tribes'),
      at: INSTANT,
      receivedAt: INSTANT,
      source: TEXT,
      startsAt: INSTANT,
      week: TEXT,
      date: TEXT,
      discipline: TEXT,
      isStaff: INTEGER,
      walkIn: INTEGER,
      unconfirmed: INTEGER,
      photosSeen: ZERO,
      reaction: 'text',
    },
    {
      unique: [['classId', 'userId']],
      indexes: [
        ['userId', 'date'],
        ['tribeId', 'userId', 'startsAt'],
      ],
    },
  );
  await createTable(
    schema,
    'attendanceChanges',
    {
      classId: partOf('classes'),
      id: TEXT,
      userId: partOf('users'),
      action: TEXT,
      reason: TEXT,
      byUserId: outliving('users'),
      at: INSTANT,
      turn: INTEGER,
    },
    {primary: ['classId', 'userId', 'id'], indexes: [['userId'], ['byUserId']]},
  );
};
