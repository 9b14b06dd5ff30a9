import type { UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import type { RecordCounts } from '@/types/model';

export function useStorageCounts(): UseQueryResult<RecordCounts & { quarantinedRows: number }> {
  return useRepositoryQuery({
    queryKey: ['storageCounts'],
    loadData: async (reader) => ({
      ...(await reader.countRecords()),
      quarantinedRows: await reader.countQuarantinedRows(),
    }),
  });
}
