import { useState, type ReactElement } from 'react';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, CardHeading } from '@/components/common/Card';
import { Column } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { QueryContent } from '@/components/states/QueryContent';
import { useClock } from '@/contexts/ClockProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import { useComparison } from '@/hooks/comparison/useComparison';
import type { ProblemComparison } from '@/services/queries/comparison';
import { WINDOW_DAY_CHOICES, type WindowDays } from '@/utils/comparison/comparison';
import { describeChance, describeFinding, isTooEarly } from '@/utils/comparison/comparisonText';
import { formatDate } from '@/utils/format/formatDate';

import { CompareChart } from './CompareChart';
import { CompareTable, VERDICT_COLORS } from './CompareTable';

interface ComparisonProps {
  comparison: ProblemComparison;
}

const WINDOW_SEGMENTS = WINDOW_DAY_CHOICES.map((days) => ({ value: days, label: `${days} days` }));

function ComparisonNotes({ comparison }: ComparisonProps): ReactElement {
  const { count, average, isSignificant, isComplete, elapsedDays, windowDays } = comparison;
  const hasOccurrences = average.before !== null || average.after !== null;
  const significantTone = count.after < count.before ? 'positive' : 'negative';

  return (
    <Column gap="sm">
      {!isComplete && (
        <Notice icon="time-outline">
          <AppText variant="labelStrong">
            {elapsedDays} of {windowDays} days elapsed.
          </AppText>{' '}
          “Before” is scaled down to match.
        </Notice>
      )}
      {hasOccurrences && !isTooEarly(comparison) && (
        <Notice
          icon={isSignificant ? 'shield-checkmark-outline' : 'dice-outline'}
          tone={isSignificant ? significantTone : 'neutral'}
        >
          {describeChance(comparison)}
        </Notice>
      )}
    </Column>
  );
}

function ComparisonResult(
  props: ComparisonProps & { onSelectWindow: (days: WindowDays) => void },
): ReactElement {
  const { comparison, onSelectWindow } = props;
  const { colors } = useTheme();
  const { now } = useClock();
  const { verdict, headline, detail } = describeFinding(comparison);
  return (
    <Card role="region" aria-label="Compare">
      <CardHeading icon="git-compare-outline" label="Compare" />
      <Column gap="xxs">
        <AppText
          variant="heading"
          color={verdict === 'neutral' ? 'textPrimary' : VERDICT_COLORS[verdict]}
          isCentered
        >
          {headline}
        </AppText>
        <Caption isCentered>{detail}</Caption>
      </Column>
      {comparison.loggingBeganAt && (
        <Notice icon="information-circle-outline">
          Logging began on {formatDate(comparison.loggingBeganAt, now)}, so “Before” may be too low.
        </Notice>
      )}
      <SegmentedControl
        label="Window length"
        segments={WINDOW_SEGMENTS}
        value={comparison.windowDays}
        onChange={onSelectWindow}
      />
      <CompareChart comparison={comparison} afterColor={colors[VERDICT_COLORS[verdict]]} />
      <Column gap="xs">
        <CompareTable comparison={comparison} />
        <ComparisonNotes comparison={comparison} />
      </Column>
    </Card>
  );
}

export function CompareCard({ problemId }: { problemId: string }): ReactElement {
  const [windowDays, setWindowDays] = useState<WindowDays>();
  return (
    <QueryContent query={useComparison(problemId, windowDays)} isInline>
      {(comparison) =>
        comparison && <ComparisonResult comparison={comparison} onSelectWindow={setWindowDays} />
      }
    </QueryContent>
  );
}
