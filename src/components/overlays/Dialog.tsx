import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '@gluestack-ui/themed';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Caption } from '@/components/common/AppText';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Column } from '@/components/common/Layout';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useBlockingOverlay } from '@/hooks/common/useBlockingOverlay';
import { radius, sizes, spacing } from '@/theme/metrics';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by the backdrop and by Android's back button. Without it, both do nothing. */
  onDismiss?: () => void;
  /** They stay in view while the title, the message and `children` scroll. */
  buttons?: ButtonProps[];
  children?: ReactNode;
}

/** Open while mounted. It is drawn by the `OverlayHost` of the current route. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, message, onDismiss, buttons = [], children } = props;
  const styles = useStyles();
  const { isStacked } = useLayoutMode();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const maxHeight = frame.height - 2 * (Math.max(insets.top, insets.bottom) + spacing.xl);
  const [contentHeight, setContentHeight] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const isScrollable = contentHeight > visibleHeight + 1;
  useBlockingOverlay();

  return (
    <AlertDialog isOpen onClose={onDismiss}>
      <AlertDialogBackdrop style={styles.backdrop} />
      <AlertDialogContent
        aria-label={title}
        style={[styles.dialog, isStacked && styles.wide, { maxHeight }]}
      >
        <ScrollView
          persistentScrollbar
          contentContainerStyle={styles.content}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        >
          <Column gap="sm">
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            {message ? (
              <Caption variant="label" isCentered>
                {message}
              </Caption>
            ) : null}
          </Column>
          {children}
        </ScrollView>
        <Column
          gap="sm"
          style={[styles.buttons, isStacked && styles.wideButtons, isScrollable && styles.divided]}
        >
          {buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </Column>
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
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  buttons: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.surface,
  },
  // With very large text, wider buttons need fewer lines and leave more height for the message.
  wide: { width: '95%' },
  wideButtons: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  divided: { borderTopColor: colors.border },
}));
