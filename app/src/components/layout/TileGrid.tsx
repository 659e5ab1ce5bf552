import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/sizes';

/** Lays `Tile`s out three across. */
export function TileGrid({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginHorizontal: -space.xs,
  },
});
