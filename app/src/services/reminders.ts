import type {Reminder, ReminderSettings} from '@group-fitness/domain/reminders';
import {create} from 'zustand';
import {times} from '../components/basics/times';
import {disk} from '../core/disk';
import {i18n} from '../core/i18n';
import {useClockOffset} from '../core/serverClock';
import {currentAccount} from '../core/signedIn';
import {notifications} from '../device/notifications';
import type {
  LocalNotification,
  NotificationPermission,
} from '../device/notificationTypes';
import {dotted} from '../utils/format';
import {takingTurns} from '../utils/turns';

const ALL_ON: ReminderSettings = {
  beforeClass: true,
  afterClass: true,
  streakAtRisk: true,
};

/** Each is null until it has been read from the phone. */
export const useReminderState = create<{
  settings: ReminderSettings | null;
  permission: NotificationPermission | null;
}>(() => ({settings: null, permission: null}));

/** Kept through a sign-out, so that what was switched off stays off. */
const SETTINGS_KEY = 'reminderSettings';
const inTurn = takingTurns();

export async function loadReminderState(): Promise<void> {
  const [stored, permission] = await Promise.all([
    disk.read<ReminderSettings>(SETTINGS_KEY),
    notifications.permission(),
  ]);
  useReminderState.setState({settings: stored ?? ALL_ON, permission});
}

export async function saveReminderSettings(
  settings: ReminderSettings,
): Promise<void> {
  await disk.write(SETTINGS_KEY, settings);
  useReminderState.setState({settings});
}

export async function askForPermission(): Promise<void> {
  useReminderState.setState({
    permission: await notifications.requestPermission(),
  });
}

function describe(reminder: Reminder, userId: string): LocalNotification {
  const {id, kind} = reminder;
  const channel = {id: kind, name: i18n.t(`progress:reminders.${kind}.label`)};
  if (reminder.kind === 'streakAtRisk')
    return {
      id,
      channel,
      title: i18n.t(
        `progress:reminders.streakAtRisk.${reminder.hasStreak ? 'title' : 'goalTitle'}`,
      ),
      body: i18n.t('progress:reminders.streakAtRisk.body', {
        count: reminder.toGo,
      }),
      data: {tab: 'Progress'},
    };
  const {id: classId, discipline, startsAt, timezone, room} = reminder.session;
  return {
    id,
    channel,
    title: i18n.t(`progress:reminders.${reminder.kind}.title`, {discipline}),
    data: {classId, userId},
    ...(kind === 'beforeClass'
      ? {body: dotted(times.time(startsAt, timezone), room)}
      : {
          body: i18n.t('progress:reminders.afterClass.body'),
          action: {
            id: 'check-in',
            title: i18n.t('progress:reminders.afterClass.action'),
          },
        }),
  };
}

/** The measured offset from the server's clock wobbles, which is no reason to schedule again. */
const SAME_TIME_MS = 30_000;

/** Brings the phone in line with the plan, touching only what differs. */
export function applyReminders(
  plan: Reminder[],
  userId: string,
): Promise<void> {
  const isSignedIn = (): boolean => currentAccount()?.id === userId;
  return inTurn(async () => {
    const scheduled = await notifications.scheduled();
    if (!isSignedIn()) return;
    for (const {id} of scheduled)
      if (!plan.some(reminder => reminder.id === id))
        await notifications.cancel(id);

    for (const reminder of plan) {
      const wanted = describe(reminder, userId);
      const at = reminder.at - useClockOffset.getState();
      const isThere = scheduled.some(
        there =>
          there.id === wanted.id &&
          there.title === wanted.title &&
          there.body === wanted.body &&
          Math.abs(there.at - at) < SAME_TIME_MS,
      );
      if (isThere) continue;
      await notifications.schedule(wanted, at);
      // A sign-out may have cleared the rest in the meantime.
      if (!isSignedIn()) return notifications.cancel(wanted.id);
    }
  });
}
