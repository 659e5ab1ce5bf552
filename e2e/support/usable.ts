import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {findLayoutFaults} from './layoutFaults';

const SMALL_PHONE = {width: 320, height: 568};

/** Waits for fonts, animations and the layout that follows a change of size. */
function settle(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(each => each.effect.getTiming().iterations !== Infinity)
        .map(each => each.finished),
    );
    // A part that measures itself draws again a frame later.
    for (let frame = 0; frame < 4; frame++)
      await new Promise(requestAnimationFrame);
  });
}

async function findAxeFaults(page) {
  await settle(page);
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    // The app has no frames, so axe need not open a second page to join their results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes.map(node => node.html).join('\n')}`);
}

/** The app takes the root font size as a phone takes its text size setting. */
async function show(page, viewport, textSize = '') {
  await page.setViewportSize(viewport);
  await page.evaluate(size => {
    document.documentElement.style.fontSize = size;
    window.dispatchEvent(new Event('resize'));
  }, textSize);
  await settle(page);
}

/** Lengthens the window for the picture, so that it holds what is scrolled away too. */
async function saveScreenshot(page, name) {
  const {width, height} = page.viewportSize();
  const scrolledAway = await page.evaluate(() => {
    const front = [...document.querySelectorAll('[aria-modal]')].at(-1);
    return Math.max(
      0,
      ...[...(front ?? document).querySelectorAll('div')].map(each =>
        getComputedStyle(each).overflowY === 'auto' &&
        !each.closest('[aria-hidden=true]')
          ? each.scrollHeight - each.clientHeight
          : 0,
      ),
    );
  });
  await page.setViewportSize({
    width,
    height: Math.min(height + scrolledAway, 3000),
  });
  await settle(page);
  const file = name.replace(/\W+/g, '-').replace(/^-/, '').toLowerCase();
  await page.screenshot({path: join(process.env.SCREENSHOTS, `${file}.png`)});
}

/** Axe alone, for a screen that must not be resized. */
export async function expectAccessible(page) {
  expect(await findAxeFaults(page)).toEqual([]);
}

/** What axe finds, and what is wrong with the layout: as it is, at 320 wide, and there with 200% text. */
export async function findFaults(page, name = new URL(page.url()).pathname) {
  const usual = page.viewportSize();
  const faults = await findAxeFaults(page);
  const inspect = async view => {
    const found = await page.evaluate(findLayoutFaults);
    faults.push(...found.map(fault => `${view}: ${fault}`));
    if (process.env.SCREENSHOTS) await saveScreenshot(page, `${name} ${view}`);
  };
  await inspect(usual.width);
  await show(page, SMALL_PHONE);
  await inspect('320');
  await show(page, SMALL_PHONE, '200%');
  await inspect('320 large');
  await show(page, usual);
  return faults;
}

/** Call on each screen. With SCREENSHOTS naming a folder, it saves its three views there. */
export async function expectUsable(page, name = undefined) {
  expect.soft(await findFaults(page, name), name ?? page.url()).toEqual([]);
}
