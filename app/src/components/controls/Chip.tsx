import {memo, type ReactElement} from 'react';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {Text} from '../basics/Text';
import {Touchable} from './Touchable';

interface Props<Value> {
  value: Value;
  label: string;
  selected: boolean;
  onPress: (value: Value) => unknown;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

function PlainChip<Value>({
  value,
  label,
  selected,
  onPress,
  role = 'checkbox',
  disabled,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress(value)}
      style={[
        styles.chip,
        selected && styles.selected,
        disabled && styles.dim,
      ]}>
      <Text variant="label" color={selected ? 'inverse' : 'text'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

// A form has many, and is redrawn at every key.
export const Chip = memo(PlainChip) as typeof PlainChip;

const useStyles = themedStyles(colors => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  selected: {backgroundColor: colors.action},
  dim: {opacity: 0.5},
}));
