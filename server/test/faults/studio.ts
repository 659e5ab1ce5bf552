// A studio on disk for real processes to serve, and students who keep it busy.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DAY, HOUR, localDateTime} from '@group-fitness/domain/time';
import {expect, onTestFinished} from 'vitest';
import {client} from '../client';
import {scratchDatabase} from '../database';
import {breachIn} from '../openApi';
import {allPages, many} from '../people';
import {startWorld} from '../world';

/** Nothing has it open afterwards. An empty `databaseUrl` means SQLite. */
export async function storedStudio({students = 1, databaseUrl} = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'group-fitness-'));
  const scratch = databaseUrl === undefined && (await scratchDatabase());
  onTestFinished(async () => {
    if (scratch) await scratch.drop();
    await rm(DATA_DIR, {recursive: true});
  });
  const env = {DATA_DIR, DATABASE_URL: databaseUrl ?? scratch.url ?? ''};
  const world = await startWorld({env, ticking: true, now: Date.now()});
  const tribe = await world.createTribe({plan: 'elite', timezone: 'UTC'});
  const people = await many(students, tribe.addStudent);
  await world.close();
  return {env, tribe, students: people};
}

/** The same person, calling this server. */
export const at = (server, {token}) =>
  client(server.url, token, ({body, ...reply}) =>
    expect(breachIn({...reply, text: JSON.stringify(body)})).toBeUndefined(),
  );

const aroundNow = () =>
  new URLSearchParams({
    from: new Date(Date.now() - DAY).toISOString(),
    to: new Date(Date.now() + DAY).toISOString(),
  });

/** Students who check in to one class and book the next, and a note of what was acknowledged. */
export function rush({tribe, students}) {
  const acknowledged = [];
  const addClass = (server, startsAt) =>
    at(server, tribe.owner).post(`/tribes/${tribe.id}/classes`, {
      discipline: 'Yoga',
      localStart: localDateTime(startsAt, 'UTC'),
      durationMin: 60,
      capacity: students.length,
    });

  /** What each student's schedule shows as done, and the counts that it gives. */
  async function readBack(server) {
    const done = [];
    let classes;
    for (const student of students) {
      const path = `/tribes/${tribe.id}/classes?${aroundNow()}`;
      classes = (await allPages(at(server, student), path)).flat();
      for (const {id, myBooking, checkedIn} of classes) {
        if (myBooking) done.push(`${student.id} /classes/${id}/booking`);
        if (checkedIn) done.push(`${student.id} /classes/${id}/check-ins`);
      }
    }
    return {done, classes};
  }

  return {
    /** Two writes by each student, in fresh classes. `fault` strikes after that many answers. Gives the outcomes. */
    async round(servers, answers = 0, fault = () => {}) {
      const paths = [
        `/classes/${(await addClass(servers[0], Date.now())).id}/check-ins`,
        `/classes/${(await addClass(servers[0], Date.now() + HOUR)).id}/booking`,
      ];
      const outcomes = [];
      let struck;
      await Promise.all(
        students.map(async (student, index) => {
          const caller = at(servers[index % servers.length], student);
          for (const path of index % 4 < 2 ? paths : paths.toReversed()) {
            const outcome = await caller
              .outcome('POST', path)
              .catch(() => 'no answer');
            if (outcome === '201') acknowledged.push(`${student.id} ${path}`);
            if (outcomes.push(outcome) === answers) struck = fault();
          }
        }),
      );
      await struck;
      return outcomes;
    },

    /** Each acknowledged write is there, and the stored counts agree with the rows. Gives the classes. */
    async expectNothingLost(server) {
      const {done, classes} = await readBack(server);
      expect(acknowledged.filter(write => !done.includes(write))).toEqual([]);
      const count = path => done.filter(write => write.endsWith(path)).length;
      for (const shown of classes)
        expect(shown).toMatchObject({
          bookedCount: count(`${shown.id}/booking`),
          checkedInCount: count(`${shown.id}/check-ins`),
        });
      return classes;
    },
  };
}
