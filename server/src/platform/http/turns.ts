import type {ServerResponse} from 'node:http';
import type {EngineName} from '../database/engine';
import {Lanes} from '../lanes';

// Neither one account nor one tribe can take all of the memory, or of the database's connections.

const REQUESTS_PER_ACCOUNT = 8;
const WAITING_PER_ACCOUNT = 2000;
/** On SQLite they share a commit. On PostgreSQL each holds a connection, often only to wait for one row. */
const WRITES_PER_TRIBE = {sqlite: 64, postgres: 4};

export class Turns {
  private readonly accounts = new Lanes(
    REQUESTS_PER_ACCOUNT,
    WAITING_PER_ACCOUNT,
  );
  private readonly tribes: Lanes;

  constructor(engine: EngineName) {
    this.tribes = new Lanes(WRITES_PER_TRIBE[engine]);
  }

  /** Takes one of the account's turns until its reply has left. Says whether it had to wait. */
  async takeUntilSent(userId: string, reply: ServerResponse): Promise<boolean> {
    const waiting = this.accounts.enter(userId);
    await waiting;
    if (reply.destroyed) this.accounts.leave(userId);
    else reply.once('close', () => this.accounts.leave(userId));
    return waiting !== undefined;
  }

  write(tribeId: string, work: () => unknown): Promise<unknown> {
    return this.tribes.run(tribeId, work);
  }
}
