import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, CardHeading } from '@/components/common/Card';
import { LabeledBar } from '@/components/common/LabeledBar';
import { Column } from '@/components/common/Layout';
import { SEVERITY_LABELS } from '@/constants/logging';
import type { Patterns } from '@/services/queries/patterns';
import { computeBarPercent } from '@/utils/analytics/chartScale';
import { formatCount, formatDuration, formatNumber } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';
import { PATTERN_WEEK_COUNT } from '@/utils/patterns/weeks';

import { WeeklyBars } from './WeeklyBars';

interface PatternsCardProps {
  patterns: Patterns;
  color: string;
}

function describePatterns(patterns: Patterns): { headline: string; caption: string } {
  const { count, usualSeverity, timing } = patterns;
  const period = `the last ${PATTERN_WEEK_COUNT} weeks`;
  if (usualSeverity === null)
    return { headline: 'Quiet lately', caption: `No events in ${period}` };
  const severity = `“${SEVERITY_LABELS[usualSeverity - 1]}”`;
  const events = formatCount(count, 'event');
  if (!timing) return { headline: `Usually ${severity}`, caption: `${events} in ${period}` };
  return {
    headline: `Mostly ${timing.phrase}`,
    caption: joinCaption(`${formatNumber(timing.count)} of ${events}`, `usually ${severity}`),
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
          {headline}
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
