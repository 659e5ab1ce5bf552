import type {QueryResult} from 'kysely';
import type {Query, RunQuery} from './engine';

/**
 * Holds a transaction's work to its rules, on both databases: one query or
 * batch at a time, none after a failure or the end, and no wait for anything else.
 */
export class Fence {
  private busy = false;
  private ended = false;
  private failure?: Error;
  private nextLook?: NodeJS.Immediate;
  private abandon?: (reason: Error) => void;

  constructor(
    private readonly send: RunQuery,
    /** These go ahead of the next query, or of the commit. */
    readonly unsent: Query[],
  ) {}

  /** Settles as `work` does, or fails as soon as it breaks a rule. */
  async around<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      const result = await new Promise<Result>((resolve, reject) => {
        this.abandon = reject;
        this.lookSoon();
        work().then(resolve, reject);
      });
      if (this.failure) throw this.failure;
      if (this.busy) throw new Error('A transaction must await its queries');
      return result;
    } finally {
      this.ended = true;
      clearImmediate(this.nextLook);
    }
  }

  /** They run in this order, and on PostgreSQL share one round trip. */
  async run(queries: Query[]): Promise<QueryResult<unknown>[]> {
    if (this.ended) throw new Error('The transaction has ended');
    if (this.busy)
      this.failure ??= new Error(
        'A transaction runs one query at a time: await each, or use inOrder',
      );
    if (this.failure) throw this.failure;
    this.busy = true;
    try {
      const ahead = this.unsent.splice(0);
      const answers = await Promise.all(
        [...ahead, ...queries].map(query => this.send(query)),
      );
      return answers.slice(ahead.length);
    } catch (error) {
      throw (this.failure ??= error as Error);
    } finally {
      this.busy = false;
      this.lookSoon();
    }
  }

  /** Work that reaches the next turn with no query under way waits for something else, and on SQLite so does every other request. */
  private lookSoon(): void {
    if (this.ended) return;
    this.nextLook ??= setImmediate(() => {
      this.nextLook = undefined;
      if (!this.busy)
        this.abandon?.(
          new Error(
            'A transaction may await only its own queries: use tx, not read or write',
          ),
        );
    });
  }
}
