// Acts arrive out of order from phones that were offline. The later one wins.

import type {Database} from '../../platform/database/database';
import type {ClassRow} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {changesOf, lastByStaff} from './changes';

interface Act {
  userId: string;
  action: 'add' | 'remove';
  at: number;
}

/** Whether staff or the person have done something since, so that this change by hand comes too late. */
export async function isOverruled(
  tx: Transaction,
  row: ClassRow,
  {userId, action, at}: Act,
): Promise<boolean> {
  const since = (await changesOf(tx, row, userId)).filter(
    change => change.at > at,
  );
  if (action === 'add') return since.some(change => !change.overruled);
  if (lastByStaff(since)) return true;
  const laterArrival = await tx.db
    .selectFrom('checkIns')
    .select('id')
    .where('classId', '=', row.id)
    .where('userId', '=', userId)
    // A phone's clock may run a little ahead.
    .where(eb =>
      eb.or([
        eb('at', '>', at).and('receivedAt', '>', at),
        eb('affirmedAt', '>', at),
      ]),
    )
    .executeTakeFirst();
  return laterArrival !== undefined;
}

/** Runs an arrival. One that finds the person in already is refused, but its time is kept, to outrank an older removal. */
export async function arriving<Result>(
  {write}: Pick<Database, 'write'>,
  {classId, userId, at}: {classId: string; userId: string; at?: number},
  arrive: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await write(arrive);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'already_checked_in')
      await write(({db, now}) => {
        const affirmedAt = Math.min(at ?? now, now);
        return db
          .updateTable('checkIns')
          .set({affirmedAt})
          .where('classId', '=', classId)
          .where('userId', '=', userId)
          .where('at', '<', affirmedAt)
          .where('affirmedAt', '<', affirmedAt)
          .execute();
      });
    throw error;
  }
}
