import {expect} from 'vitest';
import {newNotices} from '../../../test/people';
import {test} from '../../../test/worldTest';

test('a notice that was read is not delivered, and is kept for 90 days', async ({
  world,
}) => {
  const ana = await (await world.createTribe()).addStudent();
  const inboxAfter = async days => {
    await world.liveThrough(days);
    return (await ana.get('/me/notices')).items;
  };
  expect((await ana.get('/me')).unreadNotices).toBe(1);
  await ana.post('/me/notices/read');
  expect((await ana.get('/me')).unreadNotices).toBe(0);
  expect(await newNotices(ana)).toEqual([]);

  expect(await inboxAfter(89)).toMatchObject([
    {kind: 'member_approved', read: true},
  ]);
  expect(await inboxAfter(2)).toEqual([]);
});
