import {randomUUID} from 'node:crypto';
import {DAY, HOUR, MINUTE, toIso} from '@group-fitness/domain/time';
import {describe, expect} from 'vitest';
import {many, tally} from '../../../test/people';
import {test} from '../../../test/worldTest';

/** A one-hour class that starts in an hour, and a student. */
async function classOf(world) {
  const tribe = await world.createTribe({plan: 'pro'});
  const student = await tribe.addStudent('Ana');
  const session = await tribe.addClass({inMinutes: 60, capacity: 1});
  const path = `/classes/${session.id}`;
  const opens = Date.parse(session.startsAt);
  return {
    tribe,
    student,
    path,
    opens,
    closes: opens + 4 * HOUR,
    tap: (at = world.now(), {id = randomUUID(), by = student} = {}) =>
      by.outcome('POST', `${path}/check-ins`, {id, at: toIso(at)}),
    undo: id => student.outcome('POST', `${path}/check-ins/undo`, {id}),
    correct: (action, more) =>
      tribe.owner.outcome('POST', `${path}/attendance-changes`, {
        userId: student.id,
        action,
        reason: 'Roll call',
        ...more,
      }),
    roll: () => tribe.owner.get(`${path}/attendance`),
  };
}

describe('a tap', () => {
  test('is taken at both ends of the window, and not a moment outside', async ({
    world,
  }) => {
    const {tribe, tap, opens, closes, roll} = await classOf(world);
    const other = await tribe.addStudent();
    world.setTime(closes + HOUR);

    expect(await tap(opens - 1)).toBe('422 outside_window');
    expect(await tap(closes + 1)).toBe('422 outside_window');
    expect(await tap(opens)).toBe('201');
    expect(await tap(closes, {by: other})).toBe('201');
    expect((await roll()).class.checkedInCount).toBe(2);
  });

  test('may be 5 minutes ahead or 30 days old, and no more', async ({
    world,
  }) => {
    const {tribe, tap, opens} = await classOf(world);
    const by = await tribe.addStudent();
    world.setTime(opens);
    expect(await tap(opens + 5 * MINUTE + 1)).toBe('422 outside_window');
    expect(await tap(opens + 5 * MINUTE)).toBe('201');

    world.setTime(opens + 30 * DAY + 1);
    expect(await tap(opens, {by})).toBe('422 outside_window');
    expect(await tap(opens + 1, {by})).toBe('201');
  });

  test('keeps its time when queued, and a lost reply makes no second row', async ({
    world,
  }) => {
    const {tribe, student, path, opens, tap, roll} = await classOf(world);
    const next = await tribe.addClass({inMinutes: 180});
    await student.post(`${path}/booking`);
    const id = randomUUID();
    const nextAt = toIso(Date.parse(next.startsAt) + HOUR);
    world.setTime(opens + DAY);

    await tap(opens + HOUR, {id});
    expect(await tap(opens + HOUR, {id})).toBe('409 already_checked_in');
    await student.post(`/classes/${next.id}/check-ins`, {at: nextAt});

    expect((await roll()).items).toMatchObject([
      {
        at: toIso(opens + HOUR),
        syncedLate: true,
        walkIn: false,
        unconfirmed: false,
      },
    ]);
    const nextRoll = () => tribe.owner.get(`/classes/${next.id}/attendance`);
    expect((await nextRoll()).items).toMatchObject([
      {at: nextAt, walkIn: true, unconfirmed: true},
    ]);
    await tribe.owner.post(`/classes/${next.id}/attendance-confirmations`, {
      userId: student.id,
    });
    expect((await nextRoll()).items[0].unconfirmed).toBe(false);
  });

  test("with someone else's id leaves theirs alone", async ({world}) => {
    const {tribe, tap, undo, opens, roll} = await classOf(world);
    const [id, by] = [randomUUID(), await tribe.addStudent('Bea')];
    world.setTime(opens);
    await tap(opens, {id, by});

    expect(await tap(opens, {id})).toBe('201');
    await undo(id);

    expect(await roll()).toMatchObject({
      items: [{name: 'Bea'}],
      class: {checkedInCount: 1},
    });
  });

  test('counts only if the person was a member then', async ({world}) => {
    const {tribe, student, opens, tap} = await classOf(world);
    const applicant = await tribe.addApplicant();
    world.setTime(opens + 10 * MINUTE);
    await student.delete(`/memberships/${student.membershipId}`);
    const newcomer = await tribe.addStudent();

    expect(await tap(world.now(), {by: applicant})).toBe('404 not_found');
    expect(await tap()).toBe('404 not_found');
    expect(await tap(opens, {by: newcomer})).toBe('422 not_a_member_then');
    expect(await tap(opens)).toBe('201');
  });

  test('in a cancelled class counts only if made before', async ({world}) => {
    const {tribe, path, opens, tap} = await classOf(world);
    world.setTime(opens + 10 * MINUTE);
    await tribe.owner.post(`${path}/cancel`);

    expect(await tap()).toBe('422 class_cancelled');
    expect(await tap(world.now() - 1)).toBe('201');
  });

  test('once undone is not revived by a retry, in either order', async ({
    world,
  }) => {
    const {opens, closes, tap, undo, roll} = await classOf(world);
    const [first, overtaken, last] = await many(3, randomUUID);
    world.setTime(opens);
    await tap(opens, {id: first});

    expect(await undo(first)).toBe('204');
    expect(await undo(overtaken)).toBe('204');
    expect(await tap(opens, {id: first})).toBe('409 check_in_undone');
    expect(await tap(opens, {id: overtaken})).toBe('409 check_in_undone');
    expect((await roll()).class.checkedInCount).toBe(0);

    expect(await tap(opens, {id: last})).toBe('201');
    await undo(first);
    world.setTime(closes + 1);
    expect(await undo(last)).toBe('409 cannot_undo');
    expect((await roll()).items).toHaveLength(1);
  });
});

describe('staff', () => {
  test('and the student check the same person in at once: one row', async ({
    world,
  }) => {
    const {opens, tap, correct, roll} = await classOf(world);
    world.setTime(opens);

    expect(await tally([tap(), correct('add')])).toEqual({
      201: 1,
      '409 already_checked_in': 1,
    });
    expect(await roll()).toMatchObject({
      items: [{name: 'Ana'}],
      class: {checkedInCount: 1},
    });
  });

  test('do not bar a student from the new time of a postponed class', async ({
    world,
  }) => {
    const {tribe, path, opens, tap, correct} = await classOf(world);
    world.setTime(opens);
    await tap();
    await correct('remove');

    await tribe.owner.patch(path, {localStart: '2027-03-10T13:00'});
    world.advance(DAY);

    expect(await tap()).toBe('201');
  });

  test('remove for good, and the record keeps who, when and why', async ({
    world,
  }) => {
    const {tribe, path, opens, tap, correct, roll} = await classOf(world);
    world.setTime(opens);
    await tap();
    world.advance(MINUTE);
    const removal = {id: randomUUID(), reason: 'Left early'};

    expect(await correct('remove', removal)).toBe('201');
    expect(await tap()).toBe('422 removed_by_staff');
    // This one waited offline, and is older than the removal.
    await correct('add', {at: toIso(opens)});
    expect((await roll()).items).toEqual([]);

    world.advance(DAY);
    await correct('add');
    expect(await correct('remove', removal)).toBe('200');
    expect((await roll()).items).toMatchObject([{source: 'manual'}]);
    expect(
      (await tribe.owner.get(`${path}/attendance-changes`)).items,
    ).toMatchObject([
      {action: 'add'},
      {
        action: 'remove',
        name: 'Ana',
        byName: 'Olga Owner',
        reason: 'Left early',
        at: toIso(opens + MINUTE),
      },
      {action: 'add'},
    ]);
  });

  test('see walk-ins, who is not in and reaction totals, and are not counted', async ({
    world,
  }) => {
    const {tribe, student, path, opens, closes, tap, roll} =
      await classOf(world);
    const absent = await tribe.addStudent('Bea');
    await absent.post(`${path}/booking`);
    await student.patch('/me', {prefersNoPhotos: true});
    world.setTime(opens);
    await tap(opens, {by: tribe.owner});
    await tap(opens + 1);
    await student.put(`${path}/reaction`, {emoji: '😴'});
    await student.put(`${path}/reaction`, {emoji: '🔥'});

    expect(await absent.outcome('PUT', `${path}/reaction`, {emoji: '🔥'})).toBe(
      '409 not_checked_in',
    );
    const list = await roll();
    expect(list).toMatchObject({
      items: [
        {
          name: 'Ana',
          walkIn: true,
          firstClass: true,
          prefersNoPhotos: true,
          syncedLate: false,
        },
        {isStaff: true},
      ],
      notIn: [{name: 'Bea'}],
      class: {checkedInCount: 1, placesLeft: 0},
    });
    expect(list.reactions.filter(({count}) => count > 0)).toEqual([
      {emoji: '🔥', count: 1},
    ]);
    expect(JSON.stringify(list.items)).not.toContain('🔥');

    const noShows = async () =>
      (await tribe.owner.get(`/memberships/${absent.membershipId}`)).noShows;
    world.setTime(closes);
    expect(await noShows()).toBe(0);
    world.advance(1);
    expect(await noShows()).toBe(1);
  });

  test("see a return after 14 days, by their own tribe's classes alone", async ({
    world,
  }) => {
    const {tribe, student, opens, tap} = await classOf(world);
    const elsewhere = await world.createTribe();
    await elsewhere.addStudent(student);
    world.setTime(opens);
    await tap();
    const attend = async at => {
      world.advance(7 * DAY);
      const {id} = await at.addClass({inMinutes: 0});
      await student.post(`/classes/${id}/check-ins`);
      return (await at.owner.get(`/classes/${id}/attendance`)).items[0];
    };

    expect(await attend(elsewhere)).toMatchObject({firstClass: true});
    expect(await attend(tribe)).toMatchObject({
      firstClass: false,
      backAfterDays: 14,
    });
  });

  test('see a return after two weeks that a clock change made an hour shorter', async ({
    world,
  }) => {
    const {tribe, student} = await classOf(world);
    const marks = [];
    for (const date of ['2027-03-16', '2027-03-30', '2027-04-12']) {
      world.setTime(`${date}T18:00`);
      const path = `/classes/${(await tribe.addClass({inMinutes: 0})).id}`;
      await student.post(`${path}/check-ins`);
      const {items} = await tribe.owner.get(`${path}/attendance`);
      marks.push(items[0].backAfterDays);
    }
    expect(marks).toEqual([null, 14, null]);
  });
});

test("an instructor's history shows no walk-in, as the roll shows none", async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const people = [await tribe.addStaff({}), await tribe.addStudent()];
  const {id} = await tribe.addClass({inMinutes: 0});
  const histories = [];
  for (const person of people) {
    await person.post(`/classes/${id}/check-ins`);
    histories.push(
      await tribe.owner.get(`/memberships/${person.membershipId}/attendance`),
    );
  }
  expect(histories).toMatchObject([
    {items: [{walkIn: false}]},
    {items: [{walkIn: true}]},
  ]);
});
