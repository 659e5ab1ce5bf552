import {DAY, HOUR, MINUTE} from '@group-fitness/domain/time';
import {screen, waitFor} from '@testing-library/react-native';
import {fill, inSync, openApp, openLink, press} from '../../test/app';
import {
  admit,
  call,
  newClass,
  newPerson,
  newStudio,
  server,
  START,
  TOMORROW,
  UNDER_WAY,
} from '../../test/server';
import {rereadEverything} from '../services/reread';

const openAdmin = (tribe, tab) =>
  openApp({as: tribe.owner, path: `/admin/${tribe.id}/${tab}`});
const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
const classesOf = async tribe =>
  (await call(tribe.owner, `GET /tribes/${tribe.id}/classes`)).items;

test('those waiting are approved or rejected, one by one or all at once', async () => {
  const {owner, tribe} = await newStudio();
  await openAdmin(tribe, 'members');
  await inSync();
  for (const name of ['Bea', 'Cai', 'Dov', 'Eli', 'Fay', 'Gus'])
    await call(await newPerson(name), 'POST /tribes/join', {
      code: tribe.inviteCode,
    });

  await screen.findByText('Waiting for approval · 6');
  await press('Show more');
  await press('Approve Gus');
  await screen.findByText('Waiting for approval · 5');
  await press('Reject Bea');
  await press('Reject');
  await screen.findByText('Waiting for approval · 4');
  await press('Approve all');
  await screen.findByText('Approve 4 people?');
  await press('Approve all');
  await screen.findByText('7 of 150');
  await gone(/^Waiting/);

  const {items} = await call(owner, `GET /tribes/${tribe.id}/roster`);
  expect(items.map(({name}) => name)).not.toContain('Bea');
  expect(screen.queryByRole('radio', {name: 'At risk'})).toBeNull();
});

test('on Pro, a member who stopped coming is found, looked up and removed', async () => {
  const {owner, student, tribe} = await newStudio();
  await server.grantPlan(owner, 'pro');
  const {id} = await newClass(tribe, UNDER_WAY, {discipline: 'Boxing'});
  await server.setTime(START + HOUR);
  await call(student, `POST /classes/${id}/check-ins`, {
    at: new Date(START + HOUR).toISOString(),
  });
  await server.setTime(START + 15 * DAY);
  await admit(tribe, await newPerson('Bea'));
  await openAdmin(tribe, 'members');

  await fill('Search members', 'nobody');
  await screen.findByText('Nobody by that name');
  await press('Clear search');
  await screen.findByText('Bea');
  await press('At risk', 'radio');
  await gone('Bea');
  await screen.findByText('Last class 15 days ago');
  await press(new RegExp(student.name));
  await screen.findByText('Boxing');
  await press('Remove from tribe');
  await press('Remove member');
  await screen.findByText('Nobody is at risk');
  expect((await call(student, 'GET /me')).tribes).toEqual([]);
});

test('editing all following keeps what was set on a single class', async () => {
  const {owner, tribe} = await newStudio();
  await newClass(tribe, TOMORROW, {repeatWeekly: true, room: 'Hall'});
  const [, second] = await classesOf(tribe);
  await call(owner, `PATCH /classes/${second.id}`, {room: 'Roof'});
  await openAdmin(tribe, 'schedule');

  await press('Thursday 11 March 2027 · 1 class');
  await press(/^Edit Dance fitness/);
  await fill('Places', '0');
  await press('Save changes');
  await screen.findByText('Enter a whole number from 1 to 2000');
  await press('Close');
  await press('Keep editing');
  await fill('Places', ' 12 ');
  await press('This and all following', 'radio');
  await press('Save changes');
  await press('Save for all following');
  await screen.findByText(/0 of 12 booked/);
  expect((await classesOf(tribe)).slice(0, 3)).toMatchObject([
    {capacity: 12, room: 'Hall'},
    {capacity: 12, room: 'Roof'},
    {capacity: 12, room: 'Hall'},
  ]);

  await press(/^Thursday 18 March/);
  await press(/^Cancel Dance fitness/);
  await press('This and all following', 'radio');
  await press('Cancel all following');
  await screen.findByText('Cancelled');
  const kept = (await classesOf(tribe)).filter(each => !each.cancelledAt);
  expect(kept.map(each => Date.parse(each.startsAt))).toEqual([TOMORROW]);
});

test('the owner withdraws an invitation, toggles flags quickly and makes a student', async () => {
  const {owner, student, tribe} = await newStudio();
  const staff = () => call(owner, `GET /tribes/${tribe.id}/staff`);
  const {code} = await call(owner, `POST /tribes/${tribe.id}/staff-invites`, {
    permissions: {fees: true},
  });
  await call(student, 'POST /tribes/join', {code});
  await call(owner, `POST /tribes/${tribe.id}/staff-invites`, {
    permissions: {},
  });
  await openAdmin(tribe, 'staff');

  await press(/^Withdraw code/);
  await press('Withdraw');
  await gone('Invitation not yet used');
  expect((await staff()).invites).toEqual([]);

  for (const flag of ['Fees', 'Members', 'Schedule'])
    await press(flag, 'switch');
  await waitFor(async () =>
    expect((await staff()).items[0].permissions).toEqual({
      attendance: false,
      fees: false,
      members: true,
      community: false,
      schedule: true,
    }),
  );

  await press(`Make a student: ${student.name}`);
  await press('Make a student');
  await screen.findByText('No co-instructors yet');
  expect((await call(student, 'GET /me')).tribes[0].role).toBe('student');
});

test('a notice is shown once, and stays in the inbox', async () => {
  const {owner, student, tribe} = await newStudio();
  const {id} = await newClass(tribe, TOMORROW);
  await call(student, `POST /classes/${id}/booking`, {});
  await openApp({as: student});
  await screen.findByText('Welcome to Salsa Norte');
  await inSync();
  await call(owner, `POST /classes/${id}/cancel`, {});
  await screen.findByText(/^Salsa Norte cancelled Dance fitness/);
  expect((await call(student, 'POST /me/notices/deliver')).items).toEqual([]);

  openLink('/inbox');
  await waitFor(() => expect(screen.getAllByText(/^New ·$/).length).toBe(2));
  await waitFor(async () =>
    expect((await call(student, 'GET /me')).unreadNotices).toBe(0),
  );
  await press(/Class cancelled/);
  await screen.findByRole('heading', {name: 'Thursday 11 March 2027'});
  await screen.findByText('Cancelled');
});

test('the Attendance tab follows the clock until staff work on a list, and then points to the next', async () => {
  const {owner, tribe} = await newStudio();
  await server.grantPlan(owner, 'pro');
  for (const [hours, discipline] of ['Salsa', 'Yoga', 'Spin'].entries())
    await newClass(tribe, UNDER_WAY + 2 * hours * HOUR, {discipline});
  const moveTo = async hours => {
    await server.setTime(UNDER_WAY + hours * HOUR - MINUTE);
    await rereadEverything();
  };
  await openAdmin(tribe, 'attendance');
  await screen.findByText(/^Salsa ·/);
  await moveTo(2);
  await screen.findByText(/^Yoga ·/);
  await moveTo(2.5);
  await press('Add someone');
  await press('Close');
  await moveTo(4);
  await screen.findByText(/^Spin ·.* is on now or next/);
  expect(screen.getByText(/^Yoga ·/)).toBeOnTheScreen();
  await press('Open');
  await gone(/^Yoga ·/);
});
