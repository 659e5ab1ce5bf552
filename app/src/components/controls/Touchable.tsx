import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../../utils/sizes';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dims when pressed. */
export function Touchable({onPress, style, ...rest}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => void onPress()}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.65},
});
