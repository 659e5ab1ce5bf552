import {Linking} from 'react-native';
import {serverUrl} from '../../device/serverUrl';

export function openPrivacyPage(): Promise<void> {
  return Linking.openURL(`${serverUrl}/about/privacy`);
}
