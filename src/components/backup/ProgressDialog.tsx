import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProportionBar } from '@/components/common/ProportionBar';
import { Dialog } from '@/components/overlays/Dialog';
import { useTheme } from '@/contexts/ThemeProvider';

interface ProgressDialogProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressDialog({ title, progress }: ProgressDialogProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * progress);
  return (
    <Dialog title={title} message="Keep Unsnag open until this finishes.">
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
    </Dialog>
  );
}
