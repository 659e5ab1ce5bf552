import {openSettings as openPage} from 'react-native-permissions';

type SettingsPage = 'application' | 'notifications';

/** Opens this app's page in the phone's settings. Null in a browser. */
export const openSettings:
  ((page?: SettingsPage) => Promise<void>) | null = page =>
  openPage(page === 'notifications' ? page : 'application');
