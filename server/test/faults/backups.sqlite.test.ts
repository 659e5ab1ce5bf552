import {
  cp,
  open,
  readdir,
  readFile,
  rm,
  stat,
  truncate,
} from 'node:fs/promises';
import {join} from 'node:path';
import {DAY, localDate} from '@group-fitness/domain/time';
import Sqlite from 'better-sqlite3';
import {expect, test} from 'vitest';
import {dailyBackups} from '../../src/platform/database/dataFolder';
import {SQLITE_FILE} from '../../src/platform/database/sqlite';
import {client} from '../client';
import {newNotices} from '../people';
import {drawPicture, photoForm} from '../photos';
import {PASSWORD} from '../world';
import {health, movableClock, run, serve} from './command';
import {at, storedStudio} from './studio';

async function studioOnDisk(students = 1) {
  const studio = await storedStudio({students});
  const inData = name => join(studio.env.DATA_DIR, name);
  return {
    ...studio,
    inData,
    database: inData(SQLITE_FILE),
    file: inData('studio.backup'),
  };
}

const refusal = words => ({code: 1, output: expect.stringMatching(words)});

async function damage(file) {
  const handle = await open(file, 'r+');
  await handle.write(
    Buffer.alloc(8192, 7),
    0,
    8192,
    (await stat(file)).size / 2,
  );
  await handle.close();
}

test('an emptied, missing, new or damaged database never replaces the good backup', async () => {
  const {
    env,
    database,
    file,
    inData,
    students: [ana],
  } = await studioOnDisk();
  await run(env, 'backup', file);
  const good = await readFile(file);

  await damage(database);
  expect(await run(env, 'backup', file)).toEqual(
    refusal(/damaged, so no backup/),
  );
  await truncate(database);
  for (const words of [['serve'], ['backup', file], ['reports', 'list']])
    expect(await run(env, ...words)).toEqual(
      refusal(/is empty.*Restore a backup/s),
    );
  await rm(database);
  const anew = await serve({...env, DAILY_BACKUPS: '0'});
  await client(anew.url).post('/auth/sign-up', {
    email: ana.email,
    password: PASSWORD,
    name: 'Ana',
  });
  expect(await run(env, 'backup', file)).toEqual(
    refusal(/may be the only copy/),
  );
  expect((await readFile(file)).equals(good)).toBe(true);

  await anew.kill('SIGTERM');
  await rm(database);
  await cp(file, inData('backups/2027-01-01.backup'));
  expect(await run(env, 'serve')).toEqual(
    refusal(/is missing.*restore .*2027-01-01\.backup/s),
  );
});

test('a restore revives no way in, tells everyone, and says what went back', async () => {
  const {
    env,
    file,
    tribe,
    students: [ana, ben],
  } = await studioOnDisk(2);
  const before = await serve(env);
  const links = [
    await at(before, ana).post('/me/calendar'),
    await at(before, ana).put('/me/public-profile', {
      enabled: true,
      showStreak: true,
    }),
  ].map(({url}) => new URL(url).pathname);
  const {code} = await at(before, tribe.owner).post(
    `/tribes/${tribe.id}/staff-invites`,
    {permissions: {fees: true}},
  );
  await run(env, 'backup', file);
  await at(before, ana).post('/auth/sign-out');
  await at(before, ben).delete('/me');
  await before.kill('SIGTERM');

  const {output} = await run(env, 'restore', file);
  expect(output).toMatch(
    /Everyone is signed out.*deleted accounts that are back: 1\n.*permissions: 1\n/s,
  );
  const after = await serve(env);
  expect(await at(after, ana).outcome('GET', '/me')).toBe('401 unauthorized');
  for (const link of links)
    expect((await fetch(after.url + link)).status).toBe(404);
  const again = at(
    after,
    await client(after.url).post('/auth/sign-in', {
      email: ana.email,
      password: PASSWORD,
    }),
  );
  expect(await again.get('/me/public-profile')).toMatchObject({
    enabled: false,
    url: null,
  });
  expect(await again.outcome('POST', '/tribes/join', {code})).toBe(
    '404 code_not_found',
  );
  expect(await newNotices(again)).toContain('server_restored');
});

test('a backup holds every avatar that it names, while people change theirs', async () => {
  const {env, file, students} = await studioOnDisk(8);
  const server = await serve(env);
  const form = photoForm(await drawPicture().jpeg().toBuffer());
  const change = student => at(server, student).put('/me/avatar', form);
  await Promise.all(students.map(change));
  let changing = true;
  const changes = students.map(async student => {
    while (changing) await change(student);
  });

  for (let round = 0; round < 6; round++) {
    expect(await run(env, 'backup', file)).toEqual({
      code: 0,
      output: `Saved ${file}\n`,
    });
    const backup = new Sqlite(file, {readonly: true});
    const held = backup.prepare(
      "select count(*) from users join backupAvatars a on a.name = avatarId || '.jpg'",
    );
    expect(held.pluck().get()).toBe(students.length);
    backup.close();
  }
  changing = false;
  await Promise.all(changes);
});

test('by default a server keeps seven daily backups, which restore, and its privacy page says so', async () => {
  const {env, inData} = await studioOnDisk();
  const clock = await movableClock(env.DATA_DIR);
  const server = await serve({...env, ...clock.env});
  const nameOn = day => `${localDate(Date.now() + day * DAY, 'UTC')}.backup`;
  for (const day of [0, 365, 1, 2, 3, 4, 5, 6, 7]) {
    await clock.setAhead(day * DAY);
    await expect.poll(() => dailyBackups(env.DATA_DIR)).toContain(nameOn(day));
  }
  await expect
    .poll(() => readdir(inData('backups')))
    .toEqual([1, 2, 3, 4, 5, 6, 7].map(nameOn));
  expect(await (await fetch(`${server.url}/about/privacy`)).text()).toContain(
    'keeps the last 7',
  );
  expect(
    await run(
      {DATA_DIR: inData('elsewhere')},
      'restore',
      inData(`backups/${nameOn(7)}`),
    ),
  ).toMatchObject({code: 0});
});

test('health turns to 503 when the file is damaged, emptied or deleted under a running server', async () => {
  for (const harm of [damage, truncate, rm]) {
    const {env, database} = await studioOnDisk();
    const server = await serve(env);
    expect(await health(server)).toBe(200);
    await harm(database);
    await expect.poll(() => health(server)).toBe(503);
  }
});

test('a second server on the folder is refused, and the next starts after a kill', async () => {
  const {env} = await studioOnDisk();
  const first = await serve(env);
  expect(await run({...env, PORT: '0'}, 'serve')).toEqual(
    refusal(/^Another server is using/),
  );
  await first.kill();
  expect(await health(await serve(env))).toBe(200);
});
