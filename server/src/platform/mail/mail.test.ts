import {MINUTE} from '@group-fitness/domain/time';
import {expect, test} from 'vitest';
import {startMailServer} from '../../../test/mailServer';
import {PASSWORD} from '../../../test/world';
import {worldWith} from '../../../test/worldTest';

async function worldWithMailServer() {
  const {post, SMTP_URL} = await startMailServer();
  const world = await worldWith({
    env: {SMTP_URL, PUBLIC_URL: 'https://studio.example'},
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
  post.refusesWith = 451;
  await askForLink();
  await world.signUp();
  await world.runJobs();
  post.refusesWith = 0;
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

test('a recipient who is refused for good is tried once', async () => {
  const {world, post} = await worldWithMailServer();
  post.refusesWith = 550;
  const {email} = await world.signUp();
  await world.liveThrough(2);
  expect(post.asked).toEqual([email]);
});

test('an address gets five links in 15 minutes, whatever they are for and however often its account is deleted', async () => {
  const {world, post, askForLink} = await worldWithMailServer();
  const email = 'ana@example.com';
  const other = await world.signUp();
  await askForLink();
  await other.post('/me/email-change', {email, currentPassword: PASSWORD});
  for (let round = 0; round < 8; round++) {
    const impostor = await world.signUp('Ana', {email});
    expect(await impostor.outcome('POST', '/me/email-confirmation')).toMatch(
      round === 0 ? /^20/ : /^429/,
    );
    await world.runJobs();
    await impostor.delete('/me');
  }
  await expect(askForLink()).rejects.toThrow('429');
  expect(post.asked.filter(address => address === email)).toHaveLength(5);
  world.advance(15 * MINUTE);
  await askForLink();
});

test('the outbox keeps a mail for seven days', async () => {
  const world = await worldWith();
  const {email} = await world.signUp();
  await world.liveThrough(7);
  expect(await world.mailTo(email)).toHaveLength(1);
  world.advance(MINUTE);
  expect(await world.mailTo(email)).toEqual([]);
});
