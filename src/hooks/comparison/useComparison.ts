import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import { loadComparison, type ProblemComparison } from '@/services/queries/comparison';
import type { WindowDays } from '@/utils/comparison/comparison';

export function useComparison(
  problemId: string,
  windowDays: WindowDays | undefined,
): UseQueryResult<ProblemComparison | null> {
  return useRepositoryQuery({
    queryKey: ['comparison', problemId, windowDays],
    loadData: (reader, now) => loadComparison(reader, now, problemId, windowDays),
    placeholderData: keepPreviousData,
  });
}
