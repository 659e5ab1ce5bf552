import {expect, test} from 'vitest';
import {serve} from './command';
import {rush, storedStudio} from './studio';

const KILLS = 20;

test('kill -9 under write load loses no acknowledged booking or check-in', async () => {
  const studio = await storedStudio({students: 24});
  const load = rush(studio);
  const outcomes = [];

  for (let kill = 0; kill < KILLS; kill++) {
    const server = await serve(studio.env);
    outcomes.push(...(await load.round([server], 1 + kill * 2, server.kill)));
  }

  expect(new Set(outcomes)).toEqual(new Set(['201', 'no answer']));
  await load.expectNothingLost(await serve(studio.env));
}, 300_000);
