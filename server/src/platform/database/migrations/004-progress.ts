import {
  createTable,
  ID,
  INSTANT,
  INTEGER,
  partOf,
  TEXT,
  type Migration,
} from './ddl';

export const progress: Migration = async schema => {
  const userId = partOf('users');
  await createTable(
    schema,
    'workouts',
    {
      id: ID,
      userId,
      date: TEXT,
      week: TEXT,
      discipline: TEXT,
      durationMin: INTEGER,
      receivedAt: INSTANT,
    },
    {indexes: [['userId', 'date']]},
  );
  await createTable(
    schema,
    'deletedWorkouts',
    {userId, id: TEXT},
    {primary: ['userId', 'id']},
  );
  await createTable(
    schema,
    'weeklyGoals',
    {userId, fromWeek: TEXT, goal: INTEGER},
    {primary: ['userId', 'fromWeek']},
  );
  await createTable(
    schema,
    'weekTotals',
    {
      userId,
      week: TEXT,
      run: INTEGER,
      best: INTEGER,
      classes: INTEGER,
      countedAt: INSTANT,
    },
    {primary: ['userId', 'week']},
  );
  await createTable(
    schema,
    'userTrophies',
    {userId, code: TEXT, unlockedAt: INSTANT},
    {primary: ['userId', 'code']},
  );
};
