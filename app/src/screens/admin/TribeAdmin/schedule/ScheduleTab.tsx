import {localDate} from '@group-fitness/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ChoiceGroup} from '../../../../components/controls/ChoiceGroup';
import {Screen} from '../../../../components/layout/Screen';
import {useNow} from '../../../../hooks/useNow';
import {useRead} from '../../../../hooks/useRead';
import {
  classDefaultsQuery,
  closuresQuery,
} from '../../../../services/schedule.api';
import {WIDE_FROM} from '../../../../utils/sizes';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {ClosuresCard} from './ClosuresCard';
import {MonthView} from './MonthView';
import {TaskSheet, type Task} from './TaskSheet';
import type {ViewProps} from './view';
import {WeekView} from './WeekView';

const VIEWS = ['week', 'month'] as const;

export function ScheduleTab({tribe, frame}: AdminTabProps): ReactElement {
  const {t} = useTranslation('schedule');
  const today = localDate(useNow(), tribe.timezone);
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    wide ? 'week' : 'month',
  );
  const [date, setDate] = useState(today);
  const [task, setTask] = useState<Task>();
  const closures = useRead(closuresQuery(tribe.id)).data?.items ?? [];
  // Read ahead, so that the form opens filled in.
  useRead({...classDefaultsQuery(tribe.id), notifyOnChangeProps: []});

  const shown: ViewProps = {
    tribe,
    today,
    date,
    closures,
    onDate: setDate,
    onTask: setTask,
    switcher: (
      <ChoiceGroup
        label={t('view.label')}
        options={VIEWS.map(value => ({value, label: t(`view.${value}`)}))}
        value={view}
        onChange={setView}
      />
    ),
  };

  return (
    <Screen {...frame} wide={wide && view === 'week'}>
      {view === 'week' ? (
        <WeekView {...shown} wide={wide} />
      ) : (
        <MonthView {...shown} />
      )}
      <ClosuresCard
        closures={closures.filter(({to}) => to >= today)}
        onAdd={() => setTask({kind: 'cancelDates', date})}
      />
      {task && (
        <TaskSheet
          tribe={tribe}
          task={task}
          onTask={setTask}
          onSaved={saved => {
            setTask(undefined);
            setDate(saved);
          }}
        />
      )}
    </Screen>
  );
}
