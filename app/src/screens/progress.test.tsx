import {notificationCentre} from '@notifee/react-native';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {inSync, killApp, openApp, press} from '../../test/app';
import {
  call,
  newClass,
  newPerson,
  newStudio,
  TOMORROW,
} from '../../test/server';
import {signal} from '../../test/signal';

const scheduled = prefix =>
  [...notificationCentre.scheduled.keys()].filter(id => id.startsWith(prefix));

test('a workout whose reply was lost counts once, through a restart', async () => {
  const ana = await newPerson('Ana');
  await openApp({as: ana, path: '/progress'});
  await screen.findByLabelText('0 of 3 this week');
  signal.loseReply(/workouts/);
  await press('Log workout');
  await press('Running', 'radio');
  await press('Save');
  await waitFor(async () =>
    expect((await call(ana, 'GET /me/progress')).week.count).toBe(1),
  );
  await killApp();
  await openApp({path: '/progress'});
  await screen.findByLabelText('1 of 3 this week');

  signal.set('good');
  await screen.findByText(/45 min$/);
  screen.getByLabelText('1 of 3 this week');
  expect((await call(ana, 'GET /me/progress')).week.count).toBe(1);
});

test('reminders follow bookings, cancellations and settings', async () => {
  const {owner, student, tribe} = await newStudio();
  const [kept, dropped] = [
    await newClass(tribe, TOMORROW),
    await newClass(tribe, TOMORROW),
  ];
  for (const {id} of [kept, dropped])
    await call(student, `POST /classes/${id}/booking`);
  await openApp({as: student, path: '/profile'});
  await inSync();
  await waitFor(() => expect(scheduled('after')).toHaveLength(2));
  expect(
    notificationCentre.scheduled.get(`after-${kept.id}`).notification,
  ).toMatchObject({
    data: {classId: kept.id, userId: student.id},
  });

  await call(owner, `POST /classes/${dropped.id}/cancel`, {});
  await waitFor(() =>
    expect(scheduled('before')).toEqual([`before-${kept.id}`]),
  );

  await fireEvent.press(screen.getByRole('switch', {name: /Class reminders/}));
  await waitFor(() => expect(scheduled('before')).toEqual([]));
  expect(scheduled('after')).toEqual([`after-${kept.id}`]);
});

test('Profile says when notifications are denied', async () => {
  notificationCentre.status = 0;
  await openApp({as: await newPerson('Ana'), path: '/profile'});
  expect(
    await screen.findByText(/Notifications are switched off/),
  ).toBeTruthy();
});

test('weeks before the account are not shown as missed, and each count of disciplines says what it counts', async () => {
  await openApp({as: await newPerson('Ana'), path: '/progress'});
  await screen.findByText('Disciplines in class');
  await screen.findByLabelText(/^3 disciplines in one month.*with workouts/);
  await press(/^Your first week/);
  expect(await screen.findAllByText('0 of 3 sessions')).toHaveLength(1);
});
