import type {Bus} from '../bus';
import type {Clock} from '../clock';
import type {Engine} from './engine';
import {Fence} from './fence';
import {QueryRunner, type Reader} from './queryRunner';
import {Transaction} from './transaction';

export interface Database {
  read: Reader;
  /**
   * Runs `work` in a transaction, and again after a deadlock. It fails at once
   * if it awaits anything but `tx`'s own queries, one at a time. To count or
   * recompute, first update the parent row, in the order tribe, class, person.
   */
  write: <Result>(
    work: (tx: Transaction) => Promise<Result>,
  ) => Promise<Result>;
}

export function createDatabase(
  engine: Engine,
  bus: Bus,
  clock: Clock,
): Database {
  return {
    read: new QueryRunner(engine.name, engine.read),
    async write(work) {
      const {result, signals} = await engine.transact(async (run, unsent) => {
        const fence = new Fence(run, unsent);
        const tx = new Transaction(engine.name, fence, clock());
        return {
          result: await fence.around(() => work(tx)),
          signals: tx.finish(),
        };
      });
      for (const signal of signals) bus.publish(signal);
      return result;
    },
  };
}
