import type { UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import { loadRecentContexts } from '@/services/queries/formData';

export function useRecentContexts(problemId: string): UseQueryResult<string[]> {
  return useRepositoryQuery({
    queryKey: ['recentContexts', problemId],
    loadData: (reader) => loadRecentContexts(reader, problemId),
  });
}
