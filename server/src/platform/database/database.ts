import type {LiveEvent} from '@group-fitness/domain/api/live';
import type {ReadRoute} from '@group-fitness/domain/api/routes';
import type {Audience, Bus, Signal} from '../bus';
import type {Clock} from '../clock';
import type {Engine, EngineName, Query, RunQuery} from './engine';
import {Reader} from './reader';

/** One atomic change, with what must be announced once it is committed. */
export class Transaction extends Reader {
  readonly signals: Signal[] = [];
  readonly unanswered: Promise<unknown>[] = [];
  private readonly staleFor = new Map<string, ReadRoute[]>();

  constructor(
    engine: EngineName,
    run: RunQuery,
    readonly now: number,
  ) {
    super(engine, run);
  }

  /** Takes a statement whose answer nothing needs, so that the commit can leave with it. */
  commitWith(write: Promise<unknown>): void {
    // Its failure is reported when the transaction ends.
    write.catch(() => undefined);
    this.unanswered.push(write);
  }

  publish(to: Audience, event: LiveEvent): void {
    this.signals.push({kind: 'event', to, event});
  }

  /** Tells open apps to read these routes again. */
  markStale(to: Audience, ...routes: ReadRoute[]): void {
    // What one person is told becomes one message.
    const only =
      'userIds' in to && to.userIds.length === 1 ? to.userIds[0] : undefined;
    const told = only === undefined ? undefined : this.staleFor.get(only);
    if (told)
      return void told.push(...routes.filter(route => !told.includes(route)));
    if (only !== undefined) this.staleFor.set(only, routes);
    this.publish(to, {type: 'stale', routes});
  }

  /** Call when people's sign-ins, memberships or flags change, so that their sockets follow. */
  accessChanged(...userIds: string[]): void {
    this.signals.push({kind: 'access', userIds});
  }
}

export interface Database {
  read: Reader;
  /**
   * Runs `work` in a transaction. It may await nothing but `tx`'s own queries, which run in the order made,
   * and may be run again after a deadlock. To count or recompute, first update
   * the parent row, in the order tribe, class, person.
   */
  write: <Result>(
    work: (tx: Transaction) => Promise<Result>,
  ) => Promise<Result>;
}

/**
 * For steps that are under way together. When one fails, all report its cause,
 * so that a deadlock is recognised, and none writes outside the transaction.
 */
function fenced(run: RunQuery): {run: RunQuery; close: () => void} {
  let closed = false;
  let failure: Error | undefined;
  return {
    async run<Row>(query: Query) {
      if (closed) throw new Error('The transaction has ended');
      if (failure) throw failure;
      try {
        return await run<Row>(query);
      } catch (error) {
        throw (failure ??= error as Error);
      }
    },
    close: () => void (closed = true),
  };
}

export function createDatabase(
  engine: Engine,
  bus: Bus,
  clock: Clock,
): Database {
  return {
    read: new Reader(engine.name, engine.read),
    async write(work) {
      const {result, tx} = await engine.transact(async run => {
        const fence = fenced(run);
        const tx = new Transaction(engine.name, fence.run, clock());
        const result = await work(tx).finally(fence.close);
        // PostgreSQL never commits after a failed statement, but SQLite would.
        if (engine.name === 'sqlite') await Promise.all(tx.unanswered);
        return {result, tx};
      });
      await Promise.all(tx.unanswered);
      for (const signal of tx.signals) bus.publish(signal);
      return result;
    },
  };
}
