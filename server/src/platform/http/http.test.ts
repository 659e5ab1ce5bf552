import {expect, onTestFinished} from 'vitest';
import {breachIn} from '../../../test/openApi';
import {PASSWORD} from '../../../test/world';
import {test, worldWith} from '../../../test/worldTest';
import {startServer} from '../../server';
import {readSettings} from '../settings';
import {createHttp} from './createHttp';
import {routeTable} from './routeTable';

test('bad input gets 400 and names its field', async ({world}) => {
  const {id, owner, addClass} = await world.createTribe();
  const session = `/classes/${(await addClass()).id}`;
  const person = {
    email: 'ana@example.com',
    password: 'long enough',
    name: 'Ana',
  };
  const lesson = {
    discipline: 'Yoga',
    localStart: '2027-03-23T18:00',
    durationMin: 60,
    capacity: 5,
  };
  const tribe = {name: 'Yoga', disciplines: ['Yoga'], timezone: 'UTC'};
  const forms = [
    [
      '/auth/sign-up',
      person,
      {
        email: ['ana', 'ana@example.com\r\nBcc: b@example.com', null],
        password: ['seven77', 'x'.repeat(257)],
        name: ['  ', 'a\0b', '\ud800', 'x'.repeat(81), 7],
        birthday: ['2001-02-29', '2030-01-01', '1.2.1990'],
        weeklyGoal: [0, 8, 2.5],
      },
    ],
    [
      '/tribes',
      tribe,
      {
        timezone: ['Mars/Base', 'constructor', '__proto__'],
        disciplines: [[], 'Yoga'],
      },
    ],
    [
      `/tribes/${id}/classes`,
      lesson,
      {
        localStart: [
          '2027-02-30T18:00',
          '2027-03-23T24:00',
          '2027-03-23T18:00Z',
          '2030-01-01T18:00',
        ],
        capacity: [0, 1e10, undefined],
        durationMin: [-5],
      },
    ],
    [
      `/tribes/${id}/cancel-dates`,
      {from: '2027-04-02'},
      {to: ['2027-04-01', '2999-01-01']},
    ],
    [
      `${session}/check-ins`,
      {},
      {id: ['7'], at: ['noon', 0, '2027-02-30T12:00:00Z']},
    ],
  ];

  for (const [path, form, mistakes] of forms)
    for (const [field, values] of Object.entries(mistakes))
      for (const value of values)
        expect(
          await owner.send('POST', path, {...form, [field]: value}),
          `${field}: ${value}`,
        ).toMatchObject({
          status: 400,
          body: {code: 'invalid_input', fields: {[field]: expect.any(String)}},
        });
  for (const query of ['cursor=x', 'limit=0', 'limit=many', 'from=today']) {
    const {body} = await owner.send('GET', `/me/classes?${query}`);
    expect(Object.keys(body.fields)).toEqual([query.split('=')[0]]);
  }
  for (const path of ['/classes/%00', "/classes/'", '/nothing'])
    expect(await owner.outcome('GET', path)).toBe('404 not_found');
  expect(await owner.outcome('PATCH', '/me', {name: 'x'.repeat(300_000)})).toBe(
    '413 too_large',
  );
});

test('an empty body may have any type, and any other must be JSON', async ({
  world,
}) => {
  const {token} = await world.signUp();
  const post = async (type, body) => {
    const headers = {authorization: `Bearer ${token}`, 'content-type': type};
    return (
      await fetch(`${world.url}/api/v1/me/notices/read`, {
        method: 'POST',
        headers,
        body,
      })
    ).status;
  };

  expect(await post('application/json', '')).toBe(204);
  expect(await post('application/x-www-form-urlencoded', '')).toBe(204);
  expect(await post('application/x-www-form-urlencoded', 'a=1')).toBe(415);
});

test('an address that does not say who may call it stops the start', async () => {
  const http = await createHttp(readSettings({}));
  onTestFinished(() => http.close());

  expect(() => http.get('/open', () => 'secret')).toThrow(
    'GET /open does not declare who may call it',
  );
});

test('a bad setting or a busy port is explained', async ({world}) => {
  const start = env => startServer({env, inMemory: true});

  await expect(start({PUBLIC_URL: 'studio.example'})).rejects.toThrow(
    'PUBLIC_URL must be an address',
  );
  await expect(start({PORT: new URL(world.url).port})).rejects.toThrow(
    'set PORT to another number',
  );
});

test('OpenAPI describes every route', async ({world}) => {
  const {paths} = await world.anyone.get('/openapi.json');

  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(routeTable.map(({route}) => route).sort());
  const {requestBody, responses, security} = paths['/tribes/{id}/classes'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual([
    'discipline',
    'localStart',
    'durationMin',
    'capacity',
  ]);
  expect(
    responses[201].content['application/json'].schema.properties,
  ).toHaveProperty('placesLeft');
  expect(security).toEqual([{bearer: []}]);
});

test('OpenAPI names each operation once, and a reply that differs from it is caught', async ({
  world,
}) => {
  const {paths} = await world.anyone.get('/openapi.json');
  const ids = Object.values(paths)
    .flatMap(Object.values)
    .map(({operationId}) => operationId);
  expect(new Set(ids).size).toBe(routeTable.length);
  expect(paths['/classes/{id}/check-ins'].post.operationId).toBe(
    'postClassesByIdCheckIns',
  );

  const reply = {
    method: 'GET',
    url: '/me/data',
    status: 200,
    type: 'application/json',
    text: '{}',
  };
  expect(breachIn(reply)).toContain("must have required property 'exportedAt'");
  expect(breachIn({...reply, status: 201})).toContain('no such status');
  expect(breachIn({...reply, type: 'text/csv'})).toContain(
    'not application/json',
  );
});

test.for([
  [undefined, 200],
  ['0', 429],
])(
  "with TRUST_PROXY %s, a stranger's guesses through a local proxy leave the owner with %s",
  async ([TRUST_PROXY, status]) => {
    const world = await worldWith({env: {TRUST_PROXY}});
    const {email} = await world.signUp();
    const signIn = async (forwardedFor, password) =>
      (
        await fetch(`${world.url}/api/v1/auth/sign-in`, {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            'x-forwarded-for': forwardedFor,
          },
          body: JSON.stringify({email, password}),
        })
      ).status;
    // The proxy adds the true address after whatever the stranger claims.
    for (let n = 0; n < 10; n++)
      await signIn(`198.51.100.${n}, 203.0.113.9`, 'a wrong guess');
    expect(await signIn('203.0.113.9', PASSWORD)).toBe(429);
    expect(await signIn('192.0.2.1', PASSWORD)).toBe(status);
  },
);
