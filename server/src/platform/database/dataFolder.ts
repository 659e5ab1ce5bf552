// What must hold of the folder of an embedded database before anything opens it.
import {existsSync, mkdirSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {OperatorError} from '../settings';
import {SQLITE_FILE} from './sqlite';

export const backupsFolder = (dataFolder: string): string =>
  join(dataFolder, 'backups');

/** Their file names, oldest first. */
export function dailyBackups(dataFolder: string): string[] {
  const folder = backupsFolder(dataFolder);
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter(name => /^\d{4}-\d\d-\d\d\.backup$/.test(name))
    .sort();
}

/** SQLite takes an emptied or missing file for a new database, and throws its log away. */
export function refuseLostDatabase(dataFolder: string): void {
  const file = join(dataFolder, SQLITE_FILE);
  const size = statSync(file, {throwIfNoEntry: false})?.size;
  const latest = dailyBackups(dataFolder).at(-1);
  if (size || (size === undefined && !latest)) return;
  const restore = latest
    ? `Restore it with: group-fitness restore ${join(backupsFolder(dataFolder), latest)}`
    : 'Restore a backup.';
  throw new OperatorError(
    `${file} is ${size === 0 ? 'empty' : 'missing'}, so its data is lost. Nothing was changed.\n${restore}\nTo start with no data, move the folder ${dataFolder} away.`,
  );
}

/** Keeps other servers and restores out, until the function that it gives is called or the process ends. Undefined if one is in. */
export function claimDataFolder(dataFolder: string): (() => void) | undefined {
  mkdirSync(dataFolder, {recursive: true, mode: 0o700});
  // Node has no lock on files, and SQLite's ends with its process.
  const lock = new Sqlite(join(dataFolder, 'server.lock'), {timeout: 0});
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY')
      return undefined;
    throw error;
  }
}
