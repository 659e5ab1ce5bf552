import {createTable, INSTANT, partOf, ZERO, type Migration} from './ddl';

export const publicProfile: Migration = schema =>
  createTable(
    schema,
    'publicProfiles',
    {
      userId: partOf('users'),
      enabled: ZERO,
      showStreak: ZERO,
      showTrophies: ZERO,
      showMonthly: ZERO,
      showAvatar: ZERO,
      sharedAt: INSTANT,
    },
    {primary: ['userId']},
  );
