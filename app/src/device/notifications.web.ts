import type {
  LocalNotification,
  NotificationPermission,
  NotificationPress,
  Notifications,
} from './notificationTypes';

/** Timers stand still while a laptop sleeps, so long waits go in steps. */
const LONGEST_STEP_MS = 60_000;

const waiting = new Map<
  string,
  {notification: LocalNotification; at: number; timer: number}
>();
const showing = new Map<string, Notification>();
const openListeners = new Set<(press: NotificationPress) => void>();

// Safari on a phone has no Notification, nor has a page served over plain http.
const isSupported = 'Notification' in window;

function permission(): NotificationPermission {
  const state = isSupported ? Notification.permission : 'denied';
  return state === 'default' ? 'undecided' : state;
}

async function show({
  id,
  title,
  body,
  data = {},
}: LocalNotification): Promise<void> {
  if (permission() !== 'granted') {
    return;
  }
  try {
    const shown = new Notification(title, {body, tag: id});
    shown.onclick = () => {
      window.focus();
      cancel(id);
      openListeners.forEach(listener => listener({id, data}));
    };
    showing.set(id, shown);
  } catch {
    // Chrome on Android shows them only through a service worker.
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(title, {body, tag: id});
  }
}

function cancel(id: string) {
  clearTimeout(waiting.get(id)?.timer);
  waiting.delete(id);
  showing.get(id)?.close();
  showing.delete(id);
}

async function schedule(
  notification: LocalNotification,
  at: number,
): Promise<void> {
  cancel(notification.id);
  const wait = at - Date.now();
  if (wait <= 0) {
    return show(notification);
  }
  const timer = window.setTimeout(
    () => void schedule(notification, at),
    Math.min(wait, LONGEST_STEP_MS),
  );
  waiting.set(notification.id, {notification, at, timer});
}

/** These show only while the page is open. */
export const notifications: Notifications = {
  permission: () => Promise.resolve(permission()),
  async requestPermission() {
    if (isSupported) {
      await Notification.requestPermission();
    }
    return permission();
  },
  scheduled: () =>
    Promise.resolve(
      [...waiting.values()].map(({notification: {id, title, body}, at}) => ({
        id,
        title,
        body,
        at,
      })),
    ),
  schedule,
  show,
  cancel: id => Promise.resolve(cancel(id)),
  cancelAll: () =>
    Promise.resolve([...waiting.keys(), ...showing.keys()].forEach(cancel)),
  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
  // A page's notifications have no buttons.
  onAction() {},
};
