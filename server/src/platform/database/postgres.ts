import {setImmediate as nextTurn} from 'node:timers/promises';
import pg from 'pg';
import type {Engine, Query, RunQuery} from './engine';
import {failFastWhileSilent} from './silence';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;
/** With the relay's and a migration's, within the 20 that PgBouncer allows by default. */
const CONNECTIONS = 16;
/** For a connection or an answer. A request that waits in vain still gets its own within 10 seconds. */
const PATIENCE = 8000;
const READS_PER_GROUP = 16;

// Every bigint here is a count or a time in milliseconds, which a number holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// As on SQLite.
types.setTypeParser(pg.types.builtins.JSON, String);

/** Queries that are made together leave in one packet, without waiting for each other's answers. */
function runnerFor(client: pg.Client | pg.PoolClient): RunQuery {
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
  connectionTimeoutMillis: PATIENCE,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

// These are set by statement, since a pooler refuses them at start-up.
const FREE_A_DEAD_SERVERS_LOCKS =
  'set idle_in_transaction_session_timeout = 15000';
const END_ABANDONED_QUERIES = `set statement_timeout = ${PATIENCE + 1000}`;

/** A lost connection fails the query that uses it. */
const ignore = (): void => undefined;

async function commit<Result>(
  run: RunQuery,
  work: (run: RunQuery, unsent: Query[]) => Promise<Result>,
): Promise<Result> {
  const unsent: Query[] = [];
  const [, result] = await Promise.all([
    run({sql: 'begin', parameters: []}),
    work(run, unsent),
  ]);
  // After a failed statement, PostgreSQL takes a commit for a rollback.
  await Promise.all([...unsent, {sql: 'commit', parameters: []}].map(run));
  return result;
}

/** On a connection of its own, since changing a large table takes as long as it takes. */
async function alter(
  url: string,
  work: (run: RunQuery) => Promise<void>,
): Promise<void> {
  const client = new pg.Client({...connectionTo(url), types, pipeline: true});
  client.on('error', ignore);
  await client.connect();
  try {
    await client.query(FREE_A_DEAD_SERVERS_LOCKS);
    await commit(runnerFor(client), work);
  } finally {
    await client.end();
  }
}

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
    query_timeout: PATIENCE,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, though its types do not say so
    onConnect: client =>
      client.query(`${FREE_A_DEAD_SERVERS_LOCKS}; ${END_ABANDONED_QUERIES}`),
  });
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  async function transact<Result>(
    work: (run: RunQuery, unsent: Query[]) => Promise<Result>,
    attempt = 1,
  ): Promise<Result> {
    const client = await pool.connect();
    let broken = false;
    try {
      return await commit(runnerFor(client), work);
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

  const read = groupReads(pool);
  const watched = failFastWhileSilent(
    PATIENCE,
    async () => pool.ending || pool.query('select 1'),
  );
  return {
    name: 'postgres',
    read: query => watched(() => read(query)),
    transact: work => watched(() => transact(work)),
    alter: work => alter(url, work),
    close: () => pool.end(),
  };
}
