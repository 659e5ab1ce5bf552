import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {radius} from '../../utils/sizes';
import {LabelledRow} from './LabelledRow';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <LabelledRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      label={label}
      detail={hint}
      color={disabled ? 'muted' : 'text'}>
      <View style={[styles.track, value && styles.on, disabled && styles.dim]}>
        <View style={styles.thumb} />
      </View>
    </LabelledRow>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.action},
  dim: {opacity: 0.4},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
