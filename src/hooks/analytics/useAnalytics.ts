import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useClock } from '@/contexts/ClockProvider';
import { useRepositoryQuery } from '@/hooks/common/useRepositoryQuery';
import { loadAnalytics, type Analytics } from '@/services/queries/analytics';
import type { AnalyticsPeriod } from '@/types/preferences';

export function useAnalytics(period: AnalyticsPeriod): UseQueryResult<Analytics> {
  const { firstWeekday } = useClock();
  return useRepositoryQuery({
    queryKey: ['analytics', period, firstWeekday],
    loadData: (reader, now) => loadAnalytics(reader, now, period, firstWeekday),
    isEmpty: ({ totals }) => totals.count === 0,
    placeholderData: keepPreviousData,
  });
}
