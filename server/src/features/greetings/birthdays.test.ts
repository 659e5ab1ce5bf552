import {expect} from 'vitest';
import {newNotices} from '../../../test/people';
import {test} from '../../../test/worldTest';

const birthday = '1990-03-09';
const greetings = async person =>
  (await newNotices(person)).filter(kind => kind === 'birthday').length;

test('a birthday that the morning missed is greeted that day, once', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  const shy = await world.signUp('Shy', {birthday});
  await shy.patch('/me', {celebrated: false});
  await tribe.addStudent(shy);
  await world.runJobs();

  await ana.patch('/me', {birthday});
  await ana.patch('/me', {birthday});
  expect(await greetings(shy)).toBe(0);
  await shy.patch('/me', {celebrated: true});
  const newcomer = await tribe.addStudent(
    await world.signUp('New', {birthday}),
  );
  await world.runJobs();
  expect(await Promise.all([ana, shy, newcomer].map(greetings))).toEqual([
    1, 1, 1,
  ]);
  expect((await ana.get('/me/feed')).items).toHaveLength(3);
});

test('one entered before 08:00 waits for the morning', async ({world}) => {
  const ana = await (await world.createTribe()).addStudent();
  world.setTime('2027-03-10T07:59');
  await ana.patch('/me', {birthday: '1990-03-10'});
  expect(await greetings(ana)).toBe(0);
  world.setTime('2027-03-10T08:00');
  await world.runJobs();
  expect(await greetings(ana)).toBe(1);
});

test('a mistyped birthday takes its greetings with it', async ({world}) => {
  const tribe = await world.createTribe();
  const ana = await tribe.addStudent();
  await ana.patch('/me', {birthday});
  await ana.patch('/me', {birthday: '1990-09-03'});
  expect(await greetings(ana)).toBe(0);
  expect(await newNotices(tribe.owner)).toEqual([]);
  expect((await ana.get('/me/feed')).items).toEqual([]);
});
