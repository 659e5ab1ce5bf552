// The checks that every screen must pass are themselves able to fail.
import {button, expect, expectLoadStates, shown, test} from './support/test';
import {findFaults} from './support/usable';

const SPOILED = `
  <button style="width: 30px; height: 30px; padding: 0">Go</button>
  <p style="color: #eee">Pale</p>
  <p style="width: 350px; text-align: right">Too wide</p>
  <p style="height: 24px; overflow: hidden; font-size: 1rem">Fixed height</p>
  <p style="width: 90px; background: #eee; font-size: 1rem; white-space: nowrap">Fixed width</p>
  <p style="width: 90px; font-size: 1rem; overflow-wrap: anywhere">Attendance</p>
  <p style="width: 30px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">Shortened</p>
  <p style="height: 0">Under</p><p style="margin-top: -16px">Over</p>
  <div tabindex="0" style="height: 60px; overflow-y: auto"><p style="height: 200px">Slot</p></div>`;

test('each kind of fault is found, and the page is left as it was', async ({
  page,
}) => {
  await page.setContent(
    `<html lang="en"><title>Spoiled</title><body style="margin: 0"><main style="overflow: hidden">${SPOILED}</main>`,
  );
  const faults = await findFaults(page, 'spoiled');
  expect(faults).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^color-contrast: .*Pale/),
      '390: "Go" is only 30 by 30',
      '390: "Under" overlaps "Over"',
      '390: "Shortened" is shortened to a few letters',
      '390: only 60 is left for what scrolls',
      '320: "Too wide" is cut off at the side',
      '320 large: "Fixed height" is cut off at the top or bottom',
      '320 large: "Fixed width" spills out of its background',
      '320 large: "Attendance" is broken across lines',
    ]),
  );
  expect(faults.join('\n')).not.toMatch(/^390: "(Too wide|Fixed|Attendance)/m);
  expect(page.viewportSize()).toEqual({width: 390, height: 844});
  await expect(page.locator('html')).toHaveCSS('font-size', '16px');
});

test('text follows the browser’s text size, up to each part’s limit', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const page = await expectLoadStates(
    phones,
    await tribe.addStudent(),
    '/inbox',
  );
  await expect(button(page, 'Back')).toBeVisible();
  await page.addStyleTag({content: 'html {font-size: 300%}'});
  await page.setViewportSize({width: 400, height: 844});
  await expect(shown(page, 'Inbox')).toHaveCSS('font-size', '22.4px');
  await expect(shown(page, 'Salsa Norte')).toHaveCSS('font-size', '28px');
});
