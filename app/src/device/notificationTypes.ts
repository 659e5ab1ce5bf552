export type NotificationPermission = 'granted' | 'denied' | 'undecided';

export interface LocalNotification {
  /** A second notification with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The group that Android's settings show, and let the person silence. */
  channel: {id: string; name: string};
  data?: Record<string, string>;
  /** A button that works without opening the app. Browsers show none. */
  action?: {id: string; title: string};
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  at: number;
}

export interface NotificationPress {
  id: string;
  data: Record<string, string>;
}

export type ActionHandler = (
  press: NotificationPress & {actionId: string},
) => Promise<void>;

export interface Notifications {
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  scheduled: () => Promise<ScheduledNotification[]>;
  /** A time that has already come shows the notification at once. */
  schedule: (notification: LocalNotification, at: number) => Promise<void>;
  show: (notification: LocalNotification) => Promise<void>;
  /** Removes it, whether it is waiting or already showing. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /**
   * Hears presses on a notification itself, including the one that started the
   * app or came while nobody listened. Returns a function that stops it.
   */
  onOpen: (listener: (press: NotificationPress) => void) => () => void;
  /**
   * Sets the one handler of action buttons, for an open, hidden or closed app.
   * Call it outside React. The phone keeps the app awake until it resolves.
   */
  onAction: (handler: ActionHandler) => void;
}
