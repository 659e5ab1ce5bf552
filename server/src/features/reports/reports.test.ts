import {expect} from 'vitest';
import {test} from '../../../test/worldTest';

const csvOf = async (tribe, query = '') =>
  (
    await tribe.owner.get(`/tribes/${tribe.id}/attendance-export${query}`)
  ).toString();

test('the report and the export count students by week and class, with no-shows once the window has closed', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent('Ana Muñoz');
  const ben = await tribe.addStudent('Ben');
  const first = await tribe.addClass({localStart: '2027-03-09T18:00'});
  const second = await tribe.addClass({localStart: '2027-03-16T18:00'});
  const cancelled = await tribe.addClass({localStart: '2027-03-10T18:00'});
  await tribe.addClass({localStart: '2027-03-15T00:30', discipline: 'Yoga'});
  for (const {id} of [first, second, cancelled])
    await ben.post(`/classes/${id}/booking`);
  await ana.post(`/classes/${first.id}/booking`);
  await tribe.owner.post(`/classes/${cancelled.id}/cancel`);
  world.setTime('2027-03-09T19:00');
  for (const person of [ana, tribe.owner])
    await person.post(`/classes/${first.id}/check-ins`);
  world.setTime('2027-03-16T19:00');
  await ana.post(`/classes/${second.id}/check-ins`);

  const report = await tribe.owner.get(`/tribes/${tribe.id}/attendance-report`);
  expect(report.from).toBe('2026-12-28');
  expect(report.weeks).toHaveLength(12);
  expect(report.weeks.slice(-2)).toEqual([
    {id: '2027-W10', classes: 1, places: 20, checkIns: 1, noShows: 1},
    {id: '2027-W11', classes: 2, places: 40, checkIns: 1, noShows: 0},
  ]);
  expect(report.slots).toMatchObject([
    {
      discipline: 'Dance fitness',
      localStart: '2027-03-16T18:00',
      classes: 2,
      checkIns: 2,
    },
    {discipline: 'Yoga', classes: 1, checkIns: 0},
  ]);
  expect(report.noShows).toEqual([{userId: ben.id, name: 'Ben', count: 1}]);

  expect((await csvOf(tribe)).replaceAll('"', '').split('\r\n')).toEqual([
    '\ufeffDate,Time,Class,Member,Attendance,Checked in at,Entered by',
    '2027-03-09,18:00,Dance fitness,Ana Muñoz,Attended,2027-03-09 19:00,Member',
    '2027-03-09,18:00,Dance fitness,Ben,No-show,,',
    '2027-03-16,18:00,Dance fitness,Ana Muñoz,Walk-in,2027-03-16 19:00,Member',
    '',
  ]);
  expect(await csvOf(tribe, '?from=2027-03-10')).not.toContain('2027-03-09');
});

test('a name that looks like a formula is text in the spreadsheet', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const {id} = await tribe.addClass({inMinutes: 0, discipline: '=2+2'});
  const names = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=3', '\r=4'];
  for (const name of names)
    await (await tribe.addStudent(name)).post(`/classes/${id}/check-ins`);

  const csv = await csvOf(tribe);
  for (const name of names) expect(csv).toContain(`"'=2+2","'${name.trim()}"`);
});
