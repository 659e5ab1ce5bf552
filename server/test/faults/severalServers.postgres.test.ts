import {expect, test} from 'vitest';
import {many, tally} from '../people';
import {postPicture} from '../photos';
import {health, serve} from './command';
import {ownPostgres} from './ownPostgres';
import {at, rush, storedStudio} from './studio';

const heard = (live, type) => async () =>
  (await live.settled()).filter(message => message.type === type).length;

test('outlive a crash and a restart of PostgreSQL, and tell their apps to read again', async () => {
  const postgres = await ownPostgres();
  const studio = await storedStudio({students: 40, databaseUrl: postgres.url});
  const servers = await many(2, () => serve(studio.env));
  const load = rush(studio);
  const {tribe} = studio;
  const live = await at(servers[1], tribe.owner).listen(tribe.id);

  for (const mode of ['immediate', 'fast']) {
    live.messages.length = 0;
    const outcomes = await load.round(servers, 1, () =>
      postgres.control('stop', mode),
    );
    for (const server of servers) {
      outcomes.push(await at(server, tribe.owner).outcome('GET', '/me'));
      expect(await health(server)).toBe(503);
    }
    expect(new Set(outcomes)).toEqual(new Set(['201', '503 unavailable']));

    await postgres.control('start');
    await expect.poll(heard(live, 'access.changed')).toBeGreaterThan(0);
    for (const server of servers)
      await expect.poll(() => health(server)).toBe(200);
  }

  live.messages.length = 0;
  expect(await tally(await load.round([servers[0]]))).toEqual({201: 80});
  await expect
    .poll(live.settled)
    .toContainEqual(expect.objectContaining({checkedInCount: 40}));
  await load.expectNothingLost(servers[1]);
});

test('one goes on when the other is killed in the middle of its writes', async () => {
  const studio = await storedStudio({students: 24});
  const [survivor, victim] = await many(2, () => serve(studio.env));
  const load = rush(studio);

  const outcomes = await load.round([survivor, victim], 4, victim.kill);

  expect(new Set(outcomes)).toEqual(new Set(['201', 'no answer']));
  expect(await tally(await load.round([survivor]))).toEqual({201: 48});
  await load.expectNothingLost(survivor);
});

test('share throttles, photos and changes of permission', async () => {
  const {
    env,
    tribe,
    students: [ana],
  } = await storedStudio();
  const servers = await many(2, () => serve(env));
  const [here, there] = servers.map(server => at(server, tribe.owner));

  const session = await here.post(`/tribes/${tribe.id}/classes`, {
    discipline: 'Yoga',
    localStart: new Date().toISOString().slice(0, 16),
    durationMin: 60,
    capacity: 5,
  });
  await at(servers[1], ana).post(`/classes/${session.id}/check-ins`);
  const photo = await postPicture(here, session);
  expect(await at(servers[1], ana).outcome('GET', `/photos/${photo.id}`)).toBe(
    '200',
  );

  const live = await at(servers[1], ana).listen(tribe.id);
  await here.delete(`/memberships/${ana.membershipId}`);
  await expect.poll(heard(live, 'access.changed')).toBeGreaterThan(0);
  live.messages.length = 0;
  await there.post(`/classes/${session.id}/check-ins`);
  expect(await heard(live, 'checkin.added')()).toBe(0);

  const guess = caller =>
    caller.outcome('POST', '/auth/sign-in', {
      email: ana.email,
      password: 'a wrong guess',
    });
  await expect.poll(() => guess(here), {interval: 1}).toMatch(/^429/);
  expect(await guess(there)).toMatch(/^429/);
});
