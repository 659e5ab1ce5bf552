import {memo, type ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {useEnlarged} from '../../device/fontScale';
import {themed, type ColorName} from '../../utils/colors';
import {LARGEST_TEXT, typeScale} from '../../utils/fonts';
import {stylesFor} from '../../utils/stylesFor';

interface Props extends TextProps {
  maxFontSizeMultiplier?: number;
  variant?: keyof typeof typeScale;
  /** Captions are muted unless told otherwise. */
  color?: ColorName;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'caption' ? 'muted' : 'text',
  centered,
  style,
  maxFontSizeMultiplier = LARGEST_TEXT,
  ...rest
}: Props): ReactElement {
  const inks = useInks();
  const enlarged = useEnlarged(
    style
      ? StyleSheet.flatten([typeScale[variant], style])
      : typeScale[variant],
    rest.allowFontScaling === false ? 1 : maxFontSizeMultiplier,
  );

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        inks[color],
        centered && styles.centered,
        style,
        enlarged,
      ]}
    />
  );
});

const variants = StyleSheet.create(typeScale);
const useInks = themed(colors => stylesFor(colors, color => ({color})));
const styles = StyleSheet.create({
  text: {includeFontPadding: false, flexShrink: 1},
  centered: {textAlign: 'center'},
});
