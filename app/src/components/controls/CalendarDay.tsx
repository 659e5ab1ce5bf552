import {createContext, memo, use, type ReactElement} from 'react';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {themedStyles, useColors, type ColorName} from '../../utils/colors';
import {dateLabel, dotted} from '../../utils/format';
import {TOUCH_TARGET} from '../../utils/sizes';
import {Text} from '../basics/Text';
import {Touchable} from './Touchable';

interface Mark {
  dots: readonly ColorName[];
  label: string;
}

export interface DayOptions {
  /** The date in the tribe's zone, which may not be the phone's. */
  today: string;
  selected?: string;
  /** By date: up to three dots, and what they mean for a screen reader. */
  marks?: Record<string, Mark>;
  onSelect?: (date: string) => void;
}

// The library redraws a day only when its own props change, so ours go around it.
export const CalendarDays = createContext<DayOptions>({today: ''});

export function CalendarDay({date}: {date?: DateData}): ReactElement | null {
  const {today, selected, marks, onSelect} = use(CalendarDays);
  if (!date) return null;

  const day = date.dateString;
  return (
    <Day
      day={day}
      number={date.day}
      isToday={day === today}
      chosen={day === selected}
      mark={marks?.[day]}
      onSelect={onSelect}
    />
  );
}

interface DayProps extends Pick<DayOptions, 'onSelect'> {
  day: string;
  number: number;
  isToday: boolean;
  chosen: boolean;
  mark?: Mark;
}

const Day = memo(function Day({
  day,
  number,
  isToday,
  chosen,
  mark,
  onSelect,
}: DayProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const label = dotted(dateLabel(day, 'fullDate'), mark?.label);
  const face = (
    <View
      style={[styles.disc, isToday && styles.today, chosen && styles.chosen]}>
      <Text
        variant={mark || chosen ? 'label' : 'body'}
        color={chosen ? 'inverse' : 'text'}
        maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
      <View style={styles.dots}>
        {mark?.dots.slice(0, 3).map((dot, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              {backgroundColor: colors[chosen ? 'inverse' : dot]},
            ]}
          />
        ))}
      </View>
    </View>
  );

  return onSelect ? (
    <Touchable
      aria-label={label}
      aria-pressed={chosen}
      accessibilityState={{selected: chosen}}
      onPress={() => onSelect(day)}
      style={styles.day}>
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.day}>
      {face}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  day: {
    width: '100%',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 18,
  },
  today: {backgroundColor: colors.actionSoft},
  chosen: {backgroundColor: colors.action},
  dots: {position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2},
  dot: {width: 5, height: 5, borderRadius: 3},
}));
