import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/states/EmptyState';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { ProblemListData } from '@/hooks/problems/useProblemList';
import { describePeriod } from '@/utils/analytics/periodText';
import { formatCount } from '@/utils/format/formatNumber';
import { quoteText } from '@/utils/format/formatText';

interface ProblemsEmptyStateProps {
  data: ProblemListData;
  onShowSolved: () => void;
  onClearSearch: () => void;
  onClearFilter: () => void;
}

function explainNoMatches({ filter, hiddenSolvedCount }: ProblemListData): string {
  if (filter) return 'Remove the filter to search all your problems.';
  if (hiddenSolvedCount === 0) {
    return 'Search looks in titles, their other names and contexts. Try a shorter word.';
  }
  const matches = formatCount(hiddenSolvedCount, 'solved problem matches', 'solved problems match');
  return `${matches}, but solved problems are hidden.`;
}

export function ProblemsEmptyState(props: ProblemsEmptyStateProps): ReactElement {
  const { data, onShowSolved, onClearSearch, onClearFilter } = props;
  const navigation = useRootNavigation();
  const { hasProblems, filter, isSearching, hiddenSolvedCount } = data;
  const showSolvedButton = <Button label="Show solved problems" onPress={onShowSolved} />;

  if (!hasProblems) {
    return (
      <EmptyState
        title="No problems logged"
        message="Log what slows you down, and the costliest problems rise to the top here."
      >
        <Button label="Log an event" onPress={() => navigation.navigate('OccurrenceForm')} />
      </EmptyState>
    );
  }
  if (filter && !isSearching) {
    const periodText = filter.period === 'all' ? '' : ` in the ${describePeriod(filter.period)}`;
    return (
      <EmptyState
        drawing="straightened"
        title="No events in this category"
        message={`Nothing is logged under ${quoteText(filter.category.name)}${periodText}.`}
      >
        <Button label="Remove filter" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  if (!isSearching) {
    return (
      <EmptyState
        drawing="straightened"
        title="All problems solved"
        message="Nothing is open right now. Look back to see how well your fixes have held."
      >
        {showSolvedButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState drawing="dotted" title="No matches" message={explainNoMatches(data)}>
      {hiddenSolvedCount > 0 && showSolvedButton}
      {filter && <Button label="Remove filter" onPress={onClearFilter} />}
      <Button label="Clear search" variant="secondary" onPress={onClearSearch} />
    </EmptyState>
  );
}
