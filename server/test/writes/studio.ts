// A studio with something of everything, and someone in every position from which it can be watched.
import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {HOUR, toIso} from '@group-fitness/domain/time';
import {onTestFinished} from 'vitest';
import {FLAGS} from '../access/callers';
import {drawPicture, photoForm, postPicture} from '../photos';
import {appleChain} from '../stores';
import {worldWith} from '../worldTest';

export const FEE = {
  amount: '45',
  currency: 'EUR',
  period: '2027-03',
  status: 'pending',
};
export const MIX = {title: 'Warm-up', tracks: [{title: 'Uno', minutes: 4}]};
export const FULL_MIX = {
  title: 'All night',
  tracks: Array(60).fill({
    title: '曲'.repeat(100),
    artist: '歌'.repeat(100),
    minutes: 4,
  }),
};
export const POLL = {
  question: 'Which day?',
  options: ['Friday', 'Saturday'],
  localClose: '2027-03-12T12:00',
};
export const WORKOUT = {
  date: '2027-03-09',
  discipline: 'Running',
  durationMin: 30,
};
export const picture = async () =>
  photoForm(await drawPicture().jpeg().toBuffer());

/** Ana has a part in everything, Ben in some of it and Cai in almost nothing. Lea has left, and Pia waits for approval. */
async function gather(world, tribe) {
  const entering = {
    ...Object.fromEntries(
      FLAGS.map(flag => [flag, tribe.addStaff({[flag]: true})]),
    ),
    ana: tribe.addStudent(),
    ben: tribe.addStudent(),
    cai: tribe.addStudent(),
    lea: tribe.addStudent(),
    pia: tribe.addApplicant(),
    stranger: world.signUp(),
  };
  const people = {owner: tribe.owner};
  for (const [name, person] of Object.entries(entering))
    people[name] = await person;
  return people;
}

async function holdClasses(
  world,
  tribe,
  {owner, community, ana, ben, cai, lea},
) {
  const earlier = await tribe.addClass({inMinutes: 5});
  const underWay = await tribe.addClass({inMinutes: 300});
  const full = await tribe.addClass({inMinutes: 600, capacity: 1});
  const weekly = await tribe.addClass({inMinutes: 2000, repeatWeekly: true});
  for (const [session, ...people] of [
    [earlier, ana, cai, lea],
    [underWay, ana, cai],
    [full, ana, ben, cai],
    [weekly, ana, cai, community],
  ])
    for (const person of people)
      await person.post(`/classes/${session.id}/waitlist`);

  world.advance(5 * HOUR);
  const late = {at: toIso(world.now() - 4 * HOUR)};
  for (const person of [ana, ben, lea])
    await person.post(`/classes/${earlier.id}/check-ins`, late);
  const taps = [];
  for (const person of [ana, ben, owner, community])
    taps.push(await person.post(`/classes/${underWay.id}/check-ins`));
  await postPicture(owner, earlier);
  const photo = await postPicture(community, underWay);
  const reported = await postPicture(owner, underWay);
  await ana.post(`/photos/${reported.id}/report`);
  await owner.post(`/classes/${earlier.id}/attendance-changes`, {
    userId: ana.id,
    action: 'remove',
    reason: 'Not here',
  });
  return {earlier, underWay, full, weekly, photo, reported, tap: taps[0]};
}

async function keepRecords(tribe, {owner, community, ana, ben, lea}) {
  const inTribe = `/tribes/${tribe.id}`;
  const poll = await owner.post(`${inTribe}/polls`, POLL);
  for (const person of [ana, ben])
    await person.put(`/polls/${poll.id}/vote`, {optionIndex: 0});
  const mix = await owner.post(`${inTribe}/mixes`, MIX);
  await owner.put(`/mixes/${mix.id}/share`);
  const ask = () => ana.post(`${inTribe}/requests`, {body: 'More salsa'});
  const answered = await ask();
  const answer = await community.post(`/messages/${answered.id}/answer`, {
    body: 'Soon',
  });
  await owner.put(`/memberships/${ana.membershipId}/student-of-the-month`);
  await owner.put(`${inTribe}/transfer`, {userId: ana.id});
  await owner.post(`/memberships/${lea.membershipId}/fees`, FEE);
  await lea.put(`/me/blocks/${ana.id}`);
  await owner.delete(`/memberships/${lea.membershipId}`);
  await ana.put('/me/public-profile', {
    enabled: true,
    showStreak: true,
    showMonthly: true,
    showAvatar: true,
  });
  await ana.post('/me/calendar');
  return {
    poll,
    mix,
    answered,
    answer,
    request: await ask(),
    fee: await owner.post(`/memberships/${ana.membershipId}/fees`, FEE),
    invite: await owner.post(`${inTribe}/staff-invites`, {
      permissions: {fees: true},
    }),
    workout: await ana.post('/workouts', {id: randomUUID(), ...WORKOUT}),
  };
}

export const apple = appleChain();

export async function openStudio() {
  const folder = await mkdtemp(join(tmpdir(), 'stores-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  const world = await worldWith({env: await apple.settings(folder)});
  const tribe = await world.createTribe({plan: 'elite'});
  const people = await gather(world, tribe);
  return {
    world,
    tribe,
    people,
    ...people,
    ...(await holdClasses(world, tribe, people)),
    ...(await keepRecords(tribe, people)),
  };
}
