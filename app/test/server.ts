// Importing this gives each test a fresh real server, and points the app at it.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {API_PREFIX} from '@group-fitness/domain/protocol';
import {DAY, localDateTime, MINUTE} from '@group-fitness/domain/time';

/** The server's clock starts here and runs: a Wednesday, 18:30 in Madrid. */
export const START = Date.parse('2027-03-10T17:30:00Z');
export const PASSWORD = 'correct horse';
const ZONE = 'Europe/Madrid';

const answers = new Map();
let child;
let calls = 0;
let people = 0;

function command(name, ...args) {
  return new Promise((resolve, reject) => {
    answers.set(++calls, ({result, error}) =>
      error ? reject(new Error(error)) : resolve(result),
    );
    child.send({id: calls, name, args});
  });
}

export const server = {
  url: '',
  setTime: now => command('setTime', now),
  runJobs: () => command('runJobs'),
  /** Do it before `openApp`. An `until` in the past makes a lapsed plan. */
  grantPlan: (person, plan, ...until) =>
    command('grantPlan', person.id, plan, ...until),
  /** The latest link of this kind, `magic` or `confirm`, that was mailed to an address. */
  async mailedLink(address, kind) {
    const mails = await command('mailTo', address);
    return mails
      .map(({text}) => text)
      .join('\n')
      .match(new RegExp(`/${kind}/[\\w-]+`, 'g'))
      .at(-1);
  },
};

beforeAll(() => {
  child = fork(path.join(__dirname, 'serverProcess.mjs'), {
    execArgv: ['--import', 'tsx'],
  });
  child.on('message', answer => answers.get(answer.id)(answer));
  child.on('exit', () =>
    answers.forEach(answer => answer({error: 'The server stopped'})),
  );
});
beforeEach(async () => {
  server.url = await command('start', START);
  require('../src/device/serverUrl').serverUrl = server.url;
});
afterEach(() => command('stop'));
// Jest gives a worker only half a second to end, and a child keeps it alive.
afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});

/** Calls the API as another device would, as in `call(ana, 'GET /me')`. A refusal throws. */
export async function call(person, route, body?) {
  const [method, address] = route.split(' ');
  const response = await fetch(server.url + API_PREFIX + address, {
    method,
    headers: {
      ...(person && {authorization: `Bearer ${person.token}`}),
      ...(body && {'content-type': 'application/json'}),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route}: ${response.status} ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export async function newPerson(name, details = {}) {
  const body = {
    name,
    email: `person${++people}@example.com`,
    password: PASSWORD,
    timezone: ZONE,
    ...details,
  };
  const {token, user} = await call(null, 'POST /auth/sign-up', body);
  return {id: user.id, token, name, email: body.email};
}

export async function newTribe(owner, name = 'Salsa Norte') {
  const tribe = await call(owner, 'POST /tribes', {
    name,
    disciplines: ['Dance fitness'],
    timezone: ZONE,
  });
  return {...tribe, name, owner};
}

/** Joins and is approved. Resolves to the membership. */
export async function admit(tribe, person) {
  const {id} = await call(person, 'POST /tribes/join', {
    code: tribe.inviteCode,
  });
  return call(tribe.owner, `POST /memberships/${id}/approve`);
}

export const UNDER_WAY = START - 30 * MINUTE;
export const TOMORROW = UNDER_WAY + DAY;

export function newClass(tribe, startsAt, details = {}) {
  return call(tribe.owner, `POST /tribes/${tribe.id}/classes`, {
    discipline: 'Dance fitness',
    localStart: localDateTime(startsAt, ZONE),
    durationMin: 60,
    capacity: 20,
    ...details,
  });
}

/** An owner (Olga), her tribe and one approved student (Ana). */
export async function newStudio() {
  const [owner, student] = await Promise.all([
    newPerson('Olga Marín'),
    newPerson('Ana Ruiz'),
  ]);
  const tribe = await newTribe(owner);
  return {owner, student, tribe, membership: await admit(tribe, student)};
}
