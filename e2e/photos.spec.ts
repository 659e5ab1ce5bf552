import {MINUTE} from '@group-fitness/domain/time';
import {
  attendedClass,
  drawPicture,
  postPicture,
  storedPhotos,
} from '../server/test/photos';
import {
  button,
  expect,
  press,
  shown,
  test,
  waitUntilInstalled,
  tap,
} from './support/test';

const tiles = page => page.getByRole('button', {name: /^Photo \d+ of \d+, /});
const drawn = page => page.locator('img[src^="blob:"]');

async function choose(page, ...buffers) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Library');
  await (
    await chooser
  ).setFiles(
    buffers.map(buffer => ({
      name: 'class.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** Everything that the page keeps: its storage, and the addresses in its caches. */
async function keptBy(page) {
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map(name => caches.open(name)),
    );
    return (await Promise.all(stores.map(store => store.keys())))
      .flat()
      .map(request => request.url);
  });
  return JSON.stringify([
    cached,
    await page.context().storageState({indexedDB: true}),
  ]);
}

test('a class photo is seen by an attendee, not by a non-attendee, and is gone after 24 hours', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const marta = await tribe.addStudent('Marta Ruiz');
  const luis = await tribe.addStudent('Luis Soto');
  const session = await tribe.addClass({inMinutes: 0});
  await marta.post(`/classes/${session.id}/check-ins`);

  const attendee = await phones.open(marta, '/profile');
  await tap(
    attendee.getByRole('switch', {name: 'I prefer not to be in photos'}),
  );
  await expect
    .poll(async () => (await marta.get('/me')).prefersNoPhotos)
    .toBe(true);
  await tap(attendee.getByRole('tab', {name: 'Tribe'}));
  const absent = await phones.open(luis, '/tribe');

  const owner = await phones.open(tribe.owner, `/admin/${tribe.id}/community`);
  await tap(owner.getByRole('button', {name: /^Post photo to Dance fitness/}));
  await expect(owner.getByText('Prefers not to be in photos')).toBeVisible();
  await choose(
    owner,
    await drawPicture(3000, 2000).jpeg().toBuffer(),
    Buffer.from('not a photo'),
  );
  await expect(owner.getByText('Ready to post')).toHaveCount(2);

  // The first reply is lost on its way back, so the app sends that photo again.
  await owner.route(
    /\/classes\/.*\/photos\?/,
    async route => {
      await postPicture(
        tribe.owner,
        session,
        new URL(route.request().url()).search,
      );
      await route.abort();
    },
    {times: 1},
  );
  await press(owner, 'Check in and post');
  await expect(
    owner.getByText('That file is not a JPEG, PNG, WebP or HEIC photo.'),
  ).toBeVisible();
  expect(await storedPhotos(world)).toEqual({rows: 1, files: 2});
  await expect(button(owner, 'Try again')).toHaveCount(0);
  await press(owner, 'Remove photo 1');
  await choose(owner, await drawPicture(3000, 2000).jpeg().toBuffer());
  await press(owner, 'Post photo');
  await expect(button(owner, 'Photo 2 of 2')).toBeVisible();

  await expect(tiles(attendee)).toHaveCount(2);
  await expect(drawn(attendee)).toHaveCount(2);
  await expect(attendee.getByText('Only the 2 who checked in')).toBeVisible();
  await expect(attendee.getByText('23 h left')).toBeVisible();
  await expect(absent.getByRole('tab', {name: 'Tribe'})).toBeVisible();
  await expect(tiles(absent)).toHaveCount(0);
  const [{photos}] = (await marta.get('/me/photos')).items;
  expect(photos[1]).toMatchObject({width: 1600, height: 1067});
  expect(await luis.outcome('GET', `/photos/${photos[0].id}`)).toBe(
    '404 not_found',
  );
  await luis.post(`/classes/${session.id}/check-ins`);
  await expect(drawn(absent)).toHaveCount(2);

  const [first, last] = photos.map(photo => Date.parse(photo.expiresAt));
  await phones.travelTo(first - MINUTE);
  await expect(attendee.getByText('1 min left')).toBeVisible();
  await waitUntilInstalled(attendee);
  await attendee.context().setOffline(true);
  await phones.travelTo(last);
  for (const page of [attendee, absent, owner])
    await expect(drawn(page)).toHaveCount(0);
  await attendee.reload();
  await expect(attendee.getByRole('tab', {name: 'Tribe'})).toBeVisible();
  await expect(drawn(attendee)).toHaveCount(0);
  const kept = await keptBy(attendee);
  expect(kept).toContain('Marta Ruiz');
  for (const trace of [
    ...photos.map(photo => photo.id),
    '/photos',
    'data:image',
  ])
    expect(kept).not.toContain(trace);

  await world.runJobs();
  expect(await storedPhotos(world)).toEqual({rows: 0, files: 0});
});

test('an attendee swipes, pinches and reports, and staff decide', async ({
  world,
  phones,
}) => {
  const {tribe, owner, student, session} = await attendedClass(world);
  await postPicture(owner, session);
  await postPicture(owner, session);
  const page = await phones.open(student, '/tribe', {hasTouch: true});
  const staff = await phones.open(
    await tribe.addStaff({community: true}),
    `/admin/${tribe.id}/community`,
  );
  const devTools = await page.context().newCDPSession(page);
  /** Each finger goes across the screen, as `[from, to]`. */
  async function drag(...fingers) {
    for (let step = 0; step <= 10; step++)
      await devTools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + ((to - from) * step) / 10,
          y: 420,
        })),
      });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  await tap(tiles(page).first());
  const viewer = page.getByRole('dialog', {name: 'Dance fitness'});
  await expect(drawn(viewer)).toHaveAttribute('alt', 'Photo 1 of 2');
  await drag([320, 60]);
  await expect(drawn(viewer)).toHaveAttribute('alt', 'Photo 2 of 2');
  await drag([160, 40], [230, 350]);
  await expect
    .poll(async () => (await drawn(viewer).boundingBox()).width)
    .toBeGreaterThan(600);

  const report = async () => {
    await press(page, 'Report');
    await press(page, 'Report and hide');
    await expect(tiles(page)).toHaveCount(1);
    await expect(staff.getByText('Reported by Marta Ruiz')).toBeVisible();
  };
  await report();
  await expect(
    staff.getByText('You did not check in to this class'),
  ).toBeVisible();
  await expect(drawn(staff)).toHaveCount(0);
  await expect(button(staff, /^Delete photo \d/).first()).toHaveAccessibleName(
    /^Delete photo 2 of/,
  );
  await press(staff, 'Show again');
  await expect(tiles(page)).toHaveCount(2);

  await tap(tiles(page).last());
  await report();
  await tap(staff.getByRole('button', {name: /^Delete photo 2 of/}));
  await press(staff, 'Delete photo');
  await expect(staff.getByText('Photo 1 of 1')).toBeVisible();
  await expect.poll(() => storedPhotos(world)).toEqual({rows: 1, files: 2});
});

test("blocking a photo's sender hides their photos, now and later, and no others", async ({
  world,
  phones,
}) => {
  const {tribe, owner, student, session} = await attendedClass(world);
  const coinstructor = await tribe.addStaff({community: true});
  const kept = await postPicture(owner, session);
  world.advance(MINUTE);
  await postPicture(coinstructor, session);
  const page = await phones.open(student, '/tribe');
  await press(page, /^Photo 2 of 2, /);
  await press(page, 'Block sender');
  await press(page, 'Block');
  await expect(shown(page, 'The sender is blocked')).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);

  await postPicture(coinstructor, session);
  expect((await student.get('/me/photos')).items).toMatchObject([
    {photos: [{id: kept.id}]},
  ]);
});
