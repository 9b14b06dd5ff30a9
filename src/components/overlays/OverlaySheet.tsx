import { Actionsheet, ActionsheetBackdrop, ActionsheetContent } from '@gluestack-ui/themed';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useBlockingOverlay } from '@/hooks/common/useBlockingOverlay';
import { useMotionDuration } from '@/hooks/common/useMotion';
import { radius, spacing } from '@/theme/metrics';

interface OverlaySheetProps {
  label: string;
  /** Takes most of the screen, whatever the height of its content. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. It is drawn by the `OverlayHost` of the current route. */
export function OverlaySheet({
  label,
  isTall,
  onClose,
  children,
}: OverlaySheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // ActionsheetContent forwards `transition` to its animated view, though its types omit the prop.
  const motionProps = { transition: { type: 'timing', duration: useMotionDuration() } };
  useBlockingOverlay();

  return (
    <Actionsheet isOpen onClose={onClose}>
      <ActionsheetBackdrop style={styles.backdrop} />
      <ActionsheetContent
        aria-label={label}
        {...motionProps}
        style={[styles.sheet, isTall ? styles.tall : { paddingBottom: insets.bottom }]}
      >
        {children}
      </ActionsheetContent>
    </Actionsheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    pointerEvents: 'auto',
  },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
  },
  tall: { minHeight: '88%', paddingTop: spacing.md, backgroundColor: colors.sheet },
}));
