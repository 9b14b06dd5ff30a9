import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '@gluestack-ui/themed';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Layout';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useBlockingOverlay } from '@/hooks/common/useBlockingOverlay';
import { useRepeatTapGuard } from '@/hooks/common/useRepeatTapGuard';
import { radius, sizes, spacing } from '@/theme/metrics';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by the backdrop and by Android's back button. Without it, both do nothing. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Open while mounted. It is drawn by the `OverlayHost` of the current route. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const maxHeight = frame.height - 2 * (Math.max(insets.top, insets.bottom) + spacing.xl);
  const isGuarded = useRepeatTapGuard();
  useBlockingOverlay();

  return (
    <AlertDialog isOpen onClose={onDismiss} closeOnOverlayClick={!isGuarded}>
      <AlertDialogBackdrop style={styles.backdrop} />
      <AlertDialogContent aria-label={title} style={[styles.dialog, { maxHeight }]}>
        <ScrollView style={isGuarded && styles.inert} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            {message ? (
              <AppText variant="label" color="textSecondary" isCentered>
                {message}
              </AppText>
            ) : null}
          </Column>
          {children}
        </ScrollView>
      </AlertDialogContent>
    </AlertDialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  dialog: {
    width: '86%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  inert: { pointerEvents: 'none' },
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.xl },
}));
