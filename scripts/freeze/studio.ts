// A small studio with a row in every table and a notice of every kind.
import {randomUUID} from 'node:crypto';
import {drawPicture, photoForm, postPicture} from '../../server/test/photos';

async function earlierYear(world) {
  world.setTime('2026-03-02T12:00');
  const tribe = await world.createTribe({plan: 'elite'});
  const ana = await tribe.addStudent(
    await world.signUp('Ana Peña', {birthday: '1990-03-01', weeklyGoal: 1}),
  );
  const people = {
    olga: tribe.owner,
    ana,
    ben: await tribe.addStudent('Bjørn O’Neil'),
    cleo: await tribe.addStaff({community: true, fees: true}, 'Cleo Staff'),
    dan: await tribe.addStudent('Dan Gone'),
  };
  // Sign-ins end when they are idle.
  for (const day of ['2026-05-20', '2026-08-10', '2026-11-01', '2027-01-20']) {
    world.setTime(`${day}T12:00`);
    for (const person of Object.values(people)) await person.get('/me');
  }
  for (const day of ['02', '09', '16', '23']) {
    world.setTime(`2027-02-${day}T12:00`);
    const {id} = await tribe.addClass({inMinutes: 0});
    await ana.post(`/classes/${id}/check-ins`);
  }
  world.setTime('2027-03-09T12:00');
  for (const date of ['2027-03-03', '2027-03-05'])
    await ana.post('/workouts', {
      id: randomUUID(),
      date,
      discipline: 'Running',
      durationMin: 30,
    });
  await world.runJobs();
  return {tribe, people};
}

async function fillSchedule(tribe, {olga, ana, ben}) {
  const book = async (details, ...people) => {
    const {id} = await tribe.addClass(details);
    for (const person of people) await person.post(`/classes/${id}/waitlist`);
    return `/classes/${id}`;
  };
  const weekly = await book(
    {localStart: '2027-03-11T18:00', repeatWeekly: true, room: 'Studio 2'},
    ana,
  );
  await olga.patch(weekly, {
    localStart: '2027-03-11T19:00',
    scope: 'following',
  });
  // Moved twice, so that the first notice describes no class that exists.
  const moved = await book({localStart: '2027-03-12T10:00'}, ben);
  await olga.patch(moved, {localStart: '2027-03-12T11:00'});
  await olga.patch(moved, {localStart: '2027-03-13T11:00'});
  await book({localStart: '2027-03-20T10:00', discipline: 'Yoga; slow'}, ben);
  await book({localStart: '2027-03-20T23:30', room: 'Hall (east)'}, ana);
  await book({localStart: '2027-03-21T10:00', discipline: 'Yoga'}, ana);
  await olga.post(`/tribes/${tribe.id}/cancel-dates`, {
    from: '2027-03-20',
    to: '2027-03-21',
  });
  for (const inMinutes of [90, 2000])
    await ben.delete(
      `${await book({inMinutes, capacity: 1}, ben, ana)}/booking`,
    );
}

async function fillCommunity(tribe, {olga, ana, ben, cleo}) {
  const inTribe = `/tribes/${tribe.id}`;
  const poll = question =>
    olga.post(`${inTribe}/polls`, {
      question,
      options: ['Friday', 'Saturday'],
      localClose: '2027-03-15T12:00',
    });
  await ana.put(`/polls/${(await poll('Which day?')).id}/vote`, {
    optionIndex: 1,
  });
  await olga.delete(`/polls/${(await poll('A mistake?')).id}`);
  const request = await ana.post(`${inTribe}/requests`, {body: 'More salsa'});
  const answer = await cleo.post(`/messages/${request.id}/answer`, {
    body: 'Soon',
  });
  await ana.put(`/me/reported-messages/${answer.id}`);
  await ben.put(`/me/blocks/${cleo.id}`);
  await olga.put(`/memberships/${ana.membershipId}/student-of-the-month`);
  const mix = await olga.post(`${inTribe}/mixes`, {
    title: 'Warm-up',
    tracks: [{title: 'Uno', minutes: 4}],
  });
  await olga.put(`/mixes/${mix.id}/share`);
  await cleo.post(`${inTribe}/fees`, {
    amount: '45',
    currency: 'EUR',
    period: '2027-02',
    status: 'pending',
  });

  const held = await tribe.addClass({inMinutes: -300, discipline: 'Yoga'});
  for (const {id} of [olga, ana])
    await olga.post(`/classes/${held.id}/attendance-changes`, {
      userId: id,
      action: 'add',
      reason: 'No phone',
    });
  await postPicture(olga, held);
  await ana.post(`/photos/${(await postPicture(olga, held)).id}/report`);
}

async function fillLeaving(world, tribe, {olga, ana, ben, cleo, dan}) {
  await olga.delete(`/memberships/${dan.membershipId}`);
  const other = await world.createTribe({name: 'Spin Sur', owner: olga});
  await other.addStudent(ben);
  await other.addStudent(ana);
  await olga.put(`/tribes/${other.id}/transfer`, {userId: ben.id});
  await ben.post(`/tribes/${other.id}/transfer/accept`);
  const closed = await world.createTribe({name: 'Old Gym', owner: olga});
  await closed.addStudent(ana);
  await olga.delete(`/tribes/${closed.id}`);
  await olga.put(`/tribes/${tribe.id}/transfer`, {userId: ana.id});
  await ana.delete(`/tribes/${tribe.id}/transfer`);
  await olga.put(`/tribes/${tribe.id}/transfer`, {userId: cleo.id});
  await olga.post(`/tribes/${tribe.id}/staff-invites`, {permissions: {}});
}

async function fillAccount(world, ana) {
  await ana.post('/me/email-confirmation');
  const {token} = (await world.mailTo(ana.email)).at(-1);
  await ana.post('/me/email-confirmation/redeem', {token});
  await ana.put('/me/avatar', photoForm(await drawPicture().jpeg().toBuffer()));
  await ana.put('/me/public-profile', {enabled: true, showStreak: true});
  await ana.post('/me/calendar');
  await ana.post('/me/receipts', {
    store: 'test',
    receipt: `group_fitness_pro_monthly:${ana.id}:${world.now()}`,
  });
  const {entries} = (await ana.get('/me/progress')).recent;
  await ana.delete(`/workouts/${entries.at(-2).id}`);
}

export async function fillStudio(world) {
  const {tribe, people} = await earlierYear(world);
  await fillSchedule(tribe, people);
  await fillCommunity(tribe, people);
  await fillLeaving(world, tribe, people);

  await fillAccount(world, people.ana);
  const underWay = await tribe.addClass({inMinutes: 1, discipline: 'Cycling'});
  await people.ben.post(`/classes/${underWay.id}/booking`);
  world.advance(10 * 60_000);
  await world.runJobs();
  return {tribe, people, underWay};
}

const OF_EVERYONE =
  'me me/classes me/progress me/feed me/notices me/messages me/fees me/photos me/blocks me/transfers me/billing me/public-profile me/calendar';
const OF_THE_OWNER =
  'members roster staff fees mixes polls requests photos attendance-report student-of-the-month';

/** Who can sign in, and what the release answered each of them. */
export async function answersOf(world, {tribe, people, underWay}) {
  const frozen = {};
  for (const [name, person] of Object.entries(people)) {
    const paths = [
      ...OF_EVERYONE.split(' '),
      ...(person === tribe.owner ? OF_THE_OWNER.split(' ') : []).map(
        path => `tribes/${tribe.id}/${path}`,
      ),
    ];
    const answers = {};
    for (const path of paths)
      answers[`/${path}`] = await person.get(`/${path}`);
    const {id, email, token} = person;
    frozen[name] = {id, email, token, answers};
  }
  return {
    now: world.now(),
    url: world.url,
    tribeId: tribe.id,
    underWayId: underWay.id,
    people: frozen,
  };
}
