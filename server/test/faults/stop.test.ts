import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {connect} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import WebSocket from 'ws';
import {startServer} from '../../src/server';
import {halfSentSignUp} from './halfSent';

let server;
let folder;

// With timeouts frozen, a stop that waits for one never ends.
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'group-fitness-'));
  server = await startServer({
    env: {PORT: '0', DATA_DIR: folder, LOG_LEVEL: 'error'},
    manualJobs: true,
  });
  vi.useFakeTimers({toFake: ['setTimeout']});
});
afterEach(async () => {
  vi.useRealTimers();
  await rm(folder, {recursive: true});
});

test('a request under way is answered, and its connection is not kept alive', async () => {
  const request = await halfSentSignUp(server.url);

  const stopped = server.close();
  await request.untilRefused();
  request.finish();

  expect(await request.received).toContain('HTTP/1.1 201');
  await stopped;
});

test('a connection that has sent nothing is ended', async () => {
  const silent = connect(new URL(server.url).port, '127.0.0.1').resume();
  await once(silent, 'connect');
  // Connections are accepted in order, so the server now holds the silent one.
  await fetch(`${server.url}/healthz`);

  await Promise.all([server.close(), once(silent, 'close')]);

  expect(silent.bytesRead).toBe(0);
});

test('a socket is told why, and its answer is not awaited', async () => {
  const deaf = new WebSocket(`${server.url}/api/v1/live`);
  await once(deaf, 'open');
  deaf.pause();

  await server.close();

  deaf.resume();
  expect((await once(deaf, 'close'))[0]).toBe(1001);
});

test('a request that never ends is cut off', async () => {
  const request = await halfSentSignUp(server.url);

  const stopped = server.close();
  await request.untilRefused();
  vi.advanceTimersByTime(5000);

  await stopped;
  expect(await request.received).toBe('');
});
