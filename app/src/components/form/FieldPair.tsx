import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFontScale} from '../../device/fontScale';
import {space} from '../../utils/sizes';

const LEAST_WIDTH = 120;

/** Two short fields side by side, stacked when they no longer fit. */
export function FieldPair({children}: {children: ReactNode}): ReactElement {
  const flexBasis = LEAST_WIDTH * useFontScale();
  return (
    <View style={styles.pair}>
      {Children.map(children, field => (
        <View style={[styles.half, {flexBasis}]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  half: {flexGrow: 1, flexShrink: 1},
});
