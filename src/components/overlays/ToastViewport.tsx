import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useTapGuardActions } from '@/contexts/TapGuardProvider';
import { useCurrentToast } from '@/contexts/ToastProvider';
import { sizes, spacing } from '@/theme/metrics';

import { ToastCard } from './ToastCard';

export type ToastPosition = { top: number } | { bottom: number };

/** Draws the current toast while its route has focus, so that it is always on the topmost screen. */
export function ToastViewport({ position }: { position: ToastPosition }): ReactElement | null {
  const toast = useCurrentToast();
  const isFocused = useIsFocused();
  const { fontScale } = useLayoutMode();
  const { startTapGuardBelow } = useTapGuardActions();
  const [initialToastId] = useState(toast?.id);
  // At the top of a form, a toast from before it opened would only hide its first field.
  const isOutdated =
    'top' in position && toast?.id === initialToastId && toast?.tone !== 'progress';
  const visibleToast = isFocused && !isOutdated ? toast : null;
  const actionToastId = visibleToast?.action && visibleToast.id;

  // An action can appear at the last touch point. A control above it, such as "Log again", stays tappable.
  const guardAction = useEffectEvent(() =>
    startTapGuardBelow('bottom' in position ? position.bottom + sizes.toast * fontScale : Infinity),
  );
  useLayoutEffect(() => {
    if (actionToastId !== undefined) guardAction();
  }, [actionToastId]);

  if (!visibleToast) return null;
  return (
    <ToastCard toast={visibleToast} minHeight={sizes.toast} style={[styles.frame, position]} />
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
