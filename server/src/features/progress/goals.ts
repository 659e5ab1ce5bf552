import {addWeeks} from '@group-fitness/domain/dates';
import {FIRST_WEEK, weekAt} from '@group-fitness/domain/streak';
import type {Caller} from '../../platform/access/caller';
import type {Transaction} from '../../platform/database/transaction';
import {recountFrom} from './recount';

/** The goal chosen at sign-up, which applies at once. */
export async function startGoal(
  tx: Transaction,
  userId: string,
  goal: number,
): Promise<void> {
  await tx.db
    .insertInto('weeklyGoals')
    .values({userId, fromWeek: FIRST_WEEK, goal})
    .execute();
}

/** Applies from next week. Call with the person locked. */
export async function changeGoal(
  tx: Transaction,
  {id: userId, homeZone}: Caller,
  goal: number,
): Promise<void> {
  const fromWeek = addWeeks(weekAt(tx.now, homeZone), 1);
  // A first tribe further west can put this week back, which leaves an earlier choice beyond next week.
  await tx.db
    .deleteFrom('weeklyGoals')
    .where('userId', '=', userId)
    .where('fromWeek', '>=', fromWeek)
    .execute();
  await tx.db
    .insertInto('weeklyGoals')
    .values({userId, fromWeek, goal})
    .execute();
  // In a tribe further east, next week may have a check-in already.
  await recountFrom(tx, userId, fromWeek);
}
