// A tour of every screen and sheet for staff, with long names.
import {DAY, HOUR, toIso} from '@group-fitness/domain/time';
import {
  expect,
  expectLoadStates,
  expectUsable,
  openTab,
  press,
  shown,
  test,
} from '../support/test';

const TRIBE = 'Centro Deportivo Municipal de Chamartín';
const MAXI = 'Maximiliana Fernández de Villaverde';
const DISCIPLINE = 'Functional training for beginners';

/** Checks what is in front once these words have loaded. */
async function inspect(page, name, words) {
  await expect(shown(page, words)).toBeVisible();
  await expectUsable(page, name);
}

async function inspectSheet(page, name, opener, words) {
  await press(page, opener);
  await inspect(page, name, words);
  await press(page, 'Close');
}

async function openAdmin(phones, tribe, tab) {
  // A notice would lie over the tabs.
  await tribe.owner.post('/me/notices/deliver');
  return phones.open(tribe.owner, `/admin/${tribe.id}/${tab}`);
}

test.use({build: 'demo/dist'});

test('a new tribe, and its plans', async ({world, phones}) => {
  const owner = await world.signUp(MAXI);
  const page = await phones.open(owner, '/new-tribe');
  await press(page, 'Create tribe');
  await inspect(page, 'Create tribe', 'Fill this in');

  const tribe = await world.createTribe({owner, name: TRIBE});
  await page.goto(`/admin/${tribe.id}/members`);
  await inspect(page, 'No students', 'No students yet');
  await inspectSheet(page, 'QR code', 'QR code', 'Copy link');
  await openTab(page, 'Attendance');
  await inspect(page, 'No classes', 'No recent or coming classes');
  await press(page, 'Go to Schedule');
  await inspectSheet(page, 'Add a class', 'Add a class', 'Repeat weekly');
  await press(page, 'Tribe settings');
  await inspect(page, 'Tribe settings', 'Delete tribe');
  await press(page, /^Plan/);
  await inspect(page, 'Plan', 'Choose Elite');
  await inspectSheet(page, 'Test store', 'Choose Pro', 'Approve payment');
});

test('the schedule, the live list and its reports', async ({world, phones}) => {
  const tribe = await world.createTribe({plan: 'elite', name: TRIBE});
  const [maxi, ben, jon] = [
    await tribe.addStudent(MAXI),
    await tribe.addStudent('Ben Ito'),
    await tribe.addStudent('Jon Ortiz'),
  ];
  const {id} = await tribe.addClass({
    inMinutes: 10,
    discipline: DISCIPLINE,
    room: 'The large studio upstairs',
    repeatWeekly: true,
  });
  for (const student of [maxi, ben])
    await student.post(`/classes/${id}/booking`);
  world.advance(HOUR);
  const at = toIso(world.now());
  await maxi.post(`/classes/${id}/check-ins`, {at});
  await maxi.put(`/classes/${id}/reaction`, {emoji: '🔥'});
  world.advance(4 * HOUR);
  await jon.post(`/classes/${id}/check-ins`, {at});

  const page = await openAdmin(phones, tribe, 'schedule');
  await inspect(page, 'Schedule', '2 of 20 booked');
  await inspectSheet(page, 'Edit class', /^Edit Functional/, 'Save changes');
  await inspectSheet(page, 'Cancel class', /^Cancel Functional/, 'Keep class');
  await inspectSheet(page, 'Cancel dates', 'Cancel a date range', 'First day');

  await openTab(page, 'Attendance');
  await press(page, 'Choose a class');
  await inspect(page, 'Choose a class', 'Recent and coming');
  await press(page, /2 checked in/, 'radio');
  await inspect(page, 'Live list', 'synced late');
  await inspectSheet(page, 'Add someone', 'Add someone', 'Olga Owner');
  await press(page, `Remove ${MAXI}`);
  await inspect(page, 'Remove from class', 'Wrong class');
  await press(page, 'Remove from class');
  await inspectSheet(
    page,
    'Changes by hand',
    'Changes by hand',
    `Removed ${MAXI}`,
  );
  await press(page, 'Reports and export');
  await inspect(page, 'Reports', 'Check-ins by week');
});

test('members, fees and staff, and a plan that has ended', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite', name: TRIBE});
  const maxi = await tribe.addStudent(MAXI);
  const {id} = await tribe.addClass({inMinutes: 0, discipline: DISCIPLINE});
  await maxi.post(`/classes/${id}/check-ins`, {});
  await tribe.owner.post(`/memberships/${maxi.membershipId}/fees`, {
    amount: '1250',
    currency: 'EUR',
    period: '2027-02',
    status: 'pending',
    note: 'A year in advance, with the family discount',
  });
  world.advance(15 * DAY);
  await tribe.addApplicant('Bartholomew Featherstone');
  await tribe.addApplicant('Cai Wen');
  await tribe.addStaff({attendance: true}, 'Alexandra Papadopoulou Smith');

  const page = await openAdmin(phones, tribe, 'members');
  await inspect(page, 'Members', 'Last class 15 days ago');
  await press(page, new RegExp(MAXI));
  await inspect(page, 'Member', DISCIPLINE);
  await press(page, 'Back');

  await openTab(page, 'Staff');
  await press(page, 'Invite a co-instructor');
  await inspect(page, 'Invite a co-instructor', 'Create code');
  await press(page, 'Create code');
  await inspect(page, 'Staff', 'Invitation not yet used');

  await openTab(page, 'Fees');
  await inspect(page, 'Fees', 'family discount');
  await inspectSheet(page, 'Record a fee', 'Record a fee', 'Choose');
  await world.grantPlan(tribe.owner, 'elite', world.now() - DAY);
  await inspect(page, 'Read-only fees', 'Read-only');
  await inspect(
    await phones.open(maxi, '/my-fees'),
    'My fees',
    'family discount',
  );
});

test('mixes and the community', async ({world, phones}) => {
  const tribe = await world.createTribe({plan: 'elite', name: TRIBE});
  const maxi = await tribe.addStudent(MAXI);
  await maxi.post(`/tribes/${tribe.id}/requests`, {
    body: 'Could we stretch for longer?',
  });
  await tribe.owner.post(`/tribes/${tribe.id}/mixes`, {
    title: 'Friday evening heat, the long summer version',
    playlistUrl: 'https://example.com/friday',
    tracks: [
      {title: 'A slow warm-up for cold mornings', artist: TRIBE, minutes: 6},
      {title: 'Stretch', artist: '', minutes: 8},
    ],
  });

  const page = await openAdmin(phones, tribe, 'mixes');
  await inspect(page, 'Mixes', 'Open playlist');
  await press(page, 'Edit mix');
  await inspect(page, 'Edit mix', 'Track 2');
  await press(page, 'Back');
  await openTab(page, 'Community');
  await inspect(page, 'Community', '1 is waiting');
  await press(page, /^Requests/);
  await inspect(page, 'Requests', 'stretch for longer');
  await press(page, `Answer ${MAXI}`);
  await inspect(page, 'Answer', 'Only they read');
  await expectLoadStates(phones, tribe.owner, `/admin/${tribe.id}/attendance`, {
    name: 'Attendance',
  });
});
