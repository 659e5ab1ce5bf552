import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {monthOf} from '@group-fitness/domain/dates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MonthCalendar} from '../../../../components/controls/MonthCalendar';
import {Card} from '../../../../components/layout/Card';
import type {ColorName} from '../../../../utils/colors';
import {dateOf} from '../../../../widgets/classes/agenda';

interface Props {
  classes: ClassSession[];
  today: string;
  selected: string;
  onSelect: (date: string) => void;
}

export function CalendarCard({
  classes,
  today,
  selected,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const marks: Record<string, {dots: ColorName[]; label: string}> = {};
  for (const session of classes) {
    const mark = (marks[dateOf(session)] ??= {dots: [], label: ''});
    mark.dots.push(session.status === 'cancelled' ? 'danger' : 'action');
    mark.label = t('classes', {count: mark.dots.length});
  }
  return (
    <Card>
      <MonthCalendar
        month={monthOf(selected)}
        onMonthChange={month =>
          onSelect(month === monthOf(today) ? today : `${month}-01`)
        }
        today={today}
        selected={selected}
        marks={marks}
        onSelect={onSelect}
      />
    </Card>
  );
}
