import type * as native from './clockFormat';

// Asked once, since making a formatter is slow.
const {hour12} = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

export const uses24HourClock: typeof native.uses24HourClock = () => !hour12;
