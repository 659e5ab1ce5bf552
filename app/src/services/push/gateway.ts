import type {Notice} from '@group-fitness/domain/api/notices';

/** How notices reach this device. */
export interface PushGateway {
  /** Asks for the notices of the sign-in that has this token. */
  register: (token: string) => void;
  /** Calls the handler once for each notice. Returns a function that stops it. */
  onMessage: (handler: (notice: Notice) => void) => () => void;
}
