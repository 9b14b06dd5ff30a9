import type { UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import { loadProblemDetail, type ProblemDetail } from '@/services/queries/problemDetail';

export function useProblemDetail(problemId: string): UseQueryResult<ProblemDetail | null> {
  return useRepositoryQuery({
    queryKey: ['problemDetail', problemId],
    loadData: (reader, now) => loadProblemDetail(reader, now, problemId),
  });
}
