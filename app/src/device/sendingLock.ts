import {type InTurn, takingTurns} from '../utils/turns';

/** The app and its background tasks share one JavaScript runtime. */
export const withSendingLock: InTurn = takingTurns();
