import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import fc from 'fast-check';
import {expect, vi} from 'vitest';
import {test} from '../worldTest';
import {AWKWARD} from './inputs';

/** More than the systems at both ends will hold for a socket. */
const FLOOD_BYTES = 32 * 1024 * 1024;
const DROPPED = 1006;

const sample = (arbitrary, numRuns) => fc.sample(arbitrary, {seed: 1, numRuns});
const bytes = fc.uint8Array({minLength: 8, maxLength: 200}).map(Buffer.from);

test('random messages, frames and bytes harm only their own connection', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const bystander = await tribe.owner.listen(tribe.id);
  const logged = vi.spyOn(world.services.log, 'error');
  const messages = [
    ...sample(bytes, 50),
    ...sample(fc.json({maxDepth: 1, stringUnit: 'binary'}), 50),
    ...AWKWARD.flatMap(value => [
      {type: value},
      {type: 'join', tribeId: value},
      {type: 'auth', token: value},
    ]).map(message => JSON.stringify(message)),
  ].filter(message => Buffer.byteLength(message) <= 1024);

  const live = await tribe.owner.listen();
  for (const message of messages) {
    live.socket.send(message);
    await live.settled();
  }
  expect(live.messages.map(({type}) => type)).toEqual(
    messages.map(() => 'error'),
  );

  live.socket.send('x'.repeat(2000));
  await live.closed;
  for (const junk of sample(bytes, 20)) {
    const framed = await tribe.owner.listen();
    framed.socket._socket.end(junk);
    await framed.closed;
    const bare = connect(new URL(world.url).port, '127.0.0.1').end(junk);
    expect(await text(bare)).toMatch(/^(HTTP\/1.1 400|$)/);
  }

  await tribe.owner.post(`/classes/${(await tribe.addClass()).id}/booking`);
  expect(await bystander.settled()).toContainEqual(
    expect.objectContaining({type: 'booking.changed'}),
  );
  expect(logged).not.toHaveBeenCalledWith(expect.anything(), 'socket failed');
});

test('a socket that stops reading is dropped, and others miss nothing', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const [slow, quick] = [
    await tribe.owner.listen(tribe.id),
    await tribe.owner.listen(tribe.id),
  ];

  slow.socket.pause();

  for (let sent = 0; sent < FLOOD_BYTES; sent += 128 * 1024) {
    const event = {type: 'stale', routes: [`${sent}`.padEnd(128 * 1024)]};
    world.services.bus.publish({kind: 'event', to: {tribeId: tribe.id}, event});
    expect((await quick.settled()).pop()).toMatchObject({type: 'stale'});
  }

  slow.socket.resume();
  await slow.settled();
  expect(slow.socket.readyState).toBe(slow.socket.CLOSED);
  expect(await slow.closed).toBe(DROPPED);
});

test('so is one that pings and never reads the answers', async ({world}) => {
  const {socket} = await (await world.signUp()).listen();
  socket.pause();
  // The first byte makes it a ping, the second gives it a mask and 125 bytes.
  const ping = Buffer.concat([Buffer.from([0x89, 0xfd]), Buffer.alloc(129)]);
  const pings = Buffer.concat(Array(1000).fill(ping));

  let error;
  for (let sent = 0; sent < FLOOD_BYTES && !error; sent += pings.length)
    error = await new Promise(resolve => socket._socket.write(pings, resolve));

  expect(error).toBeInstanceOf(Error);
});
