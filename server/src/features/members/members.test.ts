import {HOUR} from '@group-fitness/domain/time';
import {expect} from 'vitest';
import {allPages} from '../../../test/people';
import {test} from '../../../test/worldTest';

test("a member's record holds this tribe's classes only, latest first", async ({
  world,
}) => {
  const [here, elsewhere] = [
    await world.createTribe(),
    await world.createTribe(),
  ];
  const ana = await here.addStudent();
  await elsewhere.addStudent(ana);
  for (const [tribe, discipline] of [
    [here, 'Yoga'],
    [elsewhere, 'Boxing'],
    [here, 'Salsa'],
  ]) {
    const {id} = await tribe.addClass({inMinutes: 0, discipline});
    await ana.post(`/classes/${id}/check-ins`);
    world.advance(HOUR);
  }

  const record = `/memberships/${ana.membershipId}`;
  expect((await here.owner.get(record)).classesAttended).toBe(2);
  expect(
    await allPages(here.owner, `${record}/attendance?limit=1`),
  ).toMatchObject([
    [{discipline: 'Salsa', walkIn: true}],
    [{discipline: 'Yoga'}],
  ]);
});

test('approving those who were shown leaves a later applicant waiting', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const shown = [await tribe.addApplicant(), await tribe.addApplicant()];
  const later = await tribe.addApplicant();
  expect(
    await tribe.owner.post(`/tribes/${tribe.id}/approve-all`, {
      membershipIds: shown.map(each => each.membershipId),
    }),
  ).toEqual({approved: 2, stillPending: 0});
  expect((await later.get('/me')).tribes).toEqual([]);
});

test('names are sorted and found by their plain letters, in any order', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  for (const name of ['Zoe', 'Łucja', 'Ærin', 'José Peña', 'Aoife O’Neil'])
    await tribe.addStudent(name);
  const names = async search =>
    (
      await tribe.owner.get(`/tribes/${tribe.id}/members?search=${search}`)
    ).items.map(({name}) => name);
  expect(await names('')).toEqual([
    'Ærin',
    'Aoife O’Neil',
    'José Peña',
    'Łucja',
    'Olga Owner',
    'Zoe',
  ]);
  expect(await names('pena jose')).toEqual(['José Peña']);
  expect(await names("o'neil")).toEqual(['Aoife O’Neil']);
  expect(await tribe.owner.outcome('PATCH', '/me', {name: '\u3164'})).toBe(
    '400 invalid_input',
  );
});
