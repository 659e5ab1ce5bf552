import type {Notice} from '@group-fitness/domain/api/notices';
import {focusManager} from '@tanstack/react-query';
import {currentAccount} from '../../core/signedIn';
import {stopAll} from '../../core/stopAll';
import {coalescing} from '../../utils/turns';
import {onLiveEvent} from '../live/events';
import {takeNewNotices} from '../notices.api';
import type {PushGateway} from './gateway';

const REST_BETWEEN_DELIVERIES = 400;

const handlers = new Set<(notice: Notice) => void>();
const coalesce = coalescing(REST_BETWEEN_DELIVERIES);
let registered: string | undefined;

async function deliver(): Promise<void> {
  const token = currentAccount()?.token;
  // A notice taken while nobody is looking would never be shown.
  const watched = handlers.size > 0 && focusManager.isFocused();
  if (!token || token !== registered || !watched) return;

  const notices = await takeNewNotices();
  if (currentAccount()?.token !== token) return;
  for (const notice of notices) handlers.forEach(handler => handler(notice));
}

/** After a failure, the next notice, reconnection or return to the app tries again. */
const deliverSoon = (): void => coalesce('notices', deliver);

/** Delivers from the server's own queue, while the app is open. */
export const localPush: PushGateway = {
  register(token) {
    registered = token;
    deliverSoon();
  },
  onMessage(handler) {
    handlers.add(handler);
    return stopAll([
      () => handlers.delete(handler),
      onLiveEvent(({type}) => {
        if (type === 'notice' || type === 'connected') deliverSoon();
      }),
      focusManager.subscribe(deliverSoon),
    ]);
  },
};
