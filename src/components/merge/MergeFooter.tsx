import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/common/Layout';
import { spacing } from '@/theme/metrics';

/** Keeps buttons in view under scrolling content. */
export function MergeFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column gap="xs" style={[styles.footer, { marginBottom: insets.bottom }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
