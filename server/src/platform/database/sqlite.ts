import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate as nextTurn} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type {QueryResult} from 'kysely';
import {checkpointLater} from './checkpoints';
import type {Engine, Query, RunQuery} from './engine';

export const SQLITE_FILE = 'group-fitness.db';
const MAX_PREPARED = 1000;
/** After this many ms a group takes no more, since nothing else runs until it ends. */
const LONGEST_GROUP = 10;

const CACHE_KILOBYTES = 64 * 1024;

type Execute = (parameters: Query['parameters']) => QueryResult<unknown>;

function prepare(connection: Sqlite.Database, sql: string): Execute {
  const statement = connection.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader)
    return parameters => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(parameters).changes),
    });
  // The driver takes several times longer to make objects than arrays.
  const names = statement
    .raw()
    .columns()
    .map(({name}) => name);
  const blank: Record<string, unknown> = Object.fromEntries(
    names.map(name => [name, null]),
  );
  return parameters => ({
    rows: statement.all(parameters).map(values => {
      const row = {...blank};
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    }),
  });
}

function runnerFor(connection: Sqlite.Database): RunQuery {
  const prepared = new Map<string, Execute>();
  const run = <Row>({sql, parameters}: Query): QueryResult<Row> => {
    let execute = prepared.get(sql);
    if (!execute) {
      if (prepared.size === MAX_PREPARED) prepared.clear();
      prepared.set(sql, (execute = prepare(connection, sql)));
    }
    return execute(parameters) as QueryResult<Row>;
  };
  return query => new Promise(resolve => resolve(run(query)));
}

interface Waiting {
  /** Does the work, and returns what to call once it is committed. */
  attempt: () => Promise<() => void>;
  reject: (error: unknown) => void;
}

/**
 * Transactions that arrive together share one commit, and so one sync to disk.
 * Each has its own savepoint, so that a refusal undoes only its own writes.
 */
function groupCommits(
  writer: Sqlite.Database,
  run: RunQuery,
): Engine['transact'] {
  const exec = (sql: string): Promise<unknown> => run({sql, parameters: []});
  // A full disk can end the transaction by itself, and a query sent beside the failed one would then commit alone.
  const runInside: RunQuery = query =>
    writer.inTransaction
      ? run(query)
      : Promise.reject(
          new Sqlite.SqliteError('The transaction was undone', 'SQLITE_IOERR'),
        );
  const waiting: Waiting[] = [];
  const committed = checkpointLater(writer);
  let draining = false;

  /** Starts with the one in `group`, and adds those that wait behind it. */
  async function commit(group: Waiting[]): Promise<void> {
    const answers: (() => void)[] = [];
    const endAt = performance.now() + LONGEST_GROUP;
    await exec('begin immediate').catch((error: Error) => {
      // Each would wait as long again for the process that holds the file.
      group.push(...waiting.splice(0));
      throw error;
    });
    for (const {attempt, reject} of group) {
      await exec('savepoint work');
      try {
        answers.push(await attempt());
      } catch (error) {
        // A full disk ends the whole transaction, not just this savepoint.
        if (!writer.inTransaction) throw error;
        await exec('rollback to work');
        answers.push(() => reject(error));
      }
      await exec('release work');
      if (performance.now() < endAt) group.push(...waiting.splice(0, 1));
    }
    await exec('commit');
    committed();
    for (const answer of answers) answer();
  }

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      await nextTurn();
      const group = waiting.splice(0, 1);
      try {
        await commit(group);
      } catch (error) {
        if (writer.inTransaction) await exec('rollback');
        for (const {reject} of group) reject(error);
      }
    }
    draining = false;
  }

  return work =>
    new Promise((resolve, reject) => {
      waiting.push({
        async attempt() {
          const unsent: Query[] = [];
          const result = await work(runInside, unsent);
          for (const query of unsent) await runInside(query);
          return () => resolve(result);
        },
        reject,
      });
      if (!draining) void drain();
    });
}

function refuseOrphans(connection: Sqlite.Database): void {
  const orphan = connection
    .prepare<[], {table: string; parent: string}>('pragma foreign_key_check')
    .get();
  if (orphan)
    throw new Error(
      `Rows of ${orphan.table} would lose their ${orphan.parent}`,
    );
}

/** SQLite in a folder, or in memory when there is none. */
export function openSqlite(folder: string | null): Engine {
  if (folder !== null) mkdirSync(folder, {recursive: true, mode: 0o700});
  const writer = new Sqlite(
    folder === null ? ':memory:' : join(folder, SQLITE_FILE),
  );
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // Deleted personal data must not linger in free pages.
  writer.pragma('secure_delete = ON');
  // Each savepoint copies the pages that it changes, by default to a file.
  writer.pragma('temp_store = MEMORY');

  writer.pragma(`cache_size = -${CACHE_KILOBYTES}`);
  const write = runnerFor(writer);
  // A second connection would lose its cache at every commit. A group ends within its turn of the event loop.
  const read: RunQuery = query =>
    writer.inTransaction ? nextTurn().then(() => read(query)) : write(query);
  const transact = groupCommits(writer, write);

  return {
    name: 'sqlite',
    read,
    transact,
    // With foreign keys on, rebuilding a table cascades. SQLite ignores the switch inside a transaction.
    async alter(work) {
      const changes = writer.prepare('select total_changes()').pluck();
      writer.pragma('foreign_keys = OFF');
      await transact(async run => {
        const before = changes.get();
        await work(run);
        // The check reads every row, so a start with nothing to migrate skips it.
        if (changes.get() !== before) refuseOrphans(writer);
      }).finally(() => writer.pragma('foreign_keys = ON'));
    },
    async close() {
      await transact(() => Promise.resolve());
      writer.close();
    },
  };
}
