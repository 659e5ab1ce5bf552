import {randomUUID} from 'node:crypto';
import {
  control,
  expect,
  expectUsable,
  openTab,
  press,
  shown,
  test,
  tap,
} from './support/test';

const figure = (page, caption) =>
  page
    .getByText(caption, {exact: true})
    .filter({visible: true})
    .last()
    .locator('..');
const ring = page => page.getByRole('img', {name: /^\d+ of \d /}).last();

async function logWorkout(page, discipline) {
  await press(page, 'Log workout');
  await tap(page.getByRole('radio', {name: discipline}));
  await press(page, 'Save');
}

test('checks 6 and 7: a met week makes a streak, and a missed one ends it', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent('Ana');
  await tribe.addClass({localStart: '2027-03-09T11:30'});
  await tribe.addClass({localStart: '2027-03-11T19:00', discipline: 'Yoga'});
  const page = await phones.open(ana);
  const checkIn = () => tap(page.getByRole('button', {name: /^Check in/}));

  await checkIn();
  await expect(shown(page, 'Trophy unlocked')).toBeVisible();
  await openTab(page, 'Progress');
  await expect(shown(page, '1 class is left to book this week')).toBeVisible();
  await tap(page.getByRole('button', {name: /^Book Yoga/}).last());
  await expect(shown(page, 'Yoga booked')).toBeVisible();

  await phones.travelTo('2027-03-11T20:00');
  await page.goto('/');
  await checkIn();
  await openTab(page, 'Progress');
  await expect(ring(page)).toHaveAccessibleName(/2 of 3/);
  await expect(figure(page, 'streak')).toContainText('0 weeks');
  await logWorkout(page, 'Running');
  await expect(ring(page)).toHaveAccessibleName(/3 of 3/);
  await expect(
    page.getByRole('group', {
      name: '3 disciplines in one month · unlocked · with workouts',
    }),
  ).toBeVisible();
  await expect
    .poll(async () => (await ana.get('/me/progress')).week.count)
    .toBe(3);

  await phones.travelTo('2027-03-15T08:00');
  await page.reload();
  await expect(ring(page)).toHaveAccessibleName(/0 of 3/);
  await expect(figure(page, 'streak')).toContainText('1 week');
  await press(page, /^Last 2 weeks/);
  await press(page, /^Week of 8 Mar 2027/);
  await expect(control(page, 'dialog', 'Week of 8 Mar 2027')).toContainText(
    /Goal met: 3 of 3.*Running/,
  );

  await phones.travelTo('2027-03-22T08:00');
  await page.reload();
  await expect(figure(page, 'streak')).toContainText('0 weeks');
  await expect(figure(page, 'best')).toContainText('1 week');
});

test('check 8: a workout logged in airplane mode syncs once, and can be changed', async ({
  world,
  phones,
}) => {
  const ana = await world.signUp('Ana');
  const saved = async () => (await ana.get('/me/progress')).recent.entries;
  const page = await phones.open(ana, '/progress');
  await expect(ring(page)).toHaveAccessibleName(/0 of 3/);

  await press(page, 'Log workout');
  await press(page, 'Save');
  await expect(shown(page, 'Choose one, or type your own')).toBeVisible();
  await press(page, 'Back');

  await page.context().setOffline(true);
  await logWorkout(page, 'Running');
  await expect(ring(page)).toHaveAccessibleName(/1 of 3/);
  await expect(page.getByText(/45 min · Saved on this phone/)).toBeVisible();
  expect(await saved()).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, /^Tue 9 Mar · 45 min$/)).toBeVisible();
  await expect(ring(page)).toHaveAccessibleName(/1 of 3/);
  expect(await saved()).toMatchObject([{discipline: 'Running'}]);

  await press(page, 'Edit Running, Tue 9 Mar');
  await page.getByLabel('Minutes').fill('301');
  await press(page, 'Save');
  await expect(page.getByText(/5 to 300/)).toBeVisible();
  await page.getByLabel('Minutes').fill('60');
  await press(page, 'Save');
  await expect.poll(saved).toMatchObject([{durationMin: 60}]);

  await press(page, 'Edit Running, Tue 9 Mar');
  await press(page, 'Delete workout');
  await press(page, 'Delete');
  await expect(ring(page)).toHaveAccessibleName(/0 of 3/);
  await expect.poll(saved).toEqual([]);
});

test('an old week keeps its goal after the goal changes', async ({
  world,
  phones,
}) => {
  const ana = await world.signUp('Ana', {weeklyGoal: 1});
  await ana.post('/workouts', {
    id: randomUUID(),
    date: '2027-03-09',
    discipline: 'Rowing',
    durationMin: 20,
  });
  const page = await phones.open(ana, '/profile');
  await tap(page.getByRole('button', {name: /^Increase/}));
  await expect(
    shown(page, 'Starts on Mon 15 Mar. This week’s goal stays 1.'),
  ).toBeVisible();
  await expect.poll(async () => (await ana.get('/me')).weeklyGoal).toBe(2);

  await phones.travelTo('2027-06-01T12:00');
  await page.goto('/progress');
  await expect(ring(page)).toHaveAccessibleName(/0 of 2/);
  for (let month = 0; month < 3; month++) await press(page, 'Previous month');
  await press(page, 'Tuesday 9 March 2027 · Rowing');
  await expect(shown(page, 'Goal met: 1 of 1')).toBeVisible();
});

test("a monthly summary's notice opens that month", async ({world, phones}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent('Ana');
  const {id} = await tribe.addClass({inMinutes: -10});
  await ana.post(`/classes/${id}/check-ins`);
  world.setTime('2027-04-01T08:00');
  await world.runJobs();
  // Otherwise a toast with the same words lies over the row.
  await ana.post('/me/notices/deliver');

  const page = await phones.open(ana, '/inbox');
  await press(page, /Your March at Salsa Norte/);

  await expect(shown(page, 'March 2027')).toBeVisible();
  await expect(shown(page, '1 class')).toBeVisible();
  await expectUsable(page, 'monthly summary');

  await page.goto('/months/soon');
  await expect(shown(page, 'April 2027')).toBeVisible();
});
