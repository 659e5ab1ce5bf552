import {setTimeout as pause} from 'node:timers/promises';
import {DAY, HOUR, localDate, localDateTime} from '@group-fitness/domain/time';
import {expect, test} from 'vitest';
import {movableClock, serve} from './command';
import {at, storedStudio} from './studio';

test('a running server outlives a year-long leap of its clock, and goes on with its jobs afterwards', async () => {
  const {
    env,
    tribe,
    students: [ana],
  } = await storedStudio();
  const clock = await movableClock(env.DATA_DIR);
  const server = await serve({...env, ...clock.env});
  const [owner, student] = [at(server, tribe.owner), at(server, ana)];
  await owner.post(`/tribes/${tribe.id}/classes`, {
    discipline: 'Yoga',
    localStart: localDateTime(Date.now() + HOUR, 'UTC'),
    durationMin: 60,
    capacity: 5,
    repeatWeekly: true,
  });
  const birthday = `1992${localDate(Date.now() + 10 * DAY, 'UTC').slice(4)}`;
  await student.patch('/me', {birthday});
  const inbox = async () =>
    (await student.get('/me/notices')).items.map(({kind}) => kind);
  const weeksShown = async () =>
    (await student.get('/me/classes')).items.map(({startsAt}) =>
      Math.floor((Date.parse(startsAt) - Date.now()) / (7 * DAY)),
    );

  await clock.setAhead(377 * DAY);
  await expect.poll(() => server.output).toContain('the clock has leapt ahead');
  await pause(1000);
  await clock.setAhead(0);
  await expect.poll(() => server.output).toContain('the clock has fallen back');
  await expect.poll(weeksShown).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  expect(await inbox()).toEqual(['member_approved']);
  expect((await student.get('/me/feed')).items).toEqual([]);

  await clock.setAhead(11 * DAY);
  await expect.poll(weeksShown).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  await expect.poll(inbox).toEqual(['birthday', 'member_approved']);
});
