import {Linking} from 'react-native';
import {showToast} from '../components/overlays/toast';
import {commonText} from '../utils/commonText';

/** Opens an address outside the app, or says that nothing on this phone can. */
export async function openLink(
  url: string,
  failure: string = commonText()('cannotOpen'),
): Promise<void> {
  await Linking.openURL(url).catch(() => showToast(failure, {kind: 'error'}));
}
