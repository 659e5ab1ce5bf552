// The server lays weeks out as they are needed. The reference holds them all from the start, and works each status out anew.

import {addDays} from '@group-fitness/domain/dates';
import {localDateTime} from '@group-fitness/domain/time';
import fc from 'fast-check';
import {expect} from 'vitest';
import {ZONE} from '../../../test/world';
import {test} from '../../../test/worldTest';

const FIRST = '2027-03-16';
const WEEKS = 16;
/** Only these are laid out at first, so only these can be chosen. */
const CHOSEN = 7;

function reference() {
  const weeks = Array.from({length: WEEKS}, () => ({
    day: 0,
    time: '18:00',
    room: 'Hall',
    byHand: false,
    exempt: false,
  }));
  const closures = [];
  const dateOf = n => addDays(FIRST, 7 * n + weeks[n].day);
  const isClosed = n =>
    closures.some(({from, to}) => from <= dateOf(n) && dateOf(n) <= to);
  const reached = (n, scope) =>
    weeks.slice(n, scope === 'this' ? n + 1 : WEEKS);
  return {
    weeks,
    closures,
    dateOf,
    edit({n, scope, fields}) {
      for (const week of reached(n, scope)) {
        if ('day' in fields && fields.day !== week.day) week.exempt = false;
        Object.assign(week, fields);
      }
    },
    cancel({n, scope}) {
      for (const week of reached(n, scope))
        Object.assign(week, {byHand: week.byHand || scope, exempt: false});
    },
    restore({n, scope}) {
      if (weeks[n].byHand || isClosed(n))
        Object.assign(weeks[n], {byHand: false, exempt: isClosed(n)});
      for (const week of reached(n, scope))
        if (week.byHand === 'following') week.byHand = false;
    },
    close(range) {
      if (
        !closures.some(({from, to}) => from === range.from && to === range.to)
      )
        closures.push(range);
      weeks.forEach((week, n) => {
        if (range.from <= dateOf(n) && dateOf(n) <= range.to)
          week.exempt = false;
      });
    },
    reopen({from, to}) {
      closures.splice(
        closures.findIndex(each => each.from === from && each.to === to),
        1,
      );
      weeks.forEach((week, n) => {
        week.exempt &&= isClosed(n);
      });
    },
    classes: () =>
      weeks.map(
        ({time, room, byHand, exempt}, n) =>
          `${dateOf(n)}T${time} ${room} ${byHand || (isClosed(n) && !exempt) ? 'cancelled' : 'scheduled'}`,
      ),
  };
}

const n = fc.nat(CHOSEN - 1);
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('edit'),
      n,
      scope: fc.constantFrom('this', 'following'),
      fields: fc
        .record(
          {
            day: fc.integer({min: -1, max: 5}),
            time: fc.constantFrom('07:30', '18:00', '21:15'),
            room: fc.constantFrom('Hall', 'Roof'),
          },
          {requiredKeys: []},
        )
        .filter(fields => Object.keys(fields).length > 0),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom('cancel', 'restore'),
      n,
      scope: fc.constantFrom('this', 'this', 'following'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('close'),
      start: fc.nat(90),
      days: fc.nat(16),
    }),
  },
  {weight: 1, arbitrary: fc.record({kind: fc.constant('reopen'), n})},
);

test('edits, cancellations and closures in any order agree with a week-by-week reference', async ({
  world,
}) => {
  const {owner} = await world.createTribe({plan: 'pro'});
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 4, maxLength: 12}),
      async steps => {
        const tribe = await world.createTribe({owner});
        const path = `/tribes/${tribe.id}`;
        await tribe.addClass({
          localStart: `${FIRST}T18:00`,
          room: 'Hall',
          repeatWeekly: true,
          lastDate: addDays(FIRST, 7 * (WEEKS - 1)),
        });
        const ids = (await owner.get(`${path}/classes`)).items.map(
          ({id}) => id,
        );
        const model = reference();

        for (const each of steps) {
          const {kind, n, scope, fields} = each;
          if (kind === 'edit') {
            const isOff = model.weeks[n].byHand;
            const localDate =
              'day' in fields ? addDays(FIRST, 7 * n + fields.day) : undefined;
            expect(
              await owner.outcome('PATCH', `/classes/${ids[n]}`, {
                scope,
                localDate,
                localTime: fields.time,
                room: fields.room,
              }),
            ).toBe(isOff ? '422 class_cancelled' : '200');
            if (!isOff) model.edit(each);
          } else if (kind === 'close') {
            const range = {
              from: addDays(FIRST, each.start),
              to: addDays(FIRST, each.start + each.days),
            };
            await owner.post(`${path}/cancel-dates`, range);
            model.close(range);
          } else if (kind === 'reopen') {
            const {items} = await owner.get(`${path}/closures`);
            if (items.length === 0) continue;
            await owner.delete(`/closures/${items[n % items.length].id}`);
            model.reopen(items[n % items.length]);
          } else {
            await owner.post(`/classes/${ids[n]}/${kind}`, {scope});
            model[kind](each);
          }
        }

        const {items} = await owner.get(`${path}/classes?to=2028-01-01T00:00Z`);
        const found = items.map(
          ({startsAt, room, status}) =>
            `${localDateTime(Date.parse(startsAt), ZONE)} ${room} ${status}`,
        );
        // An ended series lays no more weeks out.
        expect(model.classes().slice(found.length).join()).not.toContain(
          'scheduled',
        );
        expect(found).toEqual(
          model.classes().slice(0, Math.max(CHOSEN, found.length)),
        );
        await owner.delete(path);
      },
    ),
    {seed: 16, numRuns: 40},
  );
});
