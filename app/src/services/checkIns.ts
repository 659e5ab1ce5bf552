import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {toIso} from '@group-fitness/domain/time';
import {serverNow} from '../core/serverClock';
import {newId} from '../device/newId';
import {ApiError} from '../utils/apiError';
import {takingTurns} from '../utils/turns';
import {type QueueItem, useQueueItems} from './queue/items';
import {enqueue} from './queue/queue';

export type MyCheckIn = NonNullable<ClassSession['myCheckIn']> & {
  /** The server does not have it yet. */
  waiting: boolean;
};

/** My check-in as it will stand once the queue is through. */
export function myCheckIn(
  session: ClassSession,
  queue: readonly QueueItem[],
): MyCheckIn | null {
  let mine: MyCheckIn | null = session.myCheckIn && {
    ...session.myCheckIn,
    waiting: false,
  };
  for (const item of queue) {
    if (
      item.state === 'refused' ||
      !('classId' in item.payload) ||
      item.payload.classId !== session.id
    )
      continue;
    if (item.kind === 'checkIn') {
      const {id, at} = item.payload;
      mine ??= {
        id,
        at,
        undoable: true,
        reaction: null,
        waiting: item.state === 'waiting',
      };
    } else if (item.kind === 'undoCheckIn' && mine?.id === item.payload.id) {
      mine = null;
    } else if (item.kind === 'reaction' && mine) {
      mine.reaction = item.payload.emoji;
    }
  }
  return mine;
}

// The second of two quick taps must find the first one in the queue.
const inTurn = takingTurns();

/** Resolves once the tap is on disk. Rejects a second tap for the class. */
export function checkIn(session: ClassSession): Promise<void> {
  const at = toIso(serverNow());
  const {
    id: classId,
    tribeId,
    discipline,
    startsAt,
    timezone,
    durationMin,
  } = session;
  return inTurn(async () => {
    if (myCheckIn(session, useQueueItems.getState().items))
      throw new ApiError('already_checked_in');
    await enqueue('checkIn', {
      id: newId(),
      classId,
      at,
      class: {tribeId, discipline, startsAt, timezone, durationMin},
    });
  });
}

export function undoCheckIn(classId: string, id: string): Promise<void> {
  return enqueue('undoCheckIn', {id, classId, at: toIso(serverNow())});
}
