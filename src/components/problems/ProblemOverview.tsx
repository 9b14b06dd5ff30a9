import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ColorDot } from '@/components/common/ColorDot';
import { DurationFigure } from '@/components/common/DurationFigure';
import { Column, Row } from '@/components/common/Layout';
import { SolutionResult } from '@/components/comparison/SolutionResult';
import { RECENT_DAYS } from '@/constants/time';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import type { ProblemDetail } from '@/services/queries/problemDetail';
import { sizes, spacing } from '@/theme/metrics';
import { formatDate } from '@/utils/format/formatDate';
import { formatDuration, formatNumber } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

interface ProblemOverviewProps {
  detail: ProblemDetail;
  onShowComparison: () => void;
}

interface Statistic {
  value: string;
  label: string;
  isDuration?: boolean;
}

function describeStatus(detail: ProblemDetail, now: Date): string {
  const { problem, currentComparison, solutions, firstOccurredAt } = detail;
  if (currentComparison) return `Solved ${formatDate(currentComparison.solution.solvedAt, now)}`;
  if (problem.status === 'solved') return 'Solved';
  const lastReopenedAt = solutions
    .flatMap(({ reopenedAt }) => reopenedAt ?? [])
    .sort()
    .at(-1);
  if (lastReopenedAt) return `Open again since ${formatDate(lastReopenedAt, now)}`;
  return `Open since ${formatDate(firstOccurredAt ?? problem.createdAt, now)}`;
}

/** Under a fix's headline, the total replaces the average. */
function listStatistics({ problem, currentComparison }: ProblemDetail): Statistic[] {
  const { count, minutes, recentCount } = problem;
  const counts = [
    { value: formatNumber(count), label: count === 1 ? 'event' : 'events' },
    { value: formatNumber(recentCount), label: `last ${RECENT_DAYS} days` },
  ];
  return currentComparison
    ? [{ value: formatDuration(minutes), label: 'in total', isDuration: true }, ...counts]
    : [
        ...counts,
        {
          value: count === 0 ? '—' : formatDuration(minutes / count),
          label: 'average',
          isDuration: true,
        },
      ];
}

/** With very large text a duration always has its own line, so that a new value adds none. */
function StatisticRow({ statistics }: { statistics: Statistic[] }): ReactElement {
  const { isStacked } = useLayoutMode();
  const styles = useStyles();
  return (
    <Row wrap style={styles.statistics}>
      {statistics.map(({ value, label, isDuration }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.statistic, isStacked && isDuration && styles.fullWidth]}
        >
          <AppText variant="statistic" isCentered>
            {value}
          </AppText>
          <Caption isCentered>{label}</Caption>
        </Column>
      ))}
    </Row>
  );
}

/** Lies above "Log again", so logging to an open problem must not change its height. */
export function ProblemOverview({ detail, onShowComparison }: ProblemOverviewProps): ReactElement {
  const { now } = useClock();
  const { problem, currentComparison } = detail;

  return (
    <>
      <Column gap="xs">
        <AppText variant="title" role="heading" isCentered>
          {problem.title}
        </AppText>
        <Row justify="center">
          <ColorDot color={problem.categoryColor} />
          <Caption>{joinCaption(problem.categoryName, describeStatus(detail, now))}</Caption>
        </Row>
      </Column>
      <Card>
        {currentComparison ? (
          <SolutionResult comparison={currentComparison} onPress={onShowComparison} />
        ) : (
          <DurationFigure label="Total time lost" minutes={problem.minutes} />
        )}
        <StatisticRow statistics={listStatistics(detail)} />
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  statistics: {
    rowGap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  statistic: { flexGrow: 1, minWidth: spacing.xxl + spacing.md, maxWidth: '100%' },
  fullWidth: { width: '100%' },
}));
