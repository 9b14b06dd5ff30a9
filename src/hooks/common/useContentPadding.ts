import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { spacing, TOAST_CLEARANCE } from '@/theme/metrics';

/** The content padding of a screen's scroll view or list, clear of the toast and the home bar. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const { fontScale } = useLayoutMode();
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: insets.bottom + TOAST_CLEARANCE * Math.max(1, fontScale),
  };
}
