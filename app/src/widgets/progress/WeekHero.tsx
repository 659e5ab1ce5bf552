import {isMet, toGo} from '@group-fitness/domain/streak';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RingHero} from '../../components/charts/RingHero';
import {useProgress} from '../../hooks/useProgress';

const UNKNOWN = '–';

/** This week's ring, with the streak and what is left to do. Follow it with `<Card underRing>`. */
export function WeekHero({showBest}: {showBest?: boolean}): ReactElement {
  const {t} = useTranslation('progress');
  const {data} = useProgress();
  const week = data?.week;
  const met = week !== undefined && isMet(week);
  const weeks = (count?: number): string =>
    count === undefined ? UNKNOWN : t('weeks', {count});

  return (
    <RingHero
      progress={week ? week.count / week.goal : 0}
      value={
        week ? t('countOfGoal', {done: week.count, goal: week.goal}) : UNKNOWN
      }
      caption={t(met ? 'goalMet' : 'thisWeek')}
      left={{
        value: weeks(data?.streak.current),
        caption: t('streak'),
        icon: 'fire',
      }}
      right={
        showBest || met
          ? {value: weeks(data?.streak.best), caption: t('best')}
          : {
              value: week ? t('toGo', {left: toGo(week)}) : UNKNOWN,
              caption: t('bySunday'),
            }
      }
    />
  );
}
