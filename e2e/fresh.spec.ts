// Open screens stay true, and a notice opens what it is about.
import {attendedClass, postPicture} from '../server/test/photos';
import {button, expect, expectUsable, press, shown, test} from './support/test';

const POLL = {
  question: 'Which day?',
  options: ['Saturday', 'Friday'],
  localClose: '2027-03-09T12:07',
};

test('a poll that closes with the feed open shows its true result, to voters and others', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe({plan: 'elite'});
  const [ana, ben, cai] = [
    await tribe.addStudent(),
    await tribe.addStudent(),
    await tribe.addStudent(),
  ];
  const {id} = await tribe.owner.post(`/tribes/${tribe.id}/polls`, POLL);
  await ana.put(`/polls/${id}/vote`, {optionIndex: 0});
  const voter = await phones.open(ana, '/tribe');
  const bystander = await phones.open(cai, '/tribe');
  await expect(shown(voter, /Friday\s*0 votes/)).toBeVisible();
  await expect(bystander.getByRole('radio', {name: 'Friday'})).toBeVisible();

  for (const person of [ben, tribe.owner])
    await person.put(`/polls/${id}/vote`, {optionIndex: 1});
  await expect(shown(voter, /Friday\s*2 votes/)).toBeVisible();
  await expect(shown(bystander, /2 votes/)).toBeHidden();
  await phones.travelTo('2027-03-09T12:07');
  await expect(shown(bystander, /Friday\s*2 votes/)).toBeVisible();
});

test('a screen reads again when it returns to view', async ({
  world,
  phones,
}) => {
  const tribe = await world.createTribe();
  await tribe.addClass();
  const page = await phones.open(await tribe.addStudent());
  await expect(button(page, /^Book Dance fitness/)).toBeVisible();
  await press(page, /^Inbox/);
  await expect(shown(page, 'Welcome to Salsa Norte')).toBeVisible();
  await page.waitForLoadState('networkidle');
  // Behind the server's back, so that no event tells of it.
  await world.services.write(({db}) =>
    db.updateTable('classes').set({discipline: 'Tango'}).execute(),
  );
  await press(page, 'Back');
  await expect(button(page, /^Book Tango/)).toBeVisible();
});

test('each notice opens its own class, poll, photo or offer, and goes with it', async ({
  world,
  phones,
}) => {
  const {tribe, owner, student, session} = await attendedClass(world);
  const farOff = await tribe.addClass({
    localStart: '2027-04-20T18:00',
    discipline: 'Yoga',
  });
  await student.post(`/classes/${farOff.id}/booking`);
  await owner.patch(`/classes/${farOff.id}`, {room: 'Studio 2'});
  const poll = await owner.post(`/tribes/${tribe.id}/polls`, POLL);
  await owner.post(`/tribes/${tribe.id}/polls`, {
    ...POLL,
    question: 'Which hall?',
  });
  await postPicture(owner, session);
  await student.post(
    `/photos/${(await postPicture(owner, session)).id}/report`,
  );
  await owner.put(`/tribes/${tribe.id}/transfer`, {userId: student.id});
  await student.post('/me/notices/deliver');
  await owner.post('/me/notices/deliver');

  const page = await phones.open(student, '/inbox');
  for (const [name, notice, subject] of [
    ['Class', /^Class changed/, button(page, /^Cancel Yoga, Tue 20 Apr/)],
    ['Album', /^New class photos/, button(page, /^Photo 1 of 1/)],
    ['Offer', /offers you Salsa Norte/, button(page, 'Decline')],
    ['Poll', /Which day\?/, page.getByRole('radiogroup', {name: 'Which day?'})],
  ]) {
    await press(page, notice);
    await expect(subject).toBeInViewport();
    await expectUsable(page, `Notice - ${name}`);
    if (name !== 'Poll') await press(page, 'Back');
  }
  await owner.delete(`/polls/${poll.id}`);
  await expect(shown(page, 'This is no longer here')).toBeVisible();
  await expectUsable(page, 'Notice - Gone');
  await press(page, 'Back');
  await expect(button(page, /Which day\?/)).toBeHidden();
  await expect(button(page, /New ·.*Which hall\?/)).toBeVisible();
  await press(page, /offers you Salsa Norte/);
  await press(page, 'Decline');
  await expect(button(page, /Which hall\?/)).toBeVisible();
  await expect(button(page, /offers you/)).toBeHidden();

  const staff = await phones.open(owner, '/inbox');
  await press(staff, /^A photo was reported/);
  await expect(shown(staff, /Reported by Marta Ruiz/)).toBeInViewport();
  await expectUsable(staff, 'Notice - Reported photo');
});
