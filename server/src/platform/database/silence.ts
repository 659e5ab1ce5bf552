import {setTimeout as pause} from 'node:timers/promises';
import {outageOf} from '../outage';

const PING_EVERY = 250;

/**
 * Once the database has let a call time out and answered nothing else, every call
 * fails at once until it answers `ping`. Otherwise each request in a queue would wait in turn.
 */
export function failFastWhileSilent(
  patience: number,
  ping: () => Promise<unknown>,
): <Result>(call: () => Promise<Result>) => Promise<Result> {
  let answeredAt = 0;
  let silence: Error | undefined;

  function awaitAnswer(): void {
    ping().then(
      () => (silence = undefined),
      () => pause(PING_EVERY, undefined, {ref: false}).then(awaitAnswer),
    );
  }

  return async call => {
    if (silence) throw silence;
    try {
      const result = await call();
      answeredAt = performance.now();
      return result;
    } catch (error) {
      const timedOut =
        error instanceof Error &&
        !!outageOf(error) &&
        error.message.includes('timeout');
      if (
        !silence &&
        timedOut &&
        performance.now() - answeredAt > patience / 2
      ) {
        silence = error;
        awaitAnswer();
      }
      throw error;
    }
  };
}
