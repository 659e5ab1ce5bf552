import {addWeeks, mondayOf} from '@group-fitness/domain/dates';
import {limits} from '@group-fitness/domain/limits';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Stepper} from '../../../components/controls/Stepper';
import {Card} from '../../../components/layout/Card';
import {useMe} from '../../../hooks/useMe';
import {useProgress} from '../../../hooks/useProgress';
import {useWrite} from '../../../hooks/useWrite';
import {changeMe} from '../../../services/accounts.api';
import {dateLabel} from '../../../utils/format';
import {takingTurns} from '../../../utils/turns';

// Quick taps must reach the server in order.
const inTurn = takingTurns();

export function WeeklyGoalCard(): ReactElement {
  const {t} = useTranslation('progress');
  const me = useMe();
  const week = useProgress().data?.week;
  const change = useWrite((weeklyGoal: number) =>
    inTurn(() => changeMe({weeklyGoal})),
  );
  const goal = change.isPending ? change.variables : me.weeklyGoal;

  return (
    <Card title={t('goal.title')}>
      <Stepper
        label={t('goal.label')}
        value={goal}
        bounds={limits.weeklyGoal}
        onChange={change.mutate}
      />
      <Text variant="caption" aria-live="polite">
        {week && week.goal !== goal
          ? t('goal.changing', {
              date: dateLabel(mondayOf(addWeeks(week.id, 1))),
              goal: week.goal,
            })
          : t('goal.hint')}
      </Text>
    </Card>
  );
}
