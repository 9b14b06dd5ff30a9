import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { spacing } from '@/theme/metrics';
import { estimateTextWidth, type TextVariant } from '@/theme/typography';

import { AppText } from './AppText';
import { Row } from './Layout';

interface LabelValueRowProps {
  label: string;
  variant?: TextVariant;
  /** Follows the label. */
  badge?: ReactNode;
  /** The value. */
  children: ReactNode;
}

/** Keeps a label of short words from becoming a narrow column beside a long value. */
const MIN_LINE_LENGTH = 11;

function getMinLineLength(label: string): number {
  const wordLengths = label.split(' ').map((word) => word.length);
  return Math.max(Math.min(label.length, MIN_LINE_LENGTH), ...wordLengths);
}

/** A label with its value at the end of the row, or below it where a word would otherwise break. */
export function LabelValueRow(props: LabelValueRowProps): ReactElement {
  const { label, variant = 'body', badge, children } = props;
  const { fontScale } = useLayoutMode();
  const flexBasis = estimateTextWidth(getMinLineLength(label), variant, fontScale);
  return (
    <Row wrap gap="md" align="flex-start">
      <Row wrap style={[styles.label, { flexBasis }]}>
        <AppText variant={variant}>{label}</AppText>
        {badge}
      </Row>
      <Row wrap>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, rowGap: spacing.xxs },
});
