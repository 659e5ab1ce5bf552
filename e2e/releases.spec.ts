// Phones that were closed without signal under a released format, and opened after an update.
import {client} from '../server/test/client';
import {readFrozen, startRelease} from '../server/test/release';
import {test as base, button, expect, openTab, shown} from './support/test';

const test = base.extend({
  async world({webApp}, use) {
    const world = await startRelease('1', 'data folder', {
      webApp,
      ticking: true,
    });
    await use(world);
    await world.close();
  },
});

/** The app's files load, and its server cannot be reached until `reconnect`. */
async function reopen(name, path, {world, phones}) {
  const storage = (await readFrozen('1', 'phones'))[name];
  const page = await phones.open(null, '/healthz', {serviceWorkers: 'block'});
  await page.evaluate(saved => Object.assign(localStorage, saved), storage);
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket('**/live', socket => socket.close());
  await page.goto(path);
  const unsent = () =>
    page.evaluate(() =>
      Object.keys(localStorage).filter(key => key.startsWith('queue.')),
    );
  return {
    page,
    person: client(world.url, world.release.people[name].token),
    async reconnect() {
      await page.unrouteAll();
      await page.reload();
      await expect.poll(unsent).toEqual([]);
    },
  };
}

test("format 1: a student's cache opens, and her tap, reaction and workout arrive", async ({
  world,
  phones,
}) => {
  const {page, person, reconnect} = await reopen('ana', '/', {world, phones});
  const before = (await person.get('/me/progress')).week.count;
  await expect(button(page, 'Saved on this phone')).toBeVisible();
  await openTab(page, 'Tribe');
  for (const words of [
    'Trophy: 4-week streak',
    'A year together',
    'Student of the month · March 2027',
  ])
    await expect(shown(page, words)).toBeVisible();

  await reconnect();
  expect((await person.get('/me/progress')).week.count).toBe(before + 2);
  expect(
    (await person.get(`/classes/${world.release.underWayId}`)).myCheckIn,
  ).toMatchObject({reaction: '🔥'});
});

test("format 1: an instructor's roll opens, and her change arrives", async ({
  world,
  phones,
}) => {
  const roll = `/classes/${world.release.underWayId}/attendance`;
  const {page, person, reconnect} = await reopen('olga', roll, {world, phones});
  await expect(shown(page, 'saved on this phone')).toBeVisible();
  await reconnect();
  expect((await person.get(roll)).items).toMatchObject([
    {name: 'Bjørn O’Neil', source: 'manual'},
  ]);
});
