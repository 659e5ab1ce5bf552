import {DAY, MINUTE, toIso} from '@group-fitness/domain/time';
import {expect, vi} from 'vitest';
import {everythingStored} from '../../../test/database';
import {many, newNotices} from '../../../test/people';
import {onTuesdays, when} from '../../../test/timetable';
import {test, worldWith} from '../../../test/worldTest';
import {MIX} from '../../../test/writes/studio';

const NOW = '2027-03-09T12:00';

async function tickAt(world, time) {
  world.setTime(time);
  await world.runJobs();
}

async function studioOf(world) {
  const studio = await onTuesdays(world);
  const {tribe, owner, week} = studio;
  await tribe.addClass({
    localStart: '2027-03-11T09:00',
    repeatWeekly: true,
    lastDate: '2027-07-01',
  });
  const ana = await tribe.addStudent(
    await world.signUp('Ana', {birthday: '1990-03-12'}),
  );
  await ana.post(`${week(1)}/booking`);
  await owner.delete(week(2));
  await owner.post(`${week(3)}/cancel`);
  await world.runJobs();
  const seen = async () => ({
    classes: (await studio.list()).map(when),
    feed: (await ana.get('/me/feed')).items,
    inbox: (await ana.get('/me/notices')).items,
  });
  return {...studio, ana, seen};
}

test.for([
  [['2028-03-14T12:00'], false],
  [['2028-03-14T12:00'], true],
  [['2027-09-01T12:00', '2037-01-01T12:00'], false],
  [['2037-01-01T12:00', '2028-03-14T12:00'], false],
  [['2028-03-14T12:00', '1970-01-02T00:00'], true],
])(
  'after ticks at %j (restart: %s), all is as if the clock had been right',
  async ([times, restart], {world}) => {
    const {ana, seen, list} = await studioOf(world);
    const before = await seen();
    for (const time of times) {
      world.setTime(time);
      if (restart) await world.restart();
      await world.runJobs();
    }
    world.setTime(NOW);
    if (restart) await world.restart();
    await world.runJobs();
    expect(await seen()).toEqual(before);

    await ana.post('/me/notices/read');
    await tickAt(world, '2027-03-12T08:00');
    expect(await newNotices(ana)).toEqual(['birthday']);
    const year = (await list('&to=2028-03-01T00:00Z')).map(when);
    expect(year.filter(time => time.startsWith('Tue'))).toHaveLength(52 - 1);
    expect(year.filter(time => time.startsWith('Thu'))).toHaveLength(17);
  },
);

test('a clock that is set far back changes nothing', async ({world}) => {
  await studioOf(world);
  const before = await everythingStored(world.services.read);
  const warn = vi.spyOn(world.services.log, 'warn');
  for (const time of [
    '1970-01-02T00:00',
    '1970-01-02T00:01',
    '2027-02-09T12:00',
    '2027-03-09T07:00',
    NOW,
  ])
    await tickAt(world, time);
  expect(await everythingStored(world.services.read)).toEqual(before);
  expect(warn.mock.calls).toEqual([
    [expect.anything(), expect.stringContaining('behind')],
  ]);
});

test('what people did under a wrong clock is kept, and dated now', async ({
  world,
}) => {
  const {tribe, owner, inTribe, list} = await onTuesdays(world);
  await tickAt(world, '2027-06-01T12:00');
  const ben = await tribe.addStudent();
  const far = (await list()).at(-1);
  await ben.post(`/classes/${far.id}/booking`);
  await owner.put(
    `/mixes/${(await owner.post(`${inTribe}/mixes`, MIX)).id}/share`,
  );
  const signIn = password =>
    ben.outcome('POST', '/auth/sign-in', {email: ben.email, password});
  await many(10, () => signIn('a wrong guess'));
  await ben.post('/auth/magic-link', {email: ben.email});
  const {token} = (await world.mailTo(ben.email)).find(({subject}) =>
    subject.startsWith('Sign in'),
  );

  await tickAt(world, NOW);
  const now = toIso(world.now());
  expect((await ben.get('/me/notices')).items).toMatchObject([
    {createdAt: now},
  ]);
  expect((await ben.get('/me/feed')).items).toMatchObject([{shownAt: now}]);
  expect((await ben.get(`/classes/${far.id}`)).myBooking).toBe('booked');
  const weeks = (await list('&to=2027-09-01T00:00Z')).map(when);
  expect([weeks.length, new Set(weeks).size]).toEqual([26, 26]);
  expect(
    await ben.outcome(
      'POST',
      `/classes/${(await tribe.addClass({inMinutes: 0})).id}/check-ins`,
    ),
  ).toBe('201');
  expect(await ben.outcome('POST', '/auth/magic-link/redeem', {token})).toBe(
    '410 link_expired',
  );
  world.advance(15 * MINUTE);
  expect(await signIn(ben.password)).toBe('200');
});

test('after a leap that was real, old sign-ins and notices go three days later', async ({
  world,
}) => {
  await (await world.createTribe()).addStudent();
  const kept = async () => {
    const {sessions, notices} = await everythingStored(world.services.read);
    return [sessions.length, notices.length];
  };
  world.advance(100 * DAY);
  await world.liveThrough(2);
  expect(await kept()).toEqual([2, 1]);
  await world.liveThrough(1);
  expect(await kept()).toEqual([0, 0]);
});

test('a server whose clock was ahead from its first day is repaired after three days of the right time', async () => {
  const world = await worldWith({now: '2028-03-14T12:00'});
  const ana = await (
    await world.createTribe()
  ).addStudent(await world.signUp('Ana', {birthday: '1990-03-13'}));
  await world.runJobs();
  world.setTime(NOW);
  await world.liveThrough(4);
  expect((await ana.get('/me/notices')).items).toMatchObject([
    {kind: 'birthday'},
    {kind: 'member_approved', createdAt: '2027-03-12T11:00:00.000Z'},
  ]);
});

test('a leap from before runs were kept is repaired at the first start', async ({
  world,
}) => {
  const {tribe, list} = await onTuesdays(world);
  const ana = await tribe.addStudent(
    await world.signUp('Ana', {birthday: '1990-03-12'}),
  );
  await tickAt(world, '2028-03-14T12:00');
  await world.services.write(async tx => {
    for (const table of ['origin', 'clockRuns', 'skippedWeeks'])
      await tx.db.schema.dropTable(table).execute();
    await tx.db
      .deleteFrom('migrations')
      .where('name', '=', '024-recovery')
      .execute();
  });
  world.setTime(NOW);
  await world.restart();
  expect(await newNotices(ana)).toEqual(['member_approved']);
  expect(await list()).toHaveLength(8);
  expect(await list('&to=2027-07-01T00:00Z')).toHaveLength(17);
});

test("another server's clock is not fought while that server runs, and is repaired once it has stopped", async ({
  world,
}) => {
  const {seen} = await studioOf(world);
  const before = await seen();
  const warn = vi.spyOn(world.services.log, 'warn');
  const otherLooks = minutes =>
    world.services.write(({db, now}) =>
      db
        .insertInto('clockRuns')
        .values({
          startedAt: now + 99 * DAY,
          seenAt: now + 99 * DAY,
          doubtUntil: 0,
        })
        .onConflict(conflict =>
          conflict
            .column('startedAt')
            .doUpdateSet({seenAt: now + 99 * DAY + minutes * MINUTE}),
        )
        .execute(),
    );
  for (const minutes of [0, 1, 2]) {
    await otherLooks(minutes);
    await world.runJobs();
  }
  await world.runJobs();
  expect(warn.mock.calls.map(([, words]) => words)).toEqual([
    expect.stringContaining('another server'),
    expect.stringContaining('fallen back'),
  ]);
  expect(await seen()).toEqual(before);
});
