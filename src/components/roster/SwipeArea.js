import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '../../constants/theme';
import { useStableCallback } from '../../hooks/ui/useStableCallback';

// A drag is a swipe if it moves this far sideways before it moves that far up or down.
const ACTIVATION_DISTANCE = 20;
const SCROLL_DISTANCE = 15;
const MINIMUM_SWIPE_DISTANCE = 50;
/** The part of a drag's distance that the content follows. */
const DRAG_RATIO = 0.3;

/** Calls `onPrevious` for a swipe to the right and `onNext` for one to the left. Either may be null. */
export function SwipeArea({ onPrevious, onNext, children }) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const handleSwipe = useStableCallback((distance) => (distance > 0 ? onPrevious : onNext)?.());

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
        .onEnd(({ translationX }, isCompleted) => {
          offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
          if (isCompleted && Math.abs(translationX) >= MINIMUM_SWIPE_DISTANCE) {
            scheduleOnRN(handleSwipe, translationX);
          }
        }),
    [offset, handleSwipe],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.area}>
        <Animated.View style={[styles.content, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
