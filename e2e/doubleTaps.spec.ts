import {holdRequests} from './support/states';
import {
  button,
  control,
  doubleTap,
  expect,
  expectUsable,
  fill,
  press,
  shown,
  test,
  tap,
} from './support/test';

const FEE = {
  amount: '45',
  currency: 'EUR',
  period: '2027-02',
  status: 'pending',
};

/** The writes that the page sends from now on. */
function writesOf(page) {
  const writes = [];
  page.on('request', request => {
    if (request.method() !== 'GET' && !request.url().includes('/notices/'))
      writes.push(request.method());
  });
  return writes;
}

test('Book books, Cancel can be undone, and Check in shows no error', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  await tribe.addClass({inMinutes: -5});
  const {id} = await tribe.addClass({discipline: 'Yoga'});
  const held = async () => (await ana.get(`/classes/${id}`)).myBooking;
  const page = await phones.open(ana);
  const writes = writesOf(page);

  await doubleTap(button(page, /^Book Yoga/));
  await expect(button(page, /^Cancel Yoga/)).toBeEnabled();
  await doubleTap(button(page, /^Cancel Yoga/));
  await expect.poll(held).toBe(null);
  await expectUsable(page, 'Undo');
  await press(page, 'Undo');
  await expect.poll(held).toBe('booked');

  await doubleTap(button(page, 'Check in'));
  await expect(button(page, 'Checked in')).toBeVisible();
  expect(await page.getByText('Already checked in').count()).toBe(0);
  expect(writes).toEqual(['POST', 'DELETE', 'POST', 'POST']);
});

test('Mark paid, Approve and Remove track leave the next row alone', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'pro'});
  const {id, owner} = tribe;
  for (const name of ['Ana', 'Ben']) await tribe.addStudent(name);
  for (const name of ['Cai', 'Dan']) await tribe.addApplicant(name);
  await owner.post(`/tribes/${id}/fees`, FEE);
  const fees = async () =>
    (await owner.get(`/tribes/${id}/fees`)).items.map(
      ({recordedStatus}) => recordedStatus,
    );

  const page = await phones.open(owner, `/admin/${id}/fees`);
  const writes = writesOf(page);
  await press(page, 'Overdue', 'radio');
  await doubleTap(button(page, /^Mark paid: Ana/));
  await expect.poll(fees).toEqual(['paid', 'pending']);
  await press(page, 'Undo');
  await expect.poll(fees).toEqual(['pending', 'pending']);

  await press(page, 'Members', 'tab');
  await doubleTap(button(page, 'Approve Cai'));
  await expect(shown(page, 'Waiting for approval · 1')).toBeVisible();
  expect(writes).toEqual(['PATCH', 'PATCH', 'POST']);

  const mix = await owner.post(`/tribes/${id}/mixes`, {
    title: 'Mix',
    tracks: ['Uno', 'Dos', 'Tres'].map(title => ({title, minutes: 4})),
  });
  await page.goto(`/mix/${id}/${mix.id}`);
  await doubleTap(button(page, 'Remove track 1'));
  await expect(button(page, /^Remove track/)).toHaveCount(2);
});

test('a sheet stays open, a switch flips once, and a stepper counts both taps', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'pro'});
  const page = await phones.open(tribe.owner, `/admin/${tribe.id}/fees`);
  await doubleTap(button(page, 'Record a fee'));
  await fill(page, 'Amount', '45');

  await page.goto('/profile');
  await doubleTap(control(page, 'switch', /Celebrate me/));
  await doubleTap(button(page, /^Increase/));
  await expect
    .poll(() => tribe.owner.get('/me'))
    .toMatchObject({celebrated: false, weeklyGoal: 5});
});

test('a download is not started again while it runs', async ({
  world,
  phones,
}) => {
  const page = await phones.open(await world.signUp(), '/profile', {
    serviceWorkers: 'block',
  });
  await holdRequests(page, /^\/me\/data/);
  const tile = page.getByRole('button').filter({hasText: /Download|Preparing/});
  await tap(tile);
  await expect(tile).toBeDisabled();
});
