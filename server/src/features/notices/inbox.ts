import type {Notice} from '@group-fitness/domain/api/notices';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {DAY} from '@group-fitness/domain/time';
import {inPage} from '../../platform/database/inPage';
import {numberCursor, pageOf, type Page} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {inBatches} from '../../platform/database/values';
import type {Job} from '../../platform/feature';
import {noticesWithNames, toNotice} from './views';

const KEPT_FOR = 90 * DAY;

export async function listNotices(
  read: Reader,
  userId: string,
  {cursor, limit}: OutputOf<'GET /me/notices', 'query'>,
): Promise<Page<Notice>> {
  const rows = await noticesWithNames(read)
    .where('userId', '=', userId)
    .$call(
      inPage(
        numberCursor(cursor),
        limit,
        ['notices.createdAt', 'notices.id'],
        'desc',
      ),
    )
    .execute();
  return pageOf(rows, limit, row => [row.createdAt, row.id], toNotice);
}

export async function takeUndelivered(
  tx: Transaction,
  userId: string,
): Promise<Notice[]> {
  const taken = await tx.db
    .updateTable('notices')
    .set({delivered: 1})
    .where('userId', '=', userId)
    .where('delivered', '=', 0)
    .returning('id')
    .execute();
  const notices: Notice[] = [];
  for (const ids of inBatches(taken.map(({id}) => id))) {
    const rows = await noticesWithNames(tx)
      .where('notices.id', 'in', ids)
      .execute();
    notices.push(...rows.map(toNotice));
  }
  return notices.sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
}

export async function markRead(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .updateTable('notices')
    .set({delivered: 1, read: 1})
    .where('userId', '=', userId)
    .where('read', '=', 0)
    .execute();
  tx.changed('inbox', {userIds: [userId]});
}

export const forgetOldNotices: Job = ({write}) =>
  write(async ({db, now}) => {
    await db
      .deleteFrom('notices')
      .where('createdAt', '<', now - KEPT_FOR)
      .execute();
  });
