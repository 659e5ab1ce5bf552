/** Milliseconds since 1970. Everything that needs the time is handed it from here. */
export type Clock = () => number;

export const systemClock: Clock = () => Date.now();
