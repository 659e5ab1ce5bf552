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
