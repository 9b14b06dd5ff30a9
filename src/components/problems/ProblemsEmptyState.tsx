import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/states/EmptyState';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { ProblemListData } from '@/hooks/problems/useProblemList';
import { formatCount } from '@/utils/format/formatNumber';

interface ProblemsEmptyStateProps {
  data: ProblemListData;
  onClear: () => void;
}

export function ProblemsEmptyState({ data, onClear }: ProblemsEmptyStateProps): ReactElement {
  const navigation = useRootNavigation();
  const { updatePreferences } = usePreferences();
  const { hasProblems, isFiltered, hiddenSolvedCount } = data;
  const showSolvedButton = (
    <Button label="Show solved problems" onPress={() => updatePreferences({ showSolved: true })} />
  );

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
  if (!isFiltered) {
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
  const hiddenMatches = formatCount(
    hiddenSolvedCount,
    'solved problem matches',
    'solved problems match',
  );
  return (
    <EmptyState
      drawing="dotted"
      title="No matches"
      message={
        hiddenSolvedCount > 0
          ? `${hiddenMatches}, but solved problems are hidden.`
          : 'Search looks in titles and contexts. Try a shorter word.'
      }
    >
      {hiddenSolvedCount > 0 && showSolvedButton}
      <Button label="Clear search" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
