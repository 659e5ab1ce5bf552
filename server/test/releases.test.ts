// What each released format stored opens, whole, with today's code. See releases/README.md.
import {readdir} from 'node:fs/promises';
import {addLocalDays} from '@group-fitness/domain/dates';
import {localDateTime} from '@group-fitness/domain/time';
import {describe, expect, onTestFinished, test} from 'vitest';
import {client} from './client';
import {RELEASES, startRelease} from './release';
import {PASSWORD} from './world';

const formats = (await readdir(RELEASES)).filter(name => /^\d+$/.test(name));
const onPostgres = !!process.env.TEST_DATABASE_URL;
const sources = onPostgres ? ['dump'] : ['data folder', 'backup'];

async function open(format, source) {
  const world = await startRelease(format, source);
  onTestFinished(world.close);
  return world;
}

/** The release gave a notice no subject where today's may have one. */
const withoutNullSubjects = answer =>
  JSON.parse(JSON.stringify(answer), (key, value) =>
    key === 'subject' && value === null ? undefined : value,
  );

describe.for(
  formats.flatMap(format => sources.map(source => [format, source])),
)('format %s, from its %s', ([format, source]) => {
  test('everyone is still signed in, and reads what they read before', async () => {
    const world = await open(format, source);
    for (const [name, {token, answers}] of Object.entries(world.release.people))
      for (const [path, answer] of Object.entries(answers)) {
        // A backup never holds class photos.
        if (source === 'backup' && path.endsWith('/photos')) continue;
        expect(
          await client(world.url, token).get(path),
          `${name}: ${path}`,
        ).toMatchObject(withoutNullSubjects(answer));
      }
  });

  test('each weekly class carries on where it was', async () => {
    const world = await open(format, source);
    const [{token, answers}] = Object.values(world.release.people);
    const [, before] = Object.entries(answers).find(([path]) =>
      /\/classes($|\?)/.test(path),
    );
    const {items} = await client(world.url, token).get(
      '/me/classes?limit=500&to=2027-12-31T00:00Z',
    );
    const lastOfEach = new Map(
      before.items
        .filter(({seriesId}) => seriesId)
        .map(each => [each.seriesId, each]),
    );
    const localOf = ({startsAt, timezone}) =>
      localDateTime(Date.parse(startsAt), timezone);
    expect(lastOfEach.size).toBeGreaterThan(0);
    for (const [id, last] of lastOfEach) {
      const later = items
        .filter(
          ({seriesId, startsAt}) => seriesId === id && startsAt > last.startsAt,
        )
        .map(localOf);
      expect(later).toEqual(
        later.map((_, week) => addLocalDays(localOf(last), 7 * (week + 1))),
      );
      expect(later.length > 30).toBe(last.status === 'scheduled');
    }
  });

  test('passwords, links and files work, and so do new writes', async () => {
    const world = await open(format, source);
    const {people, underWayId} = world.release;
    const {email, answers} = people.ana;
    const {token} = await world.anyone.post('/auth/sign-in', {
      email,
      password: PASSWORD,
    });
    const ana = client(world.url, token);
    for (const {url} of [
      answers['/me/calendar'],
      answers['/me/public-profile'],
    ])
      expect((await fetch(world.url + new URL(url).pathname)).status).toBe(200);
    if (source !== 'dump')
      expect(await ana.outcome('GET', '/me/avatar')).toBe('200');
    if (source === 'data folder') {
      const [{id}] = answers['/me/photos'].items[0].photos;
      expect(await ana.outcome('GET', `/photos/${id}`)).toBe('200');
    }
    await ana.post(`/classes/${underWayId}/check-ins`);
    await world.runJobs();
    expect((await ana.get('/me/progress')).week.count).toBe(
      answers['/me/progress'].week.count + 1,
    );
    expect((await ana.get('/me/data')).records.notices).toHaveLength(
      answers['/me/notices'].items.length,
    );
  });
});

test("format 1's notices and celebrations become facts, or keep their words", async () => {
  const world = await open('1', sources[0]);
  const people = Object.values(world.release.people).map(({token}) =>
    client(world.url, token),
  );
  const notices = (
    await Promise.all(people.map(each => each.get('/me/notices')))
  ).flatMap(({items}) => items);
  const of = kind =>
    notices.filter(notice => notice.kind === kind && notice.facts);

  expect(new Set(notices.map(({kind}) => kind)).size).toBe(21);
  const inWords = notices
    .filter(({facts}) => !facts)
    .map(({params}) => params.question ?? params.after);
  expect(new Set(inWords)).toEqual(
    new Set(['A mistake?', 'Dance fitness on Fri 12 Mar, 11:00–12:00']),
  );

  const cancelled = of('class_cancelled').find(
    ({facts}) => facts.classes.length === 2,
  );
  expect(cancelled.facts.classes).toMatchObject([
    {
      id: cancelled.subject,
      startsAt: '2027-03-20T22:30:00.000Z',
      durationMin: 60,
      room: 'Hall (east)',
    },
    {discipline: 'Yoga', room: ''},
  ]);
  const [olga] = people;
  expect((await olga.get(`/classes/${cancelled.subject}`)).status).toBe(
    'cancelled',
  );
  expect(
    (await olga.get(`/polls/${of('poll_started')[0].subject}`)).question,
  ).toBe('Which day?');
  expect(of('member_birthday')[0].facts).toMatchObject({
    date: '2027-03-01',
    name: 'Ana Peña',
  });
  expect(
    (await olga.get('/me/feed')).items.flatMap(
      post => post.celebration?.facts.trophy ?? [],
    ),
  ).toEqual(expect.arrayContaining(['first_class', 'streak_4']));
});
