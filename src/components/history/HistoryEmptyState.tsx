import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/states/EmptyState';
import { GoBackButton } from '@/components/states/GoBackButton';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { HistorySummary } from '@/types/history';

interface HistoryEmptyStateProps {
  summary: HistorySummary;
  onClearSearch: () => void;
}

export function HistoryEmptyState({
  summary,
  onClearSearch,
}: HistoryEmptyStateProps): ReactElement {
  const navigation = useRootNavigation();
  const isOneProblem = summary.request.problemId !== undefined;

  if (summary.isSearch) {
    const scope = isOneProblem ? 'this problem’s contexts and notes' : 'titles, contexts and notes';
    return (
      <EmptyState
        drawing="dotted"
        title="No matches"
        message={`Search looks in ${scope}. Try fewer or shorter words.`}
      >
        <Button label="Clear search" variant="secondary" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  if (isOneProblem) {
    return (
      <EmptyState
        drawing="straightened"
        title="No events"
        message="This problem has no events left."
      >
        <GoBackButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="No events yet" message="Everything you log is listed here, day by day.">
      <Button label="Log an event" onPress={() => navigation.navigate('OccurrenceForm')} />
    </EmptyState>
  );
}
