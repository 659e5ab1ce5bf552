import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {HOUR, MINUTE} from '@group-fitness/domain/time';
import {describe, expect} from 'vitest';
import {
  attendedClass,
  drawPicture,
  photoForm,
  postPicture,
  storedPhotos,
} from '../../../test/photos';
import {test} from '../../../test/worldTest';
import {listReportedPhotos} from './moderation';

const NOTHING = {rows: 0, files: 0};
const ONE = {rows: 1, files: 2};
const jpeg = await drawPicture().jpeg().toBuffer();
const tryPost = (person, {id}, query = '') =>
  person.outcome('POST', `/classes/${id}/photos${query}`, photoForm(jpeg));
const noticesOf = async (person, kind) =>
  (await person.get('/me/notices')).items.filter(
    notice => notice.kind === kind,
  );

describe('posting', () => {
  test('is open from the start until 24 hours after the end', async ({
    world,
  }) => {
    const tribe = await world.createTribe({plan: 'elite'});
    const session = await tribe.addClass({inMinutes: 60});
    const start = Date.parse(session.startsAt);
    const outcomes = [];
    for (const time of [
      start - 1,
      start,
      start + 25 * HOUR,
      start + 25 * HOUR + 1,
    ]) {
      world.setTime(time);
      outcomes.push(await tryPost(tribe.owner, session));
    }
    expect(outcomes).toEqual([
      '422 posting_closed',
      '201',
      '201',
      '422 posting_closed',
    ]);
  });

  test('24 at once fill the 20 places and make one notice', async ({world}) => {
    const {owner, student, session} = await attendedClass(world);
    const outcomes = await Promise.all(
      Array.from({length: 24}, () => tryPost(owner, session)),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(20).fill('201'),
      ...Array(4).fill('409 too_many_photos'),
    ]);
    expect(await storedPhotos(world)).toEqual({rows: 20, files: 40});
    expect(await noticesOf(student, 'photos_posted')).toHaveLength(1);
    expect(await noticesOf(owner, 'photos_posted')).toEqual([]);
  });

  test('retries make one photo, even while the first try is under way', async ({
    world,
  }) => {
    const {tribe, owner, session} = await attendedClass(world);
    const query = `?id=${randomUUID()}`;
    const outcomes = await Promise.all(
      Array.from({length: 5}, () => tryPost(owner, session, query)),
    );
    expect(outcomes.sort()).toEqual(['200', '200', '200', '200', '201']);
    expect(await tryPost(owner, session, query)).toBe('200');
    expect(
      await tryPost(owner, await tribe.addClass({inMinutes: 0}), query),
    ).toBe('400 invalid_input');
    expect(await storedPhotos(world)).toEqual(ONE);
  });

  test('names those who booked or came and prefer not to be in photos', async ({
    world,
  }) => {
    const {tribe, owner, student} = await attendedClass(world);
    const [booked, elsewhere] = [
      await tribe.addStudent('Aiko Kato'),
      await tribe.addStudent(),
    ];
    const {id} = await tribe.addClass({inMinutes: 5});
    await booked.post(`/classes/${id}/booking`);
    world.advance(5 * MINUTE);
    await student.post(`/classes/${id}/check-ins`);
    for (const person of [student, booked, elsewhere])
      await person.patch('/me', {prefersNoPhotos: true});
    expect(await owner.get(`/classes/${id}/photo-audience`)).toEqual({
      audience: 1,
      posted: 0,
      prefersNoPhotos: ['Aiko Kato', 'Marta Ruiz'],
    });
  });
});

describe('a check-in', () => {
  test('made after the post opens the photo at once', async ({world}) => {
    const {tribe, owner, session} = await attendedClass(world);
    const photo = await postPicture(owner, session);
    const late = await tribe.addStudent();
    const socket = await late.listen(tribe.id);
    await late.post(`/classes/${session.id}/check-ins`);
    expect((await socket.settled()).flatMap(event => event.routes)).toContain(
      'GET /me/photos',
    );
    expect(await late.outcome('GET', `/photos/${photo.id}`)).toBe('200');
  });

  test('cannot be undone once its owner has fetched a photo, but can after a look at the list', async ({
    world,
  }) => {
    const {owner, student, session, tap} = await attendedClass(world);
    const photo = await postPicture(owner, session);
    await student.get('/me/photos');
    expect(
      (await student.get(`/classes/${session.id}`)).myCheckIn.undoable,
    ).toBe(true);
    await student.get(`/photos/${photo.id}?size=small`);
    expect(
      await student.outcome('POST', `/classes/${session.id}/check-ins/undo`, {
        id: tap.id,
      }),
    ).toBe('409 cannot_undo');
  });

  test('is never both undone and used to see a photo', async ({world}) => {
    const {tribe, owner, session} = await attendedClass(world);
    const photo = await postPicture(owner, session);
    const race = async () => {
      const student = await tribe.addStudent();
      const {id} = await student.post(`/classes/${session.id}/check-ins`);
      const outcomes = await Promise.all([
        student.outcome('GET', `/photos/${photo.id}`),
        student.outcome('POST', `/classes/${session.id}/check-ins/undo`, {id}),
      ]);
      expect(['200,409 cannot_undo', '404 not_found,204']).toContain(
        outcomes.join(),
      );
    };
    await Promise.all(Array.from({length: 8}, race));
  });
});

describe('removing', () => {
  test('a report hides the photo until staff decide, even after the plan has lapsed', async ({
    world,
  }) => {
    const {tribe, owner, student, session} = await attendedClass(world);
    const {id} = await postPicture(owner, session);
    const asStaff = `/tribes/${tribe.id}/photos`;
    await world.grantPlan(owner, 'elite', 1);
    await student.post(`/photos/${id}/report`);
    await student.post(`/photos/${id}/report`);

    for (const person of [student, owner]) {
      expect(await person.outcome('GET', `/photos/${id}`)).toBe(
        '404 not_found',
      );
      expect((await person.get('/me/photos')).items).toEqual([]);
    }
    expect(await noticesOf(owner, 'photo_reported')).toHaveLength(1);
    expect((await owner.get(asStaff)).items).toMatchObject([
      {canSee: true, photos: [{id, report: {byName: 'Marta Ruiz'}}]},
    ]);
    expect(await owner.outcome('GET', `${asStaff}/${id}`)).toBe('200');
    expect(await listReportedPhotos(world.services.read)).toMatchObject([
      {id, reportedByEmail: student.email},
    ]);

    await owner.delete(`${asStaff}/${id}/report`);
    expect(await student.outcome('GET', `/photos/${id}`)).toBe('200');
    await owner.delete(`${asStaff}/${id}`);
    expect(await storedPhotos(world)).toEqual(NOTHING);
  });

  test("staff of one tribe have no say over another's photo, though they attended", async ({
    world,
  }) => {
    const {owner, student, session} = await attendedClass(world);
    const {id} = await postPicture(owner, session);
    const own = await world.createTribe({plan: 'elite', owner: student});
    await student.post(`/photos/${id}/report`);
    const path = `/tribes/${own.id}/photos/${id}`;
    expect([
      await student.outcome('GET', path),
      await student.outcome('DELETE', path),
      await student.outcome('DELETE', `${path}/report`),
    ]).toEqual(Array(3).fill('404 not_found'));
    expect(await storedPhotos(world)).toEqual(ONE);
  });
});

describe('the clean-up', () => {
  test.for(['tribes', 'users'])(
    'removes the files of rows that went with one of the %s',
    async (table, {world}) => {
      const {tribe, session} = await attendedClass(world);
      const poster = await tribe.addStaff({community: true});
      await postPicture(poster, session);
      const {id} = table === 'tribes' ? tribe : poster;
      await world.services.write(({db}) =>
        db.deleteFrom(table).where('id', '=', id).execute(),
      );
      await world.runJobs();
      expect(await storedPhotos(world)).toEqual(NOTHING);
    },
  );

  test('removes a file with no row and keeps a live photo', async ({world}) => {
    const {owner, student, session} = await attendedClass(world);
    const {id} = await postPicture(owner, session);
    await writeFile(
      join(world.dataDir, 'photos', `${randomUUID()}.full.jpg`),
      jpeg,
    );
    await world.restart();
    await world.runJobs();
    expect(await storedPhotos(world)).toEqual(ONE);
    expect(await student.outcome('GET', `/photos/${id}`)).toBe('200');
  });

  test('a post that stops between row and file shows nothing, can be retried, and is cleared', async ({
    world,
  }) => {
    const {owner, student, session} = await attendedClass(world);
    const folder = join(world.dataDir, 'photos');
    const retried = `?id=${randomUUID()}`;
    await writeFile(folder, 'a file where the folder belongs');
    for (const query of [retried, ''])
      expect(await tryPost(owner, session, query)).toBe('500 internal_error');
    expect((await student.get('/me/photos')).items).toEqual([]);

    await rm(folder);
    expect(await tryPost(owner, session, retried)).toBe('201');
    world.advance(MINUTE);
    await world.runJobs();
    expect(await storedPhotos(world)).toEqual(ONE);
  });
});
