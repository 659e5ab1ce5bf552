import {statSync} from 'node:fs';
import {stat} from 'node:fs/promises';
import {setTimeout as pause} from 'node:timers/promises';
import {HOUR} from '@group-fitness/domain/time';
import type {Services} from '../services';
import {isWhole} from './sqliteAside';

/** A check that takes longer answers later callers, and is followed by a rest of `REST_FACTOR` times the excess. */
const WAIT_FOR_CHECK = 1000;
const REST_FACTOR = 20;

/**
 * Gives a function that says whether a SQLite file is damaged. Queries do not
 * show it, since they read few pages and those from memory. The file is read
 * again when it has changed, and every hour.
 */
export function watchForDamage(
  file: string,
  {log, stopping}: Services,
): () => Promise<boolean> {
  const opened = statSync(file).ino;
  let checked = '';
  let damaged = false;
  let restUntil = 0;
  let verdict: Promise<unknown> | undefined;

  async function check(state: string): Promise<void> {
    const start = performance.now();
    restUntil = Infinity;
    try {
      damaged = !(await isWhole(file, 'quick_check', stopping));
      checked = state;
    } catch (err) {
      if (!stopping.aborted) log.error({err}, 'database not checked');
    }
    const end = performance.now();
    restUntil = end + REST_FACTOR * (end - start - WAIT_FOR_CHECK);
  }

  return async () => {
    const found = await stat(file).catch(() => undefined);
    // The server goes on writing to a file that was deleted or replaced, and all of that is lost.
    if (!found?.size || found.ino !== opened) return true;
    const state = [
      found.size,
      found.mtimeMs,
      Math.floor(performance.now() / HOUR),
    ].join();
    if (state !== checked && performance.now() >= restUntil)
      verdict = Promise.race([
        check(state),
        pause(WAIT_FOR_CHECK, undefined, {ref: false}),
      ]);
    await verdict;
    return damaged;
  };
}
