import {addDays, addMonths, monthOf} from '@group-fitness/domain/dates';
import {closureOn} from '@group-fitness/domain/timetable';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {MonthCalendar} from '../../../../components/controls/MonthCalendar';
import {Banner} from '../../../../components/layout/Banner';
import {Card} from '../../../../components/layout/Card';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {Loaded} from '../../../../components/layout/Loaded';
import {Rows} from '../../../../components/layout/Rows';
import type {ColorName} from '../../../../utils/colors';
import {dayLabel, dotted} from '../../../../utils/format';
import {dateOf} from '../../../../widgets/classes/agenda';
import {ScheduledRow} from './ScheduledRow';
import {lastDayShown, useClassesOn, type ViewProps} from './view';

export function MonthView({
  tribe,
  today,
  date,
  closures,
  switcher,
  onDate,
  onTask,
}: ViewProps): ReactElement {
  const {t} = useTranslation('schedule');
  const month = monthOf(date);
  const from = `${month}-01`;
  const to = addDays(`${addMonths(month, 1)}-01`, -1);
  const {classes, query} = useClassesOn(tribe, {from, to});
  const ofDay = classes.filter(session => dateOf(session) === date);
  const closure = closureOn(closures, date);

  const marks: Record<string, {dots: ColorName[]; label: string}> = {};
  for (const session of classes) {
    const mark = (marks[dateOf(session)] ??= {dots: [], label: ''});
    mark.dots.push(session.status === 'cancelled' ? 'danger' : 'action');
    mark.label = t('classes', {count: mark.dots.length});
  }
  for (let day = from; day <= to; day = addDays(day, 1))
    if (closureOn(closures, day))
      marks[day] = {
        dots: marks[day]?.dots ?? ['warning'],
        label: dotted(marks[day]?.label, t('dates.closed')),
      };

  return (
    <>
      <Card>
        {switcher}
        <MonthCalendar
          month={month}
          maxMonth={monthOf(lastDayShown(today))}
          onMonthChange={next =>
            onDate(next === monthOf(today) ? today : `${next}-01`)
          }
          today={today}
          selected={date}
          marks={marks}
          onSelect={onDate}
        />
      </Card>
      <Card
        title={dayLabel(date, today)}
        action={
          <Button
            size="small"
            icon="plus"
            label={t('add')}
            disabled={tribe.frozen}
            onPress={() => onTask({kind: 'add', date})}
          />
        }>
        {closure && (
          <Banner
            tint="warning"
            icon="beach"
            message={dotted(t('dates.closed'), closure.reason)}
          />
        )}
        {ofDay.length > 0 ? (
          <Rows>
            {ofDay.map(session => (
              <ScheduledRow
                key={session.id}
                session={session}
                onTask={kind => onTask({kind, session})}
              />
            ))}
          </Rows>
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
    </>
  );
}
