import type {Entry} from '@group-fitness/domain/api/progress';
import {weekOf} from '@group-fitness/domain/dates';
import {localDate} from '@group-fitness/domain/time';
import type {QueueItem} from './queue/items';

const ENTRY_KINDS = [
  'checkIn',
  'undoCheckIn',
  'workout',
  'workoutEdit',
  'workoutDeletion',
] as const;

export type EntryChange = QueueItem<(typeof ENTRY_KINDS)[number]>;

function afterItem(entries: Entry[], item: EntryChange): Entry[] {
  switch (item.kind) {
    case 'checkIn': {
      const {id, classId, class: session} = item.payload;
      if (entries.some(entry => entry.classId === classId || entry.id === id))
        return entries;
      const {startsAt, timezone, discipline} = session;
      const date = localDate(Date.parse(startsAt), timezone);
      return [
        ...entries,
        {
          kind: 'class',
          id,
          classId,
          date,
          week: weekOf(date),
          discipline,
          durationMin: null,
        },
      ];
    }
    case 'workout':
    case 'workoutEdit': {
      const {id, date, discipline, durationMin} = item.payload;
      return [
        ...entries.filter(entry => entry.id !== id),
        {
          kind: 'workout',
          id,
          classId: null,
          date,
          week: weekOf(date),
          discipline,
          durationMin,
        },
      ];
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
