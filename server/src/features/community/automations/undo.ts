import {
  nextMorning,
  type CelebrationKind,
} from '@group-fitness/domain/community';
import {addDays} from '@group-fitness/domain/dates';
import type {NoticeKind} from '@group-fitness/domain/messages/all';
import {localDate} from '@group-fitness/domain/time';
import type {Transaction} from '../../../platform/database/transaction';

const CELEBRATIONS: CelebrationKind[] = [
  'birthday',
  'anniversary',
  'tribeAnniversary',
];
const GREETINGS: NoticeKind[] = [
  'birthday',
  'member_birthday',
  'join_anniversary',
  'tribe_anniversary',
  'monthly_summary',
];

/** After the clock has fallen back: takes back every morning after `since`, so that each is done on its real day. */
export async function undoMornings(
  {db}: Transaction,
  since: number,
): Promise<void> {
  const tribes = await db
    .selectFrom('tribes')
    .innerJoin('mornings', 'tribeId', 'id')
    .select(['id', 'timezone', 'lastDate'])
    .execute();
  for (const {id, timezone, lastDate} of tribes) {
    const nextAt = nextMorning(since, timezone);
    const lastTrue = addDays(localDate(nextAt, timezone), -1);
    if (lastDate <= lastTrue) continue;
    await db
      .updateTable('mornings')
      .set({lastDate: lastTrue, nextAt})
      .where('tribeId', '=', id)
      .execute();
    await db
      .deleteFrom('posts')
      .where('tribeId', '=', id)
      .where('celebration', 'in', CELEBRATIONS)
      .where('shownAt', '>=', nextAt)
      .execute();
    await db
      .deleteFrom('notices')
      .where('tribeId', '=', id)
      .where('kind', 'in', GREETINGS)
      .where('createdAt', '>=', nextAt)
      .execute();
  }
}
