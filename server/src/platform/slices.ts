import type {Transaction} from './database/transaction';
import type {Services} from './services';

import {setTimeout as pause} from 'node:timers/promises';

const REST_FACTOR = 2;
const LONGEST_REST = 150;

/** About as many as can be written without anyone else noticing the wait. */
export const ROWS_PER_SLICE = 300;

/**
 * Does long work as many short transactions, between which other requests get their
 * turn. `slice` says whether more is left. A stop ends it early, so it must be resumable.
 */
export async function inSlices(
  {write, stopping}: Pick<Services, 'write' | 'stopping'>,
  slice: (tx: Transaction) => Promise<boolean>,
): Promise<void> {
  while (!stopping.aborted) {
    const start = performance.now();
    if (!(await write(slice))) return;
    // A request can need many turns of the event loop, and should not meet a slice in each.
    await pause(
      Math.min(REST_FACTOR * (performance.now() - start), LONGEST_REST),
    );
  }
}

/** The first of these that together weigh one slice, and at least one. */
export function firstSlice<Item>(
  items: Item[],
  weightOf: (item: Item) => number,
): Item[] {
  let weight = 0;
  const last = items.findIndex(
    item => (weight += weightOf(item)) >= ROWS_PER_SLICE,
  );
  return last < 0 ? items : items.slice(0, last + 1);
}
