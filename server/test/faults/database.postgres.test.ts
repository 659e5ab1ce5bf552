import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {client} from '../client';
import {scratchDatabase} from '../database';
import {many, newNotices, tally} from '../people';
import {PASSWORD} from '../world';
import {MIX} from '../writes/studio';
import {health, serve} from './command';
import {ownPostgres, pgBouncerFor} from './ownPostgres';
import {at, rush, storedStudio} from './studio';

test.for(['directly', 'through PgBouncer'])(
  'a server that uses PostgreSQL %s answers 503 while it is frozen, even to those in a queue, and then goes on',
  async how => {
    const postgres = await ownPostgres();
    const databaseUrl =
      how === 'directly' ? postgres.url : await pgBouncerFor(postgres);
    const studio = await storedStudio({students: 60, databaseUrl});
    const server = await serve(studio.env);
    const load = rush(studio);

    // Four at a time, each waiting out its own patience, would outlast this test.
    const outcomes = await load.round([server], 1, postgres.freeze);
    expect(new Set(outcomes)).toEqual(new Set(['201', '503 unavailable']));
    expect(await health(server)).toBe(503);

    postgres.thaw();
    await expect.poll(() => health(server)).toBe(200);
    expect(await tally(await load.round([server]))).toEqual({201: 120});
    await load.expectNothingLost(server);
  },
);

test('events cross between two servers behind PgBouncer', async () => {
  const databaseUrl = await pgBouncerFor(await ownPostgres());
  const {env, tribe} = await storedStudio({databaseUrl});
  const [here, there] = await many(2, () => serve(env));
  const live = await at(there, tribe.owner).listen(tribe.id);
  await at(here, tribe.owner).post(`/tribes/${tribe.id}/mixes`, MIX);
  await expect.poll(() => live.messages.at(-1)).toMatchObject({type: 'stale'});
});

test('the first start on a restored dump ends every sign-in and link, and no other start does', async () => {
  const {
    env,
    students: [ana],
  } = await storedStudio();
  const original = await serve(env);
  const {url} = await at(original, ana).post('/me/calendar');
  const copy = await scratchDatabase();
  onTestFinished(copy.drop);
  const dump = join(env.DATA_DIR, 'studio.dump');
  execFileSync('psql', ['--command=vacuum (full, freeze)', env.DATABASE_URL]);
  execFileSync('pg_dump', [
    '--format=custom',
    `--file=${dump}`,
    env.DATABASE_URL,
  ]);
  execFileSync('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${copy.url}`,
    dump,
  ]);
  expect(await at(await serve(env), ana).outcome('GET', '/me')).toBe('200');

  const onCopy = () => serve({...env, DATABASE_URL: copy.url});
  const restored = await many(2, onCopy);
  expect(
    restored.filter(({output}) => output.includes('restored from a dump')),
  ).toHaveLength(1);
  expect(await at(restored[0], ana).outcome('GET', '/me')).toBe(
    '401 unauthorized',
  );
  expect((await fetch(restored[0].url + new URL(url).pathname)).status).toBe(
    404,
  );
  const signedIn = await client(restored[0].url).post('/auth/sign-in', {
    email: ana.email,
    password: PASSWORD,
  });
  expect(await newNotices(at(await onCopy(), signedIn))).toEqual([
    'member_approved',
    'server_restored',
  ]);
});
