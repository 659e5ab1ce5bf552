// A weekly class is a rule, and a week may differ from it field by field.

import {expect} from 'vitest';
import {many, newNotices} from '../../../test/people';
import {onTuesdays, when} from '../../../test/timetable';
import {test} from '../../../test/worldTest';

const following = {scope: 'following'};

test('a new time from a moved week leaves the later weeks on their day', async ({
  world,
}) => {
  const {owner, week, times} = await onTuesdays(world);
  await owner.patch(week(1), {localDate: '2027-03-18'});
  await owner.patch(week(1), {localStart: '2027-03-18T19:00', ...following});
  expect(await times()).toEqual([
    'Tue 9 Mar 18:00',
    'Thu 18 Mar 19:00',
    'Tue 23 Mar 19:00',
    'Tue 30 Mar 19:00',
  ]);
});

test('a new time from the week before leaves a moved week on its day, with its bookings', async ({
  world,
}) => {
  const {tribe, owner, week, times} = await onTuesdays(world);
  const ana = await tribe.addStudent();
  await ana.post(`${week(2)}/booking`);
  await owner.patch(week(2), {localDate: '2027-03-24'});
  await owner.patch(week(1), {localTime: '19:00', ...following});
  expect(await times()).toEqual([
    'Tue 9 Mar 18:00',
    'Tue 16 Mar 19:00',
    'Wed 24 Mar 19:00',
    'Tue 30 Mar 19:00',
  ]);
  expect((await ana.get(week(2))).myBooking).toBe('booked');
});

test.for([
  {},
  {localTime: '19:00', room: 'Roof'},
  {asRule: ['localTime', 'room']},
])(
  "a week's own time and room become the rule with %j",
  async (body, {world}) => {
    const {owner, week, list} = await onTuesdays(world);
    await owner.patch(week(1), {localTime: '19:00', room: 'Roof'});
    await owner.patch(week(1), {...body, ...following});
    const last = (await list('&to=2027-06-02T00:00Z')).at(-1);
    expect([when(last), last.room]).toEqual(['Tue 1 Jun 19:00', 'Roof']);
  },
);

test('a field that is not named as the rule changes this week alone', async ({
  world,
}) => {
  const {owner, week, list} = await onTuesdays(world);
  await owner.patch(week(1), {
    room: 'Roof',
    capacity: 5,
    asRule: ['capacity'],
    ...following,
  });
  expect((await list()).slice(1, 3)).toMatchObject([
    {room: 'Roof', capacity: 5},
    {room: '', capacity: 5},
  ]);
});

test('a week whose time the clocks skipped takes no wrong time to its new day', async ({
  world,
}) => {
  const {owner, week, times} = await onTuesdays(world, {
    localStart: '2027-03-21T02:30',
  });
  await owner.patch(week(0), {localDate: '2027-03-22', ...following});
  expect(await times(2)).toEqual(['Mon 22 Mar 02:30', 'Mon 29 Mar 02:30']);
});

test('any date within a year has its class, for a student too', async ({
  world,
}) => {
  const {tribe} = await onTuesdays(world);
  const ana = await tribe.addStudent();
  const on = async (list, date) =>
    (await ana.get(`${list}?from=${date}T00:00Z&to=${date}T23:00Z`)).items.map(
      when,
    );
  expect(await on('/me/classes', '2027-05-18')).toEqual(['Tue 18 May 18:00']);
  expect(
    await many(3, () => on(`/tribes/${tribe.id}/classes`, '2028-03-07')),
  ).toEqual(Array(3).fill(['Tue 7 Mar 18:00']));
  expect(await on('/me/classes', '2029-03-06')).toEqual([]);
});

test('ending the series from its last held class leaves that class, with its no-shows', async ({
  world,
}) => {
  const {tribe, owner, week, times} = await onTuesdays(world);
  const ana = await tribe.addStudent();
  await ana.post(`${week(1)}/booking`);
  world.setTime('2027-03-17T12:00');
  await owner.post(`${week(1)}/cancel`, following);
  expect(await times(3)).toEqual([
    'Tue 9 Mar 18:00',
    'Tue 16 Mar 18:00',
    'Tue 23 Mar 18:00 off',
  ]);
  expect((await owner.get(`/memberships/${ana.membershipId}`)).noShows).toBe(1);
});

test('a new day from a class that is over leaves that class where it was', async ({
  world,
}) => {
  const {tribe, owner, week, times} = await onTuesdays(world);
  await (await tribe.addStudent()).post(`${week(0)}/booking`);
  world.setTime('2027-03-10T12:00');
  await owner.patch(week(0), {localDate: '2027-03-11', ...following});
  expect(await times(2)).toEqual(['Tue 9 Mar 18:00', 'Thu 18 Mar 18:00']);
});

test('one form adds several weekdays, up to a last date', async ({world}) => {
  const tribe = await world.createTribe();
  const form = {
    localStart: '2027-03-10T07:30',
    repeatWeekly: true,
    weekdays: [1, 5],
    title: 'Beginners',
    teacher: 'Olga',
    address: 'Calle Mayor 1',
    note: 'Bring a towel',
  };
  const first = await tribe.addClass({...form, lastDate: '2027-03-22'});
  expect([
    when(first),
    first.title,
    first.teacher,
    first.address,
    first.note,
  ]).toEqual([
    'Fri 12 Mar 07:30',
    'Beginners',
    'Olga',
    'Calle Mayor 1',
    'Bring a towel',
  ]);
  const {items} = await tribe.owner.get(
    `/tribes/${tribe.id}/classes?to=2028-01-01T00:00Z`,
  );
  expect(items.map(when)).toEqual([
    'Fri 12 Mar 07:30',
    'Mon 15 Mar 07:30',
    'Fri 19 Mar 07:30',
    'Mon 22 Mar 07:30',
  ]);
  await expect(
    tribe.addClass({...form, lastDate: '2027-03-11'}),
  ).rejects.toThrow('beforeFirstClass');
  await expect(tribe.addClass({...form, repeatWeekly: false})).rejects.toThrow(
    'needsRepeat',
  );
});

test('a room remembers its address, and the form the last class', async ({
  world,
}) => {
  const {tribe, owner, inTribe, week} = await onTuesdays(world, {
    room: 'Studio 2',
    address: 'Calle Mayor 1',
  });
  expect((await tribe.addClass({room: 'studio2'})).address).toBe(
    'Calle Mayor 1',
  );
  world.advance(1);
  await tribe.addClass({room: 'Park', address: 'Retiro', durationMin: 45});
  expect(await owner.get(`${inTribe}/class-defaults`)).toMatchObject({
    rooms: [{name: 'Park', address: 'Retiro'}, {address: 'Calle Mayor 1'}],
    lastClass: {room: 'Park', durationMin: 45},
  });
  expect((await owner.patch(week(1), {room: 'Park'})).address).toBe('Retiro');
  await owner.patch(week(2), {address: 'Side door'});
  expect((await owner.patch(week(3), {room: 'Studio 2'})).address).toBe(
    'Calle Mayor 1',
  );
});

test('a new teacher or address is told, and a new title or note is not', async ({
  world,
}) => {
  const {tribe, owner, week} = await onTuesdays(world, {
    teacher: 'Olga',
    room: 'Hall',
  });
  const ana = await tribe.addStudent();
  await ana.post(`${week(1)}/booking`);
  await newNotices(ana);
  await owner.patch(week(1), {title: 'Beginners', note: 'Towel'});
  expect(await newNotices(ana)).toEqual([]);
  await owner.patch(week(1), {teacher: 'Dov', address: 'Retiro'});
  expect((await ana.post('/me/notices/deliver')).items).toMatchObject([
    {
      params: {
        before:
          'Dance fitness · Beginners on Tue 16 Mar, 18:00–19:00 with Olga (Hall)',
        after:
          'Dance fitness · Beginners on Tue 16 Mar, 18:00–19:00 with Dov (Hall, Retiro)',
      },
    },
  ]);
  await owner.patch(week(1), {localTime: '18:15'});
  expect(
    (await ana.get('/me/notices')).items.find(
      ({kind}) => kind === 'class_changed',
    ).params.after,
  ).toContain('with Dov (Hall, Retiro)');
});

test('a preview names the dates, the people and a clash, and saves nothing', async ({
  world,
}) => {
  const {tribe, owner, inTribe, week, times} = await onTuesdays(world, {
    room: 'Hall',
  });
  for (const person of await many(2, tribe.addStudent))
    for (const n of [6, 7]) await person.post(`${week(n)}/booking`);
  const yoga = {
    discipline: 'Yoga',
    localStart: '2027-04-27T19:00',
    durationMin: 60,
    capacity: 5,
    room: 'hall',
  };
  const {id} = await tribe.addClass(yoga);
  await owner.patch(week(6), {capacity: 9});
  const before = await times(9);

  const preview = await owner.post(`${week(6)}/edit-preview`, {
    localTime: '18:30',
    ...following,
  });
  expect(preview).toMatchObject({
    told: 2,
    differing: ['localTime', 'capacity'],
    clash: {id},
  });
  expect(preview.next.map(when)).toEqual([
    'Tue 20 Apr 18:30',
    'Tue 27 Apr 18:30',
    'Tue 4 May 18:30',
    'Tue 11 May 18:30',
  ]);
  expect(await times(9)).toEqual(before);

  const far = await tribe.addClass({...yoga, localStart: '2027-06-01T07:00'});
  expect(
    (
      await owner.post(`${week(6)}/edit-preview`, {
        localTime: '07:00',
        ...following,
      })
    ).clash.id,
  ).toBe(far.id);

  const clashOf = async (localStart, more = {}) =>
    (
      await owner.post(`${inTribe}/class-preview`, {
        ...yoga,
        localStart,
        ...more,
      })
    ).clash?.discipline;
  expect(await clashOf('2027-09-07T17:30')).toBe('Dance fitness');
  expect(await clashOf('2027-03-16T17:00')).toBeUndefined();
  expect(await clashOf('2027-03-16T18:00', {room: 'Roof'})).toBeUndefined();
  expect(await clashOf('2027-03-16T19:00', {repeatWeekly: true})).toBe('Yoga');
});
