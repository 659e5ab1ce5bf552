// Puts a screen into the states that a good connection never shows.
import {API_PREFIX, SERVER_TIME_HEADER} from '@group-fitness/domain/protocol';
import {expect} from '@playwright/test';
import {button, shown} from './controls';
import {expectUsable} from './usable';

/** Every screen waits for these two, so they are left alone unless asked for. */
const SCREEN_READS = /^(?!\/(me|server)$)/;

const under =
  paths =>
  ({pathname}) =>
    pathname.startsWith(API_PREFIX) &&
    paths.test(pathname.slice(API_PREFIX.length));

const isRead = route => route.request().method() === 'GET';

export async function holdRequests(target, paths = /./, holds = undefined) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const matches = under(paths);
  await target.route(matches, async route => {
    if (holds?.(route) ?? true) await released;
    await route.fallback();
  });
  return async () => {
    release();
    await target.unroute(matches);
  };
}

/** Keeps reads of these paths (`/tribes/…`) waiting, until the returned function is called. */
const stallReads = (page, paths = SCREEN_READS) =>
  holdRequests(page, paths, isRead);

/** Answers reads of these paths with a server error, until the returned function is called. */
async function failReads(page, paths = SCREEN_READS) {
  const leap = (await page.evaluate(() => Date.now())) - Date.now();
  let failing = true;
  await page.route(under(paths), route =>
    failing && isRead(route)
      ? route.fulfill({
          status: 500,
          headers: {[SERVER_TIME_HEADER]: String(Date.now() + leap)},
          json: {code: 'internal_error'},
        })
      : route.fallback(),
  );
  return async () => void (failing = false);
}

/** Runs `steps` with no network, once the app has noticed. */
export async function whileOffline(page, steps) {
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline. Check-ins')).toBeVisible();
  await steps();
  await page.context().setOffline(false);
}

/**
 * Opens `path` in a browser that has saved nothing, and checks it loading, failed,
 * mended by Retry, and offline. `reach` gets from `path` to a sheet or an inner tab.
 */
export async function expectLoadStates(
  phones,
  person,
  path,
  {name = path, reads = SCREEN_READS, reach = undefined} = {},
) {
  const page = await phones.open(person, 'about:blank');
  const mend = await failReads(page, reads);
  const resume = await stallReads(page, reads);
  await page.goto(path);
  await reach?.(page);
  const skeletons = page.getByRole('progressbar', {name: 'Loading'});
  await expect(skeletons.first()).toBeVisible();
  await expectUsable(page, `${name} loading`);

  await resume();
  const retry = button(page, 'Retry');
  // A live event starts a read, which brings the skeleton back in the middle of the check.
  let disturbed;
  page.on('request', request => {
    disturbed ||= under(reads)(new URL(request.url()));
  });
  do {
    await expect(retry.first()).toBeVisible();
    await expect(skeletons).toHaveCount(0);
    disturbed = false;
    await expectUsable(page, `${name} failed`);
  } while (disturbed || (await skeletons.count()));

  await mend();
  await expect(async () => {
    if (await retry.count()) await retry.last().click({timeout: 2000});
    await expect(retry.or(skeletons)).toHaveCount(0, {timeout: 500});
  }).toPass({timeout: 30_000});
  await whileOffline(page, () => expectUsable(page, `${name} offline`));
  return page;
}
