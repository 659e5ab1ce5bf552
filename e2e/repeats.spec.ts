import {
  button,
  expect,
  fill,
  press,
  shown,
  test,
  waitUntilInstalled,
  tap,
} from './support/test';

/** The next POSTs reach the server, and their replies never come back. */
const loseReplies = (page, times) =>
  page.route(
    url => /\/(tribes|classes|fees|polls|requests|mixes)$/.test(url.pathname),
    async route => {
      if (route.request().method() !== 'POST' || times-- <= 0)
        return route.fallback();
      await route.fetch();
      await route.abort();
    },
  );

const EVERY_TRY = 3;

const FORMS = {
  'a weekly class': {
    list: ({id}) => `/tribes/${id}/classes?to=2027-03-12T00:00Z`,
    path: ({id}) => `/admin/${id}/schedule`,
    async enter(page) {
      await press(page, 'Add a class');
      await fill(page, 'Start time', '18:00');
      await tap(page.getByRole('switch', {name: /^Repeat weekly/}));
    },
    save: 'Add class',
  },
  'a fee': {
    list: ({id}) => `/tribes/${id}/fees`,
    path: ({id}) => `/admin/${id}/fees`,
    async enter(page) {
      await press(page, 'Record a fee');
      await press(page, 'Member: Choose');
      await tap(page.getByRole('radio', {name: 'Olga Owner'}));
      await fill(page, 'Amount', '45');
      await fill(page, 'Currency', 'EUR');
    },
    save: 'Save',
  },
  'a poll': {
    list: ({id}) => `/tribes/${id}/polls`,
    path: ({id}) => `/new-poll/${id}`,
    async enter(page) {
      for (const label of ['Question', 'Option 1', 'Option 2'])
        await fill(page, label, label);
    },
    save: 'Start poll',
  },
  'a request': {
    list: ({id}) => `/tribes/${id}/requests`,
    path: ({id}) => `/write/request/${id}?to=Staff`,
    enter: page => fill(page, 'Your request', 'More salsa'),
    save: 'Send',
  },
  'a mix': {
    list: ({id}) => `/tribes/${id}/mixes`,
    path: ({id}) => `/mix/${id}`,
    enter: page => fill(page, 'Mix title', 'Warm-up'),
    save: 'Save mix',
  },
  'a tribe': {
    made: async ({owner}) => (await owner.get('/me')).tribes.slice(1),
    path: () => '/new-tribe',
    async enter(page) {
      await page.getByRole('textbox').first().fill('Spin Sur');
      await tap(page.getByRole('checkbox', {name: 'Yoga'}));
    },
    save: 'Create tribe',
  },
};

for (const [thing, {list, made, path, enter, save}] of Object.entries(FORMS))
  test(`${thing} is saved once, though every reply is lost and Save is pressed again`, async ({
    world,
    phones,
  }) => {
    const tribe = await world.createTribe({plan: 'elite'});
    const page = await phones.open(tribe.owner, path(tribe), {
      serviceWorkers: 'block',
    });
    await enter(page);
    await loseReplies(page, EVERY_TRY);
    await press(page, save);
    await expect(shown(page, 'No connection. Try again')).toBeVisible();
    await press(page, save);
    await expect(button(page, save)).toBeHidden();
    expect(
      made ? await made(tribe) : (await tribe.owner.get(list(tribe))).items,
    ).toHaveLength(1);
  });

test('the app tries again by itself, and never calls a later change saved', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const {path, list, enter, save} = FORMS['a mix'];
  const titles = async () =>
    (await tribe.owner.get(list(tribe))).items.map(({title}) => title);
  const page = await phones.open(tribe.owner, path(tribe), {
    serviceWorkers: 'block',
  });
  await enter(page);
  await loseReplies(page, EVERY_TRY - 1);
  await press(page, save);
  await expect(button(page, save)).toBeHidden();
  expect(await titles()).toEqual(['Warm-up']);

  await page.goto(path(tribe));
  await fill(page, 'Mix title', 'First');
  await loseReplies(page, EVERY_TRY);
  await press(page, save);
  await expect(shown(page, 'No connection. Try again')).toBeVisible();
  await fill(page, 'Mix title', 'Second');
  await press(page, save);
  await expect(
    shown(page, 'already saved, without your last changes'),
  ).toBeVisible();
  expect(await titles()).toEqual(['First', 'Warm-up']);
});

test('two tabs share one queue, and each entry is sent once', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  await tribe.addClass({inMinutes: -5});
  const first = await phones.open(ana);
  await waitUntilInstalled(first);
  const context = first.context();
  const second = await context.newPage();
  await second.goto('/log-workout');
  await tap(second.getByRole('radio', {name: 'Running'}));
  await expect(button(first, 'Check in')).toBeEnabled();

  await context.setOffline(true);
  await press(first, 'Check in');
  await press(second, 'Save');
  const queued = () =>
    first.evaluate(() =>
      Object.keys(localStorage).filter(key => key.startsWith('queue.')),
    );
  await expect.poll(queued).toHaveLength(2);
  const answered = [];
  context.on('response', response => {
    if (/check-ins|workouts/.test(response.url()))
      answered.push(response.status());
  });
  await context.setOffline(false);

  await expect.poll(queued).toEqual([]);
  expect(answered).toEqual([201, 201]);
  for (const tab of [first, second]) {
    await expect(button(tab, 'Checked in')).toBeVisible();
    await expect(tab.getByRole('img', {name: /^2 of 3/})).toBeVisible();
  }
});
