import type {Entry} from '@group-fitness/domain/api/progress';
import {weekOf} from '@group-fitness/domain/dates';
import {localDate} from '@group-fitness/domain/time';
import {isSameSession} from '@group-fitness/domain/workouts';
import type {QueueItem} from './queue/items';

const ENTRY_KINDS = [
  'checkIn',
  'undoCheckIn',
  'workout',
  'workoutEdit',
  'workoutDeletion',
] as const;

export type EntryChange = QueueItem<(typeof ENTRY_KINDS)[number]>;

/** Whether it is that class, or the workout that was logged in its place. */
const countsClass = (entry: Entry, classId: string): boolean =>
  entry.classId === classId || entry.standsFor === classId;

function afterItem(entries: Entry[], item: EntryChange): Entry[] {
  switch (item.kind) {
    case 'checkIn': {
      const {id, classId, class: session} = item.payload;
      if (entries.some(entry => entry.classId === classId || entry.id === id))
        return entries;
      const {startsAt, timezone, discipline} = session;
      const date = localDate(Date.parse(startsAt), timezone);
      return [
        ...entries.filter(({standsFor}) => standsFor !== classId),
        {
          kind: 'class',
          id,
          classId,
          date,
          week: weekOf(date),
          discipline,
          durationMin: null,
          standsFor: null,
        },
      ];
    }
    case 'workout':
    case 'workoutEdit': {
      const {
        id,
        date,
        discipline,
        durationMin,
        standsFor = null,
      } = item.payload;
      if (standsFor && entries.some(entry => countsClass(entry, standsFor)))
        return entries;
      const workout: Entry = {
        kind: 'workout',
        id,
        classId: null,
        date,
        week: weekOf(date),
        discipline,
        durationMin,
        standsFor,
      };
      // A corrected one keeps its place in its day.
      return entries.some(entry => entry.id === id)
        ? entries.map(entry =>
            entry.id !== id
              ? entry
              : isSameSession(entry, workout)
                ? {...entry, durationMin}
                : workout,
          )
        : [...entries, workout];
    }
    case 'undoCheckIn':
    case 'workoutDeletion':
      return entries.filter(({id}) => id !== item.payload.id);
  }
}

/** The items that will add, change or remove an entry. */
export function entryChanges(queue: QueueItem[]): EntryChange[] {
  return queue.filter(
    (item): item is EntryChange =>
      item.state !== 'refused' && ENTRY_KINDS.some(kind => kind === item.kind),
  );
}

/** The entries as they will be once the queue has landed. What the server has already is counted once. */
export function withQueued(entries: Entry[], changes: EntryChange[]): Entry[] {
  return changes
    .reduce(afterItem, entries)
    .slice()
    .sort((a, b) => a.date.localeCompare(b.date));
}
