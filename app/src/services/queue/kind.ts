import type {ErrorCode} from '@group-fitness/domain/messages/all';
import type {Request} from '../http';
import type {Stale} from '../reread';

/** One sort of thing that can be done offline. Its payload is stored as JSON. */
export interface QueueKind<Payload> {
  /** Must be safe to repeat. `request` is bound to the item's own account. */
  send: (payload: Payload, request: Request) => Promise<unknown>;
  /** Refusals that mean the server has it already. */
  deliveredCodes?: readonly ErrorCode[];
  /** The reads, besides my classes, that screens lay the item over. It is dropped once they hold its result. */
  shownOver: (payload: Payload) => readonly Stale[];
}
