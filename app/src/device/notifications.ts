import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {onAction, onOpen} from './notificationPresses';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from './notificationTypes';

const ASKED_KEY = 'device.askedForNotifications';

/** The library refuses a time that passes while the call is on its way. */
const SHORTEST_WAIT_MS = 1000;

async function permissionFrom({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undecided';
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  // Android says "denied" before it has ever asked.
  const neverAsked =
    Platform.OS === 'android' && !(await AsyncStorage.getItem(ASKED_KEY));
  return neverAsked ? 'undecided' : 'denied';
}

/** iOS takes buttons from a category, and replaces all categories at once. */
async function registerButton(action: {id: string; title: string}) {
  const categories = await notifee.getNotificationCategories();
  await notifee.setNotificationCategories([
    ...categories.filter(category => category.id !== action.id),
    {id: action.id, actions: [action]},
  ]);
}

async function prepare({
  channel,
  action,
  ...content
}: LocalNotification): Promise<Notification> {
  if (Platform.OS === 'ios') {
    if (action) {
      await registerButton(action);
    }
    return {
      ...content,
      ios: {sound: 'default', ...(action && {categoryId: action.id})},
    };
  }
  const channelId = await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    ...content,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      actions: action
        ? [{title: action.title, pressAction: {id: action.id}}]
        : [],
    },
  };
}

export const notifications: Notifications = {
  permission: async () =>
    permissionFrom(await notifee.getNotificationSettings()),
  async requestPermission() {
    const settings = await notifee.requestPermission();
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
    return permissionFrom(settings);
  },
  async scheduled() {
    const waiting = await notifee.getTriggerNotifications();
    return waiting.flatMap(({notification, trigger}) => {
      const {id = '', title = '', body = ''} = notification;
      return trigger.type === TriggerType.TIMESTAMP
        ? [{id, title, body, at: Number(trigger.timestamp)}]
        : [];
    });
  },
  async schedule(notification, at) {
    const prepared = await prepare(notification);
    if (at < Date.now() + SHORTEST_WAIT_MS) {
      await notifee.displayNotification(prepared);
      return;
    }
    await notifee.createTriggerNotification(prepared, {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Unlike an exact alarm, this needs no permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  },
  async show(notification) {
    await notifee.displayNotification(await prepare(notification));
  },
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onOpen,
  onAction,
};
