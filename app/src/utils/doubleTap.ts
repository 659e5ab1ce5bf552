export const DOUBLE_TAP_MS = 500;
const WITHIN_POINTS = 24;

/** A key or a screen reader gives less than a finger does. */
interface PressEvent {
  timeStamp?: number;
  nativeEvent?: {timestamp?: number; pageX?: number; pageY?: number};
}

let last = {control: '', at: NaN, x: NaN, y: NaN};

/**
 * Whether a press only repeats the one before. It goes by the place as well as the
 * control, because the first tap often moves something else under the finger.
 */
export function isSecondTap(
  {timeStamp = NaN, nativeEvent = {}}: PressEvent = {},
  control: string,
  repeatable = false,
): boolean {
  const before = last;
  // The touch's own time, since a slow phone may handle it much later.
  const at = nativeEvent.timestamp ?? timeStamp;
  // A click made by a key is at 0, 0.
  last = {
    control,
    at,
    x: nativeEvent.pageX || NaN,
    y: nativeEvent.pageY || NaN,
  };
  return (
    Math.abs(at - before.at) < DOUBLE_TAP_MS &&
    (control === before.control
      ? !repeatable
      : Math.hypot(last.x - before.x, last.y - before.y) < WITHIN_POINTS)
  );
}
