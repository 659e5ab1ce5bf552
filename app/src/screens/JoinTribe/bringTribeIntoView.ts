import {useSession} from '../../core/session';
import {selectTribe} from '../../services/session';

/** The header may have narrowed the tabs to another tribe. */
export function bringTribeIntoView(tribeId: string): void {
  if (useSession.getState().selectedTribeId) selectTribe(tribeId);
}
