import {existsSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {SQLITE_FILE} from './sqlite';
import type {Settings} from '../settings';

/** The log keeps old pages until it is folded in, which cannot be done inside a transaction. */
export function emptySqliteLog({DATA_DIR}: Settings): void {
  const file = join(DATA_DIR, SQLITE_FILE);
  if (!existsSync(file)) return;
  // It never waits: during a backup, SQLite's own next checkpoint does the job.
  const connection = new Sqlite(file, {timeout: 0});
  try {
    connection.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    connection.close();
  }
}
