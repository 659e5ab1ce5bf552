import {useWindowDimensions} from 'react-native';
import {useFontScale} from '../../device/fontScale';

const LEAST_ROOM = 270;

/** Whether text is so large for this screen that parts must stack instead of sharing a line. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < LEAST_ROOM;
}
