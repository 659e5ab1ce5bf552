/** Lets the app fill a wide window, until the returned function is called. On a phone or tablet it always does. */
export function takeWholeWidth(): () => void {
  return () => {};
}
