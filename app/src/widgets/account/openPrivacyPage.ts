import {serverUrl} from '../../device/serverUrl';
import {openLink} from '../../hooks/openLink';

export function openPrivacyPage(): Promise<void> {
  return openLink(`${serverUrl}/about/privacy`);
}
