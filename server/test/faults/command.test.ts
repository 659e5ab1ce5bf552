import {once} from 'node:events';
import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import WebSocket from 'ws';
import {client} from '../client';
import {PASSWORD} from '../world';
import {closedPort} from './closedPort';
import {run, serve} from './command';
import {halfSentSignUp} from './halfSent';
import {at, storedStudio} from './studio';

test('a grant counts at once, and SIGTERM lets a request finish and ends cleanly', async () => {
  const {
    env,
    students: [ana],
  } = await storedStudio();
  const server = await serve(env);
  expect(await at(server, ana).get('/me')).toMatchObject({plan: 'free'});
  expect(await run(env, 'plan', 'grant', ana.email, 'pro')).toMatchObject({
    code: 0,
  });
  expect(await at(server, ana).get('/me')).toMatchObject({plan: 'pro'});

  const live = await at(server, ana).listen();
  const request = await halfSentSignUp(server.url);
  const ended = server.kill('SIGTERM');
  await request.untilRefused();
  request.finish();

  expect(await request.received).toContain('HTTP/1.1 201');
  expect(await live.closed).toBe(1001);
  expect(await ended).toBe(0);
  // SQLite removes its log when the last connection closes in good order.
  expect(await readdir(env.DATA_DIR)).not.toContain('group-fitness.db-wal');
});

test('help and bad settings say what to do', async () => {
  const {env} = await storedStudio({students: 0, databaseUrl: ''});
  const file = join(env.DATA_DIR, 'group-fitness.db');
  await writeFile(file, (await readFile(file)).reverse());
  const DATABASE_URL = `postgres://studio:hunter2@127.0.0.1:${await closedPort()}/studio`;

  const [help, typo, ...refusals] = await Promise.all([
    run(env, '--help'),
    run(env, 'srve'),
    run({...env, PORT: 'http', PUBLIC_URL: 'studio.example'}, 'serve'),
    run({...env, DATABASE_URL}, 'serve'),
    run({DATA_DIR: join(file, 'inside')}, 'serve'),
    run(env, 'serve'),
  ]);

  expect(help.code).toBe(0);
  expect(help.output).toMatch(/serve.*backup.*PUBLIC_URL/s);
  expect(typo.output).toContain('Did you mean serve?');
  expect(refusals).toEqual(
    [
      /^PORT must be .*\nPUBLIC_URL must be .*\n$/,
      /^Cannot use .*ECONNREFUSED.* Check DATABASE_URL.*\n$/,
      /^Cannot use .*DATA_DIR must be a folder.*\n$/,
      /^Cannot use .*not a database.* restore a backup\.\n$/,
    ].map(advice => ({code: 1, output: expect.stringMatching(advice)})),
  );
  expect(refusals[1].output).not.toContain('hunter2');
});

test('with mail down people still sign up, and the log holds nothing of theirs', async () => {
  const {env, tribe} = await storedStudio({students: 0});
  const server = await serve({
    ...env,
    LOG_LEVEL: 'debug',
    SMTP_URL: `smtp://studio:hunter2@127.0.0.1:${await closedPort()}`,
  });
  const owner = at(server, tribe.owner);
  const form = {
    email: 'zuleika@example.com',
    password: PASSWORD,
    name: 'Zuleika',
  };

  const {token} = await client(server.url).post('/auth/sign-up', form);
  await client(server.url, token).post('/tribes/join', {
    code: tribe.inviteCode,
  });
  await client(server.url, token).listen(tribe.id);
  await client(server.url).send('POST', '/auth/sign-up', form);
  await owner.send('GET', `/tribes/${tribe.id}/roster?search=Zuleika`);
  await fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(form).slice(0, -1),
  });
  const {url} = await owner.put('/me/public-profile', {
    enabled: true,
    showStreak: true,
    showTrophies: true,
    showMonthly: true,
  });
  const secret = url.split('/').at(-1);
  for (const path of ['/p/*', '/p/*/x', '/p/*%', '/magic/*', '/calendar/*.ics'])
    await fetch(server.url + path.replace('*', secret));
  await once(new WebSocket(url), 'close');
  await expect.poll(() => server.output).toContain('mail not sent');
  expect(await server.kill('SIGINT')).toBe(0);

  const secrets = [
    ...Object.values(form),
    token,
    tribe.owner.token,
    tribe.inviteCode,
    secret,
    'hunter2',
  ];
  expect(secrets.filter(text => server.output.includes(text))).toEqual([]);
});
