import {useSignedIn} from '../../core/signedIn';
import {selectTribe} from '../../services/signIn';

/** The header may have narrowed the tabs to another tribe. */
export function bringTribeIntoView(tribeId: string): void {
  if (useSignedIn.getState().selectedTribeId) selectTribe(tribeId);
}
