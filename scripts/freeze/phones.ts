// The storage of two apps that were closed without signal, each with entries unsent.
import {execSync} from 'node:child_process';
import {chromium} from '@playwright/test';
import {openTab, press, shown} from '../../e2e/support/controls';
import {ZONE} from '../../server/test/world';

const goOffline = async (page, ...saved) => {
  await page.waitForFunction(
    words =>
      words.every(word => Object.keys(localStorage).join().includes(word)),
    saved,
  );
  await page.context().setOffline(true);
};

async function asStudent(page) {
  await openTab(page, 'Tribe');
  await goOffline(page, '/me/feed', '/me/progress', '/me/classes');
  await openTab(page, 'Today');
  await press(page, /^Check in/);
  await page.getByRole('radio').first().click();
  await openTab(page, 'Progress');
  await press(page, 'Log workout');
  await page.getByRole('radio', {name: 'Running'}).click();
  await press(page, 'Save');
  await shown(page, /45 min · Saved on this phone/).waitFor();
}

async function asInstructor(page) {
  await goOffline(page, '/attendance', '/roster');
  await press(page, /^Add Bjørn/);
  await press(page, 'Add to class');
  await shown(page, 'saved on this phone').waitFor();
}

export async function freezePhones(world, {people, underWay}) {
  const browser = await chromium.launch({
    executablePath: execSync('command -v chromium', {encoding: 'utf8'}).trim(),
  });
  async function freeze({id, token}, path, use) {
    const context = await browser.newContext({
      viewport: {width: 390, height: 844},
      timezoneId: ZONE,
    });
    await context.clock.setSystemTime(world.now());
    await context.addInitScript(
      account => localStorage.setItem('group-fitness.token', account),
      JSON.stringify({id, token}),
    );
    const page = await context.newPage();
    await page.goto(world.url + path);
    await use(page);
    const storage = await page.evaluate(() => ({...localStorage}));
    await context.close();
    return storage;
  }
  const phones = {
    ana: await freeze(people.ana, '/', asStudent),
    olga: await freeze(
      people.olga,
      `/classes/${underWay.id}/attendance`,
      asInstructor,
    ),
  };
  await browser.close();
  return phones;
}
