import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/sizes';

/** Buttons or fields side by side, stacked when they no longer fit. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  cell: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
});
