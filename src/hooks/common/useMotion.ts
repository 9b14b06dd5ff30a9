import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/metrics';

/** The duration of every transition in milliseconds: 0 under Reduce Motion. */
export function useMotionDuration(): number {
  return useReducedMotion() ? 0 : MOTION_DURATION_MS;
}

/** A style for `Animated.View` that fades in and rises by `offsetY` points on mount. */
export function useEntryAnimation(offsetY: number): CSSAnimationProperties {
  return {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: offsetY }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: useMotionDuration(),
    animationTimingFunction: 'ease-out',
  };
}
