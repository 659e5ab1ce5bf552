import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {Command} from 'commander';
import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {client} from '../../test/client';
import {worldWith} from '../../test/worldTest';
import {picture} from '../../test/writes/studio';
import {startServer} from '../server';
import {addBackupCommands} from './backup';

afterEach(() => vi.unstubAllEnvs());

function run(dataDir, ...words) {
  vi.stubEnv('DATA_DIR', dataDir);
  vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command();
  addBackupCommands(program);
  return program.parseAsync(words, {from: 'user'});
}

async function embeddedWorld() {
  const world = await worldWith({env: {DATABASE_URL: ''}});
  return {
    world,
    file: join(world.dataDir, 'saved', 'studio.backup'),
    elsewhere: join(world.dataDir, 'elsewhere'),
  };
}

test('a running studio comes back elsewhere, with avatars and without photos', async () => {
  const {world, file, elsewhere} = await embeddedWorld();
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  const {id: classId} = await tribe.addClass({inMinutes: 0});
  await run(world.dataDir, 'backup', file);
  await ana.post(`/classes/${classId}/check-ins`);
  await ana.put('/me/avatar', await picture());
  const photo = {
    id: 'a-class-photo',
    storagePath: 'a-class-photo',
    tribeId: tribe.id,
    classId,
    postedBy: ana.id,
    width: 1,
    height: 1,
    expiresAt: world.now() + 1,
  };
  await world.services.write(({db}) =>
    db.insertInto('photos').values(photo).execute(),
  );

  await run(world.dataDir, 'backup', file);
  await run(elsewhere, 'restore', file);

  expect((await readFile(file)).includes(photo.id)).toBe(false);

  const restored = await startServer({
    env: {PORT: '0', DATA_DIR: elsewhere, LOG_LEVEL: 'error'},
    clock: world.now,
    manualJobs: true,
  });
  onTestFinished(restored.close);
  const {token} = await client(restored.url).post('/auth/sign-in', {
    email: ana.email,
    password: ana.password,
  });
  const again = client(restored.url, token);
  expect((await again.get(`/classes/${classId}`)).checkedIn).toBe(true);
  expect(await again.get('/me/avatar')).toEqual(await ana.get('/me/avatar'));
});

test('a restore sets aside what it replaces, even a damaged database', async () => {
  const {world, file, elsewhere} = await embeddedWorld();
  await run(world.dataDir, 'backup', file);
  await mkdir(elsewhere);
  await writeFile(join(elsewhere, 'group-fitness.db'), 'damaged');

  await run(elsewhere, 'restore', file);

  const setAside = (await readdir(elsewhere)).find(name =>
    name.startsWith('before-restore-'),
  );
  expect(
    await readFile(join(elsewhere, setAside, 'group-fitness.db'), 'utf8'),
  ).toBe('damaged');
});

test('what would lose data is refused', async () => {
  const {world, file, elsewhere} = await embeddedWorld();
  const live = join(world.dataDir, 'group-fitness.db');
  await run(world.dataDir, 'backup', file);

  await expect(run(elsewhere, 'backup', file)).rejects.toThrow('no database');
  await expect(run(world.dataDir, 'backup', live)).rejects.toThrow(
    'not a backup',
  );
  await expect(run(elsewhere, 'restore', live)).rejects.toThrow('not a backup');
  await expect(run(world.dataDir, 'restore', file)).rejects.toThrow(
    'Stop the server',
  );
  new Sqlite(file).exec("insert into migrations values ('999-future')").close();
  await expect(run(elsewhere, 'restore', file)).rejects.toThrow(
    'newer version',
  );

  expect(existsSync(join(elsewhere, 'group-fitness.db'))).toBe(false);
  expect(await (await world.signUp()).outcome('GET', '/me')).toBe('200');
});

test('data that came back by other means can have its sign-ins ended too', async () => {
  const {world} = await embeddedWorld();
  const ana = await world.signUp();
  await run(world.dataDir, 'restored');
  expect(await ana.outcome('GET', '/me')).toBe('401 unauthorized');
});
