import {uses24HourClock} from '../../device/clockFormat';
import {timeFormat} from '../../utils/timeFormat';

/** Times on a tribe's wall clock, as this phone writes them. */
export const times = timeFormat(uses24HourClock);
