import { keepPreviousData } from '@tanstack/react-query';

import { useRepositoryQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import {
  loadComparison,
  type ComparisonChoice,
  type SolutionComparison,
} from '@/services/queries/comparison';

/** Reads nothing until the user makes a choice, and shows `preselected` until that has loaded. */
export function useComparison(
  preselected: SolutionComparison,
  choice: ComparisonChoice | null,
): QueryState<SolutionComparison> {
  const { problemId } = preselected;
  const { data, isError, refetch } = useRepositoryQuery({
    queryKey: ['comparison', problemId, choice],
    loadData: (reader, now) => loadComparison(reader, now, problemId, { ...choice }),
    enabled: choice !== null,
    placeholderData: keepPreviousData,
  });
  return { data: data ?? preselected, isError, refetch };
}
