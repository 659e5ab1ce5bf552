import type {ServerResponse} from 'node:http';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {EngineName} from '../database/engine';
import {Lanes} from '../lanes';

// Neither one account nor one tribe can take all of the memory, or of the database's connections.

const REQUESTS_PER_ACCOUNT = 8;
const WAITING_PER_ACCOUNT = 2000;
/** On SQLite they share a commit. On PostgreSQL each holds a connection, often only to wait for one row. */
const WRITES_PER_TRIBE = {sqlite: 64, postgres: 4};

export interface Turn {
  waited: boolean;
  /** Hanging up does not end the turn before this has settled. */
  lastsFor: (work: Promise<unknown>) => void;
}

export class Turns {
  private readonly accounts = new Lanes(
    REQUESTS_PER_ACCOUNT,
    WAITING_PER_ACCOUNT,
  );
  private readonly tribes: Lanes;

  constructor(engine: EngineName) {
    this.tribes = new Lanes(WRITES_PER_TRIBE[engine]);
  }

  /** Takes one of the account's turns, until its reply has left and its work has ended. */
  async take(userId: string, reply: ServerResponse): Promise<Turn> {
    const waiting = this.accounts.enter(userId);
    if (waiting) {
      await waiting;
      // On SQLite the whole queue could otherwise be served without a pause.
      await nextTurn();
    }
    let work: Promise<unknown> | undefined;
    const leave = (): void => this.accounts.leave(userId);
    if (reply.destroyed) leave();
    else
      reply.once('close', () =>
        work ? void work.then(leave, leave) : leave(),
      );
    return {
      waited: waiting !== undefined,
      lastsFor: given => void (work = given),
    };
  }

  write(tribeId: string, work: () => unknown): Promise<unknown> {
    return this.tribes.run(tribeId, work);
  }
}
