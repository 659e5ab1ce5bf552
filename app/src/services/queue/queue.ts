import {notifyManager} from '@tanstack/react-query';
import {queryClient} from '../../core/queryClient';
import {currentAccount, type Account} from '../../core/signedIn';
import {versionAfter} from '../../core/upgrade';
import {crashReports} from '../../device/crashReports';
import {newId} from '../../device/newId';
import {withSendingLock} from '../../device/sendingLock';
import {
  ApiError,
  codeOf,
  isTemporary,
  type FailureCode,
} from '../../utils/apiError';
import {backoff, takingTurns} from '../../utils/turns';
import {myClassesQuery} from '../classes.api';
import {requestAs} from '../http';
import {rereadToDisk} from '../reread';
import {
  dropItem,
  kindOf,
  loadItems,
  saveItem,
  useQueueItems,
  type KindName,
  type Outcome,
  type PayloadOf,
  type QueueItem,
} from './items';
import {QUEUE_UPGRADES} from './upgrades';

/** These say nothing about the item itself. */
const TRY_LATER: FailureCode[] = [
  'unauthorized',
  'too_many_requests',
  'too_many_today',
  'unexpected',
];

const settleInTurn = takingTurns();
let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;
let lastOrder = 0;

function itemsIn(state: Outcome['state'], account: Account): QueueItem[] {
  if (currentAccount() !== account) return [];
  return useQueueItems
    .getState()
    .items.filter(
      item => item.state === state && item.accountId === account.id,
    );
}

async function deliver(item: QueueItem, account: Account): Promise<Outcome> {
  const {send, deliveredCodes = []} = kindOf(item);
  try {
    await send(item.payload, requestAs(account));
    return {state: 'delivered'};
  } catch (error) {
    const code = codeOf(error);
    if (isTemporary(code) || TRY_LATER.includes(code)) throw error;
    return deliveredCodes.some(known => known === code)
      ? {state: 'delivered'}
      : {state: 'refused', code};
  }
}

async function sendWaiting(account: Account): Promise<void> {
  await loadItems(account.id);
  for (const item of itemsIn('waiting', account)) {
    if (currentAccount() !== account) return;
    await saveItem({...item, ...(await deliver(item, account))});
  }
}

/** Until the saved cache holds an item's result, screens need the item. */
async function dropDelivered(account: Account): Promise<void> {
  const delivered = itemsIn('delivered', account);
  if (delivered.length === 0) return;
  const classes = queryClient.defaultQueryOptions(myClassesQuery);
  queryClient.getQueryCache().build(queryClient, classes).setOptions(classes);
  await rereadToDisk([
    'GET /me/classes',
    ...delivered.flatMap(item => kindOf(item).shownOver(item.payload)),
  ]);
  // Screens hear of the cache a moment later, and would show neither.
  await new Promise<void>(resolve => notifyManager.schedule(resolve));
  await Promise.all(delivered.map(dropItem));
}

/** Sends what is waiting, in order. Never rejects: after a failure it tries again by itself. */
export async function flushQueue(): Promise<void> {
  const account = currentAccount();
  if (!account) return;
  try {
    await withSendingLock(() => sendWaiting(account));
    await settleInTurn(() => dropDelivered(account));
    failures = 0;
  } catch (error) {
    if (currentAccount() !== account) return;
    if (!(error instanceof ApiError)) crashReports.report(error);
    clearTimeout(retry);
    retry = setTimeout(() => void flushQueue(), backoff(failures++));
  }
}

/** Resolves once the item is on disk, and rejects with `not_saved` if it is not. */
export async function enqueue<Kind extends KindName>(
  kind: Kind,
  payload: PayloadOf<Kind>,
): Promise<void> {
  const account = currentAccount();
  if (!account) throw new ApiError('unauthorized');
  // The phone's clock may have been put back since the last item.
  const latest = useQueueItems.getState().items.at(-1)?.order ?? 0;
  lastOrder = Math.max(Date.now(), latest + 1, lastOrder + 1);
  const item = {
    version: versionAfter(QUEUE_UPGRADES),
    id: newId(),
    accountId: account.id,
    order: lastOrder,
    kind,
    payload,
    state: 'waiting',
  };
  await saveItem(item as QueueItem);
  void flushQueue();
}

export async function openQueue(accountId: string): Promise<void> {
  useQueueItems.setState({accountId, items: []});
  await loadItems(accountId);
}

/** What is unsent stays on disk for the account's next sign-in. */
export function closeQueue(): void {
  clearTimeout(retry);
  failures = 0;
  useQueueItems.setState({accountId: null, items: []});
}
