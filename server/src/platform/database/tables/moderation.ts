export interface ModerationTables {
  blocks: {userId: string; blockedUserId: string};
  messageReports: {messageId: string; userId: string; reportedAt: number};
}
