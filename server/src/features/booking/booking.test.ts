import {HOUR} from '@group-fitness/domain/time';
import {expect} from 'vitest';
import {many, newNotices, tally} from '../../../test/people';
import {test} from '../../../test/worldTest';
import {book} from './book';

/** A class of one place, held by `holder`, with `first` and `second` in line. */
async function fullClass(world) {
  const tribe = await world.createTribe();
  const {id, startsAt} = await tribe.addClass({capacity: 1});
  const path = `/classes/${id}`;
  const [holder, first, second, newcomer] = await many(4, tribe.addStudent);
  await holder.post(`${path}/booking`);
  await first.post(`${path}/waitlist`);
  await second.post(`${path}/waitlist`);
  await Promise.all([holder, first, second].map(newNotices));
  const cutOff = Date.parse(startsAt) - 2 * HOUR;
  return {tribe, path, cutOff, holder, first, second, newcomer};
}

test('one place and 20 bookings at once: one is booked', async ({world}) => {
  const tribe = await world.createTribe();
  const {id} = await tribe.addClass({capacity: 1, repeatWeekly: true});
  const students = await many(20, tribe.addStudent);

  const replies = await Promise.all(
    students.map(student => student.send('POST', `/classes/${id}/booking`)),
  );

  expect(replies.filter(reply => reply.status === 201)).toHaveLength(1);
  expect(
    replies.filter(reply => reply.status === 409).map(reply => reply.body),
  ).toEqual(Array(19).fill({code: 'class_full', message: 'Class full'}));
  expect(await tribe.owner.get(`/classes/${id}`)).toMatchObject({
    placesLeft: 0,
    bookedCount: 1,
  });
});

test('booking twice, even at once, holds one place', async ({world}) => {
  const tribe = await world.createTribe();
  const path = `/classes/${(await tribe.addClass({capacity: 2})).id}`;
  const student = await tribe.addStudent();
  const book = () => student.outcome('POST', `${path}/booking`);

  expect(await tally([book(), book(), book()])).toEqual({201: 1, 200: 2});
  expect(await student.get(path)).toMatchObject({
    placesLeft: 1,
    myBooking: 'booked',
  });

  await student.delete(`${path}/booking`);
  await student.delete(`${path}/booking`);
  expect(await student.get(path)).toMatchObject({
    placesLeft: 2,
    myBooking: null,
  });
});

test('booking and giving up close at the start; a cancelled class takes none', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const [{id, startsAt}, cancelled] = await many(2, tribe.addClass);
  const [early, late] = await many(2, tribe.addStudent);
  await tribe.owner.post(`/classes/${cancelled.id}/cancel`);
  expect(await late.outcome('POST', `/classes/${cancelled.id}/booking`)).toBe(
    '422 class_cancelled',
  );

  world.setTime(Date.parse(startsAt) - 1);
  await early.post(`/classes/${id}/booking`);
  world.advance(1);

  expect(await late.outcome('POST', `/classes/${id}/booking`)).toBe(
    '422 booking_closed',
  );
  expect(await early.outcome('DELETE', `/classes/${id}/booking`)).toBe(
    '422 booking_closed',
  );
  expect((await late.get(`/classes/${id}`)).bookedCount).toBe(1);
});

test('a cancellation races a newcomer while two wait: the first in line has the place', async ({
  world,
}) => {
  const {path, cutOff, holder, first, second, newcomer} =
    await fullClass(world);
  await world.confirmEmail(first);
  expect((await second.get(path)).waitlistPosition).toBe(2);
  world.setTime(cutOff);

  expect(
    await Promise.all([
      holder.outcome('DELETE', `${path}/booking`),
      newcomer.outcome('POST', `${path}/booking`),
    ]),
  ).toEqual(['204', '409 class_full']);

  expect((await first.get(path)).myBooking).toBe('booked');
  expect(await second.get(path)).toMatchObject({
    myBooking: 'waitlisted',
    waitlistPosition: 1,
  });
  expect(await newNotices(first)).toEqual(['waitlist_promoted']);
  expect(await newNotices(second)).toEqual([]);
  expect((await world.mailTo(first.email)).at(-1).subject).toBe(
    'You have a place',
  );
});

test('after the cut-off all who wait are told once, and the first to book has it', async ({
  world,
}) => {
  const {tribe, path, cutOff, holder, first, second} = await fullClass(world);
  world.setTime(cutOff + 1);

  await holder.delete(`${path}/booking`);
  await tribe.owner.post(`${path}/booking`);

  expect(await newNotices(first)).toEqual(['place_free']);
  expect(await newNotices(second)).toEqual(['place_free']);
  expect(await second.post(`${path}/booking`)).toMatchObject({
    myBooking: 'booked',
    waitingCount: 1,
  });
  expect(await first.outcome('POST', `${path}/booking`)).toBe('409 class_full');
  expect((await first.get(path)).waitlistPosition).toBe(1);
});

test('more capacity lets the line in, and less evicts nobody', async ({
  world,
}) => {
  const {tribe, path, holder, second} = await fullClass(world);

  expect(await tribe.owner.patch(path, {capacity: 2})).toMatchObject({
    bookedCount: 2,
    waitingCount: 1,
  });
  expect(await tribe.owner.patch(path, {capacity: 1})).toMatchObject({
    bookedCount: 2,
    placesLeft: 0,
  });

  await holder.delete(`${path}/booking`);
  expect((await second.get(path)).myBooking).toBe('waitlisted');
});

test('removal frees the place for the first in line', async ({world}) => {
  const {tribe, path, holder, first} = await fullClass(world);

  await tribe.owner.delete(`/memberships/${holder.membershipId}`);

  expect(await first.get(path)).toMatchObject({
    myBooking: 'booked',
    bookedCount: 1,
    waitingCount: 1,
  });
});

test('a booking takes a place only while its holder is a student', async ({
  world,
}) => {
  const {tribe, path, holder, first, second} = await fullClass(world);

  await tribe.addStaff({}, holder);
  expect((await first.get(path)).myBooking).toBe('booked');
  await tribe.addStaff({}, second);
  expect(await second.get(path)).toMatchObject({
    myBooking: 'booked',
    bookedCount: 1,
    waitingCount: 0,
  });

  await tribe.owner.delete(`/memberships/${holder.membershipId}/permissions`);
  expect(await holder.get(path)).toMatchObject({
    myBooking: 'booked',
    bookedCount: 2,
  });
});

test.for([
  ['with room', 2],
  ['that is full', 1],
])(
  'someone made staff just after the guard takes no place in a class %s',
  async ([, capacity], {world}) => {
    const tribe = await world.createTribe();
    const {id} = await tribe.addClass({capacity});
    const [ana, ben] = await many(2, tribe.addStudent);
    await ben.post(`/classes/${id}/booking`);
    const member = {id: ana.membershipId, userId: ana.id, role: 'student'};
    await tribe.addStaff({}, ana);

    await world.services.write(tx => book(tx, member, id, 'wait'));

    expect(await ana.get(`/classes/${id}`)).toMatchObject({
      myBooking: 'booked',
      bookedCount: 1,
      waitingCount: 0,
    });
  },
);

test('in a postponed class, places follow the roles that changed while it lay in the past', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const [ana, ben] = [await tribe.addStudent(), await tribe.addStudent()];
  const {id} = await tribe.addClass({inMinutes: 10, capacity: 1});
  const staff = await tribe.addStaff({});
  for (const person of [ana, ben]) await person.post(`/classes/${id}/waitlist`);
  const other = await tribe.addClass({inMinutes: 10});
  await staff.post(`/classes/${other.id}/booking`);
  world.setTime('2027-03-09T12:20');
  await tribe.addStaff({}, ana);
  await tribe.owner.delete(`/memberships/${staff.membershipId}/permissions`);

  const postpone = classId =>
    tribe.owner.patch(`/classes/${classId}`, {localStart: '2027-03-10T12:00'});
  expect(await postpone(id)).toMatchObject({bookedCount: 1, waitingCount: 0});
  expect((await ben.get(`/classes/${id}`)).myBooking).toBe('booked');
  expect((await postpone(other.id)).bookedCount).toBe(1);
});
