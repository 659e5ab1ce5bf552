import {DAY} from '@group-fitness/domain/time';
import {screen, waitFor} from '@testing-library/react-native';
import {fill, inSync, openApp, press} from '../../test/app';
import {
  call,
  newPerson,
  newStudio,
  newTribe,
  server,
  START,
} from '../../test/server';

const tab = name => screen.queryByRole('tab', {name});

test('creating a tribe opens its admin at the code, and a second points to the plans', async () => {
  const olga = await newPerson('Olga');
  await openApp({as: olga});
  await press('Create a tribe');
  await fill('Tribe name', 'Salsa Norte');
  await press('Yoga', 'checkbox');
  await press('Create tribe');
  await screen.findByRole('tab', {name: 'Members', selected: true});
  const [{inviteCode}] = (await call(olga, 'GET /me')).tribes;
  await screen.findByText(inviteCode);

  await press('Back');
  await press('Salsa Norte, switch tribe');
  await press('Create a tribe');
  await screen.findByText('A second tribe needs Pro');
  await press('See plans');
  await screen.findByRole('heading', {name: /^Plans?$/});
});

test('"Waiting for approval" turns into the tribe by itself', async () => {
  const tribe = await newTribe(await newPerson('Olga'));
  await openApp({as: await newPerson('Ana')});
  await press('Join with code');
  await fill('Invitation code', '000000');
  await press('Join');
  await screen.findByText('Code not found');

  await fill('Invitation code', ` ${tribe.inviteCode.toLowerCase()}`);
  await press('Join');
  await screen.findByText('Waiting for approval');
  await call(tribe.owner, `POST /tribes/${tribe.id}/approve-all`);
  await screen.findByRole('button', {name: 'Salsa Norte, switch tribe'});
});

test('leaving asks first, and then ends the membership', async () => {
  const {student} = await newStudio();
  await openApp({as: student, path: '/profile'});
  await press('Leave Salsa Norte');
  await screen.findByText('Leave Salsa Norte?');
  await press('Leave');
  await screen.findByText('You left Salsa Norte');

  expect((await call(student, 'GET /me')).tribes).toEqual([]);
});

test("a co-instructor's tabs follow their flags at once", async () => {
  const {owner, student, tribe, membership} = await newStudio();
  await server.grantPlan(owner, 'pro');
  const {code} = await call(owner, `POST /tribes/${tribe.id}/staff-invites`, {
    permissions: {attendance: true, fees: true},
  });
  await call(student, 'POST /tribes/join', {code});
  await openApp({as: student, path: `/admin/${tribe.id}/fees`});
  await screen.findByRole('tab', {name: 'Fees', selected: true});
  await inSync();
  expect(['Members', 'Community', 'Staff'].filter(tab)).toEqual([]);

  await call(owner, `PUT /memberships/${membership.id}/permissions`, {
    permissions: {attendance: true},
  });
  await waitFor(() => expect(tab('Fees')).not.toBeOnTheScreen());
  expect(tab('Attendance')).toBeSelected();
});

test('after a lapse a paid tab is read-only, and one never paid for is hidden', async () => {
  const {owner, tribe} = await newStudio();
  await server.grantPlan(owner, 'pro', START - DAY);
  await openApp({as: owner, path: `/admin/${tribe.id}/fees`});

  await screen.findByText('Read-only');
  expect(tab('Community')).toBeNull();
});

test('the owner renames the tribe', async () => {
  const {owner, tribe} = await newStudio();
  await openApp({as: owner, path: `/admin/${tribe.id}`});
  await press('Tribe settings');
  await fill('Tribe name', 'Salsa Sur');
  await press('Back');
  await press('Keep editing');
  await press('Save');

  await screen.findByRole('button', {name: 'Salsa Sur, switch tribe'});
});
