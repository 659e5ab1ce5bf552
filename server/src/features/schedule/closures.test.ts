import {expect} from 'vitest';
import {newNotices} from '../../../test/people';
import {onTuesdays, when} from '../../../test/timetable';
import {test} from '../../../test/worldTest';

const following = {scope: 'following'};
const reopen = async ({owner, inTribe}) =>
  owner.delete(
    `/closures/${(await owner.get(`${inTribe}/closures`)).items[0].id}`,
  );

test("after a move to another weekday, only the holiday's dates are off", async ({
  world,
}) => {
  const {owner, week, times, close} = await onTuesdays(world);
  await close('2027-03-18', '2027-03-24');
  await owner.patch(week(0), {localDate: '2027-03-11', ...following});
  expect(await times()).toEqual([
    'Thu 11 Mar 18:00',
    'Thu 18 Mar 18:00 off',
    'Thu 25 Mar 18:00',
    'Thu 1 Apr 18:00',
  ]);
});

test('a weekly class that is added later skips it, and a one-off is held', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const path = `/tribes/${tribe.id}`;
  await tribe.owner.post(`${path}/cancel-dates`, {
    from: '2027-03-22',
    to: '2027-03-28',
  });
  await tribe.addClass({localStart: '2027-03-19T10:00', repeatWeekly: true});
  const once = {
    discipline: 'Yoga',
    localStart: '2027-03-27T10:00',
    durationMin: 60,
    capacity: 5,
  };
  expect((await tribe.owner.post(`${path}/class-preview`, once)).closed).toBe(
    true,
  );
  await tribe.addClass(once);
  expect(
    (await tribe.owner.get(`${path}/classes`)).items.slice(0, 4).map(when),
  ).toEqual([
    'Fri 19 Mar 10:00',
    'Fri 26 Mar 10:00 off',
    'Sat 27 Mar 10:00',
    'Fri 2 Apr 10:00',
  ]);
});

test('taking it back restores what it cancelled, with bookings, and tells people', async ({
  world,
}) => {
  const studio = await onTuesdays(world);
  const {tribe, owner, week, times, close} = studio;
  const ana = await tribe.addStudent();
  await ana.post(`${week(1)}/booking`);
  await owner.post(`${week(2)}/cancel`);
  await newNotices(ana);
  await close('2027-03-15', '2027-04-04', {reason: 'Easter'});
  await close('2027-03-29', '2027-03-30');
  expect(
    (await ana.get('/me/notices')).items.find(
      ({kind}) => kind === 'class_cancelled',
    ).params.because,
  ).toBe(' Reason: Easter');

  await reopen(studio);

  expect(await times()).toEqual([
    'Tue 9 Mar 18:00',
    'Tue 16 Mar 18:00',
    'Tue 23 Mar 18:00 off',
    'Tue 30 Mar 18:00 off',
  ]);
  expect(await newNotices(ana)).toEqual(['class_restored']);
  expect(await ana.get(week(1))).toMatchObject({
    myBooking: 'booked',
    cancelReason: '',
  });
});

test('a restored class offers the places that came free meanwhile', async ({
  world,
}) => {
  const {tribe, owner, week} = await onTuesdays(world, {capacity: 1});
  const [ana, ben] = [await tribe.addStudent(), await tribe.addStudent()];
  for (const person of [ana, ben]) await person.post(`${week(1)}/waitlist`);
  await owner.post(`${week(1)}/cancel`);
  await ana.delete(`${week(1)}/booking`);
  expect((await owner.post(`${week(1)}/restore`)).status).toBe('scheduled');
  expect((await ben.get(week(1))).myBooking).toBe('booked');
});

test.for(['this', 'following'])(
  'restoring %s from a class that is over makes no no-show of someone who was told',
  async (scope, {world}) => {
    const {tribe, owner, week} = await onTuesdays(world);
    const ana = await tribe.addStudent();
    await ana.post(`${week(1)}/booking`);
    await owner.post(`${week(1)}/cancel`, {scope});
    world.setTime('2027-03-18T12:00');
    await owner.post(`${week(1)}/restore`, {scope});
    expect((await owner.get(`/memberships/${ana.membershipId}`)).noShows).toBe(
      0,
    );
    expect((await owner.get(week(2))).status).toBe('scheduled');
  },
);

test('a holiday from before closures were kept becomes one when it is entered again', async ({
  world,
}) => {
  const {owner, week, times, close} = await onTuesdays(world);
  await owner.post(`${week(2)}/cancel`);
  await world.services.write(({db}) =>
    db.updateTable('classes').set({cancelledBy: null}).execute(),
  );
  await close('2027-03-18', '2027-03-24');
  await owner.patch(week(0), {localDate: '2027-03-11', ...following});
  expect((await times()).slice(1, 3)).toEqual([
    'Thu 18 Mar 18:00 off',
    'Thu 25 Mar 18:00',
  ]);
});

test('a class is deleted only if nobody booked or came', async ({world}) => {
  const {tribe, owner, week, list} = await onTuesdays(world);
  const ana = await tribe.addStudent();
  await ana.post(`${week(2)}/booking`);
  world.setTime('2027-03-09T18:00');
  await ana.post(`${week(0)}/check-ins`);
  for (const path of [week(0), week(2), `${week(1)}?scope=following`])
    expect(await owner.outcome('DELETE', path)).toBe('409 class_in_use');
  await owner.delete(week(1));
  await owner.delete(`${week(3)}?scope=following`);
  expect((await list('&to=2027-12-01T00:00Z')).map(when)).toEqual([
    'Tue 9 Mar 18:00',
    'Tue 23 Mar 18:00',
  ]);
});
