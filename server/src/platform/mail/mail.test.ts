import {once} from 'node:events';
import {MINUTE} from '@group-fitness/domain/time';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {worldWith} from '../../../test/worldTest';

async function worldWithMailServer() {
  const post = {down: false, refusing: false, mails: []};
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, done) =>
      password === 'p@ss word'
        ? done(null, {user: username})
        : done(new Error('Wrong password')),
    onConnect: (_session, done) =>
      done(
        post.down
          ? Object.assign(new Error('Closed'), {responseCode: 421})
          : undefined,
      ),
    onRcptTo: (_address, _session, done) =>
      done(
        post.refusing
          ? Object.assign(new Error('Try later'), {responseCode: 451})
          : undefined,
      ),
    onData: (stream, _session, done) =>
      simpleParser(stream).then(mail => {
        post.mails.push(mail);
        done();
      }),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));
  const world = await worldWith({
    env: {
      SMTP_URL: `smtp://studio:p%40ss%20word@127.0.0.1:${smtp.server.address().port}`,
      PUBLIC_URL: 'https://studio.example',
    },
  });
  const askForLink = () =>
    world.anyone.post('/auth/magic-link', {email: 'ana@example.com'});
  return {world, post, askForLink};
}

test('a magic link goes out over SMTP at once, and signs in', async () => {
  const {world, post, askForLink} = await worldWithMailServer();

  expect(await askForLink()).toEqual({mailConfigured: true});

  await expect.poll(() => post.mails).toHaveLength(1);
  const [{to, text}] = post.mails;
  expect(to.text).toBe('ana@example.com');
  const [, token] = /https:\/\/studio\.example\/\S+\/(\S+)/.exec(text);
  expect(
    await world.anyone.outcome('POST', '/auth/magic-link/redeem', {
      token,
      newcomer: {name: 'Ana'},
    }),
  ).toBe('200');
});

test('refused mail is sent once after a restart, unless its link has expired', async () => {
  const {world, post, askForLink} = await worldWithMailServer();
  post.refusing = true;
  await askForLink();
  await world.signUp();
  await world.runJobs();
  post.refusing = false;
  await world.restart();
  await world.runJobs();
  expect(post.mails).toEqual([]);

  for (let round = 0; round < 2; round++) {
    world.advance(20 * MINUTE);
    await world.runJobs();
  }

  expect(post.mails.map(mail => mail.subject)).toEqual([
    'Confirm your email for Group Fitness',
  ]);
});

test('mail waits while its server is down, and then goes out once', async () => {
  const {world, post, askForLink} = await worldWithMailServer();
  post.down = true;
  await askForLink();
  await world.runJobs();
  expect(post.mails).toEqual([]);

  post.down = false;
  world.advance(MINUTE);
  await Promise.all([world.runJobs(), world.runJobs()]);

  expect(post.mails).toHaveLength(1);
});
