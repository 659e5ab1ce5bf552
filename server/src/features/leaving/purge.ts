// Removes a deleted tribe's rows, a slice at a time. Check-ins outlive it, so streaks and trophies stay whole.
import {sql} from 'kysely';
import type {Transaction} from '../../platform/database/transaction';
import type {Services} from '../../platform/services';
import {firstSlice, inSlices, ROWS_PER_SLICE} from '../../platform/slices';

const ONE = sql<number>`1`;

/** The tables that can be large, children first, with how many rows each of theirs takes along. The rest go by cascade. */
const PARTS = [
  ['notices', ONE],
  // Each of these rows is in indexes by person, far from the others.
  [
    'classes',
    sql<number>`1 + 2 * (booked + waiting + "checkedIn" + corrections)`,
  ],
  ['fees', ONE],
  ['messages', ONE],
  ['posts', ONE],
  [
    'polls',
    sql<number>`1 + (select count(*) from votes where "pollId" = polls.id)`,
  ],
  ['mixes', sql<number>`10`],
  ['classSeries', ONE],
  ['memberships', ONE],
] as const;

/** Says whether more is left. */
export async function purgeSome(
  {db}: Transaction,
  tribeId: string,
): Promise<boolean> {
  const tribe = await db
    .updateTable('tribes')
    .set(eb => ({name: eb.ref('name')}))
    .where('id', '=', tribeId)
    .returning('id')
    .executeTakeFirst();
  // Another server has finished it.
  if (!tribe) return false;

  let removed = 0;
  for (const [table, weight] of PARTS) {
    const rows = await db
      .selectFrom(table)
      .select(['id', weight.as('weight')])
      .where('tribeId', '=', tribeId)
      .limit(ROWS_PER_SLICE)
      .execute();
    if (rows.length === 0) continue;
    const slice = firstSlice(rows, row => row.weight);
    const ids = slice.map(({id}) => id);
    if (table === 'classes')
      await db
        .updateTable('checkIns')
        .set({classId: null, tribeId: null})
        .where('classId', 'in', ids)
        .execute();
    await db.deleteFrom(table).where('id', 'in', ids).execute();
    for (const row of slice) removed += row.weight;
    if (removed >= ROWS_PER_SLICE) return true;
  }
  await db.deleteFrom('tribes').where('id', '=', tribeId).execute();
  return false;
}

/** Finishes every deleted tribe, or those of one owner. */
export async function purgeTribes(
  services: Services,
  ownerId?: string,
): Promise<void> {
  const deleted = await services.read.db
    .selectFrom('tribes')
    .select('id')
    .where('deletedAt', 'is not', null)
    .where(eb => eb.and({ownerId}))
    .execute();
  for (const {id} of deleted) await inSlices(services, tx => purgeSome(tx, id));
}
