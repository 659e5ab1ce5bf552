import {HOUR, MINUTE} from '@group-fitness/domain/time';
import {screen, waitFor} from '@testing-library/react-native';
import {diskText, fill, inSync, killApp, openApp, press} from '../../test/app';
import {notificationCentre} from '../../test/native/notifee';
import {
  call,
  newClass,
  newStudio,
  PASSWORD,
  server,
  START,
  UNDER_WAY,
} from '../../test/server';
import {signal} from '../../test/signal';
import {notifications} from '../device/notifications';
import {handleNotificationActions} from '../services/notificationActions';
import {useQueueItems} from '../services/queue/items';
import {flushQueue} from '../services/queue/queue';

const rollOf = (owner, {id}) => call(owner, `GET /classes/${id}/attendance`);

test('a student signs in, books, checks in and reacts', async () => {
  const {owner, student, tribe} = await newStudio();
  const session = await newClass(tribe, START + 30 * MINUTE, {capacity: 5});
  await openApp();
  await fill('Email', student.email);
  await fill('Password', PASSWORD);
  await press('Sign in');
  expect(
    await screen.findByRole('button', {name: /^Check-in opens at/}),
  ).toBeDisabled();
  await press(/^Book /);
  await screen.findByText(/Booked · 4 places left/);

  await server.setTime(START + HOUR);
  await call(owner, `PATCH /classes/${session.id}`, {room: 'Studio 2'});
  await press('Check in');
  await screen.findByRole('button', {name: 'Checked in'});
  await press('Strong', 'radio');
  await waitFor(async () =>
    expect((await rollOf(owner, session)).reactions).toContainEqual({
      emoji: '💪',
      count: 1,
    }),
  );
  expect((await rollOf(owner, session)).items).toMatchObject([
    {userId: student.id, walkIn: false},
  ]);
});

describe('Check in on a notification, with the app closed and no signal', () => {
  let studio, session;

  async function pressAction(userId) {
    await notifications.show({
      id: 'class-end',
      title: 'How was it?',
      body: 'Check in',
      channel: {id: 'classes', name: 'Classes'},
      data: {classId: session.id, userId},
      action: {id: 'check-in', title: 'Check in'},
    });
    await notificationCentre.press('class-end', {
      action: 'check-in',
      background: true,
    });
  }

  beforeEach(async () => {
    studio = await newStudio();
    session = await newClass(studio.tribe, UNDER_WAY);
    await openApp({as: studio.student});
    await inSync();
    await waitFor(async () => expect(await diskText()).toContain(session.id));
    await killApp();
    handleNotificationActions();
  });

  test('queues one tap, which arrives later with its own time', async () => {
    await pressAction(studio.student.id);
    await pressAction(studio.student.id);
    const {items} = useQueueItems.getState();
    expect(items).toMatchObject([{kind: 'checkIn', state: 'waiting'}]);
    expect(await diskText()).toContain(items[0].payload.id);

    await server.setTime(START + 6 * HOUR);
    signal.set('good');
    await flushQueue();
    expect((await rollOf(studio.owner, session)).items).toMatchObject([
      {at: items[0].payload.at},
    ]);
  });

  test("does nothing with another account's notification", async () => {
    await pressAction(studio.owner.id);
    expect(useQueueItems.getState().items).toEqual([]);
  });

  test('says so when the server turns the tap down', async () => {
    await server.setTime(START - 10 * MINUTE);
    await call(studio.owner, `POST /classes/${session.id}/cancel`, {});
    await server.setTime(START + MINUTE);
    signal.set('good');
    await pressAction(studio.student.id);
    expect([...notificationCentre.displayed.values()]).toContainEqual(
      expect.objectContaining({
        title: 'You were not checked in',
        body: 'This class was cancelled.',
      }),
    );
  });
});
