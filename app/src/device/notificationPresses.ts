import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  ActionHandler,
  NotificationPress,
  Notifications,
} from './notificationTypes';

const openListeners = new Set<(press: NotificationPress) => void>();
let actionHandler: ActionHandler | undefined;
let unheard: NotificationPress | undefined;
let lastOpenedId: string | undefined;

const pressOf = ({id = '', data = {}}: Notification): NotificationPress => ({
  id,
  data: Object.fromEntries(
    Object.entries(data).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  ),
});

function open(press: NotificationPress) {
  lastOpenedId = press.id;
  unheard = openListeners.size === 0 ? press : undefined;
  openListeners.forEach(listener => listener(press));
}

async function handle({type, detail: {notification, pressAction}}: Event) {
  if (!notification) {
    return;
  }
  const press = pressOf(notification);
  if (type === EventType.PRESS) {
    open(press);
  } else if (type === EventType.ACTION_PRESS && pressAction) {
    await actionHandler?.({...press, actionId: pressAction.id});
    await notifee.cancelNotification(press.id);
  }
}

/** iOS reports this press as an event; Android may do that as well. */
async function openWhatStartedTheApp() {
  const initial = await notifee.getInitialNotification();
  if (initial && initial.notification.id !== lastOpenedId) {
    open(pressOf(initial.notification));
  }
}

notifee.onForegroundEvent(event => void handle(event));
notifee.onBackgroundEvent(handle);

export const onOpen: Notifications['onOpen'] = listener => {
  openListeners.add(listener);
  if (unheard) {
    open(unheard);
  }
  if (Platform.OS === 'android') {
    void openWhatStartedTheApp();
  }
  return () => openListeners.delete(listener);
};

export const onAction: Notifications['onAction'] = handler => {
  actionHandler = handler;
};
