import {onTestFinished, test as base} from 'vitest';
import {startWorld} from './world';

/** Vitest's `test`, with a fresh `world` for each. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  world: async ({}, use) => {
    const world = await startWorld();
    await use(world);
    await world.close();
  },
});

/** A world with options of its own, which closes with the test. */
export async function worldWith(options) {
  const world = await startWorld(options);
  onTestFinished(world.close);
  return world;
}
