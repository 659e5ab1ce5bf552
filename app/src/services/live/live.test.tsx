import {screen, waitFor} from '@testing-library/react-native';
import {diskText, inSync, openApp} from '../../../test/app';
import {
  admit,
  call,
  newClass,
  newPerson,
  newStudio,
  TOMORROW,
  UNDER_WAY,
} from '../../../test/server';
import {signal} from '../../../test/signal';
import {queryClient} from '../../core/queryClient';
import {rollQuery} from '../attendance.api';
import {myClassesQuery, patchClass} from '../classes.api';
import {read} from '../reads';

const cached = () => queryClient.getQueryData(myClassesQuery.queryKey).items;

test("another's booking changes the counts with no request, and a late event is ignored", async () => {
  const {student, tribe} = await newStudio();
  const other = await newPerson('Bea Soto');
  await admit(tribe, other);
  const {id, revision} = await newClass(tribe, TOMORROW);
  await openApp({as: student});
  await inSync();
  signal.requests = [];

  await call(other, `POST /classes/${id}/booking`);
  await waitFor(() => expect(cached()).toMatchObject([{placesLeft: 19}]));
  expect(signal.requests).not.toContain('GET /me/classes');

  patchClass(id, {revision, placesLeft: 20});
  expect(cached()).toMatchObject([{placesLeft: 19}]);
});

test('a check-in during the first load of the roll is not missed', async () => {
  const {owner, student, tribe} = await newStudio();
  await openApp({as: owner});
  await inSync();
  const held = signal.holdReply(/attendance$/);
  // The app loads the roll of a class under way by itself, to have it offline.
  const {id} = await newClass(tribe, UNDER_WAY);
  await held.handled;

  await call(student, `POST /classes/${id}/check-ins`, {});
  await waitFor(() => expect(cached()).toMatchObject([{checkedInCount: 1}]));
  held.release();

  const {queryKey} = rollQuery(id);
  await waitFor(() =>
    expect(queryClient.getQueryData(queryKey).items).toHaveLength(1),
  );
});

test('what changed while offline is read on reconnecting', async () => {
  const {student, tribe} = await newStudio();
  await openApp({as: student});
  await inSync();
  signal.set('airplane');
  await screen.findByText(/^Offline/);
  const {id} = await newClass(tribe, TOMORROW);

  signal.set('good');
  await waitFor(() => expect(cached()).toMatchObject([{id}]));
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("removal takes the tribe's data off the screen and the disk", async () => {
  const {owner, student, tribe, membership} = await newStudio();
  const {id} = await newClass(tribe, TOMORROW);
  await openApp({as: student});
  await inSync();
  await queryClient.fetchQuery(
    read('GET /classes/:id', {params: {id}, saved: true}),
  );
  await waitFor(async () =>
    expect(await diskText()).toContain('GET /classes/:id'),
  );

  await call(owner, `DELETE /memberships/${membership.id}`);
  await screen.findByText('Find your tribe');
  await waitFor(async () => expect(await diskText()).not.toContain(id));
});
