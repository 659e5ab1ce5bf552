import {addDays, addMonths} from '@group-fitness/domain/dates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
// The package's index would bring in its agenda, timeline and recycler too.
import Calendar from 'react-native-calendars/src/calendar';
import {dateLabel} from '../../utils/format';
import {TOUCH_TARGET} from '../../utils/sizes';
import {CalendarDay, CalendarDays, type DayOptions} from './CalendarDay';
import {IconButton} from './IconButton';
import {Text} from '../basics/Text';

const A_MONDAY = '2024-01-01';
const WEEK = [0, 1, 2, 3, 4, 5, 6].map(day => addDays(A_MONDAY, day));
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface Props extends DayOptions {
  /** As `2027-03`. */
  month: string;
  onMonthChange: (month: string) => void;
  maxMonth?: string;
}

export function MonthCalendar({
  month,
  onMonthChange,
  maxMonth,
  ...days
}: Props): ReactElement {
  const {t} = useTranslation('common');
  const first = `${month}-01`;

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t('previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text
          variant="heading"
          aria-live="polite"
          maxFontSizeMultiplier={1.5}
          centered
          style={styles.cell}>
          {dateLabel(month, 'month')}
        </Text>
        <IconButton
          repeatable
          icon="chevron-right"
          label={t('nextMonth')}
          disabled={!!maxMonth && month >= maxMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEK.map(date => (
          <Text
            key={date}
            variant="caption"
            centered
            maxFontSizeMultiplier={1.2}
            style={styles.cell}>
            {dateLabel(date, 'weekday')}
          </Text>
        ))}
      </View>
      <CalendarDays value={days}>
        <Calendar
          key={month}
          current={first}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={CalendarDay}
          theme={THEME}
          style={styles.grid}
        />
      </CalendarDays>
    </View>
  );
}

// The library's own header is a slider with no value or translation.
function NoHeader(): null {
  return null;
}

const styles = StyleSheet.create({
  // On the smallest phones the days' targets reach past the card, to stay wide enough.
  calendar: {
    alignSelf: 'center',
    width: '105%',
    minWidth: WEEK.length * TOUCH_TARGET,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
  grid: {paddingLeft: 0, paddingRight: 0},
});
