import {randomUUID} from 'node:crypto';
import pLimit from 'p-limit';
import type {Signal} from '../bus';
import type {Database} from '../database/database';
import {statement} from '../database/statement';
import type {Services} from '../services';

// An operator's command runs in a process of its own, and leaves what it announces in the database.
const LOOK_EVERY = 1000;

export async function leaveSignals(
  {write}: Database,
  signals: Signal[],
): Promise<void> {
  if (signals.length === 0) return;
  await write(({db}) =>
    db
      .insertInto('commandSignals')
      .values({id: randomUUID(), signals: JSON.stringify(signals)})
      .execute(),
  );
}

const findAny = statement(db => db.selectFrom('commandSignals').select('id'));

/** Passes them on to this server's sockets, and through the relay to others'. Returns the function that stops it. */
export function collectSignals({
  read,
  write,
  log,
}: Services): () => Promise<void> {
  const oneAtATime = pLimit(1);
  async function collect(): Promise<void> {
    if ((await findAny(read, {})).length === 0) return;
    await write(async tx => {
      const rows = await tx.db
        .deleteFrom('commandSignals')
        .returning('signals')
        .execute();
      for (const {signals} of rows)
        tx.signals.push(...(JSON.parse(signals) as Signal[]));
    });
  }
  const timer = setInterval(() => {
    if (oneAtATime.activeCount > 0) return;
    oneAtATime(collect).catch((err: unknown) =>
      log.debug({err}, 'signals not collected'),
    );
  }, LOOK_EVERY).unref();
  return () => {
    clearInterval(timer);
    return oneAtATime(() => undefined);
  };
}
