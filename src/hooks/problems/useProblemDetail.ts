import type { UseQueryResult } from '@tanstack/react-query';

import { useClock } from '@/contexts/ClockProvider';
import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import { loadProblemDetail, type ProblemDetail } from '@/services/queries/problemDetail';

export function useProblemDetail(problemId: string): UseQueryResult<ProblemDetail | null> {
  const { firstWeekday } = useClock();
  return useRepositoryQuery({
    queryKey: ['problemDetail', problemId, firstWeekday],
    loadData: (reader, now) => loadProblemDetail(reader, now, problemId, firstWeekday),
    isEmpty: (detail) => detail === null,
  });
}
