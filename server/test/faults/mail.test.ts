import {MINUTE} from '@group-fitness/domain/time';
import {expect, test} from 'vitest';
import {client} from '../client';
import {startMailServer} from '../mailServer';
import {movableClock, serve} from './command';
import {storedStudio} from './studio';

const askForLink = (server, email) =>
  client(server.url).post('/auth/magic-link', {email});
const recipients = post => post.mails.map(({to}) => to.text);

test('a link goes out while other mail hangs, and one that a kill interrupted goes out after it', async () => {
  const {env} = await storedStudio({students: 0});
  const {post, SMTP_URL} = await startMailServer();
  const clock = await movableClock(env.DATA_DIR);
  const start = () => serve({...env, ...clock.env, SMTP_URL});
  const first = await start();
  post.hangsFor = address => address.startsWith('hung');
  const hung = Array.from({length: 6}, (_, n) => `hung${n}@example.com`);
  for (const email of [...hung, 'ana@example.com'])
    await askForLink(first, email);
  await expect.poll(() => recipients(post)).toContain('ana@example.com');
  await expect.poll(() => post.asked).toEqual(expect.arrayContaining(hung));

  await first.kill();
  post.hangsFor = () => false;
  await clock.setAhead(MINUTE);
  const second = await start();
  await expect
    .poll(() => recipients(post))
    .toEqual(expect.arrayContaining(hung));
  const [, token] = /http\S+\/(\S+)/.exec(
    post.mails.findLast(({to}) => to.text === hung[0]).text,
  );
  expect(
    await client(second.url).outcome('POST', '/auth/magic-link/redeem', {
      token,
      newcomer: {name: 'Ana'},
    }),
  ).toBe('200');
});
