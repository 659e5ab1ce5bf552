// A backup is one SQLite file: a copy of the database, with the avatars in a table.
import {mkdir, mkdtemp, open, rm} from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {isWhole} from '../database/sqliteAside';

export const AVATARS = 'avatars';
export const WORK_FOLDER = '.unfinished-';

export async function withSqlite<Result>(
  file: string,
  options: Sqlite.Options,
  work: (db: Sqlite.Database) => Result,
): Promise<Awaited<Result>> {
  const db = new Sqlite(file, {fileMustExist: true, ...options});
  try {
    return await work(db);
  } finally {
    db.close();
  }
}

/** A private folder on the same disk, so that what is made there can be renamed into place. */
export async function withWorkFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parent, {recursive: true, mode: 0o700});
  const folder = await mkdtemp(join(parent, WORK_FOLDER));
  try {
    return await work(folder);
  } finally {
    await rm(folder, {recursive: true});
  }
}

export async function flushToDisk(file: string): Promise<void> {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

export async function isBackup(file: string): Promise<boolean> {
  try {
    await withSqlite(file, {readonly: true}, db =>
      db.prepare('select 1 from backupAvatars'),
    );
  } catch {
    return false;
  }
  return isWhole(file, 'quick_check');
}
