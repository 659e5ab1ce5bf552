// What the server turns down after it waited on the phone.

import {screen, waitFor} from '@testing-library/react-native';
import {diskText, inSync, openApp, press} from '../../test/app';
import {call, newClass, newStudio, server, UNDER_WAY} from '../../test/server';
import {signal} from '../../test/signal';

const CARD = 'Your check-in did not count';

async function removedStudent() {
  const {owner, student, tribe} = await newStudio();
  await server.grantPlan(owner, 'pro');
  const {id} = await newClass(tribe, UNDER_WAY);
  const change = action =>
    call(owner, `POST /classes/${id}/attendance-changes`, {
      userId: student.id,
      action,
      reason: 'Roll call',
    });
  await call(student, `POST /classes/${id}/check-ins`, {});
  await change('remove');
  await openApp({as: student});
  return {
    change,
    counted: async () =>
      (await call(student, 'GET /me/progress')).recent.entries.map(
        ({kind}) => kind,
      ),
  };
}

async function tapInVain() {
  const refused = async () =>
    (await diskText()).split('removed_by_staff').length;
  const before = await refused();
  await press('Check in');
  await waitFor(async () => expect(await refused()).toBe(before + 1));
}

test('three refused taps make one card, which goes once she is in', async () => {
  const {change} = await removedStudent();
  for (let tap = 0; tap < 3; tap++) await tapInVain();
  expect(await screen.findAllByText(CARD)).toHaveLength(1);
  await change('add');
  await waitFor(() => expect(screen.queryByText(CARD)).toBeNull());
  await waitFor(async () =>
    expect(await diskText()).not.toContain('removed_by_staff'),
  );
});

test('a class that was logged as a workout counts once', async () => {
  const {change, counted} = await removedStudent();
  await tapInVain();
  await press('Log as a workout');
  await waitFor(async () => expect(await counted()).toEqual(['workout']));
  await tapInVain();
  await screen.findByText(CARD);
  expect(screen.queryByText('Log as a workout')).toBeNull();
  await change('add');
  await inSync();
  expect(await counted()).toEqual(['class']);
  await screen.findByLabelText('1 of 3 this week');
});

test('a refused change to the roll shows on Today, with its class', async () => {
  const {owner, tribe, membership} = await newStudio();
  await server.grantPlan(owner, 'pro');
  const {id} = await newClass(tribe, UNDER_WAY);
  await openApp({as: owner, path: `/classes/${id}/attendance`});
  await inSync();
  signal.set('airplane');
  await press('Add someone');
  await press('Ana Ruiz', 'radio');
  await press('Add to class');
  await screen.findByText(/saved on this phone/);
  await press('Back');
  await call(owner, `DELETE /memberships/${membership.id}`);
  await server.grantPlan(owner, 'pro', 1);
  signal.set('good');
  await screen.findByText('Ana Ruiz was not added');
  await screen.findByText(/^Dance fitness, Wed 10 Mar/);
});
