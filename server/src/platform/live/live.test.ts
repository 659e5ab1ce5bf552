import {CLOSE_UNAUTHORIZED} from '@group-fitness/domain/protocol';
import {sql} from 'kysely';
import {describe, expect, onTestFinished, vi} from 'vitest';
import {client} from '../../../test/client';
import {many} from '../../../test/people';
import {test} from '../../../test/worldTest';
import {startServer} from '../../server';

const classEvents = async live =>
  (await live.settled()).filter(message => message.classId);

test('members hear the counts of what was committed, and never who', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const [ana, bea] = await many(2, tribe.addStudent);
  const {id, startsAt} = await tribe.addClass({capacity: 1});
  const live = await bea.listen(tribe.id);

  await ana.post(`/classes/${id}/booking`);
  await ana.send('POST', `/classes/${id}/check-ins`);
  world.setTime(Date.parse(startsAt));
  await ana.post(`/classes/${id}/check-ins`);
  await tribe.owner.post(`/classes/${id}/cancel`);

  const counts = {
    tribeId: tribe.id,
    classId: id,
    revision: expect.any(Number),
    placesLeft: 0,
    bookedCount: 1,
    waitingCount: 0,
  };
  expect(await classEvents(live)).toEqual([
    {type: 'booking.changed', ...counts, checkedInCount: 0},
    {type: 'checkin.added', ...counts, checkedInCount: 1},
    {type: 'class.cancelled', ...counts, checkedInCount: 1},
  ]);
  expect(JSON.stringify(live.messages)).not.toContain(ana.id);
});

test('an applicant cannot listen, and a dead token is cut off', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const live = await (await tribe.addApplicant()).listen(tribe.id);
  await tribe.addClass();

  expect(await live.settled()).toEqual([
    {type: 'error', code: 'not_found', tribeId: tribe.id},
  ]);
  expect(await (await client(world.url, 'dead').listen(tribe.id)).closed).toBe(
    CLOSE_UNAUTHORIZED,
  );
});

test('removal ends the events at once, and signing out closes the socket', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const [ana, bea] = await many(2, tribe.addStudent);
  const {id} = await tribe.addClass();
  const live = await ana.listen(tribe.id);

  await tribe.owner.delete(`/memberships/${ana.membershipId}`);
  await bea.post(`/classes/${id}/booking`);

  expect(await classEvents(live)).toEqual([]);
  expect(live.messages).toContainEqual({type: 'access.changed'});
  await ana.post('/auth/sign-out');
  expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
});

// SQLite serves one server.
if (process.env.TEST_DATABASE_URL)
  describe('a second server on PostgreSQL', () => {
    async function listenElsewhere(world) {
      const tribe = await world.createTribe();
      const ana = await tribe.addStudent();
      const other = await startServer({
        env: {
          PORT: '0',
          DATA_DIR: world.dataDir,
          DATABASE_URL: world.databaseUrl,
          LOG_LEVEL: 'error',
        },
        clock: world.now,
        manualJobs: true,
      });
      onTestFinished(other.close);
      return {
        tribe,
        ana,
        live: await client(other.url, ana.token).listen(tribe.id),
      };
    }

    test('passes on events, and the end of a sign-in', async ({world}) => {
      const {tribe, ana, live} = await listenElsewhere(world);

      await ana.post(`/classes/${(await tribe.addClass()).id}/booking`);
      await expect
        .poll(() => classEvents(live))
        .toMatchObject([{bookedCount: 1}]);

      await ana.post('/auth/sign-out');
      expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
    });

    test('catches up on what the first could not pass on', async ({world}) => {
      const {ana, live} = await listenElsewhere(world);
      const {read} = world.services;
      const {run} = read;
      let down = true;
      vi.spyOn(world.services.log, 'error').mockImplementation(
        () => (down = false),
      );
      vi.spyOn(read, 'run').mockImplementation(query =>
        down && query.sql.includes('pg_notify')
          ? Promise.reject(new Error('Lost'))
          : run(query),
      );

      await ana.post('/auth/sign-out');

      expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
      expect(down).toBe(false);
    });

    test('catches up after losing its connection', async ({world}) => {
      const {ana, live} = await listenElsewhere(world);

      const {rows} =
        await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(
          world.services.read.db,
        );
      await ana.post('/auth/sign-out');

      expect(rows).toHaveLength(2);
      expect(await live.closed).toBe(CLOSE_UNAUTHORIZED);
    });
  });
