// A form saves what its person changed, and keeps what someone else did meanwhile.

import {personTag} from '@group-fitness/domain/namesakes';
import {MINUTE} from '@group-fitness/domain/time';
import {screen, waitFor} from '@testing-library/react-native';
import {fill, inSync, openApp, press} from '../../test/app';
import {
  admit,
  call,
  newClass,
  newPerson,
  newStudio,
  server,
  START,
} from '../../test/server';
import {signal} from '../../test/signal';
import {newId} from '../device/newId';

const FEE = {
  amount: '45',
  currency: 'EUR',
  period: '2027-02',
  status: 'pending',
};

async function withFee() {
  const studio = await newStudio();
  const {owner, tribe, membership} = studio;
  await server.grantPlan(owner, 'pro');
  const fee = await call(owner, `POST /memberships/${membership.id}/fees`, FEE);
  return {
    ...studio,
    fee,
    fees: async () => (await call(owner, `GET /tribes/${tribe.id}/fees`)).items,
    open: () => openApp({as: owner, path: `/admin/${tribe.id}/fees`}),
  };
}

const FORMS = {
  async 'a fee'() {
    const {owner, fee, fees, open} = await withFee();
    await open();
    await press(/^Ana Ruiz/);
    return {
      meanwhile: [owner, `PATCH /fees/${fee.id}`, {status: 'paid'}],
      field: 'Note (optional)',
      read: async () => (await fees())[0],
      saved: 'note',
    };
  },
  async 'a profile'() {
    const ana = await newPerson('Ana');
    await openApp({as: ana, path: '/edit-profile'});
    return {
      meanwhile: [ana, 'PATCH /me', {birthday: '1990-07-23'}],
      field: 'Name',
      read: () => call(ana, 'GET /me'),
      saved: 'name',
    };
  },
  async 'a tribe'() {
    const {owner, tribe} = await newStudio();
    await openApp({as: owner, path: `/tribe-settings/${tribe.id}`});
    return {
      meanwhile: [owner, `PATCH /tribes/${tribe.id}`, {disciplines: ['Yoga']}],
      field: /name$/i,
      read: async () => (await call(owner, 'GET /me')).tribes[0],
      saved: 'name',
    };
  },
  async 'a class'() {
    const {owner, tribe} = await newStudio();
    const {id} = await newClass(tribe, START + 30 * MINUTE);
    await openApp({as: owner, path: `/admin/${tribe.id}/schedule`});
    await press(/^Edit /);
    return {
      meanwhile: [owner, `PATCH /classes/${id}`, {capacity: 7}],
      field: /^Room/,
      read: () => call(owner, `GET /classes/${id}`),
      saved: 'room',
    };
  },
  async 'a mix'() {
    const {owner, tribe} = await newStudio();
    const {id} = await call(owner, `POST /tribes/${tribe.id}/mixes`, {
      title: 'Mix',
      tracks: [],
    });
    await openApp({as: owner, path: `/mix/${tribe.id}/${id}`});
    return {
      meanwhile: [
        owner,
        `PATCH /mixes/${id}`,
        {playlistUrl: 'https://example.com/list'},
      ],
      field: 'Mix title',
      read: () => call(owner, `GET /mixes/${id}`),
      saved: 'title',
    };
  },
};

test.each(Object.keys(FORMS))(
  '%s keeps a change made while its form was open',
  async thing => {
    const {meanwhile, field, read, saved} = await FORMS[thing]();
    await fill(field, 'Typed');
    await call(...meanwhile);
    await inSync();
    await press(/^Save/);
    await waitFor(async () =>
      expect(await read()).toMatchObject({...meanwhile[2], [saved]: 'Typed'}),
    );
  },
);

test('a change whose reply was lost can still be taken back', async () => {
  const {fees, open} = await withFee();
  await open();
  await press(/^Ana Ruiz/);
  await fill('Amount', '50');
  for (let tries = 0; tries < 3; tries++) signal.loseReply(/^PATCH/);
  await press('Save');
  await screen.findByText(/^No connection/);
  await fill('Amount', '45.00');
  await press('Save');
  await screen.findByText('Fee saved');
  expect(await fees()).toMatchObject([{amountMinor: 4500}]);
});

test('an overdue fee that is moved to a coming month is pending', async () => {
  const {fees, open} = await withFee();
  await open();
  await press(/^Ana Ruiz/);
  await press(/^Month:/);
  await press('April 2027', 'radio');
  await press('Save');
  await waitFor(async () =>
    expect(await fees()).toMatchObject([
      {period: '2027-04', status: 'pending'},
    ]),
  );
});

test('a second fee for one month is asked about, and namesakes are told apart', async () => {
  const {tribe, student, fees, open} = await withFee();
  const namesake = await newPerson('ana ruíz');
  await admit(tribe, namesake);
  await open();
  await screen.findByText('Ana Ruiz');
  await press('Record a fee');
  await press(/^Member:/);
  await screen.findByText(`ana ruíz · ${personTag(namesake.id)}`);
  await press(new RegExp(personTag(student.id)), 'radio');
  await press(/^Month:/);
  await press('February 2027', 'radio');
  await press('Save');
  await screen.findByText('Ana Ruiz already has a fee for February 2027');
  await press('Cancel');
  await inSync();
  expect(await fees()).toHaveLength(1);
  await press('Save');
  await press('Record another');
  await screen.findByText('Fee saved');
  expect(await fees()).toHaveLength(2);
});

test('Approve all admits only those that it asked about', async () => {
  const {owner, tribe} = await newStudio();
  const apply = async name =>
    call(await newPerson(name), 'POST /tribes/join', {code: tribe.inviteCode});
  await apply('Ben');
  await apply('Cai');
  await openApp({as: owner, path: `/admin/${tribe.id}/members`});
  await press('Approve all');
  await screen.findByText('Approve 2 people?');
  await apply('Dan');
  await inSync();
  await press('Approve all');
  await screen.findByText('2 approved');
  expect(
    (await call(owner, `GET /tribes/${tribe.id}/members?status=pending`)).items,
  ).toMatchObject([{name: 'Dan'}]);
});

test('a permission switch moves only once the change is saved', async () => {
  const {owner, student, tribe} = await newStudio();
  const {code} = await call(owner, `POST /tribes/${tribe.id}/staff-invites`, {
    permissions: {members: true},
  });
  await call(student, 'POST /tribes/join', {code});
  await openApp({as: owner, path: `/admin/${tribe.id}/staff`});
  await inSync();
  signal.set('passesNothing');
  await press('Members', 'switch');
  await screen.findByRole('switch', {
    name: 'Members',
    checked: true,
    busy: true,
  });
  signal.set('good');
  await screen.findByRole('switch', {name: 'Members', checked: false});
});

test('deleting what a form has changed does not ask about discarding', async () => {
  const ana = await newPerson('Ana');
  const id = newId();
  await call(ana, 'POST /workouts', {
    id,
    date: '2027-03-10',
    discipline: 'Running',
    durationMin: 30,
  });
  await openApp({as: ana, path: `/workouts/2027-03-10/${id}`});
  await fill('Minutes', '40');
  await press('Delete workout');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('Edit workout')).toBeNull());
  expect(screen.queryByText('Discard what you entered?')).toBeNull();
});

test.each([
  '/mix/:id',
  '/new-poll/:id',
  '/write/message/:id',
  '/write/other/:id',
])('a student finds %s locked', async path => {
  const {owner, student, tribe} = await newStudio();
  await server.grantPlan(owner, 'elite');
  await openApp({as: student, path: path.replace(':id', tribe.id)});
  await screen.findByText(/needs a permission or a plan/);
});
