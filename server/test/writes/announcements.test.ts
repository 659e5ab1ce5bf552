// When this fails, name the topic where the change is made, or add the read to a topic in domain/src/topics.ts.
import {DAY} from '@group-fitness/domain/time';
import {readsOf} from '@group-fitness/domain/topics';
import {WRITES} from '@group-fitness/domain/writes';
import {describe, expect, test} from 'vitest';
import {takeDownMessage} from '../../src/features/moderation/reportedMessages';
import {deletePhoto} from '../../src/features/photos/moderation';
import {arranged, scenarios} from './scenarios/all';
import {openStudio} from './studio';
import {unannounced, watch} from './watch';

/** These show in no read. Any other scenario that changes none would prove nothing. */
const UNSEEN =
  /^POST \/auth\/(sign-up|sign-in|magic-link$)|email-(confirmation|change)$|password|preview|deliver|reported-messages/;

describe('a write announces every answer that it changes', () => {
  test.for(scenarios.map(each => [each.name, each]))(
    '%s',
    async ([name, scenario]) => {
      const studio = await openStudio();
      const {as, send, again} = await arranged(scenario, studio);
      const watchers = await watch(studio, async () =>
        expect((await send()).status).toBeLessThan(300),
      );

      expect(unannounced(watchers)).toEqual([]);
      expect(watchers.some(({changed}) => changed.length > 0)).toBe(
        !UNSEEN.test(name),
      );

      const heard = JSON.stringify(watchers.map(({events}) => events));
      for (const {person} of watchers) expect(heard).not.toContain(person.id);

      // The caller's app does not wait for its socket.
      const topics = WRITES[scenario.entry.route];
      if (!as || topics === 'everything' || again === '401 unauthorized')
        return;
      const {changed} = watchers.find(({person}) => person === as);
      const missed = changed.filter(
        ({route}) => !readsOf(topics).includes(route),
      );
      expect([...new Set(missed.map(({route}) => route))], 'WRITES').toEqual(
        [],
      );
    },
  );
});

describe('so does a change that no route makes', () => {
  const changes = {
    'a photo is taken down': ({world, photo}) =>
      deletePhoto(world.services, photo.id),
    'a request is taken down': ({world, answered}) =>
      world.services.write(tx => takeDownMessage(tx, answered.id)),
    'an answer is taken down': ({world, answer}) =>
      world.services.write(tx => takeDownMessage(tx, answer.id)),
    'a grant ends': ({world, owner}) => world.grantPlan(owner, 'elite', 1),
    "the month's jobs run": ({world}) => world.runJobs(),
  };
  test.for(Object.entries(changes))('%s', async ([name, change]) => {
    const studio = await openStudio();
    if (name.includes('jobs')) studio.world.advance(23 * DAY);
    const watchers = await watch(studio, () => change(studio));
    expect(watchers.flatMap(({changed}) => changed)).not.toEqual([]);
    expect(unannounced(watchers)).toEqual([]);
  });
});

test('a change that is not announced is caught', async () => {
  const studio = await openStudio();
  const watchers = await watch(studio, () =>
    studio.world.services.write(({db}) =>
      db.updateTable('mixes').set({title: 'Quiet'}).execute(),
    ),
  );
  expect(unannounced(watchers)).toEqual(
    expect.arrayContaining(['cai: GET /me/feed', 'schedule: GET /mixes/:id']),
  );
});

test('students hear of a check-in only the counts, even one that wins a trophy', async () => {
  const studio = await openStudio();
  const {id} = await studio.tribe.addClass({inMinutes: 0});
  const watchers = await watch(studio, () =>
    studio.cai.post(`/classes/${id}/check-ins`),
  );
  expect(watchers.find(({name}) => name === 'ben').events).toEqual([
    {
      type: 'checkin.added',
      tribeId: studio.tribe.id,
      classId: id,
      revision: 1,
      placesLeft: 20,
      bookedCount: 0,
      waitingCount: 0,
      checkedInCount: 1,
    },
  ]);
});
