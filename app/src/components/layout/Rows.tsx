import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/sizes';
import {Divider} from './Divider';

/** A short list inside a card, with a line between its rows. */
export function Rows({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

// Rows bring their own padding.
const styles = StyleSheet.create({
  rows: {marginTop: -space.sm, marginBottom: -space.xs},
});
