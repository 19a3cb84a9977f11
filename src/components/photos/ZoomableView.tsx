import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAXIMUM_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;

interface ZoomableViewProps extends PropsWithChildren {
  /** The swipe callbacks apply only while the content is not zoomed. */
  onSwipeSideways(indexChange: -1 | 1): void;
  onSwipeDown(): void;
}

/** Full-window content that zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomableView({ children, onSwipeSideways, onSwipeDown }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAtScale(finalScale: number) {
    'worklet';
    const limitX = (width * (finalScale - 1)) / 2;
    const limitY = (height * (finalScale - 1)) / 2;
    scale.set(withTiming(finalScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -limitX, limitX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -limitY, limitY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAXIMUM_SCALE)))
    .onEnd(() => settleAtScale(scale.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(({ translationX, translationY }) => {
      const isZoomed = scale.get() > 1;
      settleAtScale(scale.get());
      if (!isZoomed && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipeSideways, translationX < 0 ? 1 : -1);
      } else if (!isZoomed && translationY > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipeDown);
      }
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, Gesture.Race(pan, doubleTap))}>
      <View collapsable={false} className="absolute inset-0 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
