import {createTable, INSTANT, partOf, type Migration} from './ddl';

export const moderation: Migration = async schema => {
  await createTable(
    schema,
    'blocks',
    {userId: partOf('users'), blockedUserId: partOf('users')},
    {primary: ['userId', 'blockedUserId'], indexes: [['blockedUserId']]},
  );
  await createTable(
    schema,
    'messageReports',
    {
      messageId: partOf('messages'),
      userId: partOf('users'),
      reportedAt: INSTANT,
    },
    {primary: ['messageId', 'userId'], indexes: [['userId']]},
  );
};
