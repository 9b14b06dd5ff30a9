import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ColorDot } from '@/components/common/ColorDot';
import { DurationFigure } from '@/components/common/DurationFigure';
import { Column, Row } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { RECENT_DAYS } from '@/constants/time';
import { useClock } from '@/contexts/ClockProvider';
import type { ProblemDetail } from '@/services/queries/problemDetail';
import { spacing } from '@/theme/metrics';
import { formatDate } from '@/utils/format/formatDate';
import { formatCount, formatDuration, formatNumber } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${value} ${label}`} style={styles.statistic}>
      <AppText variant="statistic" isCentered>
        {value}
      </AppText>
      <Caption isCentered>{label}</Caption>
    </Column>
  );
}

function describeStatus({ problem, solutions, firstOccurredAt }: ProblemDetail, now: Date): string {
  const [solution] = solutions;
  if (problem.status === 'solved')
    return solution ? `Fixed ${formatDate(solution.solvedAt, now)}` : '';
  if (solution?.reopenedAt) return `Open again since ${formatDate(solution.reopenedAt, now)}`;
  return `Open since ${formatDate(firstOccurredAt ?? problem.createdAt, now)}`;
}

export function ProblemOverview({ detail }: { detail: ProblemDetail }): ReactElement {
  const { now } = useClock();
  const { problem, yearlyMinutes } = detail;
  const average = problem.count === 0 ? '—' : formatDuration(problem.minutes / problem.count);

  return (
    <>
      <Column gap="xs">
        <AppText variant="title" role="heading" isCentered>
          {problem.title}
        </AppText>
        <Row wrap style={styles.centered}>
          <Row>
            <ColorDot color={problem.categoryColor} />
            <Caption isCentered>
              {joinCaption(problem.categoryName, describeStatus(detail, now))}
            </Caption>
          </Row>
          {problem.status === 'solved' && <Badge label="Solved" />}
        </Row>
      </Column>
      <Card>
        <DurationFigure label="Total time lost" minutes={problem.minutes} />
        <Row wrap>
          <Statistic
            value={formatNumber(problem.count)}
            label={problem.count === 1 ? 'time' : 'times'}
          />
          <Statistic value={formatNumber(problem.recentCount)} label={`last ${RECENT_DAYS} days`} />
          <Statistic value={average} label="average" />
        </Row>
        {yearlyMinutes !== null && (
          <Notice>
            At this pace, about{' '}
            <AppText variant="labelStrong">
              {formatCount(Math.round(yearlyMinutes / 60), 'hour')} a year
            </AppText>
          </Notice>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  statistic: { flexGrow: 1, minWidth: spacing.xxl + spacing.xl },
});
