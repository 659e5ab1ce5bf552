import {control, expect, fill, press, test} from './support/test';

const todayTab = page => page.getByRole('tab', {name: 'Today'});

test('a reset link survives a mail scanner, works once, and signs other devices out', async ({
  world,
  phones,
}) => {
  const ana = await world.signUp('Ana', {email: 'ana@example.com'});
  const otherDevice = await phones.open(ana);
  await expect(todayTab(otherDevice)).toBeVisible();

  const page = await phones.open(null, '/forgot-password');
  await fill(page, 'Email', 'Ana@Example.com ');
  await press(page, 'Send link');
  await expect(page.getByText('No email was sent')).toBeVisible();
  const {link} = (await world.mailTo(ana.email)).find(({subject}) =>
    subject.startsWith('Reset'),
  );

  const scanner = await phones.open(null, link);
  await expect(scanner.getByRole('button', {name: 'Continue'})).toBeVisible();

  await page.goto(link);
  await press(page, 'Continue');
  await fill(page, 'New password', 'a better one');
  await press(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();

  await press(scanner, 'Continue');
  await expect(scanner.getByText(/expired or was already used/)).toBeVisible();

  await fill(otherDevice, 'Email', ana.email);
  await fill(otherDevice, 'Password', 'a better one');
  await press(otherDevice, 'Sign in');
  await expect(todayTab(otherDevice)).toBeVisible();
});

test('an invitation link survives sign-up', async ({world, phones}) => {
  const tribe = await world.createTribe();
  const page = await phones.open(null, `/join/${tribe.inviteCode}`);
  await fill(page, 'Name', 'Nuria');
  await fill(page, 'Email', 'nuria@example.com');
  await fill(page, 'Password', 'correct horse');
  await press(page, 'Sign up');
  await press(page, 'Join');
  await expect(page.getByText('Waiting for approval').last()).toBeVisible();

  expect(
    (await tribe.owner.get(`/tribes/${tribe.id}/members?status=pending`)).items,
  ).toMatchObject([{name: 'Nuria'}]);
});

test('Profile leads to the calendar feed and the privacy pages', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const student = await tribe.addStudent();
  await student.post(`/classes/${(await tribe.addClass()).id}/booking`);
  const page = await phones.open(student, '/profile');

  await press(page, 'Calendar feed');
  await press(page, 'Make my link');
  const url = await page.getByText(/\.ics$/).textContent();
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Dance fitness');
  await press(page, 'Turn off');
  await expect(page.getByText('Turn the feed off?')).toBeVisible();
  await press(page, 'Turn off');
  await expect(page.getByRole('button', {name: 'Make my link'})).toBeVisible();
  expect((await fetch(url)).status).toBe(404);

  await press(page, 'Back');
  const [about] = await Promise.all([
    page.context().waitForEvent('page'),
    press(page, 'Privacy and contact'),
  ]);
  await expect(about.getByText('not sold or shared')).toBeVisible();
  for (const [link, heading] of [
    ['delete your account', 'Delete my account'],
    ['Contact', 'Contact'],
  ]) {
    await press(about, link, 'link');
    await expect(control(about, 'heading', heading)).toBeVisible();
  }
});
