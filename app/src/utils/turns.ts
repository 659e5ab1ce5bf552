export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Makes a function that runs its tasks one after another. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}

export function pause(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

const FIRST_WAIT = 500;
const LONGEST_WAIT = 30_000;

/** Doubles with each failure, and varies so that a studio's phones do not return at once. */
export function backoff(earlierFailures: number): number {
  const wait = Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** earlierFailures);
  return wait * (0.5 + Math.random() / 2);
}

/**
 * Makes a function that runs a task at once, and then once more for all the
 * calls with that key that came during the task or the rest after it.
 * While calls keep coming, the rest doubles up to `longestRestMs`.
 */
export function coalescing(
  restMs: number,
  longestRestMs = restMs,
): (key: string, task: () => Promise<unknown>) => void {
  const next = new Map<string, (() => Promise<unknown>) | undefined>();
  async function drain(key: string): Promise<void> {
    let rest = restMs;
    for (let task = next.get(key); task; task = next.get(key)) {
      next.set(key, undefined);
      await Promise.allSettled([task()]);
      await pause(rest);
      rest = Math.min(2 * rest, longestRestMs);
    }
    next.delete(key);
  }
  return (key, task) => {
    const running = next.has(key);
    next.set(key, task);
    if (!running) void drain(key);
  };
}
