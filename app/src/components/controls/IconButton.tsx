import type {ReactElement} from 'react';
import {themedStyles, type ColorName} from '../../utils/colors';
import {radius} from '../../utils/sizes';
import {Icon, type IconName} from '../basics/Icon';
import {memoControl} from './memoControl';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** Draws a soft disc behind the icon. */
  filled?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
}

export const IconButton = memoControl(function IconButton({
  icon,
  label,
  onPress,
  color = 'action',
  filled,
  disabled,
  repeatable,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} color={disabled ? 'faint' : color} />
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: {backgroundColor: colors.actionSoft},
}));
