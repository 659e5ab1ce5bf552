import {DAY, HOUR} from '@group-fitness/domain/time';
import {expect, test} from 'vitest';
import {everythingStored} from '../../../test/database';
import {openStudio} from '../../../test/writes/studio';

const noticesOf = async (person, kind) =>
  (await person.get('/me/notices')).items.filter(
    notice => notice.kind === kind,
  );

test('a notice stores facts, and is worded with the names of the day', async () => {
  const {world, tribe, owner, ana, weekly} = await openStudio();
  await world.confirmEmail(ana);
  await owner.patch(`/classes/${weekly.id}`, {room: 'Studio 2'});
  await owner.patch(`/tribes/${tribe.id}`, {name: 'Salsa Sur'});
  await owner.patch('/me', {name: 'Olga Nueva'});

  const when = 'Dance fitness on Wed 10 Mar, 21:20–22:20';
  expect(await noticesOf(ana, 'class_changed')).toMatchObject([
    {
      subject: weekly.id,
      params: {tribe: 'Salsa Sur', before: when, after: `${when} (Studio 2)`},
      facts: {
        before: [{room: ''}],
        classes: [{id: weekly.id, startsAt: weekly.startsAt, room: 'Studio 2'}],
      },
    },
  ]);
  expect(await noticesOf(ana, 'transfer_offered')).toMatchObject([
    {subject: tribe.id, params: {name: 'Olga Nueva', tribe: 'Salsa Sur'}},
  ]);
  expect((await world.mailTo(ana.email)).at(-1).text).toContain(
    `It is now ${when} (Studio 2).`,
  );
  expect(
    JSON.stringify((await everythingStored(world.services.read)).notices),
  ).not.toMatch(/Mar|Salsa Sur|Olga/);
});

const stopsBeingTrue = {
  'student_of_month, when replaced': [
    'ana',
    ({owner, ben}) =>
      owner.put(`/memberships/${ben.membershipId}/student-of-the-month`),
  ],
  'transfer_offered, when withdrawn': [
    'ana',
    ({owner, tribe}) => owner.delete(`/tribes/${tribe.id}/transfer`),
  ],
  'transfer_offered, when made to another': [
    'ana',
    ({owner, tribe, ben}) =>
      owner.put(`/tribes/${tribe.id}/transfer`, {userId: ben.id}),
  ],
  'poll_started, when deleted': [
    'cai',
    ({owner, poll}) => owner.delete(`/polls/${poll.id}`),
  ],
  'message_received, when its sender is blocked': [
    'ana',
    ({ana, community}) => ana.put(`/me/blocks/${community.id}`),
  ],
  'request_received, when its sender is blocked': [
    'owner',
    ({ana, owner}) => owner.put(`/me/blocks/${ana.id}`),
  ],
  'photo_reported, when decided': [
    'owner',
    ({owner, tribe, reported}) =>
      owner.delete(`/tribes/${tribe.id}/photos/${reported.id}/report`),
  ],
  'photos_posted, when the last one is deleted': [
    'ben',
    ({owner, tribe, photo, reported}) =>
      Promise.all(
        [photo, reported].map(({id}) =>
          owner.delete(`/tribes/${tribe.id}/photos/${id}`),
        ),
      ),
  ],
  'photos_posted, when they expire': [
    'ben',
    ({world}) => world.runJobs(world.advance(DAY)),
  ],
  'member_removed, when let in again': [
    'lea',
    ({tribe, lea}) => tribe.addStudent(lea),
  ],
};

test.for(Object.entries(stopsBeingTrue))(
  '%s, goes',
  async ([name, [reader, change]]) => {
    const studio = await openStudio();
    const [kind] = name.split(',');
    expect(await noticesOf(studio[reader], kind)).not.toEqual([]);
    await change(studio);
    expect(await noticesOf(studio[reader], kind)).toEqual([]);
  },
);

test('word of a place goes when the place is taken, given up or cancelled', async () => {
  const {world, owner, ana, ben, cai, full} = await openStudio();
  const booking = `/classes/${full.id}/booking`;
  await ana.delete(booking);
  expect(await noticesOf(ben, 'waitlist_promoted')).toMatchObject([
    {subject: full.id},
  ]);
  world.advance(4 * HOUR);
  await ben.delete(booking);
  expect(await noticesOf(ben, 'waitlist_promoted')).toEqual([]);

  expect(await noticesOf(cai, 'place_free')).toHaveLength(1);
  await ana.post(booking);
  expect(await noticesOf(cai, 'place_free')).toEqual([]);
  await ana.delete(booking);
  expect(await noticesOf(cai, 'place_free')).toHaveLength(1);
  await owner.post(`/classes/${full.id}/cancel`);
  expect(await noticesOf(cai, 'place_free')).toEqual([]);
});

test('word of a free place goes when its only reader takes it', async () => {
  const {world, ana, ben, cai, full} = await openStudio();
  await cai.delete(`/classes/${full.id}/waitlist`);
  world.advance(4 * HOUR);
  await ana.delete(`/classes/${full.id}/booking`);
  expect(await noticesOf(ben, 'place_free')).toHaveLength(1);
  await ben.post(`/classes/${full.id}/booking`);
  expect(await noticesOf(ben, 'place_free')).toEqual([]);
});

test('word of a change goes once a later one replaces all of it', async () => {
  const {owner, tribe, ana, weekly} = await openStudio();
  const {items} = await ana.get(`/tribes/${tribe.id}/classes`);
  await ana.post(`/classes/${items.at(-1).id}/booking`);
  const edit = (room, scope) =>
    owner.patch(`/classes/${weekly.id}`, {room, scope});
  const told = async () =>
    (await noticesOf(ana, 'class_changed'))
      .map(({facts}) => facts.classes.map(({room}) => room).join(''))
      .sort();
  await edit('A', 'following');
  await edit('B', 'this');
  await edit('C', 'this');
  expect(await told()).toEqual(['AA', 'C']);
  await owner.post(`/classes/${weekly.id}/cancel`, {scope: 'following'});
  expect(await told()).toEqual([]);
});

test('word of photos outlasts a report, which staff may yet overrule', async () => {
  const {ana, ben, photo} = await openStudio();
  await ana.post(`/photos/${photo.id}/report`);
  expect(await noticesOf(ben, 'photos_posted')).toHaveLength(1);
});
