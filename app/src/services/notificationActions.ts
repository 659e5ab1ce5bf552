import {tapRefusal} from '@group-fitness/domain/checkIn';
import {classTimes} from '@group-fitness/domain/schedule';
import {i18n} from '../core/i18n';
import {queryClient} from '../core/queryClient';
import {serverNow} from '../core/serverClock';
import {currentAccount} from '../core/signedIn';
import {notifications} from '../device/notifications';
import type {NotificationPress} from '../device/notificationTypes';
import {codeOf, codeText, type FailureCode} from '../utils/apiError';
import {checkIn} from './checkIns';
import {classQuery, myClassesQuery} from './classes.api';
import {useQueueItems} from './queue/items';
import {flushQueue} from './queue/queue';
import {restoreSignIn} from './signIn';

/** Queues the tap and tries to send it. Answers with the reason if it does not count. */
async function tap(classId: string): Promise<FailureCode | null> {
  const session =
    queryClient
      .getQueryData(myClassesQuery.queryKey)
      ?.items.find(({id}) => id === classId) ??
    (await queryClient.fetchQuery(classQuery(classId)));
  const now = serverNow();
  const refusal = tapRefusal(classTimes(session), now, now);
  if (refusal) return refusal;

  await checkIn(session);
  const queued = useQueueItems.getState().items.at(-1);
  await flushQueue();
  const sent = useQueueItems.getState().items.find(({id}) => id === queued?.id);
  return sent?.state === 'refused' ? sent.code : null;
}

async function checkInFrom({
  id,
  data: {classId, userId},
}: NotificationPress): Promise<void> {
  await restoreSignIn();
  if (!classId || !userId || currentAccount()?.id !== userId) return;
  const problem = await tap(classId).catch(codeOf);
  if (!problem || problem === 'already_checked_in')
    return notifications.cancel(id);
  // No screen is open to say that the tap did not count.
  await notifications.show({
    id: `refused-${classId}`,
    title: i18n.t('today:refused.notification'),
    body: codeText(problem),
    channel: {id: 'check-in-problems', name: i18n.t('today:refused.channel')},
  });
}

/** Sets the handler of notifications' buttons. Runs once at start, outside React. */
export function handleNotificationActions(): void {
  notifications.onAction(async press => {
    if (press.actionId === 'check-in') await checkInFrom(press);
  });
}
