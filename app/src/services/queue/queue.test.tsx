import {HOUR, MINUTE, toIso} from '@group-fitness/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {
  diskText,
  fill,
  inSync,
  killApp,
  openApp,
  press,
} from '../../../test/app';
import {notificationCentre} from '../../../test/native/notifee';
import {
  admit,
  call,
  newClass,
  newPerson,
  newStudio,
  PASSWORD,
  server,
  START,
  TOMORROW,
  UNDER_WAY,
} from '../../../test/server';
import {signal} from '../../../test/signal';
import {queryClient} from '../../core/queryClient';
import {serverNow} from '../../core/serverClock';
import {newId} from '../../device/newId';
import {notifications} from '../../device/notifications';
import {myClassesQuery} from '../classes.api';
import {restoreSignIn} from '../signIn';
import {useQueueItems} from './items';
import {enqueue, flushQueue} from './queue';
import {QUEUE_UPGRADES} from './upgrades';

let studio, session;

const states = () => useQueueItems.getState().items.map(({state}) => state);
const emptied = () => waitFor(() => expect(states()).toEqual([]));
const roll = async ({id}) =>
  (await call(studio.owner, `GET /classes/${id}/attendance`)).items;
const sentCheckIns = () =>
  signal.requests.filter(sent => sent.endsWith('/check-ins'));

async function tap(tapped) {
  const at = toIso(serverNow());
  await enqueue('checkIn', {
    id: newId(),
    classId: tapped.id,
    at,
    class: tapped,
  });
  return at;
}

async function signInAs({email}) {
  await fill('Email', email);
  await fill('Password', PASSWORD);
  await press('Sign in');
  await inSync();
}

beforeEach(async () => {
  studio = await newStudio();
  session = await newClass(studio.tribe, UNDER_WAY);
  await openApp({as: studio.student});
  await inSync();
});

test('two taps arrive once each, in order and with their own times, though a reply is lost', async () => {
  const second = await newClass(studio.tribe, UNDER_WAY + 15 * MINUTE);
  signal.set('airplane');
  const times = [await tap(session), await tap(second)];
  await flushQueue();
  await server.setTime(START + 6 * HOUR);
  signal.requests = [];
  signal.loseReply(/check-ins$/);
  signal.set('good');
  await emptied();

  expect(await roll(session)).toMatchObject([{at: times[0]}]);
  expect(await roll(second)).toMatchObject([{at: times[1]}]);
  expect(sentCheckIns()).toEqual(
    [session, session, second].map(({id}) => `POST /classes/${id}/check-ins`),
  );
});

test('killed mid-request and restarted offline, it opens from disk and ends with one check-in', async () => {
  await waitFor(async () => expect(await diskText()).toContain(session.id));
  const held = signal.holdReply(/check-ins$/);
  await tap(session);
  await held.handled;
  await killApp();

  await openApp();
  await screen.findByText('Salsa Norte');
  expect(states()).toEqual(['waiting']);
  expect(queryClient.getQueryData(myClassesQuery.queryKey).items).toMatchObject(
    [{id: session.id}],
  );
  expect(Math.abs(serverNow() - START)).toBeLessThan(5 * MINUTE);

  signal.set('good');
  await emptied();
  expect(await roll(session)).toHaveLength(1);
});

test.each(['passesNothing', 'signInPage'])(
  'on Wi-Fi that is %s, a tap is saved at once and sent later',
  async state => {
    signal.set(state);
    const at = await tap(session);
    expect(await diskText()).toContain(at);
    await waitFor(() => expect(sentCheckIns()).not.toEqual([]));
    expect(states()).toEqual(['waiting']);

    signal.set('good');
    await emptied();
    expect(await roll(session)).toMatchObject([{at}]);
  },
);

test('with no screen, a delivered tap stays until the saved classes hold it', async () => {
  await killApp();
  signal.set('good');
  await restoreSignIn();
  const held = signal.holdReply(/GET \/me\/classes/);
  await tap(session);
  await held.handled;
  expect(states()).toEqual(['delivered']);

  held.release();
  await emptied();
  expect(await diskText()).toContain('\\"checkedIn\\":true');
});

test('a refused tap keeps its reason and holds up nothing behind it', async () => {
  await tap(await newClass(studio.tribe, TOMORROW));
  await tap(session);

  await waitFor(() =>
    expect(useQueueItems.getState().items).toMatchObject([
      {state: 'refused', code: 'outside_window'},
    ]),
  );
  expect(await roll(session)).toHaveLength(1);
});

test('a reaction sent after leaving the tribe does not stay in the queue', async () => {
  signal.set('airplane');
  await enqueue('reaction', {classId: session.id, emoji: '🔥'});
  await call(studio.owner, `DELETE /memberships/${studio.membership.id}`);
  signal.set('good');
  await emptied();
});

test('a tap that cannot be saved is refused, shown and never sent', async () => {
  const setItem = jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValue(new Error('full'));
  await expect(tap(session)).rejects.toMatchObject({code: 'not_saved'});
  await screen.findByText(/cannot save anything/);
  setItem.mockRestore();

  await flushQueue();
  expect(sentCheckIns()).toEqual([]);
});

test("nothing of A remains for B, and A's queue waits for A", async () => {
  const other = await newPerson('Bea Soto');
  await admit(studio.tribe, other);
  await notifications.schedule(
    {
      id: 'reminder',
      title: 'Yoga',
      body: 'Soon',
      channel: {id: 'c', name: 'Classes'},
    },
    Date.now() + HOUR,
  );
  signal.set('airplane');
  await tap(session);
  await press('Profile', 'tab');
  await press('Sign out');
  await screen.findByText(/1 entry has not been sent/);
  await press('Sign out');
  await screen.findByText(/1 entry is saved on this phone/);
  await waitFor(() => expect(notificationCentre.scheduled.size).toBe(0));

  signal.set('good');
  await signInAs(other);
  await flushQueue();
  expect(await roll(session)).toEqual([]);
  expect(await diskText()).not.toContain(studio.student.name);

  await call(other, 'PUT /me/password', {
    password: 'another one',
    currentPassword: PASSWORD,
  });
  await screen.findByText(/You were signed out/);
  await signInAs(studio.student);
  await emptied();
  expect(await roll(session)).toMatchObject([{userId: studio.student.id}]);
});

test('after an update an older tap is upgraded and sent, and a newer item waits for its build', async () => {
  signal.set('airplane');
  const at = await tap(session);
  await killApp();
  const fromNewer = `queue.${studio.student.id}.newer`;
  await AsyncStorage.setItem(
    fromNewer,
    JSON.stringify({
      version: 99,
      id: 'newer',
      kind: 'checkIn',
      state: 'waiting',
    }),
  );

  const later = toIso(Date.parse(at) + MINUTE);
  QUEUE_UPGRADES.push(item => ({
    ...item,
    payload: {...item.payload, at: later},
  }));
  try {
    await openApp();
    expect(states()).toEqual(['waiting']);
    signal.set('good');
    await emptied();
  } finally {
    QUEUE_UPGRADES.pop();
  }
  expect(await roll(session)).toMatchObject([{at: later}]);
  expect(await AsyncStorage.getItem(fromNewer)).not.toBeNull();
});
