import {monthOf} from '@group-fitness/domain/dates';
import {entriesOfMonth, summaryOf} from '@group-fitness/domain/streak';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {MonthCalendar} from '../../components/controls/MonthCalendar';
import {Card} from '../../components/layout/Card';
import {Loaded} from '../../components/layout/Loaded';
import {dotted} from '../../utils/format';
import {useWeeksFrom} from './useWeeksFrom';
import {WeekSheet} from './WeekSheet';

const DOTS = {class: 'action', workout: 'warning'} as const;

interface Props {
  today: string;
  initialMonth?: string;
}

export function MonthCard({today, initialMonth}: Props): ReactElement {
  const {t} = useTranslation('progress');
  // Until one is chosen it follows today, which moves when the clock is corrected.
  const [chosen, setMonth] = useState(initialMonth);
  const [openDate, setOpenDate] = useState<string>();
  const month = chosen ?? monthOf(today);
  const query = useWeeksFrom(`${month}-01`);

  const marks: Record<string, {dots: ('action' | 'warning')[]; label: string}> =
    {};
  for (const {date, kind, discipline} of entriesOfMonth(
    query.data?.entries ?? [],
    month,
  ))
    marks[date] = {
      dots: [...(marks[date]?.dots ?? []), DOTS[kind]],
      label: dotted(marks[date]?.label, discipline),
    };

  return (
    <Card>
      <MonthCalendar
        month={month}
        maxMonth={monthOf(today)}
        onMonthChange={setMonth}
        today={today}
        marks={marks}
        onSelect={setOpenDate}
      />
      <Loaded query={query} rows={1}>
        {({entries}) => {
          const {classes, disciplines, workouts} = summaryOf(entries, month);
          return (
            <Stack row gap="sm" style={styles.summary}>
              <Badge label={t('month.classes', {count: classes})} />
              <Badge
                tint="neutral"
                label={t('month.inDisciplines', {count: disciplines})}
              />
              <Badge
                tint="warning"
                label={t('month.workouts', {count: workouts})}
              />
            </Stack>
          );
        }}
      </Loaded>
      <Text variant="caption" centered>
        {t('month.hint')}
      </Text>
      {!!openDate && (
        <WeekSheet date={openDate} onClose={() => setOpenDate(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({summary: {justifyContent: 'center'}});
