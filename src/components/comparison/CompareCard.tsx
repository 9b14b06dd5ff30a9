import type { ReactElement } from 'react';

import { Caption } from '@/components/common/AppText';
import { Card, CardHeading } from '@/components/common/Card';
import { Column } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { QueryContent } from '@/components/states/QueryContent';
import { useComparison } from '@/hooks/comparison/useComparison';
import type { ComparisonChoice, SolutionComparison } from '@/services/queries/comparison';
import type { Solution } from '@/types/model';
import { isChangeSignificant } from '@/utils/comparison/chance';
import { explainHeadline, selectNote } from '@/utils/comparison/comparisonText';
import { WINDOW_DAY_CHOICES } from '@/utils/comparison/windows';

import { CompareChart } from './CompareChart';
import { ComparedSolution } from './ComparedSolution';
import { CompareTable } from './CompareTable';
import { HeadlineText } from './HeadlineText';

interface ComparisonProps {
  comparison: SolutionComparison;
}

interface CompareCardProps {
  preselected: SolutionComparison;
  /** Latest first. */
  solutions: Solution[];
  choice: ComparisonChoice | null;
  onChange: (choice: ComparisonChoice) => void;
}

const WINDOW_SEGMENTS = WINDOW_DAY_CHOICES.map((days) => ({ value: days, label: `${days} days` }));

function ChanceNotice({ comparison }: ComparisonProps): ReactElement {
  if (!isChangeSignificant(comparison)) {
    return <Notice icon="dice-outline">This could still be chance.</Notice>;
  }
  const { tone } = comparison.headline;
  return (
    <Notice icon={tone === 'positive' ? 'trending-down' : 'trending-up'} tone={tone}>
      This is unlikely to be chance.
    </Notice>
  );
}

function ComparisonDetails({ comparison }: ComparisonProps): ReactElement {
  const { headline, laterCount, isComplete } = comparison;
  const note = selectNote(headline, comparison, laterCount);
  return (
    <Column gap="sm">
      <CompareTable comparison={comparison} />
      {headline.kind === 'measured' && <ChanceNotice comparison={comparison} />}
      {note !== null && (
        <Notice icon={isComplete ? 'information-circle-outline' : 'time-outline'}>{note}</Notice>
      )}
    </Column>
  );
}

export function CompareCard(props: CompareCardProps): ReactElement {
  const { preselected, solutions, choice, onChange } = props;
  return (
    <QueryContent query={useComparison(preselected, choice)} isInline>
      {(comparison) => (
        <Card role="region" aria-label="Compare">
          <CardHeading icon="git-compare-outline" label="Compare" />
          <ComparedSolution
            solution={comparison.solution}
            solutions={solutions}
            onSelect={(solutionId) => onChange({ solutionId })}
          />
          {/* Above the headline, whose height depends on the window, so that it stays in place. */}
          <SegmentedControl
            label="Window length"
            segments={WINDOW_SEGMENTS}
            value={comparison.windowDays}
            onChange={(windowDays) => onChange({ ...choice, windowDays })}
          />
          <Column gap="xxs">
            <HeadlineText headline={comparison.headline} />
            <Caption isCentered>{explainHeadline(comparison.headline, comparison)}</Caption>
          </Column>
          <CompareChart comparison={comparison} />
          <ComparisonDetails comparison={comparison} />
        </Card>
      )}
    </QueryContent>
  );
}
