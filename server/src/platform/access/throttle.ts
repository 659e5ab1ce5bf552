// Counts live in the database, so that several servers share them.
import {MINUTE} from '@group-fitness/domain/time';
import type {Database} from '../database/database';
import {statement, type Slots} from '../database/statement';
import type {Transaction} from '../database/transaction';
import {Lanes} from '../lanes';
import {Refusal} from '../refusal';
import {digest} from '../tokens';

export const THROTTLE_WINDOW = 15 * MINUTE;

/** At most `max` in 15 minutes for this key. */
export type Allowance = [key: string, max: number];

const count = statement(
  (db, values: Slots<{key: string; now: number; resetsAt: number}>) =>
    db
      .insertInto('throttles')
      .values({key: values.key, count: 1, resetsAt: values.resetsAt})
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet(eb => {
          const running = eb('throttles.resetsAt', '>', values.now);
          return {
            count: eb
              .case()
              .when(running)
              .then(eb('throttles.count', '+', 1))
              .else(1)
              .end(),
            resetsAt: eb
              .case()
              .when(running)
              .then(eb.ref('throttles.resetsAt'))
              .else(eb.ref('excluded.resetsAt'))
              .end(),
          };
        }),
      )
      .returning('count'),
);

const uncount = statement((db, {key}: Slots<{key: string}>) =>
  db
    .updateTable('throttles')
    .set(eb => ({count: eb('count', '-', 1)}))
    .where('key', '=', key),
);

/** Counts one more, and says whether that was allowed. */
export async function takeAllowance(
  tx: Transaction,
  [key, max]: Allowance,
): Promise<boolean> {
  const [used] = await count(tx, {
    key: digest(key),
    now: tx.now,
    resetsAt: tx.now + THROTTLE_WINDOW,
  });
  return !used || used.count <= max;
}

export function throttle(
  {write}: Database,
  allowances: Allowance[],
): Promise<void> {
  return write(async tx => {
    for (const allowance of allowances)
      if (!(await takeAllowance(tx, allowance)))
        throw new Refusal('too_many_requests');
  });
}

/** Every guess is counted before it is judged, so that many at once cannot all get past the limit. A right one is then uncounted. */
async function countIfWrong<Found>(
  database: Database,
  allowances: Allowance[],
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  await throttle(database, allowances);
  const found = await guess();
  if (found !== undefined) {
    await database.write(async tx => {
      for (const [key] of allowances) await uncount(tx, {key: digest(key)});
    });
  }
  return found;
}

const guessers = new Lanes(1);

/**
 * Limits wrong guesses, for which `guess` gives undefined. Guesses with the same
 * allowances run one at a time: a right guess counts until it is judged, so
 * eleven right ones at once would otherwise be refused.
 */
export function throttleGuess<Found>(
  database: Database,
  allowances: Allowance[],
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  return guessers.run(allowances.join(), () =>
    countIfWrong(database, allowances, guess),
  );
}
