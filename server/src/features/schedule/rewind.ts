import {lockTribe} from '../../platform/database/locks';
import type {Transaction} from '../../platform/database/transaction';
import {weeksToCome} from './series';

/** After the clock has fallen back: a series that skipped weeks which are in fact still to come goes back to the first of them. */
export async function rewindSeries(tx: Transaction): Promise<void> {
  const skips = await tx.db
    .deleteFrom('skippedWeeks')
    .where('lastStartsAt', '>', tx.now)
    .returningAll()
    .execute();
  const firstSkipped = new Map(
    skips
      .sort((a, b) => b.firstOccurrence - a.firstOccurrence)
      .map(skip => [skip.seriesId, skip.firstOccurrence]),
  );
  for (const [id, nextOccurrence] of firstSkipped) {
    const found = tx.db
      .selectFrom('classSeries')
      .selectAll()
      .where('id', '=', id);
    const tribe = await lockTribe(
      tx,
      (await found.executeTakeFirstOrThrow()).tribeId,
    );
    const series = await found.executeTakeFirstOrThrow();
    const ranOut = series.nextOccurrence > (series.lastOccurrence ?? Infinity);
    const wasEnded = series.nextStartsAt === null && !ranOut;

    // Any booking, tap or change raises the revision.
    await tx.db
      .deleteFrom('classes')
      .where('seriesId', '=', id)
      .where('occurrence', '>', nextOccurrence)
      .where('revision', '=', 0)
      .execute();
    const [next] = wasEnded
      ? []
      : weeksToCome({...series, nextOccurrence}, tribe.timezone);
    await tx.db
      .updateTable('classSeries')
      .set({nextOccurrence, nextStartsAt: next?.startsAt ?? null})
      .where('id', '=', id)
      .execute();
  }
}
