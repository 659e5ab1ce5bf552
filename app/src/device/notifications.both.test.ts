import {AlarmType, AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import {notificationCentre as centre} from '../../test/native/notifee';
import {notifications} from './notifications';

const onAndroid = Platform.OS === 'android';
const inAnHour = () => Date.now() + 3_600_000;
const reminder = {
  id: 'class-1',
  title: 'Yoga',
  body: 'Were you there?',
  channel: {id: 'classes', name: 'Classes'},
  data: {classId: '1'},
  action: {id: 'check-in', title: 'Check in'},
};
const press = {id: 'class-1', data: {classId: '1'}};

test('permission is undecided until the person has been asked', async () => {
  centre.status = onAndroid
    ? AuthorizationStatus.DENIED
    : AuthorizationStatus.NOT_DETERMINED;
  centre.answer = AuthorizationStatus.DENIED;
  expect(await notifications.permission()).toBe('undecided');
  expect(await notifications.requestPermission()).toBe('denied');
  expect(await notifications.permission()).toBe('denied');
  centre.status = AuthorizationStatus.AUTHORIZED;
  expect(await notifications.permission()).toBe('granted');
});

test('schedules, lists and cancels', async () => {
  const at = inAnHour();
  await notifications.schedule(reminder, at);
  await notifications.schedule({...reminder, id: 'class-2'}, at);
  await notifications.cancel('class-2');
  expect(await notifications.scheduled()).toEqual([
    {id: 'class-1', title: 'Yoga', body: 'Were you there?', at},
  ]);
  await notifications.cancelAll();
  expect(await notifications.scheduled()).toEqual([]);
});

test('its button does not open the app, and its alarm needs no permission', async () => {
  await notifications.schedule(reminder, inAnHour());
  const {notification, trigger} = centre.scheduled.get('class-1');
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  if (onAndroid) {
    const {actions, channelId} = notification.android;
    expect(actions).toEqual([
      {title: 'Check in', pressAction: {id: 'check-in'}},
    ]);
    expect(centre.channels.get(channelId).name).toBe('Classes');
  } else {
    expect(centre.categories).toMatchObject([
      {
        id: notification.ios.categoryId,
        actions: [{...reminder.action, foreground: false}],
      },
    ]);
  }
});

test('a time that has passed shows at once', async () => {
  await notifications.schedule(reminder, Date.now() - 1);
  expect([...centre.displayed.keys()]).toEqual(['class-1']);
});

test.each([true, false])(
  'a button is handled, then cleared (background: %s)',
  async background => {
    const handled = new Promise(resolve =>
      notifications.onAction(async event => resolve(event)),
    );
    await notifications.show(reminder);
    await centre.press('class-1', {action: 'check-in', background});
    expect(await handled).toEqual({...press, actionId: 'check-in'});
    await new Promise(setImmediate);
    expect(centre.displayed.size).toBe(0);
  },
);

test('the press that started the app is heard once, when someone listens', async () => {
  await notifications.show(reminder);
  centre.initial = {notification: centre.displayed.get('class-1')};
  await centre.press('class-1', {background: true});
  const listener = jest.fn();
  const stop = notifications.onOpen(listener);
  await new Promise(setImmediate);
  stop();
  notifications.onOpen(listener)();
  expect(listener.mock.calls).toEqual([[press]]);
});

test('only Android is asked which notification started the app', async () => {
  centre.initial = {notification: {id: 'streak'}};
  const listener = jest.fn();
  const stop = notifications.onOpen(listener);
  await new Promise(setImmediate);
  stop();
  expect(listener.mock.calls).toEqual(
    onAndroid ? [[{id: 'streak', data: {}}]] : [],
  );
});
