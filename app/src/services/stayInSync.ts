import {
  focusManager,
  onlineManager,
  QueryObserver,
} from '@tanstack/react-query';
import {useConnection} from '../core/connection';
import {queryClient} from '../core/queryClient';
import type {Account} from '../core/signedIn';
import {stopAll, type Stop} from '../core/stopAll';
import {meQuery} from './accounts.api';
import {myClassesQuery} from './classes.api';
import {handleEvent} from './live/events';
import {dropLostData} from './live/lostAccess';
import {LiveSocket} from './live/socket';
import {flushQueue} from './queue/queue';
import {watchClock} from './watchClock';

/** Keeps the socket open, the queue moving and the offline essentials fresh. */
export function stayInSync({token}: Account): Stop {
  const socket: LiveSocket = new LiveSocket(token, {
    onEvent(event) {
      // Joining again ends in `onJoined`, which reads everything.
      if (event.type === 'access.changed') socket.join();
      handleEvent(event);
    },
    onJoined() {
      handleEvent({type: 'connected'});
      void flushQueue();
    },
  });
  const wake = (awake: boolean): void => {
    if (!awake) return;
    socket.wake();
    void flushQueue();
  };

  let tribes = queryClient.getQueryData(meQuery.queryKey)?.tribes ?? [];
  const followTribes = (): void => socket.follow(tribes.map(({id}) => id));
  followTribes();
  wake(true);

  return stopAll([
    new QueryObserver(queryClient, meQuery).subscribe(({data}) => {
      if (!data || data.tribes === tribes) return;
      const before = tribes;
      tribes = data.tribes;
      dropLostData(before, tribes);
      followTribes();
    }),
    new QueryObserver(queryClient, myClassesQuery).subscribe(() => {}),
    watchClock(),
    focusManager.subscribe(wake),
    onlineManager.subscribe(wake),
    useConnection.subscribe((now, before) => {
      if (before.hasNetwork && !now.hasNetwork) socket.drop();
    }),
    () => socket.close(),
  ]);
}
