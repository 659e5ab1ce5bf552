import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {
  type KindName,
  type QueueItem,
  useQueueItems,
} from '../services/queue/items';

/** My queued items of these kinds, oldest first: waiting, delivered and refused. */
export function useQueue<Kind extends KindName>(
  ...kinds: Kind[]
): QueueItem<Kind>[] {
  const navigation = useNavigation();
  // A covered screen lets the tapped one answer first.
  const subscribe = useCallback(
    (redraw: () => void) =>
      useQueueItems.subscribe(() =>
        navigation.isFocused() ? redraw() : setTimeout(redraw),
      ),
    [navigation],
  );
  const ofKinds = useShallow((items: QueueItem[]) =>
    items.filter(item => kinds.some(kind => kind === item.kind)),
  );
  return useSyncExternalStore(subscribe, () =>
    ofKinds(useQueueItems.getState().items),
  ) as QueueItem<Kind>[];
}
