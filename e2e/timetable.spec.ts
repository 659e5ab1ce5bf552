import {postPicture} from '../server/test/photos';
import {onTuesdays, when} from '../server/test/timetable';
import {
  button,
  control,
  expect,
  expectAccessible,
  expectUsable,
  fill,
  press,
  shown,
  test,
} from './support/test';

const LAPTOP = {viewport: {width: 1280, height: 800}};

const TIMETABLE = [
  {
    discipline: 'Dance fitness',
    time: '18:00',
    room: 'Hall',
    days: ['Mon', 'Wed', 'Fri'],
  },
  {
    discipline: 'Dance fitness',
    time: '10:00',
    room: 'Hall',
    days: ['Sat', 'Sun'],
  },
  {
    discipline: 'Yoga',
    time: '18:00',
    room: 'Roof',
    days: ['Mon', 'Tue', 'Thu'],
  },
  {
    discipline: 'Yoga',
    time: '07:30',
    room: 'Roof',
    days: ['Tue', 'Wed', 'Fri'],
  },
];

test('eleven weekly classes in two rooms take four forms and at most 35 taps', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const page = await phones.open(tribe.owner, '/');
  await expectUsable(page, 'Today, a new tribe');
  await press(page, /^Add your classes/);

  // Typing into a field counts as a tap too.
  let taps = 0;
  const step = async action => {
    taps++;
    await action;
  };
  let last = {discipline: 'Dance fitness', time: '', room: ''};
  for (const form of TIMETABLE) {
    await step(press(page, 'Add a class'));
    await expect(page.getByLabel('Start time')).toHaveValue(last.time);
    if (form.discipline !== last.discipline)
      await step(press(page, form.discipline, 'radio'));
    await step(fill(page, 'Start time', form.time));
    for (const day of form.days) await step(press(page, day, 'checkbox'));
    if (form.room !== last.room)
      await step(fill(page, 'Room (optional)', form.room));
    if (form === TIMETABLE.at(-1))
      await expectUsable(page, 'Add weekly classes');
    await step(press(page, 'Add class'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    last = form;
  }
  expect(taps).toBeLessThanOrEqual(35);

  await press(page, 'Week', 'radio');
  await press(page, 'Next week');
  await expect(button(page, /0\/20/)).toHaveCount(11);
  await expectUsable(page, 'Week');

  const laptop = await phones.open(
    tribe.owner,
    `/admin/${tribe.id}/schedule`,
    LAPTOP,
  );
  await press(laptop, 'Next week');
  await expect(button(laptop, /0\/20/)).toHaveCount(11);
  const days = await Promise.all(
    (await control(laptop, 'group', /March 2027$/).all()).map(day =>
      day.boundingBox(),
    ),
  );
  expect(days.map(({y}) => y)).toEqual(Array(7).fill(days[0].y));
  expect(days[6].x - days[0].x).toBeGreaterThan(900);
  await expectAccessible(laptop);
});

test('"all following" shows what it will do, and takes only what is ticked', async ({
  world,
  phones,
}) => {
  const {tribe, owner, week, list} = await onTuesdays(world, {room: 'Hall'});
  const ana = await tribe.addStudent();
  await ana.post(`${week(2)}/booking`);
  await owner.patch(week(1), {localDate: '2027-03-18', room: 'Roof'});
  const page = await phones.open(owner, `/admin/${tribe.id}/schedule`);
  const student = await phones.open(ana);

  await press(page, /^Thursday 18 March/);
  await press(page, /^Edit Dance/);
  await fill(page, 'Start time', '19:00');
  await press(page, 'This and all following', 'radio');
  await press(page, 'Save changes');
  await expect(control(page, 'checkbox', /^Start time: 19:00/)).toBeChecked();
  await expect(control(page, 'checkbox', /^Day: Thursday/)).not.toBeChecked();
  await expect(shown(page, 'Tue 23 Mar, 19:00')).toBeVisible();
  await expect(shown(page, '1 person who has booked')).toBeVisible();
  await expectUsable(page, 'All following');
  await press(page, 'Save for all following');
  await expect(
    shown(student, /changed Dance fitness.*It is now.*19:00/),
  ).toBeVisible();

  await press(page, /^Edit Dance/);
  await press(page, 'This and all following', 'radio');
  await press(page, 'Save changes');
  await expect(control(page, 'checkbox', /^Room: Roof/)).toBeChecked();
  await expect(shown(page, 'Thu 25 Mar, 19:00')).toBeVisible();
  await press(page, /^Day: Thursday/, 'checkbox');
  await expect(shown(page, 'Tue 23 Mar, 19:00')).toBeVisible();
  await press(page, 'Save for all following');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(
    (await list()).slice(0, 3).map(each => `${when(each)} ${each.room}`),
  ).toEqual([
    'Tue 9 Mar 18:00 Hall',
    'Thu 18 Mar 19:00 Roof',
    'Tue 23 Mar 19:00 Roof',
  ]);

  for (let month = 0; month < 3; month++) await press(page, 'Next month');
  await expect(button(page, 'Tuesday 22 June 2027 · 1 class')).toBeVisible();
});

test('a copy asks about its room and a closure, and a mistake is deleted, restored or reopened', async ({
  world,
  phones,
}) => {
  const {tribe, owner, times, close} = await onTuesdays(world, {
    room: 'Hall',
    title: 'Beginners',
    teacher: 'Olga',
    address: 'Calle Mayor 1',
    note: 'Bring a towel',
  });
  await close('2027-03-22', '2027-03-28', {reason: 'Easter'});
  const page = await phones.open(owner, `/admin/${tribe.id}/schedule`);
  const openMenu = () => press(page, /^Dance fitness · Beginners/);
  await expect(shown(page, 'Easter')).toBeVisible();
  await expectUsable(page, 'Schedule with a closure');

  await openMenu();
  await expectUsable(page, 'Class menu');
  await press(page, 'Copy');
  await press(page, 'Add class');
  await expect(
    shown(page, 'Hall also has Dance fitness · Beginners on Tue 9 Mar, 18:00'),
  ).toBeVisible();
  await press(page, 'Cancel');
  await fill(page, 'Date', '2027-03-24');
  await press(page, /^Title, teacher/);
  await expectUsable(page, 'Class details');
  await press(page, 'Add class');
  await expect(shown(page, 'You are closed on that day')).toBeVisible();
  await press(page, 'Save anyway');
  await expect.poll(times).toContain('Wed 24 Mar 18:00');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openMenu();
  await expect(shown(page, 'Calle Mayor 1')).toBeVisible();
  await press(page, 'Delete');
  await press(page, 'Delete class');

  await press(page, /^Tuesday 16 March/);
  await press(page, /^Cancel Dance/);
  await press(page, 'This and all following', 'radio');
  await press(page, 'Cancel all following');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openMenu();
  await press(page, 'Restore');
  await press(page, 'This and all following', 'radio');
  await press(page, 'Restore all following');
  await expect
    .poll(times)
    .toEqual([
      'Tue 9 Mar 18:00',
      'Tue 16 Mar 18:00',
      'Tue 23 Mar 18:00 off',
      'Tue 30 Mar 18:00',
    ]);
  await press(page, /^Reopen 22 Mar/);
  await press(page, 'Reopen');
  await expect.poll(times).toContain('Tue 23 Mar 18:00');
});

test("an instructor's Today leads with her class, and each need is one tap from its fix", async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const {id, owner} = tribe;
  const [ana, ben] = [
    await tribe.addStudent('Ana Ruiz'),
    await tribe.addStudent('Ben Ito'),
  ];
  const helper = await tribe.addStaff({fees: true});
  await tribe.addApplicant('Pia Soler');
  await owner.post(`/memberships/${ben.membershipId}/fees`, {
    amount: '45',
    currency: 'EUR',
    period: '2027-02',
    status: 'pending',
  });
  await ana.post(`/tribes/${id}/requests`, {body: 'More salsa'});
  world.setTime('2027-03-25T12:00');
  const earlier = await tribe.addClass({inMinutes: -90, discipline: 'Yoga'});
  await ana.post(`/classes/${earlier.id}/check-ins`);
  await ana.post(`/photos/${(await postPicture(owner, earlier)).id}/report`);
  const next = await tribe.addClass({
    inMinutes: 60,
    capacity: 2,
    title: 'Beginners',
    room: 'Hall',
  });
  await tribe.addClass({inMinutes: 360});
  await tribe.addClass({inMinutes: 1500, teacher: 'Dov'});
  await ana.post(`/classes/${next.id}/booking`);
  await owner.post('/me/notices/deliver');
  const page = await phones.open(owner);
  await ben.post(`/classes/${next.id}/booking`);

  await expect(shown(page, 'First class: Ben Ito')).toBeVisible();
  await expect(page.getByRole('img', {name: /^2 booked/})).toBeVisible();
  await expect(button(page, /^Book /)).toHaveCount(1);
  await expectUsable(page, 'Today, instructor');
  for (const [need, fix] of [
    ['Open the roll', 'Booked, not in yet · 2'],
    ['1 person is waiting to join', 'Pia Soler'],
    ['1 request to answer', 'More salsa'],
    ['1 reported photo', 'Show again'],
    ['1 overdue fee', 'Mark paid'],
    ['1 person has stopped coming', 'Ben Ito'],
  ]) {
    await press(page, need);
    await expect(shown(page, fix)).toBeVisible();
    if (/overdue|stopped/.test(need))
      await expect(control(page, 'radio', /Overdue|At risk/)).toBeChecked();
    await press(page, 'Back');
  }
  await press(page, 'Check in to Yoga');
  await expect(button(page, 'Checked in')).toBeVisible();

  const other = await phones.open(helper);
  await expect(shown(other, '1 overdue fee')).toBeVisible();
  await expect(
    button(other, /waiting to join|request|reported|stopped|the roll/),
  ).toHaveCount(0);
});

test('Members puts people before the invitation code, once there are some', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const page = await phones.open(tribe.owner, `/admin/${tribe.id}/members`);
  const top = async words => (await shown(page, words).boundingBox()).y;
  const codeComesFirst = async () =>
    (await top(tribe.inviteCode)) < (await top(/^\d+ of 150/));
  await expect.poll(codeComesFirst).toBe(true);
  await tribe.addStudent('Ana Ruiz');
  await expect(shown(page, 'Ana Ruiz')).toBeVisible();
  expect(await codeComesFirst()).toBe(true);
  await page.reload();
  await expect(shown(page, 'Ana Ruiz')).toBeVisible();
  expect(await codeComesFirst()).toBe(false);
  await press(page, 'Invite people');
  await expect.poll(codeComesFirst).toBe(true);
});
