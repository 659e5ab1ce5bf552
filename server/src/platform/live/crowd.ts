import {setTimeout as pause} from 'node:timers/promises';

const APP_SPACING = 3;

/**
 * Apps answer most events by reading again, so those that hear of one commit take
 * turns. Each turn is a timer after the last, so they slow down when the server is busy.
 */
export function createCrowds(): () => () => Promise<void> {
  let current: (() => Promise<void>) | undefined;

  function gather(): () => Promise<void> {
    let last: Promise<void> | undefined;
    // A commit's signals all arrive within one task.
    queueMicrotask(() => (current = undefined));
    return () =>
      (last =
        last?.then(() => pause(APP_SPACING, undefined, {ref: false})) ??
        Promise.resolve());
  }

  return () => (current ??= gather());
}
