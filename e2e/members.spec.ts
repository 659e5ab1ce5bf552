import {randomUUID} from 'node:crypto';
import {button, expect, press, test, tap} from './support/test';

/** Copies a real student's rows, since 2,000 sign-ups would take minutes. */
async function copyStudent(world, student, count) {
  await world.services.write(async ({db}) => {
    const row = (table, id) =>
      db
        .selectFrom(table)
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
    const user = await row('users', student.id);
    const membership = await row('memberships', student.membershipId);
    for (let number = 1; number <= count; number++) {
      const id = randomUUID();
      const name = `Member ${String(number).padStart(4, '0')}`;
      await db
        .insertInto('users')
        .values({
          ...user,
          id,
          name,
          searchName: name.toLowerCase(),
          email: `${id}@example.com`,
        })
        .execute();
      await db
        .insertInto('memberships')
        .values({...membership, id: randomUUID(), userId: id})
        .execute();
    }
  });
}

test('2,000 members load a page at a time, and only those in view are drawn', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  await copyStudent(world, await tribe.addStudent('Zoë Last'), 1998);
  const page = await phones.open(tribe.owner, '/');
  const pageSizes = new Map();
  page.on('response', async response => {
    if (!response.url().includes('/members?')) return;
    const body = await response.json().catch(() => null);
    if (body) pageSizes.set(response.url(), body.items.length);
  });
  await page.goto(`/admin/${tribe.id}/members`);
  const rows = page.getByText(/^Member \d{4}$/);

  await expect(page.getByText('2000 of 2000')).toBeVisible();
  await expect.poll(() => [...pageSizes.values()]).toEqual([100]);

  await page.mouse.move(195, 600);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 3000);
        return (await rows.allTextContents()).at(-1) >= 'Member 0450';
      },
      {intervals: [50], timeout: 150_000},
    )
    .toBe(true);
  expect(await rows.count()).toBeLessThan(200);
  await expect(page.getByText('Member 0100')).toHaveCount(0);
  expect(Math.max(...pageSizes.values())).toBe(100);
  expect(pageSizes.size).toBeLessThan(10);

  await page.getByRole('searchbox').fill(' ZOË ');
  await tap(page.getByRole('button', {name: /^Zoë Last/}));
  await expect(button(page, 'Remove from tribe')).toBeVisible();
});

test('the code is copied, shown as a link with its QR code, and replaced', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  const page = await phones.open(tribe.owner, `/admin/${tribe.id}/members`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const copied = () => page.evaluate(() => navigator.clipboard.readText());

  await press(page, `Copy code ${tribe.inviteCode}`);
  await expect.poll(copied).toBe(tribe.inviteCode);
  await press(page, 'Share');
  await expect.poll(copied).toContain('Join Salsa Norte');

  await press(page, 'New code');
  await press(page, 'Replace code');
  await expect(page.getByText(tribe.inviteCode)).toHaveCount(0);
  await press(page, 'QR code');
  await expect(page.getByRole('img', {name: /^QR code/})).toBeVisible();
  await press(page, 'Copy link');
  await expect.poll(copied).toMatch(/^http\S+\/join\/\w{6}$/);

  const ana = await phones.open(
    await world.signUp('Ana'),
    new URL(await copied()).pathname,
  );
  await press(ana, 'Join');
  await press(page, 'Close');
  await expect(button(page, 'Approve Ana')).toBeVisible();
});
