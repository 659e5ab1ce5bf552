// A tour of every screen and sheet that a student sees, with long names. The journeys test what they do.
import {randomUUID} from 'node:crypto';
import {HOUR, MINUTE} from '@group-fitness/domain/time';
import {drawPicture, postPicture} from '../../server/test/photos';
import {
  button,
  expect,
  expectAccessible,
  expectLoadStates,
  expectUsable,
  fill,
  openTab,
  press,
  shown,
  test,
  whileOffline,
} from '../support/test';

const NAME = 'María de los Ángeles Fernández Villanueva';
const TRIBE = 'Northside Community Dance and Fitness Collective';
const DISCIPLINE = 'High-intensity functional training';
const EMAIL = 'maria.fernandez.villanueva@mail.example.com';

async function check(page, name, words) {
  await expect(shown(page, words)).toBeVisible();
  await expectUsable(page, name);
}

/** Presses a button, checks what it opens, and comes back. */
async function visit(page, buttonName, name, words, back = 'Back') {
  await press(page, buttonName);
  await check(page, name, words);
  await press(page, back);
}

/** A new notice is shown once as a toast, which would come and go in the middle of a check. */
const skipToasts = (...people) =>
  Promise.all(people.map(person => person.post('/me/notices/deliver')));

/** An Elite tribe, with a class under way. */
async function openStudio(world) {
  const owner = await world.signUp('Bartholomew Featherstone Cholmondeley');
  const tribe = await world.createTribe({plan: 'elite', name: TRIBE, owner});
  const student = await tribe.addStudent(
    await world.signUp(NAME, {email: EMAIL}),
  );
  const addClass = details =>
    tribe.addClass({
      discipline: DISCIPLINE,
      room: 'The large studio upstairs',
      ...details,
    });
  const session = await addClass({inMinutes: 0});
  await skipToasts(student);
  return {tribe, owner, student, session, addClass};
}

test('signing in, and a first day with no tribe', async ({world, phones}) => {
  const tribe = await world.createTribe({name: TRIBE});
  const page = await phones.open();
  await press(page, 'Sign in');
  await check(page, 'Sign in', 'Fill this in');
  await visit(page, 'Create an account', 'Sign up', 'Weekly goal');
  await press(page, 'Email me a sign-in link');
  await fill(page, 'Email', EMAIL);
  await press(page, 'Send link');
  await check(page, 'Ask for a link', 'No email was sent');

  await page.goto((await world.mailTo(EMAIL))[0].link);
  await check(page, 'Magic link', 'Your sign-in link');
  await press(page, 'Continue');
  await check(page, 'Newcomer', 'Nearly there');
  await fill(page, 'Name', NAME);
  await press(page, 'Sign up');
  await check(page, 'Today, no tribe', 'Join with code');

  await press(page, 'Join with code');
  await fill(page, 'Invitation code', 'AAAAAA');
  await press(page, 'Join');
  await check(page, 'Join', 'Code not found');
  await fill(page, 'Invitation code', tribe.inviteCode);
  await press(page, 'Join');
  await check(page, 'Waiting', 'Waiting for approval');
  await press(page, 'Back');
  await openTab(page, 'Progress');
  await check(page, 'Progress, empty', 'start a streak');
  await visit(page, /^Inbox/, 'Inbox, empty', 'Nothing here yet');
  await openTab(page, 'Profile');
  await check(page, 'Profile, new', 'comes with Elite');
  await visit(page, 'Set a password', 'Password', 'Choose a new password');

  await page.goto('/about/privacy');
  await expect(shown(page, 'not sold or shared')).toBeVisible();
  // A link inside a sentence cannot be 44 points tall.
  await expectAccessible(page);
});

test('Today and Progress', async ({world, phones}) => {
  const {tribe, owner, student, addClass} = await openStudio(world);
  const full = await addClass({inMinutes: 1500, capacity: 1});
  await (await tribe.addStudent()).post(`/classes/${full.id}/booking`);
  const booked = await addClass();
  await student.post(`/classes/${booked.id}/booking`);
  await addClass({inMinutes: 3000, discipline: 'Yoga'});
  const dropped = await addClass({inMinutes: 4000});
  await owner.post(`/classes/${dropped.id}/cancel`, {});
  await student.post('/workouts', {
    id: randomUUID(),
    date: '2027-03-07',
    discipline: DISCIPLINE,
    durationMin: 120,
  });

  const page = await phones.open(student, '/', {
    permissions: ['notifications'],
  });
  await check(page, 'Today', 'Happening now');
  await visit(
    page,
    new RegExp(`^Book ${DISCIPLINE}`),
    'Class full',
    'Join the waitlist',
    'Join waitlist',
  );
  await press(page, 'Check in');
  await expect(shown(page, 'Trophy unlocked')).toBeVisible();
  await expect(shown(page, 'Trophy unlocked')).toBeHidden();
  await check(page, 'Checked in', 'How was it?');

  await openTab(page, 'Progress');
  await check(page, 'Progress', 'to reach your goal');
  await visit(page, 'Log workout', 'Log workout', 'Minutes');
  await press(page, /^Last 2 weeks/);
  await check(page, 'Recent weeks', 'Week of 1 Mar 2027');
  await press(page, /^Week of 1 Mar 2027/);
  await check(page, 'Week', '120 min');
  await visit(page, /^Edit .*, Sun 7 Mar/, 'Edit workout', 'Delete workout');

  await phones.travelTo(world.now() + 5 * HOUR);
  await openTab(page, 'Today');
  await check(page, 'Up next', 'Check-in opens at');

  await phones.travelTo(world.now() + HOUR);
  await expect(button(page, 'Check in')).toBeVisible();
  await whileOffline(page, async () => {
    await owner.post(`/classes/${booked.id}/cancel`, {});
    await skipToasts(student);
    await phones.travelTo(world.now() + MINUTE);
    await press(page, 'Check in');
    await check(page, 'Saved offline', 'as soon as you have signal');
  });
  await check(page, 'Refused tap', 'did not count');
});

test('the Tribe tab, messages and photos', async ({world, phones}) => {
  const {tribe, owner, student, session} = await openStudio(world);
  await student.patch('/me', {prefersNoPhotos: true});
  await student.post(`/classes/${session.id}/check-ins`);
  for (let count = 0; count < 5; count++) await postPicture(owner, session);
  await owner.put(`/memberships/${student.membershipId}/student-of-the-month`);
  const poll = await owner.post(`/tribes/${tribe.id}/polls`, {
    question: 'Which day suits everybody for the outdoor class by the river?',
    options: ['Saturday morning, before the market opens', 'Sunday'],
    localClose: '2027-03-12T20:00',
  });
  await student.put(`/polls/${poll.id}/vote`, {optionIndex: 0});
  const request = await student.post(`/tribes/${tribe.id}/requests`, {
    body: 'Could we stretch for longer at the end?',
  });
  await owner.post(`/messages/${request.id}/answer`, {
    body: 'Yes, from Thursday.',
  });
  await skipToasts(student, owner);

  const page = await phones.open(student, '/tribe');
  await expect(shown(page, 'student of the month')).toBeVisible();
  await check(page, 'Tribe', 'h left');
  await visit(page, /^Photo 2 of 5/, 'Photo viewer', 'Block sender', 'Close');
  await visit(page, 'Send request', 'Request', 'Only the instructors');
  await visit(page, 'Messages', 'Messages', 'Yes, from Thursday.');
  await visit(page, /^Inbox/, 'Inbox', 'wrote to you');

  const staff = await phones.open(owner, `/classes/${session.id}/post-photo`);
  const chooser = staff.waitForEvent('filechooser');
  await press(staff, 'Library');
  await (
    await chooser
  ).setFiles({
    name: 'class.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPicture().jpeg().toBuffer(),
  });
  await check(staff, 'Post photo', 'Check in and post');
  await student.post(
    `/photos/${(await student.get('/me/photos')).items[0].photos[0].id}/report`,
  );
  await skipToasts(owner);
  const admin = await phones.open(owner, `/admin/${tribe.id}/community`);
  await check(admin, 'Photos for staff', 'Hidden until you decide');
  await admin.goto(`/polls/${tribe.id}`);
  await check(admin, 'Polls', 'Delete poll');
  await visit(admin, 'New poll', 'New poll', 'Closing time');
});

test('Profile and what it leads to', async ({world, phones}) => {
  const {tribe, owner, student, session} = await openStudio(world);
  await student.post(`/classes/${session.id}/check-ins`);
  await student.post('/me/calendar');
  await student.put(`/me/blocks/${owner.id}`);
  await owner.put(`/tribes/${tribe.id}/transfer`, {userId: student.id});
  await skipToasts(student);
  const {url} = await student.put('/me/public-profile', {
    enabled: true,
    showStreak: true,
    showTrophies: true,
    showMonthly: true,
    showAvatar: true,
  });

  const page = await phones.open(student, '/profile');
  await expect(button(page, 'Accept')).toBeVisible();
  await check(page, 'Profile', 'Share link');
  await visit(page, new RegExp(EMAIL), 'Edit profile', 'Choose photo');
  await visit(page, 'Preview', 'Preview', 'Chats show it');
  await visit(page, 'Blocked people', 'Blocked people', 'Unblock');
  await visit(page, 'Calendar feed', 'Calendar feed', 'Your private link');
  await visit(page, 'Change password', 'Change password', 'Current password');
  await visit(page, 'Change email', 'Change email', 'New email');
  await page.goto('/confirm/stale');
  await check(page, 'Confirm email', 'Not confirmed');
  await page.goto(url);
  await check(page, 'Public page', 'First class');
  await check(
    await phones.open(owner, '/delete-account'),
    'Delete account',
    'Withdraw offer',
  );
});

test('the tabs while loading, failed and offline', async ({world, phones}) => {
  const {student} = await openStudio(world);
  for (const name of ['Today', 'Progress', 'Tribe']) {
    const page = await expectLoadStates(phones, student, '/', {
      name,
      reach: opened => openTab(opened, name),
    });
    await page.close();
  }
});
