import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {Reaction} from '@group-fitness/domain/checkIn';
import {readsOf} from '@group-fitness/domain/topics';
import type {QueueKind} from './kind';

interface CheckInTap {
  id: string;
  classId: string;
  /** The time of the tap by the server's clock, as ISO 8601. */
  at: string;
  /** Enough to show and count the tap after the class has left the cache. */
  class: Pick<
    ClassSession,
    'tribeId' | 'discipline' | 'startsAt' | 'timezone' | 'durationMin'
  >;
}

const checkIn: QueueKind<CheckInTap> = {
  send: ({id, classId, at}, request) =>
    request('POST /classes/:id/check-ins', {
      params: {id: classId},
      body: {id, at},
    }),
  deliveredCodes: ['already_checked_in', 'check_in_undone'],
  shownOver: () => readsOf(['progress']),
};

/** `id` names the tap that is taken back. */
const undoCheckIn: QueueKind<Omit<CheckInTap, 'class'>> = {
  send: ({id, classId, at}, request) =>
    request('POST /classes/:id/check-ins/undo', {
      params: {id: classId},
      body: {id, at},
    }),
  shownOver: () => readsOf(['progress']),
};

const reaction: QueueKind<{classId: string; emoji: Reaction}> = {
  send: ({classId, emoji}, request) =>
    request('PUT /classes/:id/reaction', {
      params: {id: classId},
      body: {emoji},
    }),
  // Without its check-in or its tribe, a reaction has nothing left to say.
  deliveredCodes: ['not_checked_in', 'not_found'],
  shownOver: () => [],
};

export interface RollChange {
  id: string;
  classId: string;
  userId: string;
  name: string;
  action: 'add' | 'remove';
  reason: string;
  at: string;
  /** To name the class if the change is refused. Older apps did not keep it. */
  class?: Pick<ClassSession, 'discipline' | 'startsAt' | 'timezone'>;
}

const rollChange: QueueKind<RollChange> = {
  send: ({id, classId, userId, action, reason, at}, request) =>
    request('POST /classes/:id/attendance-changes', {
      params: {id: classId},
      body: {id, userId, action, reason, at},
    }),
  deliveredCodes: ['already_checked_in', 'not_checked_in'],
  shownOver: ({classId: id}) => readsOf(['roll']).map(route => [route, {id}]),
};

export const attendanceKinds = {checkIn, undoCheckIn, reaction, rollChange};
