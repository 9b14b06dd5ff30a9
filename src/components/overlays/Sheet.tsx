import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useEntryAnimation } from '@/hooks/common/useMotion';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { MOTION_DURATION_MS, radius, sizes, spacing } from '@/theme/metrics';

import { SheetHeader } from './SheetHeader';

interface SheetProps {
  title: string;
  children: ReactNode;
}

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 64;

/** A bottom sheet, as tall as its content, for a route presented as `transparentModal`. */
export function Sheet({ title, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { goBack } = useRootNavigation();
  const insets = useSafeAreaInsets();
  const entryAnimation = useEntryAnimation(spacing.xxl);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      'worklet';
      // The sheet returns even when dismissed, because an edited form first asks to discard.
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(goBack);
    });

  return (
    <View style={styles.backdrop}>
      <Pressable
        aria-hidden
        accessible={false}
        style={StyleSheet.absoluteFill}
        onPress={() => goBack()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Animated.View style={[styles.shrinkable, entryAnimation]}>
          <Animated.View
            onAccessibilityEscape={goBack}
            style={[styles.shrinkable, styles.panel, { paddingBottom: insets.bottom }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <SheetHeader title={title} onClose={goBack} />
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  shrinkable: { flexShrink: 1 },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.iconTile,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
}));
