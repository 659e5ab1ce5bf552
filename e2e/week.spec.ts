import {
  button,
  control,
  expect,
  expectAccessible,
  fill,
  openTab,
  press,
  shown,
  test,
  tap,
} from './support/test';

async function addClass(page, discipline, fields, {weekly = false} = {}) {
  await press(page, 'Add a class');
  await tap(page.getByRole('radio', {name: discipline}));
  for (const [name, value] of Object.entries(fields))
    await fill(page, name, value);
  if (weekly) await press(page, 'Repeat weekly', 'switch');
  await press(page, 'Add class');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a week with an owner, a co-instructor and three students', async ({
  world,
  phones,
}) => {
  world.setTime('2027-03-08T09:00');
  const tribe = await world.createTribe({plan: 'pro'});
  const admin = `/admin/${tribe.id}`;
  const olga = await phones.open(tribe.owner, `${admin}/members`);
  let ana, bea, cai, dov;

  await test.step('Monday: three students and a co-instructor join', async () => {
    const students = [];
    for (const name of ['Ana Ruiz', 'Bea Soto', 'Cai Wen'])
      students.push(await phones.open(await tribe.addApplicant(name)));
    [ana, bea, cai] = students;
    await expect(button(olga, 'Approve Cai Wen')).toBeVisible();
    await press(olga, 'Approve all');
    await tap(button(olga.getByRole('dialog'), 'Approve all'));
    await expect(shown(olga, '4 of 500')).toBeVisible();

    await openTab(olga, 'Staff');
    await press(olga, 'Invite a co-instructor');
    await press(olga, 'Create code');
    const code = await olga.getByText(/^[A-Z0-9]{6}$/).textContent();
    dov = await phones.open(await world.signUp('Dov Levi'), `/join/${code}`);
    await press(dov, 'Join');
    await expect(shown(dov, 'You are a co-instructor of')).toBeVisible();
    await expect(shown(olga, 'Dov Levi')).toBeVisible();
    await dov.goto(admin);
    await expect(control(dov, 'tab', 'Attendance')).toBeVisible();
    await expect(control(dov, 'tab', 'Schedule')).toHaveCount(0);
    await tap(olga.getByRole('switch', {name: 'Schedule'}));
    await expect(control(dov, 'tab', 'Schedule')).toBeVisible();
  });

  await test.step('the owner lays out the week', async () => {
    await openTab(olga, 'Schedule');
    await addClass(olga, 'Dance fitness', {
      Date: '2027-03-09',
      'Start time': '18:00',
      Places: '2',
      'Room (optional)': 'Basement',
    });
    await addClass(
      olga,
      'Yoga',
      {Date: '2027-03-11', 'Start time': '19:00', Places: '10'},
      {weekly: true},
    );
    await expect(shown(olga, '19:00–20:00 · Basement · weekly')).toBeVisible();
  });

  await test.step('a full class: the freed place goes to the first in line', async () => {
    for (const student of [ana, bea]) {
      await press(student, /^Book Dance fitness/);
      await expect(button(student, /^Cancel Dance fitness/)).toBeVisible();
    }
    await press(cai, /^Book Dance fitness/);
    await expect(shown(cai, 'Class full')).toBeVisible();
    await press(cai, 'Join waitlist');
    await press(olga, /^Tuesday 9 March/);
    await expect(shown(olga, '2 of 2 booked · 1 waiting')).toBeVisible();
    await press(bea, /^Cancel Dance fitness/);
    await press(bea, 'Give up my place');
    await expect(button(cai, /^Cancel Dance fitness/)).toBeVisible();
  });

  await test.step('a moved class: those booked are told', async () => {
    await press(olga, /^Edit Dance fitness/);
    await fill(olga, 'Start time', '18:30');
    await press(olga, 'Save changes');
    await expect(shown(olga, '18:30–19:30')).toBeVisible();
    await expect(shown(ana, '18:30')).toBeVisible();
    await press(cai, /^Inbox/);
    await expect(
      shown(cai, /changed Dance fitness.*18:00.*It is now.*18:30/),
    ).toBeVisible();
    await expect(shown(cai, 'You have a place')).toBeVisible();
    await expectAccessible(cai);
  });

  await test.step('Tuesday: a check-in, and a roll call with no signal', async () => {
    await phones.travelTo('2027-03-09T19:25');
    await Promise.all([ana.reload(), dov.goto(`${admin}/schedule`)]);
    await press(dov, /^Dance fitness/);
    await press(dov, 'Open the roll');
    await press(ana, /^Check in/);
    await expect(shown(olga, '1 checked in')).toBeVisible();
    await expect(shown(dov, 'Cai Wen')).toBeVisible();

    await dov.context().setOffline(true);
    await press(dov, /^Add Cai Wen/);
    await press(dov, 'Add to class');
    await expect(shown(dov, /saved on this phone/i)).toBeVisible();
    await expect(shown(olga, '1 checked in')).toBeVisible();
    await dov.context().setOffline(false);
    await expect(shown(olga, '2 checked in')).toBeVisible();
  });

  await test.step('a cancelled class, and a holiday', async () => {
    await bea.reload();
    await tap(button(bea, /^Book Yoga/).first());
    await expect(button(bea, /^Cancel Yoga/)).toBeVisible();
    await press(olga, /^Thursday 11 March/);
    await press(olga, /^Cancel Yoga/);
    await press(olga, 'Cancel class');
    await expect(button(bea, /^Cancel Yoga/)).toHaveCount(0);
    await press(bea, /^Inbox/);
    await expect(shown(bea, 'Salsa Norte cancelled Yoga')).toBeVisible();

    await press(olga, 'Cancel a date range');
    await fill(olga, 'First day', '2027-03-22');
    await press(olga, 'Cancel classes');
    await expect(shown(olga, 'Choose 22 Mar 2027 or later')).toBeVisible();
    await fill(olga, 'Last day', '2027-04-04');
    await press(olga, 'Cancel classes');
    await press(olga, 'Cancel them all');
    await expect(button(olga, 'Cancel classes')).toHaveCount(0);
    const {items} = await tribe.owner.get(`/tribes/${tribe.id}/classes`);
    expect(
      items
        .filter(each => each.cancelledAt)
        .map(each => each.startsAt.slice(0, 10)),
    ).toEqual(['2027-03-11', '2027-03-25', '2027-04-01']);
  });

  await test.step('Sunday: the records show who came', async () => {
    await phones.travelTo('2027-03-14T12:00');
    await olga.goto(`${admin}/members`);
    await expect(button(olga, /Ana Ruiz.*Last class 5 days ago/)).toBeVisible();
    await expect(button(olga, /Bea Soto.*No class yet/)).toBeVisible();
    await press(olga, /Cai Wen/);
    await expect(shown(olga, 'added by staff')).toBeVisible();
  });
});
