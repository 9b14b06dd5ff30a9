import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';

import { useGuardedPoint, useTapGuardActions } from '@/contexts/TapGuardProvider';
import { sizes } from '@/theme/metrics';

/** How far the second tap of a double tap can lie from the first, on each axis. */
const MAX_TAP_DISTANCE = sizes.touchTarget;

/** Records the touches of one route, and intercepts those near the guarded point. */
export function TapGuardLayer({ children }: { children: ReactNode }): ReactElement {
  const { recordTouch } = useTapGuardActions();
  const guardedPoint = useGuardedPoint();
  const heightRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A route that is hidden behind another can report a height of 0.
    if (layout.height > 0) heightRef.current = layout.height;
  }

  function observeTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    recordTouch({ left: pageX, bottom: heightRef.current - pageY });
    return false;
  }

  // Without `collapsable`, a view that draws nothing has no native view and takes no touch.
  return (
    <View
      testID="tap-guard-layer"
      onLayout={handleLayout}
      onStartShouldSetResponderCapture={observeTouch}
      style={styles.fill}
    >
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
      {guardedPoint && (
        <View testID="tap-guard" collapsable={false} style={[styles.guard, guardedPoint]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  guard: {
    position: 'absolute',
    width: 2 * MAX_TAP_DISTANCE,
    height: 2 * MAX_TAP_DISTANCE,
    marginLeft: -MAX_TAP_DISTANCE,
    marginBottom: -MAX_TAP_DISTANCE,
  },
});
