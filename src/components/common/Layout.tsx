import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLayoutMode } from '../../hooks/useLayoutMode';
import { spacing } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: StackProps): ReactElement {
  return <View {...viewProps} style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...stackProps }: RowProps): ReactElement {
  return <Column {...stackProps} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** Places its children at opposite ends of a row, or stacks them when text is very large. */
export function SplitRow({ style, ...stackProps }: StackProps): ReactElement {
  const { isStacked } = useLayoutMode();
  if (isStacked) return <Column {...stackProps} style={[styles.stacked, style]} />;
  return <Row {...stackProps} style={[styles.split, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between' },
  stacked: { alignItems: 'flex-start' },
});
