import {EventEmitter} from 'node:events';
import type {LiveEvent} from '@group-fitness/domain/api/live';
import type {Topic} from '@group-fitness/domain/topics';

/** A tribe's active members, or particular people. */
export type Audience = {tribeId: string} | {userIds: string[]};

/** What a committed transaction announces. */
export type Signal =
  | {kind: 'event'; to: Audience; event: LiveEvent}
  | {kind: 'changed'; to: Audience; topics: Topic[]}
  | {kind: 'access'; userIds: string[]}
  | {kind: 'mail'}
  /** It left work for this job, which need not wait for its minute. */
  | {kind: 'job'; name: 'mailNotices' | 'purgeTribes'}
  /** Signals may have been lost, on this server or `everywhere`. */
  | {kind: 'missed'; everywhere?: true};

export interface Bus {
  publish: (signal: Signal) => void;
  subscribe: (listener: (signal: Signal) => void) => void;
}

export function createBus(): Bus {
  const emitter = new EventEmitter<{signal: [Signal]}>();
  return {
    publish: signal => void emitter.emit('signal', signal),
    subscribe: listener => void emitter.on('signal', listener),
  };
}
