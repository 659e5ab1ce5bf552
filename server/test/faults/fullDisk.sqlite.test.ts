import {execFileSync} from 'node:child_process';
import {open, readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {HOUR} from '@group-fitness/domain/time';
import Sqlite from 'better-sqlite3';
import {expect, test} from 'vitest';
import {SQLITE_FILE} from '../../src/platform/database/sqlite';
import {tally} from '../people';
import {drawPicture, photoForm} from '../photos';
import {serve} from './command';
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
