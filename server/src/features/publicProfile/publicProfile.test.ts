import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {DAY} from '@group-fitness/domain/time';
import sharp from 'sharp';
import {expect} from 'vitest';
import {client} from '../../../test/client';
import {test} from '../../../test/worldTest';
import {drawable} from './lettering';

const PROFILE = '/me/public-profile';
const ALL = {
  enabled: true,
  showStreak: true,
  showTrophies: true,
  showMonthly: true,
  showAvatar: true,
};

async function open(url) {
  const response = await fetch(url);
  const bytes = Buffer.from(await response.arrayBuffer());
  const headers = [...response.headers].filter(([name]) => name !== 'date');
  return {status: response.status, headers, bytes, text: bytes.toString()};
}

async function uploadAvatar(person) {
  const photo = await sharp({
    create: {width: 900, height: 600, channels: 3, background: 'teal'},
  })
    .withExif({IFD0: {Artist: 'Marta'}})
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('photo', new Blob([photo]), 'me.jpg');
  return person.put('/me/avatar', form);
}

async function regular(world) {
  const tribe = await world.createTribe({plan: 'elite'});
  const student = await tribe.addStudent(
    await world.signUp('Marta Ruiz', {weeklyGoal: 1, birthday: '1991-07-23'}),
  );
  const attend = async () => {
    const {id} = await tribe.addClass({inMinutes: 0});
    await student.post(`/classes/${id}/check-ins`, {});
    world.advance(1000);
  };
  await attend();
  const {avatarId} = await uploadAvatar(student);
  return {tribe, student, attend, avatarId};
}

test('every combination of switches shows the chosen parts and nothing else', async ({
  world,
}) => {
  const {tribe, student, avatarId} = await regular(world);
  expect(await student.get(PROFILE)).toEqual({
    enabled: false,
    showStreak: false,
    showTrophies: false,
    showMonthly: false,
    showAvatar: false,
    available: true,
    url: null,
  });
  const signs = {
    showStreak: /week streak|Best:/,
    showTrophies: /troph|First class/i,
    showMonthly: /March|discipline/,
    showAvatar: /avatar\.jpg/,
  };
  const secrets = [
    tribe.name,
    tribe.id,
    'Dance fitness',
    '12:00',
    '2027-03',
    '1991-07-23',
    student.email,
    student.id,
    avatarId,
    'set-cookie',
    '<script',
  ];
  const pictures = new Set();
  for (let bits = 0; bits < 16; bits++) {
    const parts = Object.fromEntries(
      Object.keys(signs).map((name, bit) => [name, Boolean((bits >> bit) & 1)]),
    );
    const {url} = await student.put(PROFILE, {enabled: true, ...parts});
    const page = await open(url);
    const everything = page.text + JSON.stringify(page.headers);
    for (const [name, sign] of Object.entries(signs))
      expect(sign.test(everything), name).toBe(parts[name]);
    for (const secret of secrets) expect(everything).not.toContain(secret);
    expect(page.bytes.length).toBeLessThan(50_000);
    expect((await open(`${url}/avatar.jpg`)).status).toBe(
      parts.showAvatar ? 200 : 404,
    );
    const picture = await open(`${url}/picture.png`);
    expect(await sharp(picture.bytes).metadata()).toMatchObject({
      width: 1200,
      height: 630,
    });
    pictures.add(picture.bytes.toString('base64'));
  }
  expect(pictures.size).toBe(16);
}, 60_000);

test.for(['off', 'replaced', 'lapsed', 'left', 'taken over', 'deleted'])(
  '%s gives the 404 of an unknown address',
  async (ending, {world}) => {
    const {tribe, student} = await regular(world);
    const {url} = await student.put(PROFILE, ALL);
    expect((await open(url)).status).toBe(200);
    await {
      off: () => student.put(PROFILE, {...ALL, enabled: false}),
      replaced: async () =>
        expect(
          (await open((await student.post(`${PROFILE}/link`)).url)).status,
        ).toBe(200),
      lapsed: () => world.grantPlan(tribe.owner, 'elite', world.now()),
      left: () => student.delete(`/memberships/${student.membershipId}`),
      async 'taken over'() {
        await world.anyone.post('/auth/magic-link', {email: student.email});
        const mail = (await world.mailTo(student.email)).find(({link}) =>
          link?.includes('/magic/'),
        );
        const {token} = await world.anyone.post('/auth/magic-link/redeem', {
          token: mail.token,
        });
        expect(await client(world.url, token).get(PROFILE)).toMatchObject({
          enabled: false,
          url: null,
        });
      },
      deleted: () => student.delete('/me'),
    }[ending]();
    const unknown = await open(`${world.url}/p/unknown`);
    expect(unknown.status).toBe(404);
    for (const path of ['', '/picture.png', '/avatar.jpg'])
      expect(await open(url + path)).toEqual(unknown);
  },
);

test('without the plan one can show less, but not more', async ({world}) => {
  const {tribe, student} = await regular(world);
  await student.put(PROFILE, ALL);
  await world.grantPlan(tribe.owner, 'elite', world.now());
  expect(
    await student.outcome('PUT', PROFILE, {...ALL, showStreak: false}),
  ).toBe('200');
  expect(await student.outcome('PUT', PROFILE, ALL)).toBe('403 plan_required');
  expect(await student.outcome('PUT', PROFILE, {enabled: false})).toBe('200');
  expect(await student.outcome('PUT', PROFILE, ALL)).toBe('403 plan_required');
});

test('figures move on a share or a Monday, never on a check-in', async ({
  world,
}) => {
  const {student, attend} = await regular(world);
  const {url} = await student.put(PROFILE, ALL);
  const before = await open(url);
  world.advance(DAY);
  await attend();
  expect(await open(url)).toEqual(before);
  await student.post(`${PROFILE}/refresh`);
  expect((await open(url)).text).toContain('2 classes in March');
  world.advance(DAY);
  await attend();
  world.setTime('2027-03-15T00:00');
  expect((await open(url)).text).toContain(
    '1 week streak · 1 trophy · 3 classes in March',
  );
  world.setTime('2027-04-20T09:00');
  expect((await open(url)).text).toContain(
    '0 week streak · 1 trophy · 0 classes in April',
  );
});

test('a name stays text, and the picture draws only what its fonts have', async ({
  world,
}) => {
  const {student} = await regular(world);
  await student.patch('/me', {name: '"><img src=x> & co'});
  const {text} = await open((await student.put(PROFILE, ALL)).url);
  expect(text).not.toContain('<img src=x');
  expect(text).toContain('&#34;&#62;&#60;img src=x&#62; &#38; co');
  for (const name of [
    'Łucja Nguyễn',
    'Мария',
    'ليلى حسن',
    'נועה',
    'प्रिया',
    'Aiko 田中さくら',
    '张伟',
    '김민준',
  ])
    expect(drawable(name)).toBe(name);
  expect(drawable('Ana 🏋️‍♀️ Paz')).toBe('Ana Paz');
  expect(drawable('Priya பிரியா')).toBe('');
});

test('an avatar is square, without metadata, and leaves no file behind', async ({
  world,
}) => {
  const {student} = await regular(world);
  const {avatarId} = await uploadAvatar(student);
  const {width, height, exif} = await sharp(
    await student.get('/me/avatar'),
  ).metadata();
  expect([width, height, exif]).toEqual([512, 512, undefined]);
  const files = () => readdir(join(world.dataDir, 'avatars'));
  expect(await files()).toEqual([`${avatarId}.jpg`]);
  await student.delete('/me/avatar');
  expect(await files()).toEqual([]);
  expect(await student.outcome('GET', '/me/avatar')).toBe('404 not_found');
});

test('the preview is what a stranger gets', async ({world}) => {
  const {student} = await regular(world);
  expect(await student.outcome('GET', `${PROFILE}/preview`)).toBe(
    '404 not_found',
  );
  const {url} = await student.put(PROFILE, {enabled: true, showStreak: true});
  expect(await student.get(`${PROFILE}/preview`)).toEqual({
    name: student.name,
    avatarId: null,
    streak: {current: expect.any(Number), best: expect.any(Number)},
    trophies: null,
    month: null,
  });
  const picture = await (await fetch(`${url}/picture.png`)).arrayBuffer();
  expect(
    (await student.get(`${PROFILE}/picture`)).equals(Buffer.from(picture)),
  ).toBe(true);
});

test('off ends the link for good, and one switch changes no other', async ({
  world,
}) => {
  const {student} = await regular(world);
  const before = await student.put(PROFILE, ALL);
  await student.patch(PROFILE, {enabled: false});
  expect(await student.patch(PROFILE, {showStreak: false})).toMatchObject({
    ...ALL,
    enabled: false,
    showStreak: false,
  });
  const after = await student.patch(PROFILE, {enabled: true});
  expect((await open(before.url)).status).toBe(404);
  expect((await open(after.url)).status).toBe(200);
});
