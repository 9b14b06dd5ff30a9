import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, CardHeading } from '@/components/common/Card';
import { LabeledBar } from '@/components/common/LabeledBar';
import { Column } from '@/components/common/Layout';
import { SEVERITY_LABELS } from '@/constants/logging';
import type { Patterns } from '@/services/queries/patterns';
import { computeBarPercent } from '@/utils/analytics/chartScale';
import { formatCount, formatDuration, formatNumber } from '@/utils/format/formatNumber';
import { joinCaption, preventQuantityBreaks } from '@/utils/format/formatText';
import { PATTERN_WEEK_COUNT } from '@/utils/patterns/weeks';

import { WeeklyBars } from './WeeklyBars';

interface PatternsCardProps {
  patterns: Patterns;
  color: string;
}

function describePatterns(patterns: Patterns): { headline: string; caption: string } {
  const { count, usualSeverity, timing } = patterns;
  const period = `the last ${PATTERN_WEEK_COUNT} weeks`;
  if (count === 0) return { headline: 'Quiet lately', caption: `No events in ${period}` };
  const events = formatCount(count, 'event');
  const severity =
    usualSeverity === null ? 'Severity varies' : `Usually “${SEVERITY_LABELS[usualSeverity - 1]}”`;
  if (!timing) return { headline: `${events} in ${period}`, caption: severity };
  return {
    headline: `Mostly ${timing.phrase}`,
    caption: joinCaption(`${formatNumber(timing.count)} of ${events}`, severity),
  };
}

export function PatternsCard({ patterns, color }: PatternsCardProps): ReactElement {
  const { count, weeks, contexts } = patterns;
  const { headline, caption } = describePatterns(patterns);
  const [costliestContext] = contexts;

  return (
    <Card role="region" aria-label="Patterns">
      <CardHeading icon="pulse-outline" label="Patterns" />
      <Column gap="xxs">
        <AppText variant="heading" isCentered>
          {preventQuantityBreaks(headline)}
        </AppText>
        <Caption isCentered>{caption}</Caption>
      </Column>
      {count > 0 && <WeeklyBars weeks={weeks} color={color} />}
      {costliestContext && (
        <Column gap="md">
          <Caption variant="captionStrong" role="heading">
            Where
          </Caption>
          {contexts.map(({ context, minutes }) => (
            <Column
              key={context}
              accessible
              role="group"
              aria-label={`${context}: ${formatDuration(minutes)}`}
            >
              <LabeledBar
                label={context}
                value={formatDuration(minutes)}
                percent={computeBarPercent(minutes, costliestContext.minutes)}
                color={color}
              />
            </Column>
          ))}
        </Column>
      )}
    </Card>
  );
}
