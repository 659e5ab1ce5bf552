import {Platform} from 'react-native';
import {buildSettings} from './buildSettings';

/** The developer's computer, as an emulator or a simulator sees it. */
const DEBUG_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

/** The server's origin, with no trailing slash. */
export const serverUrl: string =
  buildSettings.serverUrl || `http://${DEBUG_HOST}:3000`;
