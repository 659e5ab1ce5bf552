import {resolve} from 'node:path';
import type {Command} from 'commander';
import {restoreBackup, writeBackup} from '../platform/database/backupFile';
import {OperatorError, readSettings} from '../platform/settings';

function embeddedDataFolder(): string {
  const {DATA_DIR, DATABASE_URL} = readSettings(process.env);
  if (DATABASE_URL)
    throw new OperatorError(
      'DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL, and copy the avatars folder in DATA_DIR.',
    );
  return DATA_DIR;
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('save the embedded database and avatars, never class photos')
    .action((file: string) => {
      writeBackup(embeddedDataFolder(), resolve(file));
      console.log(`Saved ${file}`);
    });
  program
    .command('restore <file>')
    .description('bring a backup back, with the server stopped')
    .action((file: string) => {
      const setAside = restoreBackup(embeddedDataFolder(), resolve(file));
      console.log(`Restored ${file}`);
      if (setAside)
        console.log(
          `What it replaced is in ${setAside}. Delete that folder when all is well.`,
        );
    });
}
