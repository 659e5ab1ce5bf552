import {HOUR, toIso} from '@group-fitness/domain/time';
import {
  button,
  expect,
  expectAccessible,
  press,
  test,
  waitUntilInstalled,
  tap,
} from './support/test';

test('a student waits for a place, gets it, picks between two open classes and undoes a tap', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const dance = await tribe.addClass({
    localStart: '2027-03-09T18:00',
    capacity: 1,
    room: 'Studio 2',
  });
  const yoga = await tribe.addClass({
    localStart: '2027-03-09T18:30',
    discipline: 'Yoga',
  });
  const cycling = await tribe.addClass({
    localStart: '2027-03-11T07:30',
    discipline: 'Indoor cycling',
  });
  const ben = await tribe.addStudent('Ben Cole');
  await ben.post(`/classes/${dance.id}/booking`);
  const ana = await phones.open(await tribe.addStudent('Ana Ruiz'));

  await press(ana, /^Book Dance fitness/);
  await press(ana, 'Join waitlist');
  await expect(ana.getByText('Number 1 on the waitlist')).toBeVisible();
  await press(ana, /^Book Yoga/);
  await press(ana, /^Cancel Yoga/);
  await expect(button(ana, /^Book Yoga/)).toBeEnabled();
  await tribe.owner.post(`/classes/${cycling.id}/cancel`, {});
  await expect(ana.getByText('Cancelled', {exact: true})).toBeVisible();
  await ben.delete(`/classes/${dance.id}/booking`);
  await expect(button(ana, /^Cancel Dance fitness/)).toBeVisible();

  await phones.travelTo('2027-03-09T18:45');
  await expect(button(ana, /^Check in to/)).toHaveText([
    /Dance fitness/,
    /Yoga/,
  ]);
  await ana.context().setOffline(true);
  await press(ana, 'Check in to Yoga');
  await press(ana, 'Undo check-in to Yoga');
  await press(ana, 'Check in to Dance fitness');
  await expect(button(ana, 'Saved on this phone')).toHaveCount(1);
  await ana.context().setOffline(false);
  await expect(button(ana, 'Checked in')).toBeVisible();
  const count = async ({id}) =>
    (await tribe.owner.get(`/classes/${id}`)).checkedInCount;
  expect([await count(dance), await count(yoga)]).toEqual([1, 0]);
});

test('a tap for a class that was cancelled meanwhile becomes a workout', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const session = await tribe.addClass({inMinutes: -10});
  const student = await tribe.addStudent('Ana Ruiz');
  const ana = await phones.open(student);
  await expect(button(ana, 'Check in')).toBeVisible();
  await ana.context().setOffline(true);
  await tribe.owner.post(`/classes/${session.id}/cancel`, {});
  await phones.travelTo('2027-03-09T12:30');
  await press(ana, 'Check in');
  await ana.context().setOffline(false);

  await expect(ana.getByText('This class was cancelled.')).toBeVisible();
  await expectAccessible(ana);
  await press(ana, 'Log as a workout');
  await expect(ana.getByText('Your check-in did not count')).toBeHidden();
  await expect
    .poll(async () => (await student.get('/me/progress')).recent.entries)
    .toMatchObject([
      {
        kind: 'workout',
        date: '2027-03-09',
        discipline: 'Dance fitness',
        durationMin: 60,
      },
    ]);
});

test('an instructor calls the roll with no signal, and confirms a late walk-in of an earlier class', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const [luis, marta, jon] = [
    await tribe.addStudent('Luis Soto'),
    await tribe.addStudent('Marta Rey'),
    await tribe.addStudent('Jon Ortiz'),
  ];
  const earlier = await tribe.addClass({inMinutes: 0, discipline: 'Yoga'});
  const tappedAt = toIso(world.now());
  world.advance(5 * HOUR);
  await jon.post(`/classes/${earlier.id}/check-ins`, {at: tappedAt});
  const session = await tribe.addClass({localStart: '2027-03-16T18:00'});
  for (const student of [luis, marta])
    await student.post(`/classes/${session.id}/booking`);
  world.setTime('2027-03-16T18:50');
  await marta.post(`/classes/${session.id}/check-ins`, {});
  await marta.put(`/classes/${session.id}/reaction`, {emoji: '🔥'});

  const olga = await phones.open(tribe.owner);
  await olga.waitForFunction(
    () =>
      Object.values(localStorage).filter(saved => saved.includes('Luis Soto'))
        .length === 2,
  );
  await waitUntilInstalled(olga);
  await olga.context().setOffline(true);
  await olga.reload();
  await tap(olga.getByRole('button', {name: /Tribe admin/}));
  await tap(olga.getByRole('tab', {name: 'Attendance'}));
  await expect(button(olga, 'Post class photo')).toBeVisible();
  await press(olga, 'Add Luis Soto');
  await olga.getByRole('textbox', {name: 'Reason'}).fill(' ');
  await press(olga, 'Add to class');
  await expect(olga.getByText('Fill this in')).toBeVisible();
  await olga.getByRole('textbox', {name: 'Reason'}).fill('Flat battery');
  await press(olga, 'Add to class');
  await press(olga, 'Add someone');
  await tap(olga.getByRole('radio', {name: 'Jon Ortiz'}));
  await press(olga, 'Add to class');
  await press(olga, 'Remove Marta Rey');
  await press(olga, 'Remove from class');
  await expect(olga.getByText('saved on this phone')).toHaveCount(2);
  await expect(button(olga, 'Add Marta Rey')).toBeVisible();

  await olga.context().setOffline(false);
  await expect(olga.getByText('added by staff')).toHaveCount(2);
  await expect
    .poll(async () =>
      (await tribe.owner.get(`/classes/${session.id}/attendance`)).items
        .map(({name}) => name)
        .sort(),
    )
    .toEqual(['Jon Ortiz', 'Luis Soto']);
  await press(olga, 'Changes by hand');
  await expect(olga.getByText('Flat battery · Olga Owner')).toBeVisible();
  await expect(olga.getByText('Removed Marta Rey')).toBeVisible();
  await press(olga, 'Close');

  await press(olga, 'Choose a class');
  await press(olga, 'Earlier');
  await expect(olga.getByRole('radio', {name: /Yoga/})).toBeVisible();
  await tap(olga.getByRole('radio', {name: /Yoga/}));
  await expect(olga.getByText('synced late')).toBeVisible();
  await press(olga, 'Confirm that Jon Ortiz was there');
  await expect(button(olga, 'Confirm that Jon Ortiz was there')).toBeHidden();
  expect(
    (await tribe.owner.get(`/classes/${earlier.id}/attendance`)).items,
  ).toMatchObject([{unconfirmed: false}]);
});
