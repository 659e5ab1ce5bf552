import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {expect, press, test, tap} from './support/test';

const flip = (page, name) => tap(page.getByRole('switch', {name}));

test('a student shares a public profile, hides a part and turns it off', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const student = await tribe.addStudent(
    await world.signUp('Marta', {weeklyGoal: 1}),
  );
  const {id} = await tribe.addClass({inMinutes: 0});
  await student.post(`/classes/${id}/check-ins`, {});
  const saved = () => student.get('/me/public-profile');

  const page = await phones.open(student, '/profile', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tap(page.getByRole('button', {name: student.email}));
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Choose photo');
  const buffer = await sharp({
    create: {width: 300, height: 200, channels: 3, background: 'teal'},
  })
    .png()
    .toBuffer();
  await (
    await choosing
  ).setFiles({name: 'me.png', mimeType: 'image/png', buffer});
  await expect(page.getByRole('button', {name: 'Remove photo'})).toBeVisible();
  await page.getByRole('textbox', {name: 'Name'}).fill('Marta Ruiz');

  await press(page, 'Save');
  await expect
    .poll(() => student.get('/me'))
    .toMatchObject({name: 'Marta Ruiz'});

  for (const name of [
    'Share my progress',
    /^Streak$/,
    'Trophies',
    'Monthly summary',
    'Profile photo',
  ])
    await flip(page, name);
  await expect.poll(saved).toMatchObject({
    showStreak: true,
    showTrophies: true,
    showMonthly: true,
    showAvatar: true,
  });
  const {url} = await saved();
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await press(page, 'Share link');
  await expect.poll(copied).toBe(url);
  const stranger = await phones.open(null, url);
  await expect(
    stranger.getByRole('heading', {name: 'Marta Ruiz'}),
  ).toBeVisible();
  await expect(stranger.getByText('1 week streak')).toBeVisible();

  await press(page, 'Preview');
  await expect(page.getByText('Best: 1 week')).toBeVisible();
  await press(page, 'Update figures now');
  await expect(page.getByText('Your figures are up to date')).toBeVisible();
  const image = page.waitForEvent('download');
  await press(page, 'Share as image');
  expect((await image).suggestedFilename()).toBe('my-progress.png');
  await press(page, 'Replace link');
  await page.getByText('Replace your link?').waitFor();
  await press(page, 'Replace link');
  await expect(page.getByText('You have a new link')).toBeVisible();
  expect((await stranger.reload()).status()).toBe(404);
  await press(page, 'Copy link');
  await expect.poll(copied).toBe((await saved()).url);
  await page.goBack();

  await flip(page, /^Streak$/);
  await expect.poll(saved).toMatchObject({showStreak: false});
  await stranger.goto((await saved()).url);
  await expect(stranger.getByText('First class')).toBeVisible();
  await expect(stranger.getByText('week streak')).toBeHidden();
  await flip(page, 'Share my progress');
  await expect.poll(saved).toMatchObject({url: null});
  expect((await stranger.reload()).status()).toBe(404);
});

test('an owner hands over a tribe and deletes their account, and the heir closes it', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const heir = await tribe.addStudent('Jon Ortiz');
  const page = await phones.open(tribe.owner, '/profile');
  const download = page.waitForEvent('download');
  await press(page, 'Download my data');
  expect(
    JSON.parse(await readFile(await (await download).path(), 'utf8')).account
      .email,
  ).toBe(tribe.owner.email);

  await press(page, 'Delete account');
  await press(page, 'Transfer tribe');
  await tap(page.getByText('Jon Ortiz'));
  await press(page, 'Send offer');
  await expect(page.getByText('Waiting for Jon Ortiz')).toBeVisible();

  const heirs = await phones.open(heir, '/profile');
  await heirs.getByRole('button', {name: 'Accept'}).waitFor();
  await press(heirs, 'Accept');
  await expect(heirs.getByText('The tribe gets your plan, Free')).toBeVisible();
  await press(heirs, 'Take over');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(
    page.getByRole('button', {name: 'Sign in', exact: true}),
  ).toBeVisible();
  expect(await tribe.owner.outcome('GET', '/me')).toBe('401 unauthorized');

  await heirs.goto(`/tribe-settings/${tribe.id}`);
  await press(heirs, 'Delete tribe');
  await press(heirs, 'Delete for everyone');
  await expect(heirs).toHaveURL(/\/profile$/);
  expect((await heir.get('/me')).tribes).toEqual([]);
});
