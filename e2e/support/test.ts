// Each test gets its own real server, and a browser for each person.
import {fileURLToPath} from 'node:url';
import {instantOf} from '@group-fitness/domain/time';
import {test as base, expect} from '@playwright/test';
import {startWorld, ZONE} from '../../server/test/world';
import {holdRequests} from './states';

export {expect};
export * from './controls';
export {expectLoadStates, whileOffline} from './states';
export {expectAccessible, expectUsable} from './usable';

/** Playwright's clock would stamp an event when it is handled, and so stretch a double tap on a busy machine. */
async function moveClock(context, now) {
  await context.addInitScript(() => {
    window.ownStamp = Object.getOwnPropertyDescriptor(
      Event.prototype,
      'timeStamp',
    );
  });
  await context.clock.setSystemTime(now);
  await context.addInitScript(() =>
    Object.defineProperty(Event.prototype, 'timeStamp', window.ownStamp),
  );
}

export const test = base.extend({
  /** The shipped app, or with `test.use` the demo's, which has the test store. */
  build: ['dist', {option: true}],

  webApp: ({build}, use) =>
    use(fileURLToPath(new URL(`../../app/${build}`, import.meta.url))),

  world: async ({webApp}, use) => {
    const world = await startWorld({webApp, ticking: true});
    await use(world);
    await world.close();
  },

  /** `phones.open(person, path)` gives a page in a browser of its own; without a person, signed out. */
  phones: async ({browser, world}, use) => {
    const contexts = [];
    const crashes = [];
    await use({
      async open(person = null, path = '/', options = {}) {
        const localStorage = person
          ? [
              {
                name: 'group-fitness.token',
                value: JSON.stringify({id: person.id, token: person.token}),
              },
            ]
          : [];
        const context = await browser.newContext({
          baseURL: world.url,
          storageState: {
            cookies: [],
            origins: [{origin: world.url, localStorage}],
          },
          ...options,
        });
        contexts.push(context);
        context.on('weberror', failure => crashes.push(failure.error().stack));
        await moveClock(context, world.now());
        const page = await context.newPage();
        await page.goto(path);
        return page;
      },
      /** Moves the server's clock and every browser's, as `world.setTime` does. */
      async travelTo(time) {
        const target = typeof time === 'string' ? instantOf(time, ZONE) : time;
        // An app that heard from the server while only one clock had moved would take its own for wrong.
        const releases = await Promise.all(
          contexts.map(context => holdRequests(context)),
        );
        const leap = target - Date.now();
        for (const context of contexts)
          await context.clock.setSystemTime(Date.now() + leap);
        world.setTime(Date.now() + leap);
        await Promise.all(releases.map(release => release()));
      },
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },
});

/** Waits until the app's own files are kept, so that the page can be reloaded offline. */
export async function waitUntilInstalled(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
}
