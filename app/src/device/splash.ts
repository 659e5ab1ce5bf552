import {hide} from 'react-native-bootsplash';

export interface Splash {
  /** Call it once the first screen can be drawn. */
  hide: () => Promise<void>;
}

export const splash: Splash = {hide: () => hide({fade: true})};
