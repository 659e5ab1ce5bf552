import {uses24HourClock as systemSetting} from 'react-native-localize';

/** Whether the phone shows 18:00 rather than 6:00 PM. Intl only guesses. */
export const uses24HourClock = (): boolean => systemSetting();
