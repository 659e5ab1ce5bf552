// The real server on loopback, with a clock that tests move, and shortcuts through its API.
import {mkdtemp, readdir, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {FOREVER} from '@group-fitness/domain/plans';
import {
  DAY,
  instantOf,
  localDateTime,
  MINUTE,
} from '@group-fitness/domain/time';
import {simpleParser} from 'mailparser';
import {testStore} from '../demo/testStore';
import {grantPlan} from '../src/features/billing/plans';
import {startServer} from '../src/server';
import {client} from './client';
import {scratchDatabase} from './database';
import {expectNoBreaches} from './openApi';

export const ZONE = 'Europe/Madrid';
export const PASSWORD = 'correct horse';

/** `now` is on Madrid's wall clock, by default a Tuesday noon. The clock stands still unless `ticking`. */
export async function startWorld({
  now = '2027-03-09T12:00',
  ticking = false,
  env = {},
  fill = undefined,
  ...options
} = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'group-fitness-'));
  const database = await scratchDatabase();
  await fill?.(dataDir, database.url);
  const base = () => (ticking ? Date.now() : 0);
  const instant = time =>
    typeof time === 'string' ? instantOf(time, ZONE) : time;
  let offset = instant(now) - base();
  const clock = () => base() + offset;
  const start = port =>
    startServer({
      env: {
        PORT: port,
        DATA_DIR: dataDir,
        DATABASE_URL: database.url,
        LOG_LEVEL: 'error',
        DAILY_BACKUPS: '0',
        ...env,
      },
      clock,
      manualJobs: true,
      stores: {test: testStore},
      ...options,
    });
  let server = await start('0');
  const {url} = server;
  let people = 0;

  const world = {
    url,
    dataDir,
    databaseUrl: database.url,
    anyone: client(url),
    get services() {
      return server.services;
    },
    now: clock,
    /** Takes Madrid's wall clock (`2027-03-23T18:00`) or milliseconds. */
    setTime: time => void (offset = instant(time) - base()),
    advance: ms => void (offset += ms),
    runJobs: () => server.runJobs(),
    /** Lets days go by with the server running, which is not a leap of its clock. */
    async liveThrough(days) {
      for (let day = 0; day < days; day++) {
        await server.runJobs();
        offset += DAY;
      }
      await server.runJobs();
    },
    async restart() {
      await server.close();
      server = await start(new URL(url).port);
    },
    async close() {
      await server.close();
      await database.drop();
      await rm(dataDir, {recursive: true});
      expectNoBreaches();
    },

    async signUp(name = `Person ${people + 1}`, details = {}) {
      const form = {
        email: `person${++people}@example.com`,
        password: PASSWORD,
        name,
        timezone: ZONE,
        ...details,
      };
      const {token, user} = await world.anyone.post('/auth/sign-up', form);
      return {
        ...client(url, token),
        id: user.id,
        name,
        email: form.email,
        password: form.password,
      };
    },

    /** Waits for the queue, then gives the outbox's mail to that address, each with its first `link`. */
    async mailTo(email) {
      await server.runJobs();
      const folder = join(dataDir, 'outbox');
      const files = (await readdir(folder))
        .filter(file => file.endsWith('.eml'))
        .sort();
      const mails = await Promise.all(
        files.map(async file =>
          simpleParser(await readFile(join(folder, file))),
        ),
      );
      return mails
        .filter(mail => mail.to.text === email)
        .map(({subject, text}) => ({
          subject,
          text,
          link: /http\S+/.exec(text)?.[0],
          token: /http\S+\/(\S+)/.exec(text)?.[1],
        }));
    },

    async confirmEmail(person) {
      const mail = (await world.mailTo(person.email)).find(({subject}) =>
        subject.startsWith('Confirm'),
      );
      await person.post('/me/email-confirmation/redeem', {token: mail.token});
    },

    /** `until` is in milliseconds; a time in the past makes a lapsed plan. */
    grantPlan: (person, plan, until = FOREVER) =>
      server.services.write(tx => grantPlan(tx, person.id, plan, until)),

    /** A tribe with its owner. People that it adds carry their `membershipId`. */
    async createTribe({
      plan = 'free',
      name = 'Salsa Norte',
      timezone = ZONE,
      owner = undefined,
    } = {}) {
      owner ??= await world.signUp('Olga Owner');
      if (plan !== 'free') await world.grantPlan(owner, plan);
      const {id, inviteCode} = await owner.post('/tribes', {
        name,
        disciplines: ['Dance fitness', 'Yoga'],
        timezone,
      });
      const enter = async (who, code) => {
        const person = typeof who === 'object' ? who : await world.signUp(who);
        return {
          ...person,
          membershipId: (await person.post('/tribes/join', {code})).id,
        };
      };
      return {
        id,
        name,
        inviteCode,
        owner,
        /** Each of these takes a person, a name or nothing. */
        addApplicant: who => enter(who, inviteCode),
        async addStudent(who) {
          const student = await enter(who, inviteCode);
          await owner.post(`/memberships/${student.membershipId}/approve`);
          return student;
        },
        async addStaff(permissions, who) {
          return enter(
            who,
            (await owner.post(`/tribes/${id}/staff-invites`, {permissions}))
              .code,
          );
        },
        /** Starts at `localStart`, or `inMinutes` from now (0 is under way). */
        addClass: ({inMinutes = 360, ...details} = {}) =>
          owner.post(`/tribes/${id}/classes`, {
            discipline: 'Dance fitness',
            localStart: localDateTime(clock() + inMinutes * MINUTE, timezone),
            durationMin: 60,
            capacity: 20,
            ...details,
          }),
      };
    },
  };
  return world;
}
