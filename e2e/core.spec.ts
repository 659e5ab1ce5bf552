// The core job, as people do it: each of them in a browser of their own.
import {HOUR, MINUTE} from '@group-fitness/domain/time';
import {client} from '../server/test/client';
import {
  button,
  expect,
  expectAccessible,
  fill,
  press,
  test,
  waitUntilInstalled,
  tap,
} from './support/test';

async function signUp(phones, name) {
  const page = await phones.open();
  await press(page, 'Create an account');
  await fill(page, 'Name', name);
  await fill(page, 'Email', `${name.toLowerCase()}@example.com`);
  await fill(page, 'Password', 'correct horse');
  await press(page, 'Sign up');
  return page;
}

test('an instructor creates a tribe, and a student joins with its code and is approved', async ({
  world,
  phones,
}) => {
  const olga = await signUp(phones, 'Olga');
  await press(olga, 'Create a tribe');
  await olga.getByLabel('Tribe name').fill('Salsa Norte');
  await tap(olga.getByRole('checkbox', {name: 'Yoga'}));
  await press(olga, 'Create tribe');
  await expect(olga.getByRole('heading', {name: 'Tribe admin'})).toBeVisible();
  const code = await olga.getByText(/^[A-Z0-9]{6}$/).innerText();

  const {token} = await world.anyone.post('/auth/sign-in', {
    email: 'olga@example.com',
    password: 'correct horse',
  });
  const owner = client(world.url, token);
  const [tribe] = (await owner.get('/me')).tribes;
  await owner.post(`/tribes/${tribe.id}/classes`, {
    discipline: 'Yoga',
    localStart: '2027-03-09T18:00',
    durationMin: 60,
    capacity: 12,
  });

  const ana = await signUp(phones, 'Ana');
  await press(ana, 'Join with code');
  await ana.getByLabel('Invitation code').fill(code);
  await press(ana, 'Join');
  await expect(ana.getByText('Waiting for approval').last()).toBeVisible();
  await press(ana, 'Done');
  await expect(ana.getByText('12 places left')).toBeHidden();

  await press(olga, 'Approve Ana');
  await expect(ana.getByText('12 places left')).toBeVisible();
  await expect(button(ana, 'Check-in opens at 18:00')).toBeDisabled();
  await expectAccessible(ana);
});

test('a class fills up, and one tap checks in once and reaches the live list', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const session = await tribe.addClass({
    localStart: '2027-03-09T18:00',
    capacity: 1,
  });
  const ana = await phones.open(await tribe.addStudent('Ana Ruiz'));
  const ben = await phones.open(await tribe.addStudent('Ben Cole'));

  await expect(ben.getByText('1 place left')).toBeVisible();
  await press(ana, /^Book Dance fitness/);
  await expect(button(ana, /^Cancel Dance fitness/)).toBeEnabled();
  await expect(ben.getByText('Full', {exact: true})).toBeVisible();
  await press(ben, /^Book Dance fitness/);
  await expect(ben.getByText('Class full')).toBeVisible();

  await phones.travelTo('2027-03-09T18:55');
  const olga = await phones.open(
    tribe.owner,
    `/classes/${session.id}/attendance`,
  );
  await expect(olga.getByText('Booked, not in yet · 1')).toBeVisible();
  await expect(olga.getByText('Live', {exact: true})).toBeVisible();
  await expect(olga.getByLabel(/^0\W+checked in/)).toBeVisible();
  await press(ana, 'Check in');
  await expect(olga.getByLabel(/^1\W+checked in/)).toBeVisible();
  await expect(olga.getByText('first class', {exact: true})).toBeVisible();
  await tap(ana.getByRole('radio', {name: 'On fire'}));
  await expect(olga.getByLabel('On fire: 1')).toBeVisible();
  await expectAccessible(ana);

  await press(ana, 'Checked in');
  await expect(
    ana.getByText('Already checked in to this class.').first(),
  ).toBeVisible();
  expect(
    (await tribe.owner.get(`/classes/${session.id}/attendance`)).items,
  ).toHaveLength(1);
});

test('a tap with no signal survives a reload, and arrives after the window with its own time', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const session = await tribe.addClass({inMinutes: -50});
  const ana = await phones.open(await tribe.addStudent('Ana Ruiz'));
  await expect(button(ana, 'Check in')).toBeVisible();
  await waitUntilInstalled(ana);

  await ana.context().setOffline(true);
  const before = world.now();
  await press(ana, 'Check in');
  await expect(button(ana, 'Saved on this phone')).toBeVisible();
  const after = world.now();
  await ana.reload();
  await expect(button(ana, 'Saved on this phone')).toBeVisible();

  await phones.travelTo(world.now() + 5 * HOUR);
  await ana.context().setOffline(false);
  const roll = async () =>
    (await tribe.owner.get(`/classes/${session.id}/attendance`)).items;
  await expect.poll(roll).toMatchObject([{name: 'Ana Ruiz', syncedLate: true}]);
  const at = Date.parse((await roll())[0].at);
  expect(at).toBeGreaterThan(before - MINUTE);
  expect(at).toBeLessThan(after + MINUTE);
});
