// What travels over the WebSocket at /api/v1/live.
import {z} from 'zod';
import type {ErrorCode} from '../messages/all';
import {id} from './fields';
import type {ReadRoute} from './routes';
import type {ClassCounts} from './schedule';

export const clientMessage = z.discriminatedUnion('type', [
  z.object({type: z.literal('auth'), token: z.string()}),
  z.object({type: z.literal('join'), tribeId: id}),
  z.object({type: z.literal('ping')}),
]);
export type ClientMessage = z.output<typeof clientMessage>;

/** Goes to the whole tribe, so it holds counts and never a name. */
export interface ClassEvent extends ClassCounts {
  type:
    'checkin.added' | 'checkin.removed' | 'booking.changed' | 'class.cancelled';
  tribeId: string;
  classId: string;
}

export type LiveEvent =
  | ClassEvent
  /** What these routes answer has changed. */
  | {type: 'stale'; routes: ReadRoute[]}
  /** A notice is waiting to be delivered. */
  | {type: 'notice'}
  /** My memberships, flags or plan changed: read everything again. */
  | {type: 'access.changed'};

export type ServerMessage =
  | LiveEvent
  | {type: 'joined'; tribeId: string}
  | {type: 'pong'}
  | {type: 'error'; code: ErrorCode; tribeId?: string};
