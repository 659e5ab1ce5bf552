import {planReminders} from '@group-fitness/domain/reminders';
import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {serverNow} from '../../core/serverClock';
import {crashReports} from '../../device/crashReports';
import {notifications} from '../../device/notifications';
import {useClassesWithTaps} from '../../hooks/useClassesWithTaps';
import {useMe} from '../../hooks/useMe';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useProgress} from '../../hooks/useProgress';
import {
  applyReminders,
  askForPermission,
  loadReminderState,
  useReminderState,
} from '../../services/reminders';

/** Keeps the phone's scheduled notifications in line with bookings, entries and settings. */
export function Reminders(): null {
  const {id: userId, homeZone} = useMe();
  const {settings, permission} = useReminderState();
  const history = useProgress().data?.recent;
  const classes = useClassesWithTaps(history?.entries);
  const openTab = useOpenTab();

  useEffect(() => {
    const load = (): void =>
      void loadReminderState().catch(crashReports.report);
    load();
    // The permission may have been changed in the phone's settings.
    return focusManager.subscribe(load);
  }, []);

  useEffect(() => {
    if (!classes || !settings) return;
    const plan = planReminders(
      {classes, history, homeZone, settings},
      serverNow(),
    );
    applyReminders(plan, userId).catch(crashReports.report);
  }, [classes, history, homeZone, settings, permission, userId]);

  // The first booking is when the question makes sense.
  const shouldAsk =
    permission === 'undecided' &&
    settings?.beforeClass &&
    classes?.some(({myBooking}) => myBooking === 'booked');
  useEffect(() => {
    if (shouldAsk) askForPermission().catch(crashReports.report);
  }, [shouldAsk]);

  useEffect(
    () =>
      notifications.onOpen(({data}) =>
        openTab(data.tab === 'Progress' ? 'Progress' : 'Today'),
      ),
    [openTab],
  );

  return null;
}
