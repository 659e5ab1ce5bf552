import {monthOf} from '@group-fitness/domain/dates';
import {summaryOf} from '@group-fitness/domain/streak';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useProgress} from '../../hooks/useProgress';
import {homeFrame} from '../frame/useFrame';
import {MonthCard} from './MonthCard';
import {MonthFigures} from './MonthFigures';
import {RecentWeeks} from './RecentWeeks';
import {RefusedWorkouts} from './RefusedWorkouts';
import {SuggestionCard} from './SuggestionCard';
import {ThisWeekCard} from './ThisWeekCard';
import {TrophiesCard} from './TrophiesCard';
import {WeekHero} from './WeekHero';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation('progress');
  const navigation = useNavigation();
  const query = useProgress();
  const progress = query.data;

  return (
    <Screen {...homeFrame}>
      <WeekHero showBest />
      <Card underRing>
        <Loaded query={query} rows={2}>
          {data => (
            <>
              <RecentWeeks progress={data} />
              <MonthFigures
                month={summaryOf(data.recent.entries, monthOf(data.today))}
              />
            </>
          )}
        </Loaded>
        <Button
          icon="plus"
          label={t('workout.log')}
          onPress={() => navigation.navigate('LogWorkout')}
        />
        <RefusedWorkouts />
      </Card>
      {progress && (
        <>
          <SuggestionCard progress={progress} />
          <TrophiesCard progress={progress} />
          <ThisWeekCard progress={progress} />
          <MonthCard today={progress.today} />
        </>
      )}
    </Screen>
  );
}
