import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {space} from '../../utils/sizes';
import {Text} from '../basics/Text';
import {useIsCramped} from '../basics/useIsCramped';

interface Figure {
  label: string;
  value: string | number;
}

interface Props {
  left: Figure;
  right: Figure;
}

/** Two half pills that run out to the edges of the card that holds them. */
export function FigurePair({left, right}: Props): ReactElement {
  const styles = useStyles();
  const cramped = useIsCramped();

  return (
    <View style={[styles.pair, cramped && styles.stacked]}>
      <View
        accessible
        style={[
          styles.half,
          styles.left,
          cramped ? styles.shortOfRight : styles.shared,
        ]}>
        <Text variant="caption" style={styles.toCentre}>
          {left.label}
        </Text>
        <Text variant="figure" style={styles.toCentre}>
          {left.value}
        </Text>
      </View>
      <View
        accessible
        style={[
          styles.half,
          styles.right,
          cramped ? styles.shortOfLeft : styles.shared,
        ]}>
        <Text variant="caption" color="inverse">
          {right.label}
        </Text>
        <Text variant="figure" color="inverse">
          {right.value}
        </Text>
      </View>
    </View>
  );
}

const CORNER = 29;
const useStyles = themedStyles(colors => ({
  pair: {flexDirection: 'row', gap: 14, marginHorizontal: -space.lg},
  stacked: {flexDirection: 'column', gap: space.sm},
  shared: {flex: 1},
  shortOfRight: {marginRight: space.lg},
  shortOfLeft: {marginLeft: space.lg},
  half: {
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 6,
  },
  left: {
    borderTopRightRadius: CORNER,
    borderBottomRightRadius: CORNER,
    backgroundColor: colors.tile,
  },
  right: {
    borderTopLeftRadius: CORNER,
    borderBottomLeftRadius: CORNER,
    backgroundColor: colors.action,
  },
  toCentre: {textAlign: 'right'},
}));
