import {resolve} from 'node:path';
import {formatInZone} from '@group-fitness/domain/time';
import type {Command} from 'commander';
import {endOldAccess, WENT_BACK} from '../features/recovery/restored';
import {differences} from '../platform/backup/differences';
import {restoreBackup} from '../platform/backup/restore';
import {writeBackup} from '../platform/backup/write';
import {createBus} from '../platform/bus';
import {systemClock} from '../platform/clock';
import {createDatabase} from '../platform/database/database';
import {openEngine} from '../platform/database/open';
import {OperatorError, readSettings} from '../platform/settings';
import {withDatabase} from './withDatabase';

function embeddedDataFolder(): string {
  const {DATA_DIR, DATABASE_URL} = readSettings(process.env);
  if (DATABASE_URL)
    throw new OperatorError(
      'DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL, and copy the avatars folder in DATA_DIR.',
    );
  return DATA_DIR;
}

async function backup(file: string): Promise<void> {
  const {lostAvatars} = await writeBackup(embeddedDataFolder(), resolve(file));
  console.log(`Saved ${file}`);
  if (lostAvatars > 0)
    console.log(
      `Profile photos whose files were missing, and so are not in it: ${lostAvatars}`,
    );
}

async function endAccessIn(DATA_DIR: string): Promise<number> {
  const engine = await openEngine(readSettings({DATA_DIR}));
  return createDatabase(engine, createBus(), systemClock)
    .write(endOldAccess)
    .finally(engine.close);
}

async function restore(file: string): Promise<void> {
  const dataFolder = embeddedDataFolder();
  const {prepared: savedAt, setAside} = await restoreBackup(
    dataFolder,
    resolve(file),
    endAccessIn,
  );
  console.log(
    `Restored ${file}, from about ${formatInZone(savedAt, 'UTC', 'YYYY-MM-DD HH:mm')} UTC.`,
  );
  console.log(WENT_BACK);
  if (!setAside) return;
  for (const line of await differences(dataFolder, setAside))
    console.log(`  ${line}`);
  console.log(
    `What it replaced is in ${setAside}. Delete that folder when all is well.`,
  );
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('save the embedded database and avatars, never class photos')
    .action(backup);
  program
    .command('restore <file>')
    .description('bring a backup back, with the server stopped')
    .action(restore);

  program
    .command('restored')
    .description(
      'end old sign-ins and links in data that came back by other means',
    )
    .action(() =>
      withDatabase(async ({write}) => {
        await write(endOldAccess);
        console.log(WENT_BACK);
      }),
    );
}
