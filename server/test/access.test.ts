// Calls every route of the table as every kind of caller. See access/callers.ts.
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {FOREVER} from '@group-fitness/domain/plans';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {routeTable} from '../src/platform/http/routeTable';
import {ANYONE, FLAGS, MEMBERS} from './access/callers';
import {startWorld} from './world';

const expectations = Object.assign(
  {},
  ...Object.values(
    import.meta.glob(['./access/*.ts', '!./access/callers.ts'], {
      eager: true,
      import: 'default',
    }),
  ),
);

const HANDLER_STARTED = 'tracing:fastify.request.handler:start';
const handled = new Set();
const noteHandled = ({request}) => handled.add(request.headers['x-call']);
let calls = 0;
let world;

beforeAll(async () => {
  subscribe(HANDLER_STARTED, noteHandled);
  world = await startWorld();
});
afterAll(async () => {
  unsubscribe(HANDLER_STARTED, noteHandled);
  await world.close();
});

async function openStudio(create) {
  const tribe = await world.createTribe({plan: 'elite'});
  const entering = {
    ...Object.fromEntries(
      FLAGS.map(flag => [flag, tribe.addStaff({[flag]: true})]),
    ),
    noFlags: tribe.addStaff({}),
    student: tribe.addStudent(),
    subject: tribe.addStudent(),
    left: tribe.addStudent(),
    pending: tribe.addApplicant(),
    // Has every right, in a tribe of their own.
    stranger: world.createTribe({plan: 'elite'}).then(other => other.owner),
  };
  const callers = {owner: tribe.owner, signedOut: world.anyone};
  for (const [kind, person] of Object.entries(entering))
    callers[kind] = await person;
  await callers.left.delete(`/memberships/${callers.left.membershipId}`);
  const session = await tribe.addClass({inMinutes: 0});
  return {
    callers,
    created: await create?.({world, tribe, student: callers.student, session}),
    ids: {
      tribes: tribe.id,
      classes: session.id,
      memberships: callers.subject.membershipId,
    },
  };
}

// The calls change nothing, so routes that name the same kind of row share a studio.
const studios = new Map();
function studioFor(create) {
  if (!studios.has(create)) studios.set(create, openStudio(create));
  return studios.get(create);
}

/** A write carries broken JSON, which is read only past the guard and stops it there. */
async function outcome(method, path, {token}) {
  const call = String(++calls);
  const response = await fetch(`${world.url}/api/v1${path}`, {
    method,
    headers: {
      'x-call': call,
      'content-type': 'application/json',
      ...(token && {authorization: `Bearer ${token}`}),
    },
    body: method === 'GET' ? undefined : '{',
  });
  const text = await response.text();
  const admitted =
    method === 'GET'
      ? handled.has(call) && response.status < 500
      : response.status === 400;
  return admitted ? 'admitted' : `${response.status} ${JSON.parse(text).code}`;
}

function expectedOutcome(kind, allowed, planSuffices) {
  if (!planSuffices && MEMBERS.includes(kind)) return '403 plan_required';
  if (allowed.includes(kind)) return 'admitted';
  if (kind === 'signedOut') return '401 unauthorized';
  return MEMBERS.includes(kind) ? '403 permission_denied' : '404 not_found';
}

/** No grant can make a plan one that was never held, and the studios are shared. */
const rewritePlan = ({id}, ends) =>
  world.services.write(({db}) =>
    db.updateTable('users').set(ends).where('id', '=', id).execute(),
  );

const LAPSED = 1;
const PLAN_STATES = {
  free: {pro: 0, elite: 0, writes: [], reads: []},
  pro: {pro: FOREVER, elite: 0, writes: ['pro'], reads: ['pro']},
  lapsed: {pro: 0, elite: LAPSED, writes: [], reads: ['pro', 'elite']},
  elite: {
    pro: 0,
    elite: FOREVER,
    writes: ['pro', 'elite'],
    reads: ['pro', 'elite'],
  },
};

test('every expectation names a route', () => {
  expect(routeTable.map(entry => entry.route)).toEqual(
    expect.arrayContaining(Object.keys(expectations)),
  );
});

describe('who may call', () => {
  test.for(routeTable.map(entry => entry.route))('%s', async route => {
    expect(expectations, 'state it in test/access/').toHaveProperty([route]);
    const {allowed, plan, create} = expectations[route];
    const {callers, created, ids} = await studioFor(create);
    const [method, pattern] = route.split(' ');
    const id = created ?? ids[pattern.split('/')[1]] ?? callers.subject.id;
    const path = pattern
      .replace(':id', id)
      .replace(/:\w+/g, callers.subject.id);

    for (const name of plan ? Object.keys(PLAN_STATES) : ['free']) {
      const {pro, elite, reads, writes} = PLAN_STATES[name];
      await rewritePlan(callers.owner, {proUntil: pro, eliteUntil: elite});
      const suffices =
        !plan || (method === 'GET' ? reads : writes).includes(plan);
      const outcomes = await Promise.all(
        ANYONE.map(
          async kind =>
            `${kind}: ${await outcome(method, path, callers[kind])}`,
        ),
      );
      expect(outcomes, `on ${name}`).toEqual(
        ANYONE.map(
          kind => `${kind}: ${expectedOutcome(kind, allowed, suffices)}`,
        ),
      );
    }
  });
});
