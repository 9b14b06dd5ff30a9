import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

interface ColumnProps extends StackProps {
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  /** Wrapped lines have no gap between them. */
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, fill, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View {...viewProps} style={[gap && { rowGap: spacing[gap] }, fill && styles.fill, style]} />
  );
}

export function Row(props: RowProps): ReactElement {
  const { gap = 'sm', wrap, align = 'center', justify, style, ...viewProps } = props;
  const layout = { columnGap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[styles.row, layout, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
});
