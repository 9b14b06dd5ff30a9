import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useClock } from '../contexts/ClockProvider';
import { useDataContext } from '../contexts/DataProvider';
import { loadAnalytics, type Analytics } from '../services/queries/analytics';
import { loadComparison, type ProblemComparison } from '../services/queries/comparison';
import { loadHome, type HomeData } from '../services/queries/home';
import { loadProblemDetail, type ProblemDetail } from '../services/queries/problemDetail';
import {
  filterProblemIds,
  loadProblemSummaries,
  loadRecentContexts,
  type ProblemFilter,
} from '../services/queries/problemList';
import type { CategoryUsage, LabeledPreset, ProblemSummary } from '../types/aggregates';
import type { Category, Occurrence, RecordCounts } from '../types/model';
import type { AnalyticsPeriod } from '../types/preferences';
import type { OccurrenceCursor } from '../types/repository';
import type { WindowDays } from '../utils/comparison';
import { useFocusedRefetch } from './useFocusedRefetch';
import { useRepositoryQuery } from './useRepositoryQuery';

const OCCURRENCE_PAGE_SIZE = 50;

export function useHome(): UseQueryResult<HomeData> {
  return useRepositoryQuery(['home'], loadHome);
}

export function useProblemSummaries(): UseQueryResult<ProblemSummary[]> {
  return useRepositoryQuery(['problemSummaries'], loadProblemSummaries);
}

export function useFilteredProblemIds(filter: ProblemFilter): UseQueryResult<string[] | null> {
  return useRepositoryQuery(['problemIds', filter], (reader) => filterProblemIds(reader, filter), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useRecentContexts(problemId: string | undefined): UseQueryResult<string[]> {
  return useRepositoryQuery(['recentContexts', problemId], async (reader) =>
    problemId ? loadRecentContexts(reader, problemId) : [],
  );
}

export function useProblemDetail(problemId: string): UseQueryResult<ProblemDetail | null> {
  return useRepositoryQuery(['problemDetail', problemId], (reader, now) =>
    loadProblemDetail(reader, now, problemId),
  );
}

export function useComparison(
  problemId: string,
  windowDays: WindowDays | undefined,
): UseQueryResult<ProblemComparison | null> {
  return useRepositoryQuery(
    ['comparison', problemId, windowDays],
    (reader, now) => loadComparison(reader, now, problemId, windowDays),
    { placeholderData: keepPreviousData },
  );
}

export function useProblemOccurrences(problemId: string): UseInfiniteQueryResult<Occurrence[]> {
  const { repository } = useDataContext();
  return useInfiniteQuery({
    queryKey: ['problemOccurrences', problemId],
    initialPageParam: undefined as OccurrenceCursor | undefined,
    queryFn: ({ pageParam }) =>
      repository.read((reader) =>
        reader.listProblemOccurrences(problemId, OCCURRENCE_PAGE_SIZE, pageParam),
      ),
    getNextPageParam: (page) => page[OCCURRENCE_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    enabled: useFocusedRefetch(),
  });
}

export function useAnalytics(period: AnalyticsPeriod): UseQueryResult<Analytics> {
  const { firstWeekday } = useClock();
  return useRepositoryQuery(
    ['analytics', period, firstWeekday],
    (reader, now) => loadAnalytics(reader, now, period, firstWeekday),
    { placeholderData: keepPreviousData },
  );
}

export function usePresets(): UseQueryResult<LabeledPreset[]> {
  return useRepositoryQuery(['presets'], (reader) => reader.listPresets());
}

export function useCategories(): UseQueryResult<Category[]> {
  return useRepositoryQuery(['categories'], (reader) => reader.listCategories());
}

export function useCategoryUsage(): UseQueryResult<CategoryUsage[]> {
  return useRepositoryQuery(['categoryUsage'], (reader) => reader.listCategoryUsage());
}

export function useStorageCounts(): UseQueryResult<RecordCounts & { quarantinedRows: number }> {
  return useRepositoryQuery(['storageCounts'], async (reader) => ({
    ...(await reader.countRecords()),
    quarantinedRows: await reader.countQuarantinedRows(),
  }));
}
