// The server's cached totals against a naive walk through every week.
import {randomUUID} from 'node:crypto';
import {
  DAY,
  formatDate,
  HOUR,
  localDateTime,
  toIso,
} from '@group-fitness/domain/time';
import fc from 'fast-check';
import {expect} from 'vitest';
import {test} from '../../../test/worldTest';

const ZONES = [
  'Europe/Madrid',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Australia/Lord_Howe',
];
// Before a 53-week year's end, a 52-week year's end, and both clock changes.
const STARTS = ['2026-12-01', '2027-12-10', '2027-03-01', '2026-10-01'];

const goal = fc.integer({min: 1, max: 3});
const daysBack = fc.integer({min: 0, max: 7});
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      log: daysBack,
      hoursQueued: fc.constantFrom(0, 0, 0, 30, 700),
    }),
  },
  {
    weight: 7,
    arbitrary: fc.record({
      attend: fc.nat(1),
      hoursAgo: fc.constantFrom(0, 0, 20, 150),
    }),
  },
  {weight: 6, arbitrary: fc.record({wait: fc.integer({min: 1, max: 200})})},
  {weight: 1, arbitrary: fc.record({wait: fc.constantFrom(1500, 1800)})},
  {weight: 3, arbitrary: fc.record({remove: fc.nat()})},
  {weight: 2, arbitrary: fc.record({move: fc.nat(), daysBack})},
  {weight: 1, arbitrary: fc.record({goal})},
);

function mondayOf(date) {
  let day = Date.parse(date);
  while (new Date(day).getUTCDay() !== 1) day -= DAY;
  return day;
}

const dateIn = (timeZone, at, back = 0) =>
  toIso(
    Date.parse(new Intl.DateTimeFormat('sv', {timeZone}).format(at)) -
      back * DAY,
  ).slice(0, 10);

/** A tribe further east can put a class in next week already, so the walk goes that far. */
function naive({entries, goals}, today) {
  const thisMonday = mondayOf(today);
  const mondays = entries.map(({date}) => mondayOf(date));
  let [run, current, best, week] = [0, 0, 0, {}];
  for (
    let monday = Math.min(thisMonday, ...mondays);
    monday <= thisMonday + 7 * DAY;
    monday += 7 * DAY
  ) {
    const count = mondays.filter(each => each === monday).length;
    const {goal} = goals.findLast(({chosenIn}) => chosenIn < monday);
    run = count >= goal ? run + 1 : 0;
    best = Math.max(best, run);
    if (monday >= thisMonday - 7 * DAY) current = Math.max(current, run);
    if (monday === thisMonday)
      week = {id: formatDate(toIso(monday), 'GGGG-[W]WW'), count, goal};
  }
  const classes = entries.filter(
    ({tap, date}) => tap && date.slice(0, 7) === today.slice(0, 7),
  ).length;
  return {streak: {current, best}, week, month: {classes}};
}

/** A student of two tribes, and a plain record of all that they do through the API. */
async function begin(world, zones, firstGoal) {
  const owner = await world.signUp();
  let student = await world.signUp('Ana', {weeklyGoal: firstGoal});
  const tribes = [];
  for (const timezone of zones) {
    tribes.push(await world.createTribe({plan: 'pro', timezone, owner}));
    student = await tribes.at(-1).addStudent(student);
  }
  world.advance(7 * DAY);
  const entries = [];
  const goals = [{chosenIn: 0, goal: firstGoal}];
  const today = (back = 0) => dateIn(zones[0], world.now(), back);
  const workout = ({id, date}) => ({
    id,
    date,
    discipline: 'Running',
    durationMin: 30,
  });

  const actions = {
    async wait({wait}) {
      world.advance(wait * HOUR);
      // Keeps the owner's sign-in alive.
      await owner.get('/me');
    },
    async goal({goal}) {
      await student.patch('/me', {weeklyGoal: goal});
      goals.push({chosenIn: mondayOf(today()), goal});
    },
    async log({log, hoursQueued}) {
      const loggedAt = world.now() - hoursQueued * HOUR;
      const entry = {id: randomUUID(), date: dateIn(zones[0], loggedAt, log)};
      await student.post('/workouts', {
        ...workout(entry),
        loggedAt: toIso(loggedAt),
      });
      entries.push(entry);
    },
    async attend({attend, hoursAgo}) {
      const zone = zones[attend];
      const {id, startsAt} = await tribes[attend].addClass({
        localStart: localDateTime(world.now() - hoursAgo * HOUR, zone),
      });
      const tap = await student.post(`/classes/${id}/check-ins`, {
        at: startsAt,
      });
      entries.push({id, tap, date: dateIn(zone, Date.parse(startsAt))});
    },
    async move({move, daysBack}) {
      const workouts = entries.filter(({tap}) => !tap);
      const entry = workouts[move % workouts.length];
      if (!entry) return;
      entry.date = today(daysBack);
      await student.put(`/workouts/${entry.id}`, workout(entry));
    },
    async remove({remove}) {
      if (entries.length === 0) return;
      const [{id, tap}] = entries.splice(remove % entries.length, 1);
      if (!tap) await student.delete(`/workouts/${id}`);
      else if (world.now() - Date.parse(tap.at) < 7 * DAY)
        await student.post(`/classes/${id}/check-ins/undo`, tap);
      else
        await owner.post(`/classes/${id}/attendance-changes`, {
          userId: student.id,
          action: 'remove',
          reason: 'Not here',
        });
    },
  };
  return {
    student,
    entries,
    take: next => actions[Object.keys(next)[0]](next),
    expected: () => naive({entries, goals}, today()),
  };
}

test(
  'the streak, the month and the trophies agree with a week-by-week model',
  {timeout: 180_000},
  async ({world}) => {
    const everWon = new Set();
    const zone = fc.constantFrom(...ZONES);
    const story = fc.asyncProperty(
      fc.tuple(zone, zone),
      fc.constantFrom(...STARTS),
      goal,
      fc.array(step, {minLength: 40, maxLength: 60}),
      async (zones, start, firstGoal, steps) => {
        world.setTime(`${start}T12:00`);
        const {student, entries, take, expected} = await begin(
          world,
          zones,
          firstGoal,
        );
        const won = new Set();
        for (const next of steps) {
          await take(next);
          const figures = expected();
          const classes = entries.filter(({tap}) => tap).length;
          if (classes >= 1) won.add('first_class');
          if (classes >= 10) won.add('classes_10');
          if (figures.streak.best >= 4) won.add('streak_4');
          const progress = await student.get('/me/progress');
          expect(progress).toMatchObject(figures);
          expect(new Set(progress.trophies.map(({code}) => code))).toEqual(won);
        }
        for (const code of won) everWon.add(code);
      },
    );
    await fc.assert(story, {seed: 3, numRuns: 15, endOnFailure: true});
    expect(everWon.size).toBe(3);
  },
);
