import type {ClassSession, Closure} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {addDays} from '@group-fitness/domain/dates';
import {CLASS_AHEAD_DAYS} from '@group-fitness/domain/schedule';
import type {DateRange} from '@group-fitness/domain/timetable';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useRead} from '../../../../hooks/useRead';
import {myClassesQuery} from '../../../../services/classes.api';
import {classesOnQuery} from '../../../../services/schedule.api';
import type {Task} from './TaskSheet';

/** What the week and the month are both drawn from. */
export interface ViewProps {
  tribe: MyTribe;
  today: string;
  date: string;
  closures: Closure[];
  /** Goes at the top of the first card. */
  switcher: ReactNode;
  onDate: (date: string) => void;
  onTask: (task: Task) => void;
}

export const lastDayShown = (today: string): string =>
  addDays(today, CLASS_AHEAD_DAYS);

/** The days around today are always on the phone, so they show at once and offline. */
export function useClassesOn(
  tribe: MyTribe,
  range: DateRange,
): {classes: ClassSession[]; query: UseQueryResult<unknown>} {
  const query = useRead(classesOnQuery(tribe, range));
  const nearby = useRead(myClassesQuery).data?.items ?? [];
  return {
    query,
    classes:
      query.data?.items ?? nearby.filter(({tribeId}) => tribeId === tribe.id),
  };
}
