/** Ends a subscription. */
export type Stop = () => void;

export function stopAll(stops: Stop[]): Stop {
  return () => stops.forEach(stop => stop());
}
