import type {Entry} from '@group-fitness/domain/api/progress';
import {monthOf, weekOf} from '@group-fitness/domain/dates';
import type {Goal} from '@group-fitness/domain/streak';
import type {LoadState} from '../../components/layout/loadState';
import {useEntries} from '../../hooks/useEntries';
import {useRead} from '../../hooks/useRead';
import {monthQuery, progressQuery} from '../../services/progress.api';

/**
 * Entries and goals from the week of `date` to the end of its month, at least.
 * Recent ones are on the phone already; older ones are fetched.
 */
export function useWeeksFrom(
  date: string,
): LoadState & {data: {entries: Entry[]; goals: Goal[]} | undefined} {
  const progress = useRead(progressQuery);
  const recent = progress.data?.recent;
  const isOlder = recent !== undefined && weekOf(date) < recent.fromWeek;
  const older = useRead({...monthQuery(monthOf(date)), enabled: isOlder});
  const source = isOlder ? older.data : recent;
  const entries = useEntries(source?.entries);
  const {error, refetch} = isOlder ? older : progress;
  return {
    data: source && entries && {entries, goals: source.goals},
    error,
    refetch,
  };
}
