import {readFile} from 'node:fs/promises';
import {expect, expectAccessible, press, test, tap} from './support/test';

test.use({build: 'demo/dist'});

test('a Free owner who wants a second tribe is pointed to the Plan screen, and buys Pro', async ({
  world,
  phones,
}) => {
  const {owner} = await world.createTribe();
  const page = await phones.open(owner, '/new-tribe');
  await press(page, 'See plans');
  await expect(page.getByText('You are on Free')).toBeVisible();

  await press(page, 'Choose Pro');
  await press(page, 'Refuse payment');
  await expect(
    page.getByText('The store refused the payment').first(),
  ).toBeVisible();
  await press(page, 'Choose Pro');
  await press(page, 'Close');
  await expect(page.getByText('Purchase cancelled').first()).toBeVisible();
  expect((await owner.get('/me')).plan).toBe('free');

  await press(page, 'Choose Pro');
  await press(page, 'Approve payment');
  await expect(page.getByText('Pro is paid until 8 Apr 2027')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('textbox', {name: /name/i})).toBeVisible();
});

test("last month's pending fee is overdue, and a co-instructor with fees off has no way to it", async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'pro'});
  const ana = await tribe.addStudent('Ana Muñoz');
  const page = await phones.open(tribe.owner, `/admin/${tribe.id}/fees`);
  await press(page, 'Record a fee');
  await press(page, 'Member: Choose');
  await tap(page.getByRole('radio', {name: 'Ana Muñoz'}));
  await page.getByRole('textbox', {name: 'Amount'}).fill('1,234');
  await page.getByRole('textbox', {name: 'Currency'}).fill('eur');
  await press(page, 'Month: March 2027');
  await tap(page.getByRole('radio', {name: 'February 2027'}));
  await press(page, 'Save');
  await expect(
    page.getByText('could mean thousands or decimals').first(),
  ).toBeVisible();
  await page.getByRole('textbox', {name: 'Amount'}).fill('86,40');
  await press(page, 'Save');
  await expect(page.getByRole('textbox', {name: 'Amount'})).toBeHidden();
  await press(page, 'Overdue', 'radio');
  await expect(page.getByText('Overdue · 86.40 EUR')).toBeVisible();

  const student = await phones.open(ana, '/profile');
  await press(student, 'My fees');
  await expect(student.getByText('Overdue · 86.40 EUR')).toBeVisible();
  await expectAccessible(student);
  await press(page, 'Mark paid: Ana Muñoz, February 2027');
  await expect(page.getByText('Nothing is overdue')).toBeVisible();
  await expect(student.getByText('Paid · 86.40 EUR')).toBeVisible();

  const helper = await tribe.addStaff({
    attendance: true,
    fees: false,
    members: true,
    community: true,
    schedule: true,
  });
  const staff = await phones.open(helper, `/admin/${tribe.id}/fees`);
  await expect(staff.getByRole('tab', {name: 'Attendance'})).toBeVisible();
  await expect(staff.getByRole('tab', {name: 'Fees'})).toHaveCount(0);
  await expect(staff.getByText('Record a fee')).toHaveCount(0);
  expect(await helper.outcome('GET', `/tribes/${tribe.id}/fees`)).toBe(
    '403 permission_denied',
  );
});

test('the owner reads attendance over time and exports it', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const [ana, ben] = [
    await tribe.addStudent('Ana Muñoz'),
    await tribe.addStudent('Ben Ito'),
  ];
  const {id} = await tribe.addClass({localStart: '2027-03-09T18:00'});
  await ben.post(`/classes/${id}/booking`);
  world.setTime('2027-03-09T19:00');
  await ana.post(`/classes/${id}/check-ins`);
  world.setTime('2027-03-10T09:00');

  const page = await phones.open(tribe.owner, `/attendance-report/${tribe.id}`);
  await expect(
    page.getByRole('img', {name: 'Week of 8 Mar 2027: 1 check-in'}),
  ).toBeVisible();
  await expect(page.getByText('Ben Ito')).toBeVisible();
  const download = page.waitForEvent('download');
  await press(page, 'Export 12 weeks');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '"Ana Muñoz","Walk-in"',
  );
});
