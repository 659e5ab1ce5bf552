import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useEnlarged} from '../../device/fontScale';
import {useColors} from '../../utils/colors';
import {LARGEST_TEXT} from '../../utils/fonts';
import {space} from '../../utils/sizes';
import {Icon, type IconName} from '../basics/Icon';
import {useInputStyles} from './inputStyles';

export interface InputProps extends TextInputProps {
  /** Names the input for screen readers. */
  label: string;
  invalid?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare pill input. In a form, use `TextField`. */
export function Input({
  label,
  invalid = false,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const [focused, setFocused] = useState(false);
  const enlarged = useEnlarged(
    StyleSheet.flatten(inputStyles.text),
    LARGEST_TEXT,
  );

  return (
    <View
      style={[
        inputStyles.pill,
        invalid && inputStyles.invalid,
        focused && inputStyles.focused,
      ]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={LARGEST_TEXT}
        {...rest}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.fill,
          inputStyles.control,
          inputStyles.text,
          styles.input,
          icon && styles.afterIcon,
          rest.multiline && styles.multiline,
          style,
          enlarged,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The pill shows the focus, in place of the browser's own outline.
  input: {outlineStyle: 'solid', outlineWidth: 0, includeFontPadding: false},
  icon: {paddingLeft: 16},
  afterIcon: {paddingLeft: space.sm},
  multiline: {
    minHeight: 110,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
