import {
  appendFile,
  cp,
  mkdtemp,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startWorld} from '../server/test/world';
import {
  test as base,
  button,
  expect,
  openTab,
  press,
  shown,
  waitUntilInstalled,
} from './support/test';

// The server has its own copy of the app, for a test to upgrade.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  webApp: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'group-fitness-app-'));
    await cp(new URL('../app/dist', import.meta.url), folder, {
      recursive: true,
      filter: file => !/(sw\.js|index\.html)\.(br|gz)$/.test(file),
    });
    await use(folder);
    await rm(folder, {recursive: true});
  },
  world: async ({webApp}, use) => {
    const world = await startWorld({webApp, ticking: true});
    await use(world);
    await world.close();
  },
});

test('an open app hears of an upgrade, and one tap loads it', async ({
  world,
  phones,
  webApp,
}) => {
  const page = await phones.open(await world.signUp());
  await waitUntilInstalled(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect(button(page, 'Join with code')).toBeVisible();
  await expect(button(page, 'Reload')).toBeHidden();

  await appendFile(join(webApp, 'index.html'), '<meta name="upgraded" />');
  const worker = join(webApp, 'sw.js');
  await writeFile(
    worker,
    (await readFile(worker, 'utf8')).replaceAll('revision:"', 'revision:"new-'),
  );
  await world.restart();

  await expect(shown(page, 'A new version is ready')).toBeVisible();
  await press(page, 'Reload');
  await expect(page.locator('meta[name=upgraded]')).toBeAttached();
  await expect(button(page, 'Join with code')).toBeVisible();
});

test('a check-in never flickers back, and a covered tab is out of the keyboard’s reach', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  await tribe.addClass({inMinutes: 0});
  const page = await phones.open(await tribe.addStudent());
  const checkIn = await button(page, 'Check in').elementHandle();
  const labels = await checkIn.evaluateHandle(element => {
    const seen = [];
    new MutationObserver(() => seen.push(element.ariaLabel)).observe(element, {
      attributeFilter: ['aria-label'],
    });
    return seen;
  });

  await checkIn.click();
  await expect(button(page, 'Checked in')).toBeVisible();
  await page.waitForFunction(
    () => !Object.keys(localStorage).some(key => key.startsWith('queue.')),
  );
  expect(await labels.jsonValue()).toEqual([
    'Saved on this phone',
    'Checked in',
  ]);

  await openTab(page, 'Progress');
  await expect(button(page, 'Log workout')).toBeVisible();
  const takesFocus = await checkIn.evaluate(element => {
    element.focus();
    return element === document.activeElement;
  });
  expect(takesFocus).toBe(false);
});
