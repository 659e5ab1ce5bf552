// Saves what this commit stores as the fixtures of a released format, which later commits must open.
// Run it after a build, once plainly and once under with-postgres.sh, with a folder such as releases/2.
import {execFileSync} from 'node:child_process';
import {cpSync, mkdirSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {writeBackup} from '../server/src/platform/backup/write';
import {emptySqliteLog} from '../server/src/platform/database/emptySqliteLog';
import {startWorld} from '../server/test/world';
import {freezePhones} from './freeze/phones';
import {answersOf, fillStudio} from './freeze/studio';

const folder = resolve(process.argv[2]);
mkdirSync(folder, {recursive: true});
const save = (name: string, value: unknown) =>
  writeFileSync(join(folder, name), JSON.stringify(value));

const world = await startWorld({ticking: true, webApp: resolve('app/dist')});
const studio = await fillStudio(world);

if (world.databaseUrl) {
  save('postgres.json', await answersOf(world, studio));
  const dump = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', world.databaseUrl],
    {encoding: 'utf8'},
  );
  // Without psql's own commands, any client can load it.
  writeFileSync(join(folder, 'postgres.sql'), dump.replace(/^\\.*\n/gm, ''));
} else {
  save('phones.json', await freezePhones(world, studio));
  save('sqlite.json', await answersOf(world, studio));
  await writeBackup(world.dataDir, join(folder, 'backup'));
  emptySqliteLog(world.services.settings);
  cpSync(world.dataDir, join(folder, 'data'), {
    recursive: true,
    filter: path => !/(outbox|-wal|-shm)$/.test(path),
  });
}
await world.close();
