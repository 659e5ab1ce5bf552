import type {LayoutChangeEvent, ViewStyle} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;
const TAP_SLOP = 12;

interface Zoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  style: AnimatedStyle<ViewStyle>;
  /** For the view that the picture is fitted into. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A pinch or a double tap zooms. A drag moves a zoomed picture, and swipes one that is not. */
export function useZoom(
  {width, height}: {width: number; height: number},
  onSwipe: (by: 1 | -1) => void,
): Zoom {
  const stage = useSharedValue({width: 0, height: 0});
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const wasPinched = useSharedValue(false);

  /** Brings the picture's edges back to the stage's. */
  const settle = (toZoom: number): void => {
    'worklet';
    const frame = stage.get();
    const size = Math.min(frame.width / width, frame.height / height) * toZoom;
    const spareX = Math.max(0, (width * size - frame.width) / 2);
    const spareY = Math.max(0, (height * size - frame.height) / 2);
    x.set(withTiming(clamp(x.get(), -spareX, spareX)));
    y.set(withTiming(clamp(y.get(), -spareY, spareY)));
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      wasPinched.set(true);
      const next = clamp(zoom.get() * scaleChange, 1, MAX_ZOOM);
      const growth = next / zoom.get() - 1;
      // What is between the fingers stays between them.
      x.set(x.get() + growth * (x.get() + stage.get().width / 2 - focalX));
      y.set(y.get() + growth * (y.get() + stage.get().height / 2 - focalY));
      zoom.set(next);
    },
    onDeactivate: () => {
      'worklet';
      settle(zoom.get());
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      wasPinched.set(false);
    },
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      x.set(x.get() + changeX);
      if (zoom.get() > 1) y.set(y.get() + changeY);
    },
    onDeactivate: ({translationX}) => {
      'worklet';
      if (
        zoom.get() === 1 &&
        !wasPinched.get() &&
        Math.abs(translationX) > SWIPE_DISTANCE
      )
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      settle(zoom.get());
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: () => {
      'worklet';
      const next = zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      zoom.set(withTiming(next));
      settle(next);
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    style: useAnimatedStyle(() => ({
      transform: [
        {translateX: x.get()},
        {translateY: y.get()},
        {scale: zoom.get()},
      ],
    })),
    onLayout: ({nativeEvent: {layout}}) =>
      stage.set({width: layout.width, height: layout.height}),
  };
}
