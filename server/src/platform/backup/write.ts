import {existsSync, statSync} from 'node:fs';
import {readFile, rename, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type Sqlite from 'better-sqlite3';
import {refuseLostDatabase} from '../database/dataFolder';
import {SQLITE_FILE} from '../database/sqlite';
import {isWhole, runAside} from '../database/sqliteAside';
import {isDamage} from '../outage';
import {OperatorError} from '../settings';
import {
  AVATARS,
  flushToDisk,
  isBackup,
  withSqlite,
  withWorkFolder,
} from './file';

/** Photos last a day, and unsent mail holds sign-in links. */
const LEFT_OUT = ['photos', 'mails', 'mailedLinks'];

/** The picture that a person has now, if the one in the copy was replaced meanwhile. */
async function currentAvatar(
  dataFolder: string,
  live: Sqlite.Database,
  userId: string,
  avatarId: string,
): Promise<{avatarId: string; bytes: Buffer} | 'removed' | 'lost'> {
  try {
    return {
      avatarId,
      bytes: await readFile(join(dataFolder, AVATARS, `${avatarId}.jpg`)),
    };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
  }
  const next = live
    .prepare<[string], string | null>('select avatarId from users where id = ?')
    .pluck()
    .get(userId);
  if (next === avatarId) return 'lost';
  return next ? currentAvatar(dataFolder, live, userId, next) : 'removed';
}

/** Afterwards the copy has every avatar that it names. Gives how many files the live data had lost. */
async function addAvatars(
  dataFolder: string,
  live: Sqlite.Database,
  copy: Sqlite.Database,
): Promise<number> {
  copy.exec(
    'create table backupAvatars (name text primary key, bytes blob not null)',
  );
  const add = copy.prepare('insert into backupAvatars values (?, ?)');
  const name = copy.prepare('update users set avatarId = ? where id = ?');
  const people = copy
    .prepare<[], {id: string; avatarId: string}>(
      'select id, avatarId from users where avatarId is not null',
    )
    .all();
  let lost = 0;
  for (const {id, avatarId} of people) {
    const found = await currentAvatar(dataFolder, live, id, avatarId);
    if (found === 'lost') lost++;
    if (typeof found !== 'string')
      add.run(`${found.avatarId}.jpg`, found.bytes);
    name.run(typeof found === 'string' ? null : found.avatarId, id);
  }
  return lost;
}

/** A server that started anew after losing its data has none of the earlier accounts. */
async function isOfOtherData(
  backup: string,
  live: Sqlite.Database,
): Promise<boolean> {
  const ids = await withSqlite(backup, {readonly: true}, db =>
    db.prepare<[], string>('select id from users').pluck().all(),
  );
  const find = live.prepare('select 1 from users where id = ?');
  return ids.length > 0 && !ids.some(id => find.get(id));
}

async function refuseToReplace(
  file: string,
  live: Sqlite.Database,
): Promise<void> {
  if (!existsSync(file) || statSync(file).size === 0) return;
  if (!(await isBackup(file)))
    throw new OperatorError(
      `${file} exists and is not a backup. Choose another name.`,
    );
  if (await isOfOtherData(file, live))
    throw new OperatorError(
      `${file} holds accounts, and the database has none of them. It may be the only copy: restore it, or choose another name.`,
    );
}

/** Safe beside a running server, and inside one. An earlier backup at `file` is replaced only by one that is whole and checked. */
export async function writeBackup(
  dataFolder: string,
  file: string,
  signal?: AbortSignal,
): Promise<{lostAvatars: number}> {
  const liveFile = join(dataFolder, SQLITE_FILE);
  refuseLostDatabase(dataFolder);
  if (!existsSync(liveFile))
    throw new OperatorError(
      `There is no database in ${dataFolder}. Check DATA_DIR.`,
    );
  const damaged = new OperatorError(
    `The database in ${dataFolder} is damaged, so no backup was made. Restore an earlier one.`,
  );

  return withSqlite(liveFile, {readonly: true}, async live => {
    await refuseToReplace(file, live);
    return withWorkFolder(dirname(file), async folder => {
      const copyFile = join(folder, 'backup');
      await writeFile(copyFile, '', {mode: 0o600});
      await runAside(liveFile, ['vacuum into ?', copyFile], signal);
      const lostAvatars = await withSqlite(copyFile, {}, copy => {
        // A half-made copy is thrown away, and waiting for the disk here would hold up the server.
        copy.exec(
          'pragma secure_delete = on; pragma synchronous = off; pragma journal_mode = memory',
        );
        for (const table of LEFT_OUT) copy.exec(`delete from ${table}`);
        return addAvatars(dataFolder, live, copy);
      });
      if (!(await isWhole(copyFile, 'integrity_check', signal))) throw damaged;
      await flushToDisk(copyFile);
      await rename(copyFile, file);
      return {lostAvatars};
    });
  }).catch((error: NodeJS.ErrnoException) => {
    throw isDamage(error.code) ? damaged : error;
  });
}
