import {expect} from 'vitest';
import {newNotices} from '../../../test/people';
import {test} from '../../../test/worldTest';
import {celebrateAchievement} from '../feed/achievements';

const feedOf = async person => (await person.get('/me/feed')).items;
const POLL = {
  question: 'Which day?',
  options: ['Saturday', 'Sunday'],
  localClose: '2027-03-10T20:00',
};
const code = async reply => (await reply).body.code;

test("an achievement is posted once, and shows with the next morning's", async ({
  world,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const [ana, ben] = [await tribe.addStudent('Ana'), await tribe.addStudent()];
  const celebrate = () =>
    world.services.write(tx =>
      celebrateAchievement(tx, ana.id, {
        kind: 'streak',
        weeks: 8,
        week: '2027-W10',
      }),
    );
  await celebrate();
  await celebrate();
  world.setTime('2027-03-10T07:59');
  expect(await feedOf(ben)).toEqual([]);
  world.setTime('2027-03-10T08:00');

  expect(await feedOf(ana)).toHaveLength(1);
  expect(await feedOf(ben)).toMatchObject([
    {
      shownAt: '2027-03-10T07:00:00.000Z',
      celebration: {
        kind: 'streak',
        name: 'Ana',
        detail: '8',
        facts: {count: 8},
      },
    },
  ]);

  await ana.patch('/me', {celebrated: false});
  expect(await feedOf(ben)).toEqual([]);
  expect(
    await code(
      tribe.owner.send(
        'PUT',
        `/memberships/${ana.membershipId}/student-of-the-month`,
      ),
    ),
  ).toBe('not_celebrated');
});

test('a trophy tells neither the socket nor the feed who has just checked in', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const [ana, ben] = [await tribe.addStudent('Ana'), await tribe.addStudent()];
  const {id} = await tribe.addClass({inMinutes: 0});
  const socket = await ben.listen(tribe.id);
  await ana.post(`/classes/${id}/check-ins`);

  expect((await socket.settled()).map(({type}) => type)).toEqual([
    'joined',
    'checkin.added',
  ]);
  expect(await feedOf(ben)).toEqual([]);
  world.setTime('2027-03-10T08:00');
  expect(await feedOf(ben)).toMatchObject([
    {
      celebration: {
        kind: 'trophy',
        detail: 'First class',
        facts: {trophy: 'first_class'},
      },
    },
  ]);
});

test('a month has one student, and none once they have left', async ({
  world,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const [ana, ben] = [
    await tribe.addStudent('Ana'),
    await tribe.addStudent('Ben'),
  ];
  const named = () =>
    tribe.owner.get(`/tribes/${tribe.id}/student-of-the-month`);
  for (const {membershipId} of [ana, ben, ben])
    await tribe.owner.put(`/memberships/${membershipId}/student-of-the-month`);
  expect(await named()).toEqual({name: 'Ben'});
  expect(await feedOf(ana)).toMatchObject([
    {celebration: {name: 'Ben', detail: '2027-03'}},
  ]);
  expect((await newNotices(ben)).sort()).toEqual([
    'member_approved',
    'student_of_month',
  ]);

  await ben.delete(`/memberships/${ben.membershipId}`);
  expect(await named()).toEqual({name: null});
  expect(await feedOf(ana)).toEqual([]);
});

test('staff answer a request, and lose those of someone who left', async ({
  world,
}) => {
  const {owner, ...tribe} = await world.createTribe({plan: 'elite'});
  const [ana, ben] = [await tribe.addStudent('Ana'), await tribe.addStudent()];
  const requests = `/tribes/${tribe.id}/requests`;
  const {id} = await ana.post(requests, {body: 'More cumbia?'});
  await ben.post(requests, {body: 'Earlier, please'});
  expect((await owner.get(requests)).items).toMatchObject([
    {status: 'open'},
    {status: 'open'},
  ]);

  const openCount = async () =>
    (await owner.get(`${requests}?limit=1`)).openCount;
  expect(await openCount()).toBe(2);

  world.advance(1);
  await owner.post(`/messages/${id}/answer`, {body: 'On Friday'});
  expect(await openCount()).toBe(1);
  await ben.delete(`/memberships/${ben.membershipId}`);
  expect(await openCount()).toBe(0);
  expect((await owner.get(requests)).items).toMatchObject([
    {id, status: 'answered'},
  ]);
  expect((await ana.get('/me/messages')).items).toMatchObject([
    {body: 'On Friday', inAnswerTo: 'More cumbia?'},
    {id},
  ]);
});

test('a vote can change until closing, and results wait for it', async ({
  world,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const [ana, ben] = [await tribe.addStudent(), await tribe.addStudent()];
  const {id} = await tribe.owner.post(`/tribes/${tribe.id}/polls`, POLL);
  const vote = optionIndex =>
    ana.send('PUT', `/polls/${id}/vote`, {optionIndex});

  await vote(0);
  await vote(1);
  expect(await code(vote(2))).toBe('invalid_input');
  expect((await feedOf(ana))[0].poll).toMatchObject({myVote: 1, votes: [0, 1]});
  expect((await feedOf(ben))[0].poll).toMatchObject({
    myVote: null,
    votes: null,
  });

  const polls = `/tribes/${tribe.id}/polls`;
  expect((await tribe.owner.get(polls)).items).toMatchObject([
    {myVote: null, votes: [0, 1]},
  ]);

  world.setTime(POLL.localClose);
  expect(await code(vote(0))).toBe('poll_closed');
  expect((await feedOf(ben))[0].poll.votes).toEqual([0, 1]);
  expect(await code(tribe.owner.send('POST', polls, POLL))).toBe(
    'invalid_input',
  );

  await tribe.owner.delete(`/polls/${id}`);
  expect(await feedOf(ben)).toEqual([]);
});

test('the feed pages through shared mixes, for active members only', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const [ana, waiting] = [await tribe.addStudent(), await tribe.addApplicant()];
  const mixes = `/tribes/${tribe.id}/mixes`;
  await tribe.owner.post(mixes, {title: 'Draft', tracks: []});
  for (const title of ['A', 'B', 'C']) {
    world.advance(1);
    await tribe.owner.put(
      `/mixes/${(await tribe.owner.post(mixes, {title, tracks: []})).id}/share`,
    );
  }

  const first = await ana.get('/me/feed?limit=2');
  const rest = await ana.get(`/me/feed?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(post => post.mix.title)).toEqual([
    'C',
    'B',
    'A',
  ]);
  expect((await waiting.get(`/me/feed?tribeId=${tribe.id}`)).items).toEqual([]);
});

test('only its recipient reads or reports a message, and a block silences its sender', async ({
  world,
}) => {
  const {owner, ...tribe} = await world.createTribe({plan: 'elite'});
  const [ana, ben] = [await tribe.addStudent(), await tribe.addStudent()];
  const write = () =>
    owner.post(`/memberships/${ana.membershipId}/messages`, {body: 'Hello'});
  const {id} = await write();

  expect((await ben.get('/me/messages')).items).toEqual([]);
  expect(await code(ben.send('PUT', `/me/reported-messages/${id}`))).toBe(
    'not_found',
  );
  expect(
    await code(ben.send('PUT', `/me/blocks/${(await world.signUp()).id}`)),
  ).toBe('not_found');

  await ana.put(`/me/blocks/${owner.id}`);
  await write();
  expect((await ana.get('/me/messages')).items).toEqual([]);
  expect(
    (await ana.get('/me/notices')).items.filter(
      ({kind}) => kind === 'message_received',
    ),
  ).toEqual([]);

  expect((await ana.get('/me/blocks')).items).toEqual([
    {userId: owner.id, name: owner.name},
  ]);
  await ana.delete(`/me/blocks/${owner.id}`);
  expect((await ana.get('/me/messages')).items).toHaveLength(2);
});

test('staff read the answers to a request, and a block hides the request under them too', async ({
  world,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const staff = await tribe.addStaff({community: true}, 'Cora');
  const ana = await tribe.addStudent();
  const {id} = await ana.post(`/tribes/${tribe.id}/requests`, {
    body: 'Rude words',
  });
  await staff.post(`/messages/${id}/answer`, {body: 'No'});
  expect(
    (await tribe.owner.get(`/tribes/${tribe.id}/requests`)).items,
  ).toMatchObject([{id, answers: [{fromName: 'Cora', body: 'No'}]}]);
  await staff.put(`/me/blocks/${ana.id}`);
  expect((await staff.get('/me/messages')).items).toMatchObject([
    {body: 'No', inAnswerTo: null},
  ]);
  expect(
    (await ana.get('/me/messages')).items.find(({body}) => body === 'No')
      .inAnswerTo,
  ).toBe('Rude words');
});
