// Finding things as a person does: by the words on the screen. `page` may be any locator.

import {setTimeout} from 'node:timers/promises';

/** A string must match whole; use a pattern for part of a name. */
export const control = (page, role, name) =>
  page.getByRole(role, {name, exact: true});

export const button = (page, name) => control(page, 'button', name);

const field = (page, label) =>
  page.getByLabel(label, {exact: true}).filter({visible: true}).last();

/** The first visible text that contains these words. */
export const shown = (page, words) =>
  page.getByText(words).filter({visible: true}).first();

const DOUBLE_TAP_MS = 500;
const rested = new WeakMap();

/** A tap that is meant: it waits until it could not be taken for the second half of a double tap. */
export async function tap(target) {
  const page = target.page();
  await rested.get(page);
  await target.click();
  rested.set(page, setTimeout(DOUBLE_TAP_MS));
}

/** Two taps on one spot, a quarter of a second apart, whatever lies there by the second. */
export async function doubleTap(target) {
  const page = target.page();
  await rested.get(page);
  await target.click({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  const input = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const after of [0, 250]) {
    await setTimeout(after);
    // The events carry their own times, so a slow machine cannot stretch the gap.
    const at = {
      x: x + width / 2,
      y: y + height / 2,
      button: 'left',
      clickCount: 1,
      timestamp: (start + after) / 1000,
    };
    for (const type of ['mousePressed', 'mouseReleased'])
      await input.send('Input.dispatchMouseEvent', {type, ...at});
  }
  await input.detach();
  rested.set(page, setTimeout(DOUBLE_TAP_MS));
}

/** Of two controls with one name it takes the last, which is the one in front. */
export const press = (page, name, role = 'button') =>
  tap(control(page, role, name).last());

export const openTab = (page, name) => press(page, name, 'tab');

export const fill = (page, label, text) => field(page, label).fill(text);
