import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ColorDot } from '@/components/common/ColorDot';
import { Column, Row, SplitRow } from '@/components/common/Layout';
import { ProportionBar } from '@/components/common/ProportionBar';
import { Touchable } from '@/components/common/Touchable';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/metrics';
import type { ProblemSummary } from '@/types/aggregates';
import { formatCount, formatDuration, formatNumber } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

interface ProblemRowProps {
  problem: ProblemSummary;
  rank: number;
  /** The sorted metric relative to the first row's. */
  percent: number;
}

export function ProblemRow(props: ProblemRowProps): ReactElement {
  const { problem, rank, percent } = props;
  const navigation = useRootNavigation();
  const isSolved = problem.status === 'solved';
  const duration = formatDuration(problem.minutes);
  const counts = [
    formatCount(problem.count, 'time'),
    `${formatNumber(problem.recentCount)} recent`,
  ];
  const nameParts = [
    problem.title,
    isSolved && 'Solved',
    problem.categoryName,
    duration,
    ...counts,
  ];

  return (
    <Touchable
      aria-label={`${rank}. ${nameParts.filter(Boolean).join(', ')}`}
      onPress={() => navigation.navigate('ProblemDetail', { problemId: problem.id })}
      style={styles.row}
    >
      <Caption style={styles.rank}>{rank}</Caption>
      <Column fill gap="xs">
        <SplitRow style={styles.heading}>
          <Row wrap style={styles.title}>
            <AppText>{problem.title}</AppText>
            {isSolved && <Badge label="Solved" />}
          </Row>
          <AppText variant="bodyStrong" style={styles.fixed}>
            {duration}
          </AppText>
        </SplitRow>
        <ProportionBar percent={percent} color={problem.categoryColor} />
        <SplitRow>
          <Row>
            <ColorDot color={problem.categoryColor} />
            <Caption numberOfLines={1}>{problem.categoryName}</Caption>
          </Row>
          <Caption style={styles.fixed}>{joinCaption(...counts)}</Caption>
        </SplitRow>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  rank: { minWidth: spacing.lg, flexShrink: 0, paddingTop: spacing.xxs },
  heading: { alignItems: 'flex-start' },
  title: { rowGap: spacing.xxs },
  fixed: { flexShrink: 0 },
});
