import type { UseQueryResult } from '@tanstack/react-query';

import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import type { CategoryUsage } from '@/types/aggregates';
import type { Category } from '@/types/model';

export function useCategories(): UseQueryResult<Category[]> {
  return useRepositoryQuery({
    queryKey: ['categories'],
    loadData: (reader) => reader.listCategories(),
  });
}

export function useCategoryUsage(): UseQueryResult<CategoryUsage[]> {
  return useRepositoryQuery({
    queryKey: ['categoryUsage'],
    loadData: (reader) => reader.listCategoryUsage(),
    isEmpty: (categories) => categories.length === 0,
  });
}
