import type { UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import { useWrite } from '@/hooks/common/useWrite';
import { reorderPresets } from '@/services/presets';
import type { LabeledPreset } from '@/types/aggregates';

export function usePresets(): UseQueryResult<LabeledPreset[]> {
  return useRepositoryQuery({
    queryKey: ['presets'],
    loadData: (reader) => reader.listPresets(),
    isEmpty: (presets) => presets.length === 0,
  });
}

/** Returns a function that resolves to whether the order was saved. */
export function useReorderPresets(): (orderedIds: string[]) => Promise<boolean> {
  const performWrite = useWrite();
  return (orderedIds) =>
    performWrite({
      write: (context) => reorderPresets(context, orderedIds),
      describeResult: () => ({ title: 'Presets reordered' }),
    });
}
