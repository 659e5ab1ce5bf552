import {execFileSync} from 'node:child_process';
import {open, readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {DAY, HOUR, localDateTime, MINUTE} from '@group-fitness/domain/time';
import Sqlite from 'better-sqlite3';
import {expect, test} from 'vitest';
import {SQLITE_FILE} from '../../src/platform/database/sqlite';
import {tally} from '../people';
import {drawPicture, photoForm, postPicture} from '../photos';
import {movableClock, serve} from './command';
import {at, rush, storedStudio} from './studio';

// A limit on file size makes the process's writes fail as they do on a full disk.
test('a full disk refuses writes clearly, serves reads, and needs no restart', async () => {
  const studio = await storedStudio({students: 40, databaseUrl: ''});
  const logPath = join(studio.env.DATA_DIR, 'log');
  const log = await open(logPath, 'a');
  const server = await serve(studio.env, {
    fd: log.fd,
    text: () => readFile(logPath, 'utf8'),
  });
  await log.close();
  const limitFilesTo = bytes =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const load = rush(studio);
  const {tribe} = studio;
  const owner = at(server, tribe.owner);

  const outcomes = await load.round([server], 1, () => limitFilesTo(0));

  expect(new Set(outcomes)).toEqual(new Set(['201', '503 unavailable']));
  const rename = await owner.send('PATCH', '/me', {name: 'Olga Unsaved'});
  expect(rename.body.message).toContain('disk is full');
  // Sign-ins so old that a read tries to note their use.
  new Sqlite(join(studio.env.DATA_DIR, SQLITE_FILE))
    .exec(`update sessions set lastUsedAt = lastUsedAt - ${HOUR}`)
    .close();
  const [session] = await load.expectNothingLost(server);
  const form = photoForm(await drawPicture().jpeg().toBuffer());
  const post = () =>
    owner.outcome('POST', `/classes/${session.id}/photos`, form);
  expect(await post()).toBe('503 unavailable');
  // Room for a small photo, but none for the database to note it.
  limitFilesTo(16_384);
  expect(await post()).toBe('503 unavailable');
  expect(await readdir(join(studio.env.DATA_DIR, 'photos'))).toEqual([]);
  expect(await readFile(logPath, 'utf8')).toContain('SQLITE_IOERR_WRITE');

  limitFilesTo('unlimited');

  expect(await post()).toBe('201');
  expect(await tally(await load.round([server]))).toEqual({201: 80});
  expect(await owner.get('/me')).toMatchObject({name: tribe.owner.name});
  await server.kill();
  await load.expectNothingLost(await serve(studio.env));
});

test('on a full disk photos can be seen and still expire, and no half-written picture stays', async () => {
  const {
    env,
    tribe,
    students: [ana],
  } = await storedStudio({databaseUrl: ''});
  const clock = await movableClock(env.DATA_DIR);
  const server = await serve({...env, ...clock.env, DAILY_BACKUPS: '0'});
  const limitFilesTo = bytes =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const filesIn = folder => readdir(join(env.DATA_DIR, folder));
  const [owner, student] = [at(server, tribe.owner), at(server, ana)];
  const session = await owner.post(`/tribes/${tribe.id}/classes`, {
    discipline: 'Yoga',
    localStart: localDateTime(Date.now(), 'UTC'),
    durationMin: 60,
    capacity: 5,
  });
  await student.post(`/classes/${session.id}/check-ins`);
  const photo = await postPicture(owner, session);

  // The upload fits, and the JPEG that is made of it does not.
  const tiny = await drawPicture(512, 512).png({palette: true}).toBuffer();
  limitFilesTo(tiny.length);
  expect(await student.outcome('PUT', '/me/avatar', photoForm(tiny))).toBe(
    '503 unavailable',
  );
  expect(await filesIn('avatars')).toEqual([]);
  expect(await student.outcome('GET', `/photos/${photo.id}`)).toBe('200');

  limitFilesTo('unlimited');
  await clock.setAhead(MINUTE);
  await expect
    .poll(
      async () =>
        (await student.get(`/classes/${session.id}`)).myCheckIn.undoable,
    )
    .toBe(false);

  limitFilesTo(0);
  await clock.setAhead(DAY + MINUTE);
  await expect.poll(() => filesIn('photos')).toEqual([]);
});
