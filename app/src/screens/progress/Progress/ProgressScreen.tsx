import {monthOf} from '@group-fitness/domain/dates';
import {summaryOf} from '@group-fitness/domain/streak';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import {useProgress} from '../../../hooks/useProgress';
import {homeFrame} from '../../../widgets/frame/useFrame';
import {MonthCard} from '../../../widgets/progress/MonthCard';
import {MonthFigures} from '../../../widgets/progress/MonthFigures';
import {RefusedWorkouts} from '../../../widgets/progress/RefusedWorkouts';
import {WeekHero} from '../../../widgets/progress/WeekHero';
import {RecentWeeks} from './RecentWeeks';
import {SuggestionCard} from './SuggestionCard';
import {ThisWeekCard} from './ThisWeekCard';
import {TrophiesCard} from './TrophiesCard';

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
