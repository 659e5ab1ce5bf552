// Sends every write twice, as a phone does that lost the reply.
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {routeTable} from '../../src/platform/http/routeTable';
import {everythingStored} from '../database';
import {arranged, scenarios} from './scenarios/all';
import {FEE, MIX, openStudio} from './studio';

const writes = routeTable.filter(({method}) => method !== 'GET');

const withoutCounters = text =>
  text.replace(/"(revision|lastUsedAt|mailDue)":\d+/g, '');

/** Without what counts tries or is on its way out. */
async function stored({world}, except = []) {
  const tables = await everythingStored(world.services.read);
  for (const table of ['throttles', 'mails', ...except]) delete tables[table];
  return Object.values(tables).flat().map(withoutCounters).sort();
}

const outcome = ({status, body}) =>
  status < 400 ? status : `${status} ${body.code}`;
const answer = ({body}) => withoutCounters(JSON.stringify(body));

test('every write route has a scenario', () => {
  expect(new Set(scenarios.map(({entry}) => entry?.route))).toEqual(
    new Set(writes.map(({route}) => route)),
  );
});

test('only signing in goes without protection, and whatever creates takes an id', async () => {
  const {world} = await openStudio();
  const {paths} = await world.anyone.get('/openapi.json');
  for (const {path, repeat, status, route} of writes) {
    if (repeat === 'never') expect(path).toMatch(/^\/auth\//);
    else if (status === 201 || repeat === 'once') {
      const {requestBody, parameters} = paths[path.replace(':id', '{id}')].post;
      const inBody =
        requestBody.content['application/json']?.schema.properties.id;
      const inQuery = parameters.find(
        each => each.in === 'query' && each.name === 'id',
      );
      expect(inBody ?? inQuery, route).toBeDefined();
    }
  }
});

describe('a repeat does nothing twice', () => {
  test.for(scenarios.map(each => [each.name, each]))(
    '%s',
    async ([, scenario]) => {
      const studio = await openStudio();
      const {successStatus, repeat} = scenario.entry;
      const repeatStatus = successStatus === 201 ? 200 : successStatus;
      const {as, send, again, adds, answersAnew} = await arranged(
        scenario,
        studio,
      );

      const twins = await Promise.all(
        repeat === 'once' ? [send(), send()] : [send()],
      );
      expect(twins.map(outcome).sort().reverse()).toEqual(
        [successStatus, repeatStatus].slice(0, twins.length),
      );
      const afterFirst = await stored(studio, adds);

      const second = await send();
      expect(outcome(second)).toBe(again ?? repeatStatus);
      if (!again && !adds && !answersAnew)
        for (const first of twins) expect(answer(second)).toBe(answer(first));

      if (repeat === 'once')
        for (const other of Object.values(studio.people).filter(
          each => each !== as,
        )) {
          const {status, body} = await send(other);
          expect([400, 403, 404]).toContain(status);
          if (status === 400)
            expect(body.problems).toEqual({id: {code: 'idTaken'}});
        }
      expect(await stored(studio, adds)).toEqual(afterFirst);
    },
  );
});

test("another row's id, or one used for something else, is refused and changes nothing", async () => {
  const studio = await openStudio();
  const {world, owner, tribe, mix, ana, ben} = studio;
  const other = await world.createTribe();
  const id = randomUUID();
  await owner.post(`/memberships/${ana.membershipId}/fees`, {...FEE, id});
  const before = await stored(studio);

  for (const reply of [
    await other.owner.send('POST', `/tribes/${other.id}/mixes`, {
      title: 'Mine',
      tracks: [],
      id: mix.id,
    }),
    await owner.send('POST', `/memberships/${ben.membershipId}/fees`, {
      ...FEE,
      id,
    }),
    await owner.send('POST', `/tribes/${tribe.id}/mixes`, {...MIX, id}),
  ])
    expect(reply.body).toEqual({
      code: 'invalid_input',
      message: 'id: Belongs to something else',
      fields: {id: 'Belongs to something else'},
      problems: {id: {code: 'idTaken'}},
    });
  expect(await stored(studio)).toEqual(before);
});

test('a refusal leaves the id free; a repeat says whether it differed, and revives nothing', async () => {
  const {owner, tribe} = await openStudio();
  const id = randomUUID();
  const path = `/tribes/${tribe.id}/classes`;
  const save = details =>
    owner.send('POST', path, {
      id,
      discipline: 'Yoga',
      durationMin: 60,
      capacity: 5,
      localStart: '2027-03-11T10:00',
      ...details,
    });
  expect((await save({localStart: '2020-01-01T10:00'})).status).toBe(400);
  expect(await save()).toMatchObject({status: 201, body: {id}});
  expect((await save()).headers.get('x-repeat')).toBe('same');
  const changed = await save({capacity: 9});
  expect(changed.headers.get('x-repeat')).toBe('changed');
  expect(changed).toMatchObject({status: 200, body: {id, capacity: 5}});

  const mix = {...MIX, id: randomUUID()};
  await owner.post(`/tribes/${tribe.id}/mixes`, mix);
  await owner.delete(`/mixes/${mix.id}`);
  expect(await owner.outcome('POST', `/tribes/${tribe.id}/mixes`, mix)).toBe(
    '404 not_found',
  );
});

test('knowing the password does not pass for a repeat of setting it', async () => {
  const {ana} = await openStudio();
  const guess = {password: ana.password, currentPassword: 'a guess'};
  expect(await ana.outcome('PUT', '/me/password', guess)).toBe(
    '403 wrong_password',
  );
});
