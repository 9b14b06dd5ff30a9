import type { UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import type { LabeledPreset } from '@/types/aggregates';

export function usePresets(): UseQueryResult<LabeledPreset[]> {
  return useRepositoryQuery({ queryKey: ['presets'], loadData: (reader) => reader.listPresets() });
}
