import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { spacing } from '@/theme/metrics';
import { mapValues } from '@/utils/common/mapValues';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

interface ColumnProps extends StackProps {
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: ColumnProps): ReactElement {
  return <View {...viewProps} style={[gap && gapStyles[gap], fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...viewProps }: RowProps): ReactElement {
  return <View {...viewProps} style={[styles.row, gapStyles[gap], wrap && styles.wrap, style]} />;
}

/** Places its children at opposite ends of a row, or stacks them when text is very large. */
export function SplitRow({ style, ...stackProps }: StackProps): ReactElement {
  const { isStacked } = useLayoutMode();
  if (isStacked) return <Column {...stackProps} style={[styles.stacked, style]} />;
  return <Row {...stackProps} style={[styles.split, style]} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between' },
  stacked: { alignItems: 'flex-start' },
});
