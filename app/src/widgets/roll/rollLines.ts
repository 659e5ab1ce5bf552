import type {
  Absentee,
  Attendee,
  Roll,
} from '@group-fitness/domain/api/attendance';
import type {RosterEntry} from '@group-fitness/domain/api/members';
import {takesPlace} from '@group-fitness/domain/schedule';
import type {QueueItem} from '../../services/queue/items';

export type RollLine =
  | {group: 'in'; person: Attendee; unsent: boolean}
  | {
      group: 'notIn';
      person: Omit<Absentee, 'lastAttendedAt'> & Partial<Absentee>;
    }
  | {group: 'waiting'; person: Roll['waiting'][number]}
  | {group: 'other'; person: RosterEntry};

type LinesOf<Group> = Extract<RollLine, {group: Group}>[];

interface RollLines {
  present: LinesOf<'in'>;
  notIn: LinesOf<'notIn'>;
  waiting: LinesOf<'waiting'>;
  /** The rest of the tribe, for a search to find. */
  others: LinesOf<'other'>;
}

/** The list as it will stand once the queued changes of this class are through. */
export function rollLines(
  roll: Roll,
  changes: readonly QueueItem<'rollChange'>[],
  roster: readonly RosterEntry[],
): RollLines {
  let present: LinesOf<'in'> = roll.items.map(person => ({
    group: 'in',
    person,
    unsent: false,
  }));
  const booked = [
    ...roll.notIn,
    ...roll.items.filter(({walkIn, isStaff}) => !walkIn && !isStaff),
  ];

  for (const {state, payload} of changes) {
    const {userId, name, at, action} = payload;
    const isThem = (person: {userId: string}): boolean =>
      person.userId === userId;
    if (state === 'refused') continue;
    if (action === 'remove') {
      present = present.filter(({person}) => !isThem(person));
    } else if (!present.some(({person}) => isThem(person))) {
      const isStaff = roster.some(
        member => isThem(member) && !takesPlace(member.role),
      );
      const person: Attendee = {
        userId,
        name,
        at,
        source: 'manual',
        prefersNoPhotos:
          [...booked, ...roll.waiting].find(isThem)?.prefersNoPhotos ?? false,
        isStaff,
        walkIn: !isStaff && !booked.some(isThem),
        syncedLate: false,
        unconfirmed: false,
        firstClass: false,
        milestone: null,
        backAfterDays: null,
      };
      present.unshift({group: 'in', person, unsent: state === 'waiting'});
    }
  }

  const here = new Set(present.map(({person}) => person.userId));
  const isAway = ({userId}: {userId: string}): boolean => !here.has(userId);
  const expected = new Set(
    [...booked, ...roll.waiting].map(({userId}) => userId),
  );
  return {
    present,
    notIn: booked.filter(isAway).map(person => ({group: 'notIn', person})),
    waiting: roll.waiting
      .filter(isAway)
      .map(person => ({group: 'waiting', person})),
    others: roster
      .filter(person => isAway(person) && !expected.has(person.userId))
      .map(person => ({group: 'other', person})),
  };
}
