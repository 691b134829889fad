import { useEffect } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

// The two libraries are a third of a web bundle, so only this module imports them.

const DISMISS_DISTANCE = 80;

export const GestureRoot = GestureHandlerRootView;

export function Pulse({ style, ...rest }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, pulsing]} {...rest} />;
}

/** Slides in from below. Dragging its `handle` down dismisses it. */
export function BottomSheet({ handle, onDismiss, style, children }) {
  const offset = useSharedValue(0);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onDismiss() : offset.set(withSpring(0)),
    );
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Animated.View entering={SlideInDown.duration(220)} style={[style, dragged]}>
      <GestureDetector gesture={drag}>{handle}</GestureDetector>
      {children}
    </Animated.View>
  );
}
