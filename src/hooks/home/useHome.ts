import type { UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import { loadHome, type HomeData } from '@/services/queries/home';

export function useHome(): UseQueryResult<HomeData> {
  return useRepositoryQuery({ queryKey: ['home'], loadData: loadHome });
}
