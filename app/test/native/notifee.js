// Keeps notifications in memory, after the library's own validators pass them.
import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateIOSCategory from '@notifee/react-native/dist/validators/validateIOSCategory';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/NotificationIOS';
export * from '@notifee/react-native/dist/types/Trigger';

const foregroundListeners = new Set();
let backgroundHandler;

/** The phone's side of notifications, for tests to set, read and press. */
export const notificationCentre = {
  reset() {
    this.status = AuthorizationStatus.AUTHORIZED;
    /** What the person answers when asked for permission. */
    this.answer = AuthorizationStatus.AUTHORIZED;
    /** {notification, trigger} by id. */
    this.scheduled = new Map();
    /** Notifications by id. */
    this.displayed = new Map();
    this.channels = new Map();
    this.categories = [];
    /** {notification, pressAction}, when a press started the app. */
    this.initial = null;
  },

  /** Presses a notification, or its button if `action` is given. */
  async press(id, {action, background = false} = {}) {
    const notification =
      this.displayed.get(id) ?? this.scheduled.get(id).notification;
    this.scheduled.delete(id);
    const event = {
      type: action ? EventType.ACTION_PRESS : EventType.PRESS,
      detail: {notification, pressAction: {id: action ?? 'default'}},
    };
    const handlers = background ? [backgroundHandler] : foregroundListeners;
    await Promise.all([...handlers].map(handle => handle(event)));
  },
};
notificationCentre.reset();

const centre = notificationCentre;
const settings = () => ({authorizationStatus: centre.status});

export default {
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    centre.status = centre.answer;
    return settings();
  },
  async createChannel(channel) {
    centre.channels.set(channel.id, validateAndroidChannel(channel));
    return channel.id;
  },
  getNotificationCategories: async () => centre.categories,
  async setNotificationCategories(categories) {
    centre.categories = categories.map(validateIOSCategory);
  },
  async displayNotification(notification) {
    const valid = validateNotification(notification);
    centre.displayed.set(valid.id, valid);
    return valid.id;
  },
  async createTriggerNotification(notification, trigger) {
    const valid = validateNotification(notification);
    centre.scheduled.set(valid.id, {
      notification: valid,
      trigger: validateTrigger(trigger),
    });
    return valid.id;
  },
  getTriggerNotifications: async () => [...centre.scheduled.values()],
  async cancelNotification(id) {
    centre.scheduled.delete(id);
    centre.displayed.delete(id);
  },
  async cancelAllNotifications() {
    centre.scheduled.clear();
    centre.displayed.clear();
  },
  async getInitialNotification() {
    const {initial} = centre;
    centre.initial = null;
    return initial;
  },
  onForegroundEvent(listener) {
    foregroundListeners.add(listener);
    return () => foregroundListeners.delete(listener);
  },
  onBackgroundEvent(handler) {
    backgroundHandler = handler;
  },
};
