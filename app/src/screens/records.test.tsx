import {DAY} from '@group-fitness/domain/time';
import {screen, waitFor} from '@testing-library/react-native';
import {testStore, TestStoreSheet} from '../../demo/testStore';
import {diskText, fill, killApp, openApp, press} from '../../test/app';
import {
  admit,
  call,
  newClass,
  newPerson,
  newStudio,
  server,
  START,
  UNDER_WAY,
} from '../../test/server';
import {signal} from '../../test/signal';
import {storeAdapters} from '../device/billing';

async function studioOn(plan, ...until) {
  const studio = await newStudio();
  await server.grantPlan(studio.owner, plan, ...until);
  return studio;
}

const openAdmin = (tribe, tab) =>
  openApp({as: tribe.owner, path: `/admin/${tribe.id}/${tab}`});

test('a fee is corrected, and can still be deleted after the plan has ended', async () => {
  const {owner, student, tribe, membership} = await studioOn(
    'pro',
    START + DAY,
  );
  const fees = async () =>
    (await call(owner, `GET /tribes/${tribe.id}/fees`)).items;
  for (const period of ['2027-03', '2027-04'])
    await call(owner, `POST /memberships/${membership.id}/fees`, {
      amount: period === '2027-03' ? '45' : '50',
      currency: 'EUR',
      period,
      status: 'pending',
    });
  await openAdmin(tribe, 'fees');

  await press(/45\.00 EUR/);
  await fill('Amount', '47,5');
  await press('Close');
  await press('Keep editing');
  await press('Paid', 'radio');
  await press('Save');
  await screen.findByText('Fee saved');
  expect(await fees()).toMatchObject([
    {amountMinor: 5000, status: 'pending'},
    {amountMinor: 4750, status: 'paid'},
  ]);

  await press(/50\.00 EUR/);
  await press(/^Delete fee:/);
  await screen.findByText(`Delete ${student.name}’s fee for April 2027?`);
  await press('Delete fee');
  await screen.findByText('Fee deleted');
  expect(await fees()).toMatchObject([{period: '2027-03'}]);

  await killApp();
  signal.set('good');
  await server.setTime(START + 2 * DAY);
  await openAdmin(tribe, 'fees');
  await screen.findByText('Read-only');
  await press(`Delete fee: ${student.name}, March 2027`);
  await press('Delete fee');
  await screen.findByText('No fees yet');
});

test("a month's fee is recorded for every student, and one is found and marked paid", async () => {
  const {owner, student, tribe} = await studioOn('pro');
  await admit(tribe, await newPerson('Zoë Kim'));
  await openAdmin(tribe, 'fees');

  await press('Record a fee');
  await press('Member: Choose');
  await press(/^Every student/, 'radio');
  await fill('Amount', '45');
  await fill('Currency', 'eur');
  await press('Save');
  await press('Record fees');
  await screen.findByText('2 fees recorded');
  await fill('Find a member', 'zoe');
  await waitFor(() =>
    expect(screen.queryByText(student.name)).not.toBeOnTheScreen(),
  );
  await screen.findByText('Zoë Kim');

  await press('Members', 'tab');
  await press(/Zoë Kim/);
  await press('Mark paid: Zoë Kim, March 2027');
  await screen.findByText('Paid');
  const {items} = await call(owner, `GET /tribes/${tribe.id}/fees`);
  expect(items).toMatchObject([
    {name: student.name, status: 'pending'},
    {name: 'Zoë Kim', status: 'paid'},
  ]);
});

test('a mix opens with no signal, and is deleted after a question', async () => {
  const {owner, tribe} = await newStudio();
  await call(owner, `POST /tribes/${tribe.id}/mixes`, {
    title: 'Friday heat',
    playlistUrl: null,
    tracks: [{title: 'Warm-up', artist: '', minutes: 6}],
  });
  await openAdmin(tribe, 'mixes');
  await screen.findByText(/1\. Warm-up/);
  await waitFor(async () => expect(await diskText()).toContain('Warm-up'));
  await killApp();
  await openApp({path: `/admin/${tribe.id}/mixes`});
  await screen.findByText(/1\. Warm-up/);

  signal.set('good');
  await press('Delete mix');
  await screen.findByText('Delete Friday heat?');
  await press('Delete mix');
  await screen.findByText('No mixes yet');
});

test('a purchase that never reached the server is restored', async () => {
  const {owner} = await newStudio();
  storeAdapters.test = testStore;
  await openApp({as: owner, path: '/plan', over: <TestStoreSheet />});
  await press('Restore purchases');
  await screen.findByText('The store has no running subscription for you.');

  await press('Choose Pro');
  signal.set('airplane');
  await press('Approve payment');
  await screen.findByText(/^Your purchase is not confirmed yet/);
  expect((await call(owner, 'GET /me')).plan).toBe('free');

  signal.set('good');
  await press('Restore purchases');
  await screen.findByText(/^Pro is paid until/);
});

test('a search of the live list finds a member who did not book', async () => {
  const {owner, tribe} = await studioOn('pro');
  const {id} = await newClass(tribe, UNDER_WAY);
  await admit(tribe, await newPerson('Zoë Kim'));
  for (let number = 1; number <= 10; number++) {
    const person = await newPerson(`Member ${number}`);
    await admit(tribe, person);
    await call(person, `POST /classes/${id}/check-ins`, {});
  }
  await openAdmin(tribe, 'attendance');

  await fill('Find a name', 'zoe');
  await screen.findByText('Not booked');
  await press('Add Zoë Kim');
  await press('Add to class');
  await screen.findByText(/walk-in · added by staff/);
  expect(screen.queryByText('Not booked')).toBeNull();
  expect((await call(owner, `GET /classes/${id}`)).checkedInCount).toBe(11);
});

test('a class of another tribe says so, and offers no Retry', async () => {
  const {tribe} = await newStudio();
  const {id} = await newClass(tribe, UNDER_WAY);
  await openApp({
    as: await newPerson('Stranger'),
    path: `/classes/${id}/attendance`,
  });

  await screen.findByText('This list is not available');
  expect(screen.queryByText('Retry')).toBeNull();
});
