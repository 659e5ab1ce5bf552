// What only a real browser's inputs do.

import {drawPicture} from '../server/test/photos';
import {expect, fill, press, shown, test, button} from './support/test';

test('a half-cleared birthday is not saved as none', async ({
  world,
  phones,
}) => {
  const ana = await world.signUp('Ana', {birthday: '1990-07-23'});
  const page = await phones.open(ana, '/edit-profile');
  const birthday = page.getByLabel('Birthday (optional)', {exact: true});
  await birthday.press('Backspace');
  await press(page, 'Save');
  await expect(shown(page, 'Finish the date, or clear it')).toBeVisible();
  expect((await ana.get('/me')).birthday).toBe('1990-07-23');

  await press(page, 'Clear Birthday (optional)');
  await birthday.press('2');
  await press(page, 'Save');
  await expect(shown(page, 'Finish the date, or clear it')).toBeVisible();

  await press(page, 'Clear Birthday (optional)');
  await fill(page, 'Name', 'Ana Ruiz');
  await press(page, 'Save');
  await expect
    .poll(() => ana.get('/me'))
    .toMatchObject({name: 'Ana Ruiz', birthday: null});
});

test('photos past the twentieth are counted, not dropped in silence', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const {id} = await tribe.addClass({inMinutes: 0});
  const page = await phones.open(tribe.owner, `/classes/${id}/post-photo`);
  const buffer = await drawPicture().jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Choose|library/i);
  await (
    await chooser
  ).setFiles(
    Array.from({length: 23}, (_, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await expect(
    shown(page, 'The last 3 photos that you chose were left out'),
  ).toBeVisible();
});

test('a device on UTC is offered UTC', async ({world, phones}) => {
  const page = await phones.open(await world.signUp(), '/new-tribe', {
    timezoneId: 'UTC',
  });
  await expect(button(page, /: UTC$/)).toBeVisible();
});
