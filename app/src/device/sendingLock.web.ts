import {type InTurn, takingTurns} from '../utils/turns';

/** Held across tabs. A page served over plain http has no Web Locks. */
export const withSendingLock: InTurn = window.isSecureContext
  ? async task => await navigator.locks.request('group-fitness.sending', task)
  : takingTurns();
