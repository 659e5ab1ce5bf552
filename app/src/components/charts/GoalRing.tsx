import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {useColors} from '../../utils/colors';
import {fonts} from '../../utils/fonts';
import {RING_SIZE, scaled} from '../../utils/sizes';
import {Text} from '../basics/Text';

const Arc = Animated.createAnimatedComponent(Circle);
const CENTRE = {cx: 66, cy: 66};
const TRACK = {...CENTRE, r: 52, strokeWidth: 12, fill: 'none'};
const LENGTH = 2 * Math.PI * TRACK.r;

export interface GoalRingProps {
  /** From 0 to 1. More than 1 draws a full ring. */
  progress: number;
  value: string;
  caption: string;
}

export const GoalRing = memo(function GoalRing({
  progress,
  value,
  caption,
}: GoalRingProps): ReactElement {
  const colors = useColors();
  const target = progress > 0 ? Math.min(progress, 1) : 0;
  const drawn = useSharedValue(0);
  useEffect(() => {
    // `withTiming` jumps straight there when the phone asks for less motion.
    drawn.set(withTiming(target, {duration: 700}));
  }, [drawn, target]);
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - drawn.get()),
    strokeOpacity: drawn.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${value} ${caption}`}
      style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={RING_SIZE} height={RING_SIZE} viewBox="0 0 132 132">
          <Circle {...CENTRE} r={66} fill={colors.card} />
          <Circle {...TRACK} stroke={colors.page} />
          <Arc
            {...TRACK}
            stroke={colors.progress}
            strokeLinecap="round"
            strokeDasharray={[LENGTH, LENGTH]}
            animatedProps={arc}
          />
          <Circle {...CENTRE} r={42} fill={colors.header} />
        </Svg>
      </View>
      <Text
        color="inverse"
        allowFontScaling={false}
        style={[styles.value, value.length > 6 && styles.longValue]}>
        {value}
      </Text>
      <Text color="inverse" allowFontScaling={false} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Turned so that the arc starts at twelve o'clock.
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  value: {fontFamily: fonts.bold, fontSize: scaled(22), lineHeight: scaled(28)},
  longValue: {fontSize: scaled(18)},
  caption: {fontSize: scaled(11), lineHeight: scaled(14)},
});
