import {randomUUID} from 'node:crypto';
import {addDays} from '@group-fitness/domain/dates';
import {DAY, toIso} from '@group-fitness/domain/time';
import {expect} from 'vitest';
import {test} from '../../../test/worldTest';

const workout = (date, more = {}) => ({
  id: randomUUID(),
  date,
  discipline: 'Running',
  durationMin: 30,
  ...more,
});
const log = (person, date, more = {}) =>
  person.post('/workouts', workout(date, more));
const progress = person => person.get('/me/progress');
const codes = ({trophies}) => trophies.map(({code}) => code);

test('a back-dated workout restores a streak, with no trophy twice', async ({
  world,
}) => {
  const ana = await world.signUp('Ana');
  for (let week = 0; week < 5; week++) {
    const friday = addDays('2027-03-12', week * 7);
    world.setTime(`${friday}T12:00`);
    for (let n = 0; n < (week < 4 ? 3 : 2); n++) await log(ana, friday);
  }
  world.setTime('2027-04-12T09:00');
  const broken = await progress(ana);
  expect(broken.streak).toEqual({current: 0, best: 4});
  expect(codes(broken)).toEqual(['streak_4']);

  const {id} = await log(ana, '2027-04-10');
  expect(await progress(ana)).toMatchObject({
    streak: {current: 5, best: 5},
    trophies: broken.trophies,
  });

  await ana.delete(`/workouts/${id}`);
  expect((await progress(ana)).streak).toEqual({current: 0, best: 4});
});

test('the tribe celebrates every fourth week once, as a trophy or as a streak', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent(
    await world.signUp('Ana', {weeklyGoal: 1}),
  );
  for (let week = 0; week < 9; week++) {
    const friday = addDays('2027-03-12', week * 7);
    world.setTime(`${friday}T12:00`);
    await log(ana, friday);
    await log(ana, friday);
  }
  expect((await ana.get('/me/feed')).items).toMatchObject([
    {celebration: {kind: 'streak', detail: '8'}},
    {celebration: {kind: 'trophy', detail: '4-week streak'}},
  ]);
});

test('a week across New Year is one week', async ({world}) => {
  world.setTime('2026-01-01T12:00');
  const ana = await world.signUp('Ana', {weeklyGoal: 2});
  await log(ana, '2025-12-29');
  await log(ana, '2026-01-01');
  expect(await progress(ana)).toMatchObject({
    streak: {current: 1, best: 1},
    week: {id: '2026-W01', count: 2, goal: 2},
  });
  const december = await ana.get('/me/progress/month?month=2025-12');
  expect(december.month.workouts).toBe(1);
  expect(december.entries).toHaveLength(2);
});

test('a Sunday check-in that syncs from Tokyo counts in Sunday’s week', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent(
    await world.signUp('Ana', {weeklyGoal: 1, timezone: 'Asia/Tokyo'}),
  );
  const {id} = await tribe.addClass({localStart: '2027-03-14T19:00'});
  world.setTime('2027-03-15T09:00');
  await ana.post(`/classes/${id}/check-ins`, {at: '2027-03-15T03:30:00+09:00'});
  const after = await progress(ana);
  expect(after).toMatchObject({
    streak: {current: 1},
    week: {id: '2027-W11', count: 0},
    month: {classes: 1, disciplines: 1},
  });
  expect(codes(after)).toEqual(['first_class']);
});

test('a new goal starts next week', async ({world}) => {
  world.setTime('2027-03-10T12:00');
  const ana = await world.signUp('Ana', {weeklyGoal: 2});
  for (const date of ['2027-03-05', '2027-03-06', '2027-03-08'])
    await log(ana, date);
  await ana.patch('/me', {weeklyGoal: 5});
  await log(ana, '2027-03-10');
  expect(await progress(ana)).toMatchObject({
    streak: {current: 2},
    week: {goal: 2},
  });
  world.setTime('2027-03-15T00:00');
  expect(await progress(ana)).toMatchObject({
    streak: {current: 2},
    week: {goal: 5},
  });
});

test('the challenge counts classes and workouts, ignores case and spaces, and stays', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  const {id} = await tribe.addClass({inMinutes: 0});
  const tap = await ana.post(`/classes/${id}/check-ins`, {});
  await log(ana, '2027-03-08', {discipline: ' danceFITNESS'});
  const run = await log(ana, '2027-03-08');
  expect(codes(await progress(ana))).toEqual(['first_class']);
  await log(ana, '2027-03-02', {discipline: 'Yoga'});
  await ana.delete(`/workouts/${run.id}`);
  await ana.post(`/classes/${id}/check-ins/undo`, {id: tap.id});
  const after = await progress(ana);
  expect(codes(after).sort()).toEqual(['disciplines_3', 'first_class']);
  expect(after.month).toEqual({
    id: '2027-03',
    classes: 0,
    disciplines: 0,
    workouts: 2,
  });
});

test('a workout is stored once, is measured from when it was entered, and is private', async ({
  world,
}) => {
  const [ana, ben] = [await world.signUp(), await world.signUp()];
  const post = (body, who = ana) => who.send('POST', '/workouts', body);
  const queued = workout('2027-02-20', {
    loggedAt: toIso(world.now() - 10 * DAY),
  });
  const replies = await Promise.all([post(queued), post(queued)]);
  expect(replies.map(({status}) => status).sort()).toEqual([200, 201]);

  for (const [field, body] of [
    ['date', workout('2027-03-01')],
    ['date', workout('2027-03-10')],
    ['durationMin', workout('2027-03-09', {durationMin: 4})],
    ['durationMin', workout('2027-03-09', {durationMin: 301})],
    [
      'loggedAt',
      workout('2027-02-06', {loggedAt: toIso(world.now() - 31 * DAY)}),
    ],
  ])
    expect(Object.keys((await post(body)).body.fields)).toEqual([field]);

  const path = `/workouts/${queued.id}`;
  const longer = {date: queued.date, discipline: 'Running', durationMin: 300};
  expect((await post(queued, ben)).status).toBe(400);
  expect((await ben.send('PUT', path, longer)).status).toBe(404);
  expect((await ben.send('DELETE', path)).status).toBe(404);
  expect(
    (await ana.send('PUT', path, {...longer, date: '2027-02-21'})).status,
  ).toBe(400);
  await ana.put(path, longer);
  expect((await progress(ana)).recent.entries).toMatchObject([longer]);
});

test('a late retry does not bring back a deleted workout', async ({world}) => {
  const ana = await world.signUp();
  const queued = workout('2027-03-09');
  await ana.post('/workouts', queued);
  await ana.delete(`/workouts/${queued.id}`);

  expect((await ana.send('POST', '/workouts', queued)).status).toBe(200);
  expect((await progress(ana)).recent.entries).toEqual([]);
});

test('entries that arrive at once are all counted', async ({world}) => {
  const ana = await world.signUp('Ana', {weeklyGoal: 7});
  await Promise.all(
    Array.from({length: 14}, (_, n) =>
      log(ana, n % 2 ? '2027-03-07' : '2027-03-08'),
    ),
  );
  world.advance(80 * DAY);
  expect(await progress(ana)).toMatchObject({
    streak: {current: 0, best: 2},
    recent: {entries: []},
  });
});

test("a day's entries come in the order that they happened", async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  const order = ['a', 'b', 'c', 'd', 'e', 'f'];
  for (const [index, discipline] of order.entries()) {
    world.setTime(`2027-03-09T${13 + index}:00`);
    if (index % 2) await log(ana, '2027-03-09', {discipline});
    else
      await ana.post(
        `/classes/${(await tribe.addClass({inMinutes: 0, discipline})).id}/check-ins`,
      );
  }
  expect(
    (await progress(ana)).recent.entries.map(({discipline}) => discipline),
  ).toEqual(order);
});

test('a class counts once, whether by check-in or by the workout logged in its place', async ({
  world,
}) => {
  const tribe = await world.createTribe({plan: 'pro'});
  const ana = await tribe.addStudent();
  const {id: standsFor} = await tribe.addClass({inMinutes: 0});
  const kinds = async () =>
    (await progress(ana)).recent.entries.map(({kind}) => kind);
  const first = workout('2027-03-09', {standsFor});
  await ana.post('/workouts', first);
  await log(ana, '2027-03-09', {standsFor});
  expect(await kinds()).toEqual(['workout']);

  await tribe.owner.post(`/classes/${standsFor}/attendance-changes`, {
    userId: ana.id,
    action: 'add',
    reason: 'Was here',
  });
  expect(await kinds()).toEqual(['class']);
  await ana.post('/workouts', first);
  await log(ana, '2027-03-09', {standsFor});
  expect(await kinds()).toEqual(['class']);
});

test('a workout that is edited into another no longer stands for the class', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  const {id: standsFor} = await tribe.addClass({inMinutes: 0});
  const {id} = await log(ana, '2027-03-09', {standsFor});
  await ana.put(
    `/workouts/${id}`,
    workout('2027-03-09', {discipline: 'Swimming'}),
  );
  await ana.post(`/classes/${standsFor}/check-ins`);
  expect((await progress(ana)).week.count).toBe(2);
});
