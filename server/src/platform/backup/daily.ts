import {existsSync} from 'node:fs';
import {readdir, rm, stat, statfs} from 'node:fs/promises';
import {join} from 'node:path';
import {HOUR, localDate} from '@group-fitness/domain/time';
import {backupsFolder, dailyBackups} from '../database/dataFolder';
import {SQLITE_FILE} from '../database/sqlite';
import type {Job} from '../feature';
import {WORK_FOLDER} from './file';
import {writeBackup} from './write';

/** The server must still be able to save once the copy is made. */
const ROOM_NEEDED = 2;

async function requireDiskRoom(dataFolder: string): Promise<void> {
  const {bavail, bsize} = await statfs(dataFolder);
  const {size} = await stat(join(dataFolder, SQLITE_FILE));
  if (bavail * bsize < ROOM_NEEDED * size)
    throw new Error('The disk has no room for the daily backup');
}

/** What a server that was killed in the middle of one left. */
async function removeUnfinished(folder: string): Promise<void> {
  for (const name of existsSync(folder) ? await readdir(folder) : [])
    if (name.startsWith(WORK_FOLDER))
      await rm(join(folder, name), {recursive: true});
}

/** The job that makes one backup for each date in UTC. Older ones go only once a new one has been checked. */
export function createDailyBackup(): Job {
  let triedAt = -Infinity;
  return async ({settings, read, clock, log, stopping}) => {
    const {DATA_DIR, DAILY_BACKUPS} = settings;
    const folder = backupsFolder(DATA_DIR);
    const today = `${localDate(clock(), 'UTC')}.backup`;
    if (DAILY_BACKUPS === 0 || existsSync(join(folder, today))) return;
    if (Math.abs(clock() - triedAt) < HOUR) return;
    if (
      !(await read.db
        .selectFrom('users')
        .select('id')
        .limit(1)
        .executeTakeFirst())
    )
      return;

    triedAt = clock();
    await removeUnfinished(folder);
    await requireDiskRoom(DATA_DIR);
    log.info(
      await writeBackup(DATA_DIR, join(folder, today), stopping),
      'backup saved',
    );

    // Those that a wrong clock dated ahead are the first to go.
    const names = dailyBackups(DATA_DIR);
    const inOrder = [
      ...names.filter(name => name > today),
      ...names.filter(name => name <= today),
    ];
    for (const name of inOrder.slice(0, -DAILY_BACKUPS))
      await rm(join(folder, name));
  };
}
