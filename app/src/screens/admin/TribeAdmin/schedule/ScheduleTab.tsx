import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {monthOf} from '@group-fitness/domain/dates';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {localDate} from '@group-fitness/domain/time';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {Card} from '../../../../components/layout/Card';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {Loaded} from '../../../../components/layout/Loaded';
import {Rows} from '../../../../components/layout/Rows';
import {Screen} from '../../../../components/layout/Screen';
import {useNow} from '../../../../hooks/useNow';
import {useRead} from '../../../../hooks/useRead';
import {myClassesQuery} from '../../../../services/classes.api';
import {monthClassesQuery} from '../../../../services/schedule.api';
import {dayLabel} from '../../../../utils/format';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {dateOf} from '../../../../widgets/classes/agenda';
import {AddClassSheet} from './AddClassSheet';
import {CalendarCard} from './CalendarCard';
import {CancelClassSheet} from './CancelClassSheet';
import {CancelDatesSheet} from './CancelDatesSheet';
import {EditClassSheet} from './EditClassSheet';
import {ScheduledRow} from './ScheduledRow';

type Task =
  | {kind: 'add' | 'cancelDates'}
  | {kind: 'edit' | 'cancel'; session: ClassSession};

export function ScheduleTab({tribe, frame}: AdminTabProps): ReactElement {
  const {t} = useTranslation('schedule');
  const navigation = useNavigation();
  const today = localDate(useNow(), tribe.timezone);
  const [date, setDate] = useState(today);
  const [task, setTask] = useState<Task>();
  const query = useRead(monthClassesQuery(tribe, monthOf(date)));
  // The days around today are always on the phone, so they show at once and offline.
  const nearby = useRead(myClassesQuery).data?.items ?? [];
  const classes =
    query.data?.items ?? nearby.filter(({tribeId}) => tribeId === tribe.id);
  const ofDay = classes.filter(session => dateOf(session) === date);

  const close = (): void => setTask(undefined);
  const showSaved = (session: ClassSession): void => {
    close();
    setDate(dateOf(session));
  };
  const rowOf = (session: ClassSession): ReactElement => (
    <ScheduledRow
      key={session.id}
      session={session}
      onOpen={
        hasAuthority(tribe, 'attendance')
          ? () => navigation.navigate('ClassAttendance', {classId: session.id})
          : undefined
      }
      onEdit={() => setTask({kind: 'edit', session})}
      onCancel={() => setTask({kind: 'cancel', session})}
    />
  );

  return (
    <Screen {...frame}>
      <CalendarCard
        classes={classes}
        today={today}
        selected={date}
        onSelect={setDate}
      />
      <Card
        title={dayLabel(date, today)}
        action={
          <Button
            size="small"
            icon="plus"
            label={t('add')}
            disabled={tribe.frozen}
            onPress={() => setTask({kind: 'add'})}
          />
        }>
        {ofDay.length > 0 ? (
          <Rows>{ofDay.map(rowOf)}</Rows>
        ) : (
          <Loaded query={query} rows={2}>
            {() => (
              <EmptyState
                icon="calendar-blank-outline"
                title={t('emptyDay')}
                message={t(
                  classes.length > 0 ? 'emptyDayHint' : 'emptyMonthHint',
                )}
              />
            )}
          </Loaded>
        )}
      </Card>
      <Card>
        <Button
          variant="outline"
          icon="beach"
          label={t('dates.open')}
          onPress={() => setTask({kind: 'cancelDates'})}
        />
      </Card>
      {task?.kind === 'add' && (
        <AddClassSheet
          tribe={tribe}
          date={date}
          like={classes.at(-1)}
          onSaved={showSaved}
          onClose={close}
        />
      )}
      {task?.kind === 'edit' && (
        <EditClassSheet
          session={task.session}
          disciplines={tribe.disciplines}
          onSaved={showSaved}
          onClose={close}
        />
      )}
      {task?.kind === 'cancel' && (
        <CancelClassSheet session={task.session} onClose={close} />
      )}
      {task?.kind === 'cancelDates' && (
        <CancelDatesSheet tribeId={tribe.id} date={date} onClose={close} />
      )}
    </Screen>
  );
}
