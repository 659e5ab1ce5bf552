import type {Reader} from '../../platform/database/queryRunner';

/** Whether the membership was active at that instant, now or in an earlier spell. */
export async function wasMemberAt(
  {db}: Reader,
  {id, joinedAt}: {id: string; joinedAt: number | null},
  at: number,
): Promise<boolean> {
  if (joinedAt !== null && at >= joinedAt) return true;
  const spell = await db
    .selectFrom('pastMemberships')
    .select('leftAt')
    .where('membershipId', '=', id)
    .where('joinedAt', '<=', at)
    .where('leftAt', '>', at)
    .executeTakeFirst();
  return spell !== undefined;
}
