import {HOUR} from '@group-fitness/domain/time';
import {expect} from 'vitest';
import {test} from '../../../../test/worldTest';
import {runMornings} from './job';

const notices = async (person, kind) =>
  (await person.get('/me/notices')).items.filter(
    notice => notice.kind === kind,
  );
const celebrations = async person =>
  (await person.get('/me/feed')).items.map(post => post.celebration);
const runAt = (world, time) => {
  world.setTime(time);
  return world.runJobs();
};
/** Sign-ins expire when unused, and these tests span years. */
const rowsOf = (world, kind) =>
  world.services.read.db
    .selectFrom('notices')
    .select('userId')
    .where('kind', '=', kind)
    .execute();

test('born 2000-02-29: greeted once on 2027-02-28 and once on 2028-02-29', async ({
  world,
}) => {
  world.setTime('2027-02-20T12:00');
  const tribe = await world.createTribe();
  await tribe.addStudent(await world.signUp('Lea', {birthday: '2000-02-29'}));
  const greetedOn = [];

  for (const date of [
    '2027-02-27',
    '2027-02-28',
    '2027-03-01',
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]) {
    await runAt(world, `${date}T08:00`);
    await runAt(world, `${date}T09:00`);
    const fresh = await world.services.read.db
      .selectFrom('notices')
      .select('id')
      .where('kind', '=', 'birthday')
      .where('createdAt', '>', world.now() - 2 * HOUR)
      .execute();
    greetedOn.push(...fresh.map(() => date));
  }

  expect(greetedOn).toEqual(['2027-02-28', '2028-02-29']);
});

test('a morning happens once, at 08:00, across a clock change, a restart and racing servers', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent(
    await world.signUp('Ana', {birthday: '1990-03-28'}),
  );

  await runAt(world, '2027-03-28T07:59');
  expect(await notices(ana, 'birthday')).toEqual([]);
  world.setTime('2027-03-28T08:00');
  await Promise.all([runMornings(world.services), runMornings(world.services)]);
  await world.restart();
  await runAt(world, '2027-03-28T08:01');

  expect(await notices(ana, 'birthday')).toHaveLength(1);
  expect(await notices(tribe.owner, 'member_birthday')).toHaveLength(1);
  expect(await celebrations(tribe.owner)).toEqual([
    {kind: 'birthday', name: 'Ana', detail: '', facts: {}},
  ]);
});

test('missed mornings are caught up, except for those who switched celebrations off', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent(
    await world.signUp('Ana', {birthday: '1990-03-30'}),
  );
  const shy = await tribe.addStudent(
    await world.signUp('Shy', {birthday: '1990-03-30'}),
  );
  await shy.patch('/me', {celebrated: false});
  for (const discipline of ['Yoga', 'yoga', 'Dance fitness'])
    await ana.post(
      `/classes/${(await tribe.addClass({inMinutes: 0, discipline})).id}/check-ins`,
      {},
    );

  await runAt(world, '2027-03-29T08:00');
  await runAt(world, '2027-04-02T10:00');
  await world.runJobs();

  expect((await rowsOf(world, 'birthday')).map(row => row.userId)).toEqual([
    ana.id,
  ]);
  expect(await notices(ana, 'monthly_summary')).toMatchObject([
    {
      subject: '2027-03',
      params: {month: 'March', classes: '3', disciplines: '2'},
    },
  ]);
  expect(await notices(shy, 'monthly_summary')).toEqual([]);
});

test('a year on, the tribe and its first student have their anniversaries', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();

  await runAt(world, '2028-03-09T08:00');

  expect(await rowsOf(world, 'join_anniversary')).toEqual([{userId: ana.id}]);
  expect(await rowsOf(world, 'tribe_anniversary')).toHaveLength(2);
});
