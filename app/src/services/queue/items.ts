// Each item is its own entry on disk, so that two tabs never overwrite each other's.
import {create} from 'zustand';
import {disk} from '../../core/disk';
import {upgraded} from '../../core/upgrade';
import type {FailureCode} from '../../utils/apiError';
import {takingTurns} from '../../utils/turns';
import {attendanceKinds} from './attendanceKinds';
import type {QueueKind} from './kind';
import {progressKinds} from './progressKinds';
import {QUEUE_UPGRADES, type StoredItem} from './upgrades';

const PREFIX = 'queue.';

const kinds = {...attendanceKinds, ...progressKinds};

export type KindName = keyof typeof kinds;
export type PayloadOf<Kind extends KindName> =
  (typeof kinds)[Kind] extends QueueKind<infer Payload> ? Payload : never;

export type Outcome =
  | {state: 'waiting'}
  | {state: 'delivered'}
  | {state: 'refused'; code: FailureCode};

export type QueueItem<Kind extends KindName = KindName> = {
  [Name in Kind]: Outcome & {
    version: number;
    /** Of the item, not of the thing that it carries. */
    id: string;
    accountId: string;
    order: number;
    kind: Name;
    payload: PayloadOf<Name>;
  };
}[Kind];

/** The signed-in account's items, oldest first. */
export const useQueueItems = create<{
  accountId: string | null;
  items: QueueItem[];
}>(() => ({accountId: null, items: []}));

const inTurn = takingTurns();
const prefixOf = (accountId: string): string => `${PREFIX}${accountId}.`;
const keyOf = ({accountId, id}: QueueItem): string => prefixOf(accountId) + id;

export function kindOf(item: QueueItem): QueueKind<unknown> {
  return kinds[item.kind] as QueueKind<unknown>;
}

/** An item from a newer build stays on disk for that build. */
async function readItems(prefix: string): Promise<QueueItem[]> {
  return (await disk.readUnder<StoredItem>(prefix))
    .map(stored => upgraded(stored, QUEUE_UPGRADES))
    .filter((item): item is QueueItem => !!item && item.kind in kinds);
}

function show(
  accountId: string,
  change: (shown: QueueItem[]) => QueueItem[],
): void {
  const shown = useQueueItems.getState();
  if (shown.accountId !== accountId) return;
  const items = change(shown.items).sort((a, b) => a.order - b.order);
  if (JSON.stringify(items) !== JSON.stringify(shown.items))
    useQueueItems.setState({items});
}

/** Takes in what another tab has added or sent. */
export function loadItems(accountId: string): Promise<void> {
  return inTurn(async () => {
    const stored = await readItems(prefixOf(accountId));
    show(accountId, shown => [
      ...stored,
      // Another tab has finished with these, but this one has yet to read their result.
      ...shown
        .filter(
          ({id, state}) =>
            state !== 'refused' && !stored.some(item => item.id === id),
        )
        .map(item => ({...item, state: 'delivered' as const})),
    ]);
  });
}

export function saveItem(item: QueueItem): Promise<void> {
  return inTurn(async () => {
    await disk.write(keyOf(item), item);
    show(item.accountId, shown => [
      ...shown.filter(({id}) => id !== item.id),
      item,
    ]);
  });
}

export function dropItem(item: QueueItem): Promise<void> {
  return inTurn(async () => {
    await disk.remove(keyOf(item));
    show(item.accountId, shown => shown.filter(({id}) => id !== item.id));
  });
}

export function eraseItems(accountId: string): Promise<void> {
  return inTurn(() => disk.removeUnder(prefixOf(accountId)));
}

/** Of every account that has used this phone. */
export async function countUnsent(): Promise<number> {
  return (await readItems(PREFIX)).filter(({state}) => state === 'waiting')
    .length;
}
