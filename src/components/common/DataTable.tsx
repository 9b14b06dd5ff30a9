import type { ReactElement } from 'react';
import { View, type StyleProp, type TextStyle } from 'react-native';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import type { ColorName } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';
import { getLabelVariants } from '@/theme/typography';

import { AppText, Caption } from './AppText';

export interface TableColumn {
  heading: string;
  /** Width relative to the label column. */
  weight: number;
}

interface TableRow {
  label: string;
  /** A cell with a color is emphasized. */
  cells: { text: string; color?: ColorName }[];
}

interface DataTableProps {
  columns: TableColumn[];
  rows: TableRow[];
}

function describeRow(row: TableRow, columns: TableColumn[]): string {
  const cells = row.cells.map((cell, index) => `${columns[index]?.heading} ${cell.text}`);
  return `${row.label}: ${cells.join(', ')}`;
}

const MAX_NARROW_COLUMN_COUNT = 2;

/** A narrow screen puts a wide row's label on its own line, and very large text each cell too. */
export function DataTable({ columns, rows }: DataTableProps): ReactElement {
  const styles = useStyles();
  const { isNarrow, isStacked } = useLayoutMode();
  const [regularText, strongText] = getLabelVariants(isNarrow);
  const isLabelAbove = isNarrow && columns.length > MAX_NARROW_COLUMN_COUNT;
  const labelStyle = isLabelAbove ? styles.labelAbove : styles.label;
  const getCellStyle = (index: number): StyleProp<TextStyle> =>
    !isStacked && [styles.cell, { flex: columns[index]?.weight }];

  return (
    <View>
      {!isStacked && (
        <View aria-hidden style={[styles.row, styles.heading]}>
          <View style={labelStyle} />
          {columns.map(({ heading }, index) => (
            <Caption key={heading} style={getCellStyle(index)}>
              {heading}
            </Caption>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={describeRow(row, columns)}
          style={[styles.body, !isStacked && styles.row]}
        >
          <AppText
            variant={isStacked || isLabelAbove ? strongText : regularText}
            style={!isStacked && labelStyle}
          >
            {row.label}
          </AppText>
          {row.cells.map(({ text, color }, index) => (
            <AppText
              key={columns[index]?.heading}
              variant={color ? strongText : regularText}
              color={color}
              style={getCellStyle(index)}
            >
              {isStacked ? `${columns[index]?.heading}: ${text}` : text}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  heading: { paddingBottom: spacing.sm },
  body: {
    paddingVertical: spacing.md - spacing.xxs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
  labelAbove: { width: '100%' },
  cell: { minWidth: spacing.xxl, paddingLeft: spacing.xs, textAlign: 'right' },
}));
