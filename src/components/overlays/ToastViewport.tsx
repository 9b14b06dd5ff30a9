import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { AppText, Caption } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useCurrentToast, type Toast } from '@/contexts/ToastProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useEntryAnimation } from '@/hooks/common/useMotion';
import { useRepeatTapGuard } from '@/hooks/common/useRepeatTapGuard';
import { radius, sizes, spacing } from '@/theme/metrics';

export type ToastPosition = { top: number } | { bottom: number };

interface ToastCardProps {
  toast: Toast;
  position: ToastPosition;
}

function ToastCard({ toast, position }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const entryAnimation = useEntryAnimation('top' in position ? -spacing.sm : spacing.sm);
  // A toast can appear over the preset being tapped. Further taps pass through it instead of undoing.
  const isPassThrough = useRepeatTapGuard(toast) && toast.action !== undefined;
  const { isStacked } = useLayoutMode();
  const isError = toast.tone === 'error';
  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        isStacked && styles.stacked,
        isPassThrough && styles.passThrough,
        position,
        entryAnimation,
      ]}
    >
      {!isStacked && (
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size="lg"
          color={isError ? 'toastDanger' : 'onToast'}
        />
      )}
      <Column fill={!isStacked}>
        <AppText variant="labelStrong" color="onToast">
          {toast.title}
        </AppText>
        {toast.detail ? <Caption color="onToastSecondary">{toast.detail}</Caption> : null}
      </Column>
      {toast.action && <TextButton {...toast.action} variant="bodyStrong" color="toastAction" />}
    </Animated.View>
  );
}

/** Draws the current toast while its route has focus, so that it is always on the topmost screen. */
export function ToastViewport({ position }: { position: ToastPosition }): ReactElement | null {
  const toast = useCurrentToast();
  const isFocused = useIsFocused();
  // A confirmation belongs to the screen that caused it. At the top it would hide a form's header.
  const isVisible = toast && isFocused && ('bottom' in position || toast.tone === 'error');
  return isVisible ? <ToastCard toast={toast} position={position} /> : null;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.toast,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  passThrough: { pointerEvents: 'none' },
}));
