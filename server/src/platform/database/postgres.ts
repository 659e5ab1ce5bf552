import {setImmediate as nextTurn} from 'node:timers/promises';
import pg from 'pg';
import type {Engine, Query, RunQuery} from './engine';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;
const CONNECTIONS = 20;
const READS_PER_GROUP = 16;

// Every bigint here is a count or a time in milliseconds, which a number holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// As on SQLite.
types.setTypeParser(pg.types.builtins.JSON, String);

/** Queries that are made together leave in one packet, without waiting for each other's answers. */
function runnerFor(client: pg.PoolClient): RunQuery {
  const {stream} = client.connection;
  return async ({sql, parameters, name}) => {
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const {rows, rowCount} = await client.query<never>(
      {text: sql, name},
      parameters as unknown[],
    );
    return {rows, numAffectedRows: BigInt(rowCount ?? 0)};
  };
}

/** Neither side may wait for ever on a machine that vanished without hanging up. */
export const connectionTo = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 30_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Frees the rows that a dead server had locked.
  idle_in_transaction_session_timeout: 15_000,
});

interface Loan {
  client: Promise<pg.PoolClient>;
  reads: Promise<unknown>[];
}

/** Prepared reads that arrive together share a connection. Others may be slow, and get their own. */
function groupReads(pool: pg.Pool): RunQuery {
  let open: Loan | undefined;

  function borrow(): Loan {
    const loan: Loan = {
      client: nextTurn().then(() => pool.connect()),
      reads: [],
    };
    const close = (): void => {
      if (open === loan) open = undefined;
    };
    loan.client.then(async client => {
      close();
      await Promise.allSettled(loan.reads);
      client.release();
    }, close);
    return loan;
  }

  return <Row>(query: Query) => {
    if (open?.reads.length === READS_PER_GROUP) open = undefined;
    const {client, reads} = query.name ? (open ??= borrow()) : borrow();
    const read = client.then(client => runnerFor(client)<Row>(query));
    reads.push(read);
    return read;
  };
}

export function openPostgres(url: string): Engine {
  const pool = new pg.Pool({
    ...connectionTo(url),
    types,
    pipeline: true,
    max: CONNECTIONS,
  });
  // A lost connection fails the query that uses it, and the pool opens another.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  async function transact<Result>(
    work: (run: RunQuery, unsent: Query[]) => Promise<Result>,
    attempt = 1,
  ): Promise<Result> {
    const client = await pool.connect();
    let broken = false;
    try {
      const run = runnerFor(client);
      const unsent: Query[] = [];
      const [, result] = await Promise.all([
        run({sql: 'begin', parameters: []}),
        work(run, unsent),
      ]);
      // After a failed statement, PostgreSQL takes a commit for a rollback.
      await Promise.all([...unsent, {sql: 'commit', parameters: []}].map(run));
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      const deadlocked =
        error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!deadlocked || attempt === ATTEMPTS) throw error;
    } finally {
      client.release(broken);
    }
    return transact(work, attempt + 1);
  }

  return {
    name: 'postgres',
    read: groupReads(pool),
    transact,
    alter: transact,
    close: () => pool.end(),
  };
}
