import fc from 'fast-check';
import {expect, vi} from 'vitest';
import {routeTable} from '../../src/platform/http/routeTable';
import {attendedClass, drawPicture, HEIC_PICTURE, photoForm} from '../photos';
import {test} from '../worldTest';
import {AWKWARD, inputMaker} from './inputs';

/** Set FUZZ_SEED to search further. */
const SEED = Number(process.env.FUZZ_SEED ?? 1) * 1_000_000;
const ODD_IDS = [
  '%00',
  '%ED%A0%80',
  '%',
  'constructor',
  'x'.repeat(99),
  'x'.repeat(500),
];
const TABLES = [
  'users',
  'tribes',
  'memberships',
  'classes',
  'checkIns',
  'workouts',
  'photos',
  'fees',
  'mixes',
  'polls',
  'messages',
  'staffInvites',
  'notices',
];

/** Rows are made before they are used, and the studio is taken apart last. */
const LAST = [
  'DELETE /memberships/:id',
  'POST /tribes/:id/transfer/accept',
  'DELETE /tribes/:id',
  'PUT /me/password',
  'DELETE /me',
  'POST /auth/sign-out',
];
function turnOf({route, method, path}) {
  if (LAST.includes(route)) return 10 + LAST.indexOf(route);
  if (/cancel|undo|reject/.test(path)) return 5;
  return ['POST', 'PUT', 'GET', 'PATCH', 'DELETE'].indexOf(method);
}

const queryText = query =>
  new URLSearchParams(
    Object.entries(query ?? {}).flatMap(([key, value]) =>
      [value]
        .flat()
        .filter(each => each !== undefined)
        .map(each => [
          key,
          typeof each === 'string' ? each : JSON.stringify(each),
        ]),
    ),
  );

test('no route fails or hangs on random, malformed or nearly valid input', async ({
  world,
}) => {
  const {tribe, owner, student, session} = await attendedClass(world);
  await world.grantPlan(student, 'pro');
  const [staff, applicant, later] = [
    await tribe.addStaff({}),
    await tribe.addApplicant(),
    await tribe.addClass({repeatWeekly: true}),
  ];
  const jpeg = await drawPicture().jpeg().toBuffer();
  // Rows that the fuzzing adds to these would crowd out the ones that work.
  const ids = {
    users: [student.id, staff.id, owner.id],
    tribes: [tribe.id],
    memberships: [student, staff, applicant].map(each => each.membershipId),
    classes: [session.id, later.id],
  };
  const growing = TABLES.filter(table => !ids[table]);
  function realId(name) {
    const stem = name.replace(/Ids?$/, '').replace(/-/g, '').toLowerCase();
    const rows =
      ids[
        TABLES.find(
          table => name !== 'id' && table.toLowerCase().startsWith(stem),
        )
      ];
    return rows?.length ? pick(rows) : undefined;
  }
  const {draw, pick, valid, nearlyValid} = inputMaker(SEED, realId);
  const logged = vi.spyOn(world.services.log, 'error');
  const failures = [];
  const neverSucceeded = [];

  async function send(
    {method},
    {
      caller,
      path,
      query,
      body,
      raw = JSON.stringify(body),
      type = 'application/json',
    },
  ) {
    const address = `/api/v1${path}?${queryText(query)}`;
    const response = await fetch(world.url + address, {
      method,
      headers: {
        authorization: `Bearer ${caller.token}`,
        ...(!(raw instanceof FormData) && {'content-type': type}),
      },
      body: method === 'GET' ? undefined : raw,
    });
    await response.arrayBuffer();
    if (response.status >= 500)
      failures.push(
        `${response.status} ${method} ${address} ${String(raw).slice(0, 400)}`,
      );
    return response.ok;
  }

  function validCall(entry) {
    return {
      caller: pick([owner, owner, student, staff]),
      path: entry.path.replace(
        /([\w-]+)\/:(\w+)/g,
        (_all, kind) =>
          `${kind}/${realId(kind.replace('reported-', '')) ?? pick(ids.users)}`,
      ),
      query: valid(entry.query),
      body: valid(entry.body),
      ...(entry.upload && {raw: photoForm(jpeg, entry.upload)}),
    };
  }

  function malformed({path, method, upload}) {
    const bytes = () => draw(fc.uint8Array({minLength: 20}));
    return [
      {query: draw(fc.dictionary(fc.string(), fc.string({unit: 'binary'})))},
      ...(path.includes(':')
        ? [0, 1].map(() => ({path: path.replace(/:\w+/g, pick(ODD_IDS))}))
        : []),
      ...(method === 'GET'
        ? []
        : [
            {body: draw(fc.jsonValue({stringUnit: 'binary'}))},
            {body: pick(AWKWARD)},
            {
              raw: pick([
                bytes(),
                '{"__proto__":{"id":1}}',
                '['.repeat(50_000) + ']'.repeat(50_000),
              ]),
            },
            {
              raw: bytes(),
              type: pick([
                'text/plain',
                'multipart/form-data',
                'multipart/form-data; boundary=x',
                ';',
              ]),
            },
          ].map(change => ({raw: undefined, ...change}))),
      ...(upload
        ? [
            ...[
              bytes(),
              '',
              jpeg.subarray(0, 200),
              HEIC_PICTURE.subarray(0, 300),
            ].map(file => ({raw: photoForm(file, upload)})),
            {raw: photoForm(jpeg, 'constructor')},
            ...['multipart/form-data', 'multipart/form-data; boundary=x'].map(
              type => ({
                type,
                raw: `--x\r\ncontent-disposition: form-data; name="${upload}"; filename="a"\r\n\r\ncut`,
              }),
            ),
          ]
        : []),
    ];
  }

  for (const entry of routeTable.toSorted((a, b) => turnOf(a) - turnOf(b))) {
    for (const table of growing)
      ids[table] = (
        await world.services.read.db.selectFrom(table).select('id').execute()
      ).map(row => row.id);
    let call;
    let succeeded = false;
    for (let attempt = 0; attempt < 12 && !succeeded; attempt++)
      succeeded = await send(entry, (call = validCall(entry)));
    if (!succeeded) neverSucceeded.push(entry.route);
    const changes = [
      ...nearlyValid(entry.query, call.query).map(query => ({query})),
      ...nearlyValid(entry.body, call.body).map(body => ({body})),
      ...malformed(entry),
    ];
    while (changes.length > 0)
      await Promise.all(
        changes.splice(0, 8).map(change => send(entry, {...call, ...change})),
      );
  }
  await world.runJobs();

  expect(failures).toEqual([]);
  expect(logged.mock.calls).toEqual([]);
  // Those need a secret or a state that chance does not supply.
  expect(neverSucceeded.length, neverSucceeded.join('\n')).toBeLessThan(
    routeTable.length / 4,
  );
});

test('nor does a page', async ({world}) => {
  for (const page of [
    '/p/*',
    '/p/*/picture.png',
    '/calendar/*.ics',
    '/.well-known/*',
    '/*',
  ])
    for (const id of ODD_IDS) {
      const address = page.replace('*', id);
      const {status} = await fetch(world.url + address);
      expect([400, 404], address).toContain(status);
    }
});
