import type {Entry} from '@group-fitness/domain/api/progress';
import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {useMemo} from 'react';
import {myClassesQuery} from '../services/classes.api';
import {useRead} from './useRead';

/** My classes, where `checkedIn` agrees with these entries and so with the queue. */
export function useClassesWithTaps(
  entries: Entry[] | undefined,
): ClassSession[] | undefined {
  const classes = useRead(myClassesQuery).data?.items;
  return useMemo(() => {
    if (!entries) return classes;
    const attended = new Set(entries.map(({classId}) => classId));
    return classes?.map(session => ({
      ...session,
      checkedIn: attended.has(session.id),
    }));
  }, [classes, entries]);
}
