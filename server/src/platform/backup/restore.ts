import {existsSync, mkdtempSync, renameSync, statSync} from 'node:fs';
import {chmod, copyFile, mkdir, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {claimDataFolder} from '../database/dataFolder';
import {refuseNewerDatabase} from '../database/migrate';
import {SQLITE_FILE} from '../database/sqlite';
import {OperatorError} from '../settings';
import {AVATARS, isBackup, withSqlite, withWorkFolder} from './file';

/** In the order of moving: a log must never lie beside another database. */
const REPLACED = [
  `${SQLITE_FILE}-wal`,
  `${SQLITE_FILE}-shm`,
  SQLITE_FILE,
  AVATARS,
];

/** By a command, or by a server from before there was a lock on the folder. */
async function isInUse(file: string): Promise<boolean> {
  // Opening an emptied file would delete its log, which may be worth keeping.
  if (!statSync(file, {throwIfNoEntry: false})?.size) return false;
  return withSqlite(file, {timeout: 0}, db =>
    db.exec('pragma locking_mode = exclusive; begin exclusive; commit'),
  ).then(
    () => false,
    // A damaged database is what a restore is for.
    (error: NodeJS.ErrnoException) => error.code === 'SQLITE_BUSY',
  );
}

async function unpack(file: string, folder: string): Promise<void> {
  const database = join(folder, SQLITE_FILE);
  await copyFile(file, database);
  await chmod(database, 0o600);
  await mkdir(join(folder, AVATARS), {mode: 0o700});
  await withSqlite(database, {}, async db => {
    refuseNewerDatabase(
      db.prepare<[], string>('select name from migrations').pluck().all(),
    );
    const avatars = db.prepare<[], {name: string; bytes: Buffer}>(
      'select * from backupAvatars',
    );
    for (const {name, bytes} of avatars.iterate())
      await writeFile(join(folder, AVATARS, basename(name)), bytes, {
        mode: 0o600,
      });
    db.exec('pragma secure_delete = on; drop table backupAvatars');
  });
}

/** Returns the folder that now holds the data it replaced, if there was any. */
function swapIn(folder: string, dataFolder: string): string | undefined {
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
}

/** `prepare` gets the unpacked data folder before it takes the place of the present one. */
export async function restoreBackup<Prepared>(
  dataFolder: string,
  file: string,
  prepare: (folder: string) => Promise<Prepared>,
): Promise<{prepared: Prepared; setAside: string | undefined}> {
  if (!(await isBackup(file)))
    throw new OperatorError(
      `${file} is missing, damaged or not a backup. Nothing was changed.`,
    );
  const release = claimDataFolder(dataFolder);
  try {
    if (!release || (await isInUse(join(dataFolder, SQLITE_FILE))))
      throw new OperatorError(
        'Stop the server before restoring. Nothing was changed.',
      );
    return await withWorkFolder(dataFolder, async folder => {
      await unpack(file, folder);
      const prepared = await prepare(folder);
      return {prepared, setAside: swapIn(folder, dataFolder)};
    });
  } finally {
    release?.();
  }
}
