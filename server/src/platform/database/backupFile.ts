// A backup is one SQLite file: a copy of the database, with the avatars in a table.
import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {OperatorError} from '../settings';
import {refuseNewerDatabase} from './migrate';
import {SQLITE_FILE} from './sqlite';

const AVATARS = 'avatars';
/** Photos last a day, and unsent mail holds sign-in links. */
const LEFT_OUT = ['photos', 'mails', 'mailedLinks'];
/** In the order of moving: a log must never lie beside another database. */
const REPLACED = [
  `${SQLITE_FILE}-wal`,
  `${SQLITE_FILE}-shm`,
  SQLITE_FILE,
  AVATARS,
];

function withSqlite<Result>(
  file: string,
  options: Sqlite.Options,
  work: (db: Sqlite.Database) => Result,
): Result {
  const db = new Sqlite(file, {fileMustExist: true, ...options});
  try {
    return work(db);
  } finally {
    db.close();
  }
}

/** A private folder on the same disk, so that what is made there can be renamed into place. */
function withWorkFolder<Result>(
  parent: string,
  work: (folder: string) => Result,
): Result {
  mkdirSync(parent, {recursive: true, mode: 0o700});
  const folder = mkdtempSync(join(parent, '.unfinished-'));
  try {
    return work(folder);
  } finally {
    rmSync(folder, {recursive: true});
  }
}

function isBackup(file: string): boolean {
  try {
    return withSqlite(
      file,
      {readonly: true},
      db =>
        db.prepare('select count(*) from backupAvatars').get() !== undefined &&
        db.pragma('quick_check', {simple: true}) === 'ok',
    );
  } catch {
    return false;
  }
}

function isInUse(file: string): boolean {
  try {
    withSqlite(file, {timeout: 0}, db =>
      db.exec('pragma locking_mode = exclusive; begin exclusive; commit'),
    );
    return false;
  } catch (error) {
    // A missing or damaged database is what a restore is for.
    return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
  }
}

/** Safe beside a running server. An earlier backup at `file` is replaced only by a whole one. */
export function writeBackup(dataFolder: string, file: string): void {
  const live = join(dataFolder, SQLITE_FILE);
  if (!existsSync(live))
    throw new OperatorError(
      `There is no database in ${dataFolder}. Check DATA_DIR.`,
    );
  if (existsSync(file) && statSync(file).size > 0 && !isBackup(file))
    throw new OperatorError(
      `${file} exists and is not a backup. Choose another name.`,
    );

  withWorkFolder(dirname(file), folder => {
    const copy = join(folder, 'backup');
    writeFileSync(copy, '', {mode: 0o600});
    withSqlite(live, {readonly: true}, db =>
      db.prepare('vacuum into ?').run(copy),
    );
    withSqlite(copy, {}, db => {
      db.exec('pragma secure_delete = on; pragma synchronous = full; begin');
      for (const table of LEFT_OUT) db.exec(`delete from ${table}`);
      db.exec(
        'create table backupAvatars (name text primary key, bytes blob not null)',
      );
      const add = db.prepare('insert into backupAvatars values (?, ?)');
      const avatars = join(dataFolder, AVATARS);
      for (const name of existsSync(avatars) ? readdirSync(avatars) : [])
        add.run(name, readFileSync(join(avatars, name)));
      db.exec('commit');
    });
    renameSync(copy, file);
  });
}

/** Returns the folder that now holds the data it replaced, if there was any. */
export function restoreBackup(
  dataFolder: string,
  file: string,
): string | undefined {
  if (!isBackup(file))
    throw new OperatorError(
      `${file} is missing, damaged or not a backup. Nothing was changed.`,
    );
  if (isInUse(join(dataFolder, SQLITE_FILE)))
    throw new OperatorError(
      'Stop the server before restoring. Nothing was changed.',
    );

  return withWorkFolder(dataFolder, folder => {
    copyFileSync(file, join(folder, SQLITE_FILE));
    chmodSync(join(folder, SQLITE_FILE), 0o600);
    mkdirSync(join(folder, AVATARS), {mode: 0o700});
    withSqlite(join(folder, SQLITE_FILE), {}, db => {
      refuseNewerDatabase(
        db.prepare<[], string>('select name from migrations').pluck().all(),
      );
      const avatars = db.prepare<[], {name: string; bytes: Buffer}>(
        'select * from backupAvatars',
      );
      for (const {name, bytes} of avatars.iterate())
        writeFileSync(join(folder, AVATARS, basename(name)), bytes, {
          mode: 0o600,
        });
      db.exec('pragma secure_delete = on; drop table backupAvatars');
    });

    let setAside: string | undefined;
    for (const name of REPLACED.filter(name =>
      existsSync(join(dataFolder, name)),
    )) {
      setAside ??= mkdtempSync(join(dataFolder, 'before-restore-'));
      renameSync(join(dataFolder, name), join(setAside, name));
    }
    for (const name of [AVATARS, SQLITE_FILE])
      renameSync(join(folder, name), join(dataFolder, name));
    return setAside;
  });
}
