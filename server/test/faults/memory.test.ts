import {once} from 'node:events';
import {connect} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {tally} from '../people';
import {FULL_MIX} from '../writes/studio';
import {serve} from './command';
import {at, storedStudio} from './studio';

const CONNECTIONS = 17;
const REQUESTS_EACH = 200;

test('replies that nobody reads are dropped, and do not fill a heap of 256 MB', async () => {
  const {
    env,
    tribe,
    students: [ana],
  } = await storedStudio();
  const server = await serve({
    ...env,
    NODE_OPTIONS: '--max-old-space-size=256',
  });
  const owner = at(server, tribe.owner);
  const path = `/tribes/${tribe.id}/mixes`;
  expect(
    await tally(
      Array.from({length: 500}, () => owner.outcome('POST', path, FULL_MIX)),
    ),
  ).toEqual({201: 500});

  const request = address =>
    `GET /api/v1${address} HTTP/1.1\r\nhost: studio\r\nauthorization: Bearer ${owner.token}\r\n\r\n`;
  const addresses = [
    ...Array(CONNECTIONS).fill(`${path}?limit=500`),
    '/openapi.json',
  ];
  const sockets = addresses.map(address => {
    const socket = connect(new URL(server.url).port, '127.0.0.1').pause();
    onTestFinished(() => void socket.destroy());
    socket.write(request(address).repeat(REQUESTS_EACH));
    return socket.on('error', () => {});
  });
  expect(await at(server, ana).outcome('GET', '/me')).toBe('200');

  // A socket that does not read learns of its end only by writing.
  const nudge = setInterval(
    () => sockets.forEach(socket => socket.write('\r\n')),
    500,
  );
  onTestFinished(() => clearInterval(nudge));
  await Promise.all(
    sockets.map(socket => once(socket, 'close').catch(() => {})),
  );

  expect(await owner.outcome('GET', `${path}?limit=500`)).toBe('200');
  expect(await server.kill('SIGTERM')).toBe(0);
}, 180_000);
