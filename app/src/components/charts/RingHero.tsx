import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RING_OVERLAP, scaled, space} from '../../utils/sizes';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useIsCramped} from '../basics/useIsCramped';
import {GoalRing, type GoalRingProps} from './GoalRing';

interface Figure {
  value: string | number;
  caption: string;
  icon?: IconName;
}

interface Props extends GoalRingProps {
  left: Figure;
  right: Figure;
}

/** The ring with a figure on each side. Follow it with `<Card underRing>`. */
export function RingHero({left, right, ...ring}: Props): ReactElement {
  const cramped = useIsCramped();
  const centre = (
    <View style={[styles.ring, cramped && styles.ringBelow]}>
      <GoalRing {...ring} />
    </View>
  );

  return (
    <View style={styles.hero}>
      <View style={styles.row}>
        <SideFigure {...left} />
        {!cramped && centre}
        <SideFigure {...right} />
      </View>
      {cramped && centre}
    </View>
  );
}

const SideFigure = memo(function SideFigure({
  value,
  caption,
  icon,
}: Figure): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <View style={styles.line}>
        {icon && <Icon name={icon} size={scaled(18)} color="reward" />}
        <Text
          variant="figure"
          color="inverse"
          centered
          maxFontSizeMultiplier={1.4}
          style={styles.value}>
          {value}
        </Text>
      </View>
      <Text
        variant="caption"
        color="inverse"
        centered
        maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  // The negative margin cancels the gap between a screen's cards.
  hero: {marginBottom: -space.md, zIndex: 1},
  ring: {alignSelf: 'flex-end', marginBottom: -RING_OVERLAP},
  ringBelow: {alignSelf: 'center', marginTop: space.xs},
  row: {flexDirection: 'row'},
  figure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 1, maxWidth: '100%'},
  value: {fontSize: scaled(18)},
});
