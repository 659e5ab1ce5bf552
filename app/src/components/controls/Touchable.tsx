import {useId, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {isSecondTap} from '../../utils/doubleTap';
import {TOUCH_TARGET} from '../../utils/sizes';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  /** Each of several quick taps is meant, as on a stepper. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, dims when pressed, and takes a double tap as one. */
export function Touchable({
  onPress,
  repeatable,
  style,
  ...rest
}: Props): ReactElement {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={event => isSecondTap(event, id, repeatable) || void onPress()}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.65},
});
