import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ProportionBar } from '@/components/common/ProportionBar';
import { Dialog } from '@/components/overlays/Dialog';
import { useTheme } from '@/contexts/ThemeProvider';

interface ProgressDialogProps {
  title: string;
  /** From 0 to 1. Without it, a spinner replaces the bar. */
  fraction?: number;
}

/** Blocks the screen, and cannot be dismissed. */
export function ProgressDialog({ title, fraction }: ProgressDialogProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * (fraction ?? 0));
  return (
    <Dialog title={title} message="Keep Unsnag open until this finishes.">
      {fraction === undefined ? (
        <ActivityIndicator size="large" aria-label={title} color={colors.primary} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProportionBar percent={percent} color={colors.primary} />
        </View>
      )}
    </Dialog>
  );
}
