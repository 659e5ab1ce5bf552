import type {Notice} from '@group-fitness/domain/api/notices';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {DAY, toIso} from '@group-fitness/domain/time';
import type {Selectable} from 'kysely';
import type {Transaction} from '../../platform/database/database';
import {inPage} from '../../platform/database/inPage';
import {numberCursor, pageOf, type Page} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/reader';
import type {Tables} from '../../platform/database/tables/all';
import type {Job} from '../../platform/feature';

const KEPT_FOR = 90 * DAY;

function toNotice({
  id,
  kind,
  params,
  subject,
  tribeId,
  createdAt,
  read,
}: Selectable<Tables['notices']>): Notice {
  return {
    id,
    kind,
    params: JSON.parse(params) as Notice['params'],
    subject,
    tribeId,
    createdAt: toIso(createdAt),
    read: read === 1,
  };
}

export async function listNotices(
  {db}: Reader,
  userId: string,
  {cursor, limit}: OutputOf<'GET /me/notices', 'query'>,
): Promise<Page<Notice>> {
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', userId)
    .$call(inPage(numberCursor(cursor), limit, ['createdAt', 'id'], 'desc'))
    .execute();
  return pageOf(rows, limit, row => [row.createdAt, row.id], toNotice);
}

export async function takeUndelivered(
  tx: Transaction,
  userId: string,
): Promise<Notice[]> {
  const rows = await tx.db
    .updateTable('notices')
    .set({delivered: 1})
    .where('userId', '=', userId)
    .where('delivered', '=', 0)
    .returningAll()
    .execute();
  return rows.sort((a, b) => a.createdAt - b.createdAt).map(toNotice);
}

export async function markRead(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .updateTable('notices')
    .set({delivered: 1, read: 1})
    .where('userId', '=', userId)
    .where('read', '=', 0)
    .execute();
  tx.markStale({userIds: [userId]}, 'GET /me');
}

export const forgetOldNotices: Job = ({write}) =>
  write(async ({db, now}) => {
    await db
      .deleteFrom('notices')
      .where('createdAt', '<', now - KEPT_FOR)
      .execute();
  });
