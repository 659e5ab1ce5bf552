import type {Notice} from '@group-fitness/domain/api/notices';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {limits} from '@group-fitness/domain/limits';
import {DAY} from '@group-fitness/domain/time';
import {sql} from 'kysely';
import {readFitting} from '../../platform/database/fitting';
import {inPage} from '../../platform/database/inPage';
import {numberCursor, pageOf, type Page} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {forgetting} from '../../platform/forget';
import {noticesWithNames, toNotice} from './views';

const KEPT_FOR = 90 * DAY;
const SIZE = sql<number>`length(facts)`;

export async function listNotices(
  read: Reader,
  userId: string,
  page: OutputOf<'GET /me/notices', 'query'>,
): Promise<Page<Notice>> {
  const {rows, limit} = await readFitting(
    noticesWithNames(read)
      .where('userId', '=', userId)
      .$call(
        inPage(
          numberCursor(page.cursor),
          page.limit,
          ['notices.createdAt', 'notices.id'],
          'desc',
        ),
      ),
    SIZE,
    page.limit,
  );
  return pageOf(rows, limit, row => [row.createdAt, row.id], toNotice);
}

/** If more are waiting than fit in one reply, the app is told to ask again. */
export async function takeUndelivered(
  tx: Transaction,
  userId: string,
): Promise<Notice[]> {
  const {max} = limits.pageSize;
  const {rows, limit} = await readFitting(
    noticesWithNames(tx)
      .where('userId', '=', userId)
      .where('delivered', '=', 0)
      .orderBy('notices.createdAt')
      .limit(max + 1),
    SIZE,
    max,
  );
  if (rows.length === 0) return [];
  if (rows.length > limit) tx.publish({userIds: [userId]}, {type: 'notice'});

  // Another of their devices may have taken some.
  const taken = await tx.db
    .updateTable('notices')
    .set({delivered: 1})
    .where(
      'id',
      'in',
      rows.slice(0, limit).map(({id}) => id),
    )
    .where('delivered', '=', 0)
    .returning('id')
    .execute();
  const ids = new Set(taken.map(({id}) => id));
  return rows.filter(({id}) => ids.has(id)).map(toNotice);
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

export const forgetOldNotices = forgetting('notices', {
  key: 'id',
  from: 'createdAt',
  keptFor: KEPT_FOR,
});
