import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {space, TOUCH_TARGET} from '../../utils/sizes';
import {Text} from '../basics/Text';

const LEAST_HEIGHT = 8;

interface Bar {
  key: string;
  value: number;
  /** What a screen reader says, such as "Week of 22 March: 3 of 3". */
  label: string;
  /** A few characters under the bar. */
  caption?: string;
  muted?: boolean;
}

interface Props {
  bars: readonly Bar[];
  height?: number;
  /** Writes each bar's value over it. */
  showValues?: boolean;
  /** The least value that gets the full height, such as a goal. */
  scaleTo?: number;
}

export function BarChart({
  bars,
  height = 46,
  showValues,
  scaleTo = 1,
}: Props): ReactElement {
  const styles = useStyles();
  const highest = Math.max(scaleTo, ...bars.map(bar => bar.value));

  return (
    <View style={styles.chart}>
      {bars.map(({key, value, label, caption, muted}) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={label}
          style={styles.column}>
          {showValues && <Note text={String(value)} />}
          <View
            style={[
              styles.bar,
              (muted || value === 0) && styles.muted,
              {height: Math.max(LEAST_HEIGHT, (height * value) / highest)},
            ]}
          />
          {caption !== undefined && <Note text={caption} />}
        </View>
      ))}
    </View>
  );
}

function Note({text}: {text: string}): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="caption" allowFontScaling={false} style={styles.note}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  chart: {flexDirection: 'row', justifyContent: 'center'},
  column: {
    flex: 1,
    minWidth: 0,
    maxWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  bar: {width: '68%', borderRadius: 7, backgroundColor: colors.progress},
  muted: {backgroundColor: colors.faint},
  note: {minHeight: 18, flexShrink: 0},
}));
