import {weekOf} from '@group-fitness/domain/dates';
import {weekIn} from '@group-fitness/domain/streak';
import {WORKOUT_DAYS_BACK} from '@group-fitness/domain/workouts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/layout/EmptyState';
import {Loaded} from '../../components/layout/Loaded';
import {Sheet} from '../../components/overlays/Sheet';
import {useFirstWeek} from './useFirstWeek';
import {useWeeksFrom} from './useWeeksFrom';
import {WeekEntries} from './WeekEntries';
import {weekName, weekResult} from './weekWords';

interface Props {
  /** Any day of the week. The entries of that day's month are the ones read. */
  date: string;
  onClose: () => void;
  /** Closes every open sheet before a workout is edited. */
  onLeave?: () => void;
}

export function WeekSheet({
  date,
  onClose,
  onLeave = onClose,
}: Props): ReactElement {
  const id = weekOf(date);
  const {t} = useTranslation('progress');
  const query = useWeeksFrom(date);
  const week = query.data && weekIn(query.data, id);

  const firstWeek = useFirstWeek(query.data?.entries);

  return (
    <Sheet
      visible
      title={weekName(id)}
      subtitle={
        week && (id < firstWeek ? t('week.beforeAccount') : weekResult(week))
      }
      onClose={onClose}>
      <Loaded query={query}>
        {({entries}) =>
          week?.count ? (
            <WeekEntries
              entries={entries.filter(entry => entry.week === id)}
              onLeave={onLeave}
            />
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('week.empty')}
              message={t('week.emptyHint', {days: WORKOUT_DAYS_BACK})}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
