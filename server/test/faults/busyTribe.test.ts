// How long others wait is measured in bench/stalls.ts. These tests hold what keeps that short.
import {once} from 'node:events';
import {connect} from 'node:net';
import {expect, onTestFinished, vi} from 'vitest';
import {Turns} from '../../src/platform/http/turns';
import {everythingStored} from '../database';
import {many, newNotices} from '../people';
import {drawPicture, photoForm} from '../photos';
import {onTuesdays} from '../timetable';
import {test} from '../worldTest';

const countsEvent = (tribeId, revision) => ({
  kind: 'event',
  to: {tribeId},
  event: {
    type: 'booking.changed',
    tribeId,
    classId: 'a',
    revision,
    bookedCount: revision,
  },
});

test('a rush of bookings reaches a socket as a few messages, the last with the final counts', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const [watcher, ...students] = await many(61, tribe.addStudent);
  const {id} = await tribe.addClass({capacity: 100});
  const live = await watcher.listen(tribe.id);
  await Promise.all(
    students.map(student => student.post(`/classes/${id}/booking`)),
  );
  await expect
    .poll(() => live.messages.at(-1))
    .toMatchObject({classId: id, bookedCount: 60});
  expect(live.messages.length).toBeLessThan(30);
});

test('of counts that are announced out of order, the newest are sent', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const live = await tribe.owner.listen(tribe.id);
  for (const revision of [1, 3, 2]) {
    world.services.bus.publish(countsEvent(tribe.id, revision));
    await Promise.resolve();
  }
  expect((await live.settled()).filter(({classId}) => classId)).toMatchObject([
    {revision: 3},
  ]);
});

test('a change to many classes is one message', async ({world}) => {
  const {tribe, owner, week, close, inTribe} = await onTuesdays(world);
  const [ana, watcher] = await many(2, tribe.addStudent);
  for (const n of [1, 2, 3]) await ana.post(`${week(n)}/booking`);
  const live = await watcher.listen(tribe.id);
  for (const change of [
    () => owner.patch(week(0), {scope: 'following', capacity: 9}),
    () => close('2027-03-10', '2028-03-01'),
    async () =>
      owner.delete(
        `/closures/${(await owner.get(`${inTribe}/closures`)).items[0].id}`,
      ),
    () => owner.post(`${week(1)}/cancel`, {scope: 'following'}),
  ]) {
    live.messages.length = 0;
    await change();
    expect(await live.settled()).toEqual([
      {type: 'stale', routes: expect.arrayContaining(['GET /me/classes'])},
    ]);
  }
});

test('a crowd hears of a change in turn, all of it, without asking', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const students = await many(20, tribe.addStudent);
  const sockets = await Promise.all(
    students.map(student => student.listen(tribe.id)),
  );
  await tribe.addClass();
  await expect
    .poll(() => sockets.map(({messages}) => messages.at(-1).type))
    .toEqual(Array(20).fill('stale'));
});

test('a closure counts the weeks that are not laid out yet, once, and a look that far finds them off', async ({
  world,
}) => {
  const {tribe, close, list} = await onTuesdays(world);
  await tribe.addClass({
    localStart: '2027-03-11T09:00',
    repeatWeekly: true,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  });
  await tribe.addClass({
    localStart: '2027-03-12T09:00',
    repeatWeekly: true,
    lastDate: '2027-08-31',
  });
  const counts = [
    await close('2027-07-01', '2027-07-31'),
    await close('2027-04-15', '2028-02-01'),
  ];
  const classes = await list('&to=2028-03-01T00:00Z&limit=500');
  expect(classes).toHaveLength(52 + 356 + 25);
  expect(counts[0].cancelled + counts[1].cancelled).toBe(
    classes.filter(({status}) => status === 'cancelled').length,
  );
});

test("another person's picture does not wait behind one account's queue", async ({
  world,
}) => {
  const [ana, ben] = await many(2, world.signUp);
  const huge = await drawPicture(7000, 5000)
    .png({progressive: true})
    .toBuffer();
  const order = [];
  const upload = (person, bytes) =>
    person.put('/me/avatar', photoForm(bytes)).then(() => order.push(person));
  const queue = Array.from({length: 6}, () => upload(ana, huge));
  await Promise.race(queue);
  await Promise.all([
    upload(ben, await drawPicture().jpeg().toBuffer()),
    ...queue,
  ]);
  expect(order.indexOf(ben)).toBeLessThan(4);
});

test("an account's requests wait behind its eight, and are checked again or dropped when their turn comes", async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  const {id} = await tribe.addClass();
  const entered = vi.spyOn(Turns.prototype, 'take');
  onTestFinished(() => entered.mockRestore());
  const start = (line, length = 0) => {
    const socket = connect(new URL(world.url).port, '127.0.0.1');
    socket.write(
      `${line} HTTP/1.1\r\nhost: studio\r\nauthorization: Bearer ${ana.token}\r\ncontent-type: application/json\r\ncontent-length: ${length}\r\n\r\n`,
    );
    return socket;
  };
  const halfSent = Array.from({length: 8}, () => start('PATCH /api/v1/me', 99));
  await expect.poll(() => entered).toHaveBeenCalledTimes(8);
  const abandoned = start('GET /api/v1/me/classes?to=2028-03-01T00:00Z');
  const waiting = ana.outcome('GET', `/classes/${id}`);
  await expect.poll(() => entered).toHaveBeenCalledTimes(10);
  await once(abandoned.end().resume(), 'close');

  // She changes tribe. The abandoned request would have laid out a year of the new one's class.
  const other = await world.createTribe();
  await world.services.write(({db}) =>
    db
      .updateTable('memberships')
      .set({tribeId: other.id})
      .where('id', '=', ana.membershipId)
      .execute(),
  );
  await other.addClass({repeatWeekly: true});
  for (const socket of halfSent) socket.destroy();
  expect(await waiting).toBe('404 not_found');
  expect((await ana.get('/me/classes')).items).toHaveLength(8);
});

async function tribeWithHistory(world) {
  const tribe = await world.createTribe({plan: 'elite'});
  const students = await many(20, tribe.addStudent);
  for (let n = 0; n < 60; n++) {
    const {id} = await tribe.addClass({inMinutes: 0});
    await Promise.all(
      students.map(student => student.post(`/classes/${id}/check-ins`)),
    );
  }
  return {
    tribe,
    owner: tribe.owner,
    ana: students[0],
    path: `/tribes/${tribe.id}`,
  };
}

test('a large tribe is exported whole, and once deleted is gone for everyone while its rows go in slices', async ({
  world,
}) => {
  const {tribe, owner, ana, path} = await tribeWithHistory(world);
  const csv = String(await owner.get(`${path}/attendance-export`));
  expect(csv.trim().split('\r\n')).toHaveLength(1 + 20 * 60);
  const {streak, week, trophies} = await ana.get('/me/progress');
  const stored = async () =>
    JSON.stringify(await everythingStored(world.services.read));

  // As if the server were killed before the job began.
  const {publish} = world.services.bus;
  vi.spyOn(world.services.bus, 'publish').mockImplementation(
    signal => signal.kind === 'job' || publish(signal),
  );
  await owner.delete(path);
  expect(await stored()).toContain(tribe.id);
  expect(await ana.outcome('GET', `${path}/classes`)).toBe('404 not_found');
  expect(
    await ana.outcome('POST', '/tribes/join', {code: tribe.inviteCode}),
  ).toBe('404 code_not_found');
  expect((await ana.get('/me')).tribes).toEqual([]);
  expect(await newNotices(ana)).toContain('tribe_deleted');

  await world.grantPlan(owner, 'elite', 1);
  const next = await world.createTribe({owner});
  expect((await owner.get('/me')).tribes).toMatchObject([
    {id: next.id, frozen: false},
  ]);

  await world.restart();
  await world.runJobs();
  expect(await stored()).not.toContain(tribe.id);
  expect(await ana.get('/me/progress')).toMatchObject({streak, week, trophies});
});

test('its owner and a student can delete their accounts straight after it', async ({
  world,
}) => {
  const {owner, ana, path} = await tribeWithHistory(world);
  await owner.delete(path);
  expect([
    await ana.outcome('DELETE', '/me'),
    await owner.outcome('DELETE', '/me'),
  ]).toEqual(['204', '204']);
});
