import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {radius} from '../../utils/sizes';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({label, progress}: Props): ReactElement {
  const styles = useStyles();
  const percent = progress > 0 ? Math.round(Math.min(progress, 1) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {borderRadius: radius.pill, backgroundColor: colors.page},
  fill: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.progress,
  },
}));
