import {DAY, HOUR, toIso} from '@group-fitness/domain/time';
import {expect, vi} from 'vitest';
import {allPages, many, newNotices} from '../../../test/people';
import {test} from '../../../test/worldTest';
import {keepSeriesLaidOut} from './layOutDue';

async function weekly(world, localStart = '2027-03-09T18:00') {
  const tribe = await world.createTribe();
  await tribe.addClass({localStart, repeatWeekly: true});
  const list = async () =>
    (await tribe.owner.get(`/tribes/${tribe.id}/classes`)).items;
  return {tribe, list, classes: await list()};
}
const starts = classes => classes.map(({startsAt}) => startsAt.slice(0, 16));

test('a weekly class keeps its local time over a clock change', async ({
  world,
}) => {
  const {classes} = await weekly(world, '2027-03-23T18:00');
  expect(starts(classes).slice(0, 2)).toEqual([
    '2027-03-23T17:00',
    '2027-03-30T16:00',
  ]);
});

test('a skipped time moves forward for that week only', async ({world}) => {
  const {classes} = await weekly(world, '2027-03-28T02:30');
  expect(starts(classes).slice(0, 2)).toEqual([
    '2027-03-28T01:30',
    '2027-04-04T00:30',
  ]);
});

test('13:00 on 2027-01-15 in Vancouver is 20:00Z', async ({world}) => {
  world.setTime('2027-01-10T12:00');
  const tribe = await world.createTribe({timezone: 'America/Vancouver'});
  expect(await tribe.addClass({localStart: '2027-01-15T13:00'})).toMatchObject({
    startsAt: '2027-01-15T20:00:00.000Z',
    timezone: 'America/Vancouver',
  });
});

test('a series stays laid out 8 weeks ahead, across downtime', async ({
  world,
}) => {
  const {list, classes} = await weekly(world);
  expect(classes).toHaveLength(8);

  world.advance(70 * DAY);
  await world.restart();
  await world.runJobs();
  await world.runJobs();

  const later = starts(await list());
  expect(later).toHaveLength(8);
  expect(later[0]).toBe('2027-05-18T16:00');
});

test('a class may be entered 7 days late, and not moved once attended', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  await tribe.addClass({localStart: '2027-03-02T12:00'});
  await expect(
    tribe.addClass({localStart: '2027-03-02T11:59'}),
  ).rejects.toThrow(/400.*localStart/);

  const path = `/classes/${(await tribe.addClass({inMinutes: 0})).id}`;
  await tribe.owner.post(`${path}/check-ins`);
  expect(
    await tribe.owner.outcome('PATCH', path, {localStart: '2027-03-09T13:00'}),
  ).toBe('409 class_has_check_ins');
  expect(
    await tribe.owner.patch(path, {localStart: '2027-03-09T12:00', room: 'B'}),
  ).toMatchObject({room: 'B'});
});

test('editing the following classes reaches weeks not laid out, and tells each person once', async ({
  world,
}) => {
  const {tribe, list, classes} = await weekly(world);
  const [regular, bystander] = await many(2, tribe.addStudent);
  for (const {id} of classes.slice(0, 3))
    await regular.post(`/classes/${id}/booking`);
  await bystander.post(`/classes/${classes[0].id}/booking`);
  await tribe.owner.patch(`/classes/${classes[2].id}`, {capacity: 5});
  await Promise.all([regular, bystander].map(newNotices));

  await tribe.owner.patch(`/classes/${classes[1].id}`, {
    localStart: '2027-03-17T19:00',
    scope: 'following',
  });

  expect(starts(await list()).slice(0, 4)).toEqual([
    '2027-03-09T17:00',
    '2027-03-17T18:00',
    '2027-03-24T18:00',
    '2027-03-31T17:00',
  ]);
  expect(await regular.get(`/classes/${classes[2].id}`)).toMatchObject({
    capacity: 5,
    myBooking: 'booked',
  });
  expect(await newNotices(regular)).toEqual(['class_changed']);
  expect(await newNotices(bystander)).toEqual([]);
  world.advance(14 * DAY);
  await world.runJobs();
  expect(starts(await list()).at(-1)).toBe('2027-05-12T17:00');
});

test('a booked class cannot move into the past, and a change to one that is over is not told', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const path = `/classes/${(await tribe.addClass()).id}`;
  const ana = await tribe.addStudent();
  await ana.post(`${path}/booking`);
  await newNotices(ana);
  const move = body => tribe.owner.send('PATCH', path, body);
  expect((await move({localStart: '2027-03-08T18:00'})).body.problems).toEqual({
    localStart: {code: 'bookedInPast'},
  });
  world.setTime('2027-03-09T18:10');
  expect((await move({localDate: '2027-03-08'})).status).toBe(400);
  expect((await move({localTime: '18:05'})).status).toBe(200);
  expect(await newNotices(ana)).toEqual(['class_changed']);
  world.advance(DAY);
  await move({room: 'B'});
  await tribe.owner.post(`${path}/cancel`);
  expect(await newNotices(ana)).toEqual([]);
});

test('someone who left after the start hears no more, and holds no place once it is postponed', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const {id, startsAt} = await tribe.addClass({capacity: 1});
  const path = `/classes/${id}`;
  const [leaver, waiting] = await many(2, tribe.addStudent);
  await leaver.post(`${path}/booking`);
  await waiting.post(`${path}/waitlist`);
  world.setTime(Date.parse(startsAt));
  await leaver.delete(`/memberships/${leaver.membershipId}`);

  await tribe.owner.patch(path, {room: 'B'});
  await tribe.owner.patch(path, {localStart: '2027-03-12T18:00'});

  expect(await newNotices(leaver)).toEqual([]);
  expect(await waiting.get(path)).toMatchObject({
    myBooking: 'booked',
    bookedCount: 1,
  });
});

test('cancelling tells those booked or waiting once, and mails confirmed addresses', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const path = `/classes/${(await tribe.addClass({capacity: 1})).id}`;
  const [booked, waiting, other] = await many(3, tribe.addStudent);
  await booked.post(`${path}/booking`);
  await waiting.post(`${path}/waitlist`);
  await world.confirmEmail(booked);
  await Promise.all([booked, waiting, other].map(newNotices));

  await many(2, () => tribe.owner.post(`${path}/cancel`));

  expect(await Promise.all([booked, waiting, other].map(newNotices))).toEqual([
    ['class_cancelled'],
    ['class_cancelled'],
    [],
  ]);
  const mailsTo = async ({email}) =>
    (await world.mailTo(email))
      .filter(mail => mail.subject === 'Class cancelled')
      .map(mail => mail.text.trim());
  expect(await mailsTo(booked)).toEqual([
    'Salsa Norte cancelled Dance fitness on Tue 9 Mar, 18:00–19:00.',
  ]);
  expect(await mailsTo(waiting)).toEqual([]);
});

test('cancelling the following classes ends the series', async ({world}) => {
  const {tribe, list, classes} = await weekly(world);

  await tribe.owner.post(`/classes/${classes[1].id}/cancel`, {
    scope: 'following',
  });

  expect((await list()).map(({status}) => status)).toEqual([
    'scheduled',
    ...Array(7).fill('cancelled'),
  ]);
  world.advance(63 * DAY);
  await world.runJobs();
  expect(await list()).toEqual([]);
});

test('a holiday beyond the 8 weeks stays cancelled, both days included', async ({
  world,
}) => {
  const {tribe, list} = await weekly(world);

  expect(
    await tribe.owner.post(`/tribes/${tribe.id}/cancel-dates`, {
      from: '2027-05-18',
      to: '2027-05-25',
    }),
  ).toEqual({cancelled: 2});

  world.advance(63 * DAY);
  await world.runJobs();
  expect((await list()).slice(0, 4).map(({status}) => status)).toEqual([
    'scheduled',
    'cancelled',
    'cancelled',
    'scheduled',
  ]);
});

test('a holiday that is entered during a lapse holds after the renewal', async ({
  world,
}) => {
  const {owner} = await world.createTribe();
  await world.grantPlan(owner, 'pro', world.now() + DAY);
  world.advance(HOUR);
  const second = await world.createTribe({owner});
  await second.addClass({localStart: '2027-03-09T18:00', repeatWeekly: true});
  world.advance(DAY);
  await owner.post(`/tribes/${second.id}/cancel-dates`, {
    from: '2027-05-11',
    to: '2027-05-11',
  });
  await world.grantPlan(owner, 'pro');
  const {items} = await owner.get(
    `/tribes/${second.id}/classes?from=2027-05-04T00:00Z&to=2027-05-19T00:00Z`,
  );
  expect(items.map(({status}) => status)).toEqual([
    'scheduled',
    'cancelled',
    'scheduled',
  ]);
});

test('my classes merge my tribes, and pages lose none that start together', async ({
  world,
}) => {
  const [salsa, yoga, closed] = await many(3, world.createTribe);
  const student = await yoga.addStudent(await salsa.addStudent());
  await closed.addApplicant(student);
  await closed.addClass();
  const together = await many(4, salsa.addClass);
  const first = await yoga.addClass({inMinutes: 60});
  await yoga.addClass({inMinutes: 361});

  const pages = await allPages(
    student,
    `/me/classes?limit=2&from=${first.startsAt}&to=${toIso(world.now() + 6 * HOUR)}`,
  );

  expect(pages.map(page => page.length)).toEqual([2, 2, 1]);
  expect(pages.flat().map(({id}) => id)).toEqual([
    first.id,
    ...together.map(({id}) => id).sort(),
  ]);
});

test('each page shows my booking and check-in, also after a move', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const student = await tribe.addStudent();
  const attended = await tribe.addClass({inMinutes: 0});
  const moved = await tribe.addClass();
  await tribe.addClass();
  await student.post(`/classes/${attended.id}/check-ins`);
  await student.post(`/classes/${moved.id}/booking`);
  await tribe.owner.patch(`/classes/${moved.id}`, {
    localStart: '2027-04-20T18:00',
  });

  for (const list of ['/me/classes', `/tribes/${tribe.id}/classes`]) {
    expect(await allPages(student, `${list}?limit=1`)).toMatchObject([
      [{id: attended.id, checkedIn: true, myBooking: null}],
      [{checkedIn: false, myBooking: null}],
      [{id: moved.id, checkedIn: false, myBooking: 'booked'}],
    ]);
    expect(
      (await student.get(`${list}?from=2027-04-20T16:00Z`)).items,
    ).toMatchObject([{myBooking: 'booked'}]);
  }
});

test('an instant is read in each form that date libraries write', async ({
  world,
}) => {
  const {owner, addClass} = await world.createTribe();
  const {id} = await addClass({localStart: '2027-03-23T18:00'});
  const at = time =>
    owner.send(
      'GET',
      `/me/classes?from=2027-03-23T${time}&to=2027-03-23T${time}`,
    );

  for (const time of [
    '17:00Z',
    '17:00:00.000000Z',
    '12:00-05:00',
    '12:00:00-05',
    '22:30:00%2B0530',
    '17:00:00+00:00',
  ])
    expect((await at(time)).body.items, time).toMatchObject([{id}]);
  for (const time of ['17:00', '17:00:00', '25:00Z', '17:00-99'])
    expect((await at(time)).status, time).toBe(400);
});

test('the job takes no lock on a frozen tribe, and lays it out once it thaws', async ({
  world,
}) => {
  const {owner} = await world.createTribe({plan: 'pro'});
  world.advance(HOUR);
  const second = await world.createTribe({owner});
  await second.addClass({repeatWeekly: true});
  await world.grantPlan(owner, 'pro', world.now() + 1);
  world.setTime('2027-03-30T12:00');
  const write = vi.fn(world.services.write);
  const run = () => keepSeriesLaidOut({...world.services, write});
  await run();
  expect(write).not.toHaveBeenCalled();
  await world.grantPlan(owner, 'pro');
  await run();
  expect(write).toHaveBeenCalledOnce();
});
