import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/theme/metrics';

interface SwipeToDismissProps {
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 40;

/** A frame that takes every touch, follows a drag in any direction and is dismissed by a long one. */
export function SwipeToDismiss({ onDismiss, style, children }: SwipeToDismissProps): ReactElement {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({ translationX, translationY }) => {
      'worklet';
      offsetX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (Math.hypot(translationX, translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View collapsable={false} style={[style, dragStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
