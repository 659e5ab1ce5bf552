// Each ceiling is lowered, so that it is reached in a few calls.
import {randomUUID} from 'node:crypto';
import {
  CEILINGS,
  SIGN_INS_KEPT,
  WRITES_PER_DAY,
} from '@group-fitness/domain/ceilings';
import {CLOSE_TOO_MANY} from '@group-fitness/domain/protocol';
import {DAY, MINUTE} from '@group-fitness/domain/time';
import {expect, onTestFinished} from 'vitest';
import {startSignIn} from '../src/features/accounts/signIns';
import {notify} from '../src/features/notices/notify';
import {createWriteRate} from '../src/platform/access/writeRate';
import {client} from './client';
import {allPages, many, newNotices} from './people';
import {test} from './worldTest';
import {FEE, FULL_MIX, MIX, picture, POLL, WORKOUT} from './writes/studio';

function lower(name, to) {
  const before = CEILINGS[name];
  CEILINGS[name] = to;
  onTestFinished(() => void (CEILINGS[name] = before));
}

const CLASS = {
  discipline: 'Yoga',
  localStart: '2027-03-11T10:00',
  durationMin: 60,
  capacity: 5,
};

/** For each, the request that adds the nth. */
const PILES = {
  weekly_classes: ({inTribe}) => [
    `${inTribe}/classes`,
    {...CLASS, repeatWeekly: true},
  ],
  classes: ({inTribe}) => [`${inTribe}/classes`, CLASS],
  closures: ({inTribe}, n) => [
    `${inTribe}/cancel-dates`,
    {from: `2027-04-0${n}`, to: `2027-04-0${n}`},
  ],
  mixes: ({inTribe}) => [`${inTribe}/mixes`, MIX],
  polls: ({inTribe}) => [`${inTribe}/polls`, POLL],
  fees: ({inTribe}, n) => [`${inTribe}/fees`, {...FEE, period: `2027-0${n}`}],
  photos: async ({addClass}) => [
    `/classes/${(await addClass({inMinutes: 0})).id}/photos`,
    await picture(),
  ],
  staff_invites: ({inTribe}) => [
    `${inTribe}/staff-invites`,
    {permissions: {fees: true}},
  ],
  bookings: async ({addClass}) => [`/classes/${(await addClass()).id}/booking`],
  sessions: async ({addClass}, n) =>
    n === 1
      ? ['/workouts', {...WORKOUT, id: randomUUID()}]
      : [`/classes/${(await addClass({inMinutes: 0})).id}/check-ins`],
  async corrections(studio) {
    studio.held ??= await studio.addClass({inMinutes: 0});
    return [`/classes/${studio.held.id}/check-ins/undo`, {id: randomUUID()}];
  },
  messages: ({ana}) => [
    `/memberships/${ana.membershipId}/messages`,
    {body: 'Hello'},
  ],
  async answers(studio) {
    studio.request ??= await studio.ana.post(`${studio.inTribe}/requests`, {
      body: 'More?',
    });
    return [`/messages/${studio.request.id}/answer`, {body: 'Soon'}];
  },
};

test.for(Object.keys(CEILINGS).filter(name => name !== 'sockets'))(
  'one more than the ceiling of %s is refused',
  async (name, {world}) => {
    const tribe = await world.createTribe({plan: 'elite'});
    const studio = {
      ...tribe,
      inTribe: `/tribes/${tribe.id}`,
      ana: await tribe.addStudent(),
    };
    lower(name, 2);
    const outcomes = [];
    for (const n of [1, 2, 3])
      outcomes.push(
        await tribe.owner.outcome('POST', ...(await PILES[name](studio, n))),
      );
    expect(outcomes).toEqual([
      expect.stringMatching(/^20/),
      expect.stringMatching(/^20/),
      `409 too_many_${name}`,
    ]);
  },
);

test('an ended weekly class makes room, and cannot then be resumed past the ceiling', async ({
  world,
}) => {
  const {owner, addClass} = await world.createTribe();
  lower('weekly_classes', 1);
  const first = await addClass({repeatWeekly: true});
  await owner.post(`/classes/${first.id}/cancel`, {scope: 'following'});
  await addClass({repeatWeekly: true});
  expect(
    await owner.outcome('POST', `/classes/${first.id}/restore`, {
      scope: 'following',
    }),
  ).toBe('409 too_many_weekly_classes');
});

test('a socket too many is closed with its own code, and a closed one makes room', async ({
  world,
}) => {
  const ana = await world.signUp();
  const open = await many(CEILINGS.sockets, () => ana.listen());
  const extra = await ana.listen();
  expect(await extra.closed).toBe(CLOSE_TOO_MANY);
  expect(extra.messages).toEqual([{type: 'error', code: 'too_many_sockets'}]);

  open[0].socket.close();
  await expect.poll(async () => (await ana.listen()).messages).toEqual([]);
});

test('the sign-in that was used longest ago gives way', async ({world}) => {
  const ana = await world.signUp();
  world.advance(MINUTE);
  const tokens = [];
  for (let count = 1; count <= SIGN_INS_KEPT; count++) {
    expect(await ana.outcome('GET', '/me')).toBe('200');
    tokens.push(
      (await world.services.write(tx => startSignIn(tx, ana.id, 'password')))
        .token,
    );
  }
  expect(await ana.outcome('GET', '/me')).toBe('401 unauthorized');
  expect(await client(world.url, tokens[0]).outcome('GET', '/me')).toBe('200');
});

test('changes are limited by the day as well as by the minute', () => {
  const count = createWriteRate();
  for (let n = 0; n < WRITES_PER_DAY; n++) count('ana', n * 1000);
  expect(() => count('ana', DAY - 1)).toThrow('Too many');
  expect(() => [count('ben', DAY - 1), count('ana', DAY)]).not.toThrow();
});

test('a page of large items ends early, and the pages together hold them all', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ids = await many(80, async () => {
    const {id} = await tribe.owner.post(`/tribes/${tribe.id}/mixes`, FULL_MIX);
    await tribe.owner.put(`/mixes/${id}/share`);
    return id;
  });
  for (const [path, idOf] of [
    [`/tribes/${tribe.id}/mixes`, mix => mix.id],
    ['/me/feed', post => post.mix.id],
  ]) {
    const pages = await allPages(tribe.owner, `${path}?limit=500`);
    expect(pages.flat().map(idOf).sort()).toEqual(ids.toSorted());
    for (const page of pages)
      expect(JSON.stringify(page).length).toBeLessThan(550_000);
  }
});

test('notices that do not fit in one delivery come in the next', async ({
  world,
}) => {
  const ana = await world.signUp();
  await world.services.write(tx =>
    notify(tx, {userIds: Array(501).fill(ana.id)}, 'tribe_deleted', {
      tribe: 'Salsa',
    }),
  );
  const live = await ana.listen();
  expect(await newNotices(ana)).toHaveLength(500);
  expect(await live.settled()).toEqual([{type: 'notice'}]);
  expect(await newNotices(ana)).toHaveLength(1);
  expect((await ana.get('/me/data')).records.notices).toHaveLength(501);
});
