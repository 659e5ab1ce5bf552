import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {themedStyles, useColors} from '../../utils/colors';
import {radius} from '../../utils/sizes';
import {LabelledRow} from './LabelledRow';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  /** A change is on its way, and `value` is still what stands. */
  saving?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  saving = false,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <LabelledRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      aria-busy={saving}
      disabled={disabled || saving}
      onPress={() => onChange(!value)}
      label={label}
      detail={hint}
      color={disabled ? 'muted' : 'text'}>
      {saving && <ActivityIndicator aria-hidden color={colors.action} />}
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
