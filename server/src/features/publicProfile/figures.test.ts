import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {test} from '../../../test/worldTest';

const workout = date => ({date, discipline: 'Running', durationMin: 30});

const addByHand = ({owner}, classId, person) =>
  owner.post(`/classes/${classId}/attendance-changes`, {
    userId: person.id,
    action: 'add',
    reason: 'Was here',
  });

/** With a goal of one, she has met three weeks. It is then Monday 5 April, after a week with nothing yet. */
async function afterThreeWeeks(world) {
  const tribe = await world.createTribe({plan: 'elite'});
  const ana = await tribe.addStudent(
    await world.signUp('Ana', {weeklyGoal: 1}),
  );
  await ana.put('/me/public-profile', {
    enabled: true,
    showStreak: true,
    showTrophies: true,
    showMonthly: true,
  });
  const log = date =>
    ana.post('/workouts', {id: randomUUID(), ...workout(date)});
  for (const date of ['2027-03-10', '2027-03-17', '2027-03-24']) {
    world.setTime(`${date}T12:00`);
    await log(date);
  }
  world.setTime('2027-04-05T09:00');
  return {tribe, ana, log, page: () => ana.get('/me/public-profile/preview')};
}

test('a finished week counts at once, however late it was logged or corrected', async ({
  world,
}) => {
  const {ana, log, page} = await afterThreeWeeks(world);
  const {id} = await log('2027-03-31');
  const truth = {streak: {current: 4, best: 4}, trophies: [{code: 'streak_4'}]};
  expect(await page()).toMatchObject(truth);
  await ana.put(`/workouts/${id}`, workout('2027-04-01'));
  expect(await page()).toMatchObject(truth);
});

test('nothing of the week under way shows, even a workout moved into it', async ({
  world,
}) => {
  const {tribe, ana, log, page} = await afterThreeWeeks(world);
  await log('2027-04-04');
  const {id} = await log('2027-04-03');
  await ana.post('/me/public-profile/refresh');
  const seen = await page();
  world.setTime('2027-04-06T12:00');
  await ana.put(`/workouts/${id}`, workout('2027-04-06'));
  await ana.post(
    `/classes/${(await tribe.addClass({inMinutes: 0})).id}/check-ins`,
  );
  expect((await ana.get('/me/progress')).streak.current).toBe(5);
  expect(await page()).toEqual(seen);
});

test.for(['tap', 'roll call'])(
  "a %s after midnight at Sunday's class shows at 08:00, not as it is made",
  async (by, {world}) => {
    const {tribe, ana, page} = await afterThreeWeeks(world);
    world.setTime('2027-04-05T00:15');
    const {id} = await tribe.addClass({inMinutes: -60});
    const seen = await page();
    await (by === 'tap'
      ? ana.post(`/classes/${id}/check-ins`)
      : addByHand(tribe, id, ana));
    expect(await page()).toEqual(seen);
    world.setTime('2027-04-05T08:00');
    expect((await page()).streak.current).toBe(4);
  },
);

test("a correction to last week's roll shows at once, with the trophy that it earns", async ({
  world,
}) => {
  const {tribe, ana, page} = await afterThreeWeeks(world);
  for (const [discipline, day] of [
    ['Yoga', 30],
    ['Salsa', 31],
  ])
    await addByHand(
      tribe,
      (await tribe.addClass({discipline, localStart: `2027-03-${day}T18:00`}))
        .id,
      ana,
    );
  expect((await page()).trophies.map(({code}) => code)).toEqual([
    'first_class',
    'streak_4',
    'disciplines_3',
  ]);
});
