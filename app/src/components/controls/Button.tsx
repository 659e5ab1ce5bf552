import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useColors, type ColorName} from '../../utils/colors';
import {radius, scaled, space} from '../../utils/sizes';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {memoControl} from './memoControl';
import {Touchable} from './Touchable';

interface Look {
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const LOOKS = {
  primary: {ink: 'inverse', fill: 'action'},
  outline: {ink: 'action', fill: 'card', edge: 'action'},
  danger: {ink: 'inverse', fill: 'danger'},
  text: {ink: 'action'},
  dangerText: {ink: 'danger'},
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  /** `small` is for the end of a row; `large` is for a screen's one big action. */
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  /** A fuller name where the label repeats, such as "Book Yoga, Thu 19:00". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoControl(function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  repeatable,
  'aria-label': name = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const look: Look = LOOKS[variant];
  const {ink, fill, edge}: Look = disabled
    ? {ink: 'muted', fill: look.fill && 'page'}
    : look;
  const large = size === 'large';
  // A disabled button's label is its reason, which needs the room.
  const largeType = disabled ? 'heading' : 'title';

  return (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      repeatable={repeatable}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        {
          backgroundColor: fill && colors[fill],
          borderColor: edge ? colors[edge] : 'transparent',
        },
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={large ? 26 : 18} color={ink} />
      )}
      {!(busy && size === 'small') && (
        <Text
          variant={large ? largeType : 'label'}
          color={ink}
          maxFontSizeMultiplier={large ? 1.5 : undefined}
          centered>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.bar,
  },
  small: {minWidth: scaled(84), paddingHorizontal: scaled(15)},
  regular: {paddingHorizontal: space.lg},
  large: {minHeight: scaled(72), gap: space.sm, paddingHorizontal: space.xl},
});
