import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import {
  loadComparison,
  type ComparisonChoice,
  type FixComparison,
} from '@/services/queries/comparison';

export function useComparison(
  problemId: string,
  choice: ComparisonChoice,
): UseQueryResult<FixComparison | null> {
  return useRepositoryQuery({
    queryKey: ['comparison', problemId, choice],
    loadData: (reader, now) => loadComparison(reader, now, problemId, choice),
    placeholderData: keepPreviousData,
  });
}
