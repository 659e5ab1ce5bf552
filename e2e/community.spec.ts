import {
  button,
  expect,
  fill,
  openTab,
  press,
  shown,
  test,
  tap,
} from './support/test';

const openRow = (page, name) => tap(page.getByRole('button', {name}));

test('a poll, a mix, the student of the month and a birthday reach the feed', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const ana = await tribe.addStudent('Ana Ruiz');
  await (
    await world.signUp()
  ).post('/tribes/join', {code: tribe.inviteCode, referral: true});
  const student = await phones.open(ana, '/tribe', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(shown(student, 'Nothing to celebrate yet')).toBeVisible();
  await expect(button(student, 'Admin of Salsa Norte')).toHaveCount(0);
  const ben = await tribe.addStudent('Ben Ito');
  await tribe.owner.put(
    `/memberships/${ben.membershipId}/student-of-the-month`,
  );
  const owner = await phones.open(tribe.owner, '/tribe');
  await press(owner, 'Admin of Salsa Norte');
  await openTab(owner, 'Community');
  await expect(shown(owner, '0 joined, 1 waiting for approval')).toBeVisible();

  await openRow(owner, /Student of the month.*Ben Ito/);
  await tap(owner.getByRole('radio', {name: 'Ana Ruiz'}));
  await expect(shown(owner, 'This replaces Ben Ito')).toBeVisible();
  await press(owner, 'Announce');
  await expect(
    shown(student, /Ana Ruiz\s*Student of the month · March 2027/),
  ).toBeVisible();

  await openRow(owner, /Polls/);
  await press(owner, 'New poll');
  await fill(owner, 'Question', 'Which day for the outdoor class?');
  await fill(owner, 'Option 1', 'Saturday');
  await fill(owner, 'Option 2', 'saturday');
  await press(owner, 'Start poll');
  await expect(shown(owner, 'The options must all be different')).toBeVisible();
  await fill(owner, 'Option 2', 'Sunday');
  await press(owner, 'Start poll');
  await expect(shown(student, 'Vote to see the results.')).toBeVisible();
  await tap(student.getByRole('radio', {name: /Saturday/}));
  await expect(
    student.getByRole('radio', {name: /Saturday.*1 vote/}),
  ).toBeChecked();
  await tap(student.getByRole('radio', {name: /Sunday/}));
  await expect(
    owner.getByRole('radio', {name: /Sunday.*1 vote/}),
  ).toBeVisible();

  await press(owner, 'Delete poll');
  await expect(shown(owner, 'Delete this poll?')).toBeVisible();
  await press(owner, 'Delete poll');
  await expect(shown(owner, 'No polls yet')).toBeVisible();
  await expect(shown(student, 'Which day for the outdoor class?')).toBeHidden();

  await owner.goto(`/admin/${tribe.id}/mixes`);
  await press(owner, 'New mix');
  await fill(owner, 'Mix title', 'Friday heat');
  await fill(owner, 'Playlist link (optional)', 'https://example.com/friday');
  for (const [index, title] of ['Cool-down', 'Warm-up'].entries()) {
    await press(owner, 'Add track');
    await fill(owner, `Track ${index + 1}: Title`, title);
  }
  await press(owner, 'Save mix');
  await tap(owner.getByRole('switch', {name: 'Share with the tribe'}));
  await expect(shown(student, '1. Cool-down')).toBeVisible();
  await press(owner, 'Edit mix');
  await press(owner, 'Move track 2 up');
  await press(owner, 'Save mix');
  await expect(shown(student, '1. Warm-up')).toBeVisible();

  await press(student, 'Share link');
  await expect(shown(student, 'Link copied')).toBeVisible();
  expect(await student.evaluate(() => navigator.clipboard.readText())).toBe(
    'Friday heat\nhttps://example.com/friday',
  );

  await ana.patch('/me', {birthday: '1990-03-09'});
  await expect(shown(student, /Ana Ruiz\s*Happy birthday!/)).toBeVisible();

  await student.goto('/profile');
  await tap(student.getByRole('switch', {name: /Celebrate me/}));
  await expect
    .poll(async () =>
      (await tribe.owner.get('/me/feed')).items.filter(
        post => post.celebration,
      ),
    )
    .toEqual([]);
});

test('a request is answered, and a message is reported and its sender blocked', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const student = await phones.open(
    await tribe.addStudent('Ana Ruiz'),
    '/tribe',
  );
  const owner = await phones.open(tribe.owner, `/admin/${tribe.id}/community`);

  await press(student, 'Send request');
  await fill(student, 'Your request', 'Could we stretch for longer?');
  await press(student, 'Back');
  await press(student, 'Keep editing');
  await press(student, 'Send');
  await press(owner, /^Requests.*1 is waiting/);
  await expect(shown(owner, 'Could we stretch for longer?')).toBeVisible();
  await press(owner, 'Answer Ana Ruiz');
  await fill(owner, 'Your answer', 'Yes, from Thursday.');
  await expect(button(owner, 'Answer Ana Ruiz')).toBeHidden();
  await expect(shown(owner, 'Could we stretch for longer?')).toBeVisible();
  expect(owner.url()).not.toContain('stretch');
  await press(owner, 'Send');
  await expect(shown(owner, 'Answered')).toBeVisible();

  await press(owner, 'Back');
  await openRow(owner, /Send a message/);
  await tap(owner.getByRole('radio', {name: 'Ana Ruiz'}));
  await fill(owner, 'Your message', 'We missed you last week.');
  await press(owner, 'Send');
  await press(student, /^Inbox/);
  await press(student, /^Olga Owner wrote to you/);
  await expect(shown(student, 'Yes, from Thursday.')).toBeVisible();
  await expect(shown(student, 'We missed you last week.')).toBeVisible();

  await tap(
    student.getByRole('button', {name: /^Report this message/}).first(),
  );
  await press(student, 'Report');
  await expect(shown(student, 'Reported. Thank you.')).toBeVisible();
  await tap(student.getByRole('button', {name: 'Block Olga Owner'}).first());
  await press(student, 'Block');
  await expect(shown(student, 'We missed you last week.')).toBeHidden();

  await student.goto('/profile');
  await press(student, 'Blocked people');
  await press(student, 'Unblock Olga Owner');
  await expect(shown(student, 'You have blocked nobody')).toBeVisible();
});
