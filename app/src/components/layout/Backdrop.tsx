import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../../utils/colors';
import {radius} from '../../utils/sizes';

const HEIGHT = 565;
const STOPS = [
  {offset: 0.1, color: 'backdropTop'},
  {offset: 0.32, color: 'action'},
  {offset: 0.61, color: 'backdropHaze'},
  {offset: 1, color: 'page'},
] as const;

/** The gradient under the header, reaching up behind its rounded corners. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  const colors = useColors();
  // In a browser, an id shared with a hidden screen would paint nothing.
  const id = useId();

  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {STOPS.map(({offset, color}) => (
              <Stop key={color} offset={offset} stopColor={colors[color]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: -radius.card,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
