import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../utils/sizes';
import {stylesFor} from '../../utils/stylesFor';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side and wrapping, in place of top to bottom. */
  row?: boolean;
  centered?: boolean;
}

/** Evenly spaced children. */
export function Stack({
  gap = 'md',
  row,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[gaps[gap], row && styles.row, centered && styles.centered, style]}
    />
  );
}

const gaps = stylesFor(space, gap => ({gap}));
const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  centered: {alignItems: 'center', justifyContent: 'center'},
});
