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
import { useRepositoryQuery, type RepositoryQuery } from './useRepositoryQuery';

const OCCURRENCE_PAGE_SIZE = 50;

export function useHome(): UseQueryResult<HomeData> {
  return useRepositoryQuery({ queryKey: ['home'], loadData: loadHome });
}

export function useProblemSummaries(): UseQueryResult<ProblemSummary[]> {
  return useRepositoryQuery({ queryKey: ['problemSummaries'], loadData: loadProblemSummaries });
}

export function useFilteredProblemIds(filter: ProblemFilter): UseQueryResult<string[] | null> {
  return useRepositoryQuery({
    queryKey: ['problemIds', filter],
    loadData: (reader) => filterProblemIds(reader, filter),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useRecentContexts(problemId: string): UseQueryResult<string[]> {
  return useRepositoryQuery({
    queryKey: ['recentContexts', problemId],
    loadData: (reader) => loadRecentContexts(reader, problemId),
  });
}

export function createProblemDetailQuery(problemId: string): RepositoryQuery<ProblemDetail | null> {
  return {
    queryKey: ['problemDetail', problemId],
    loadData: (reader, now) => loadProblemDetail(reader, now, problemId),
  };
}

export function useProblemDetail(problemId: string): UseQueryResult<ProblemDetail | null> {
  return useRepositoryQuery(createProblemDetailQuery(problemId));
}

export function useComparison(
  problemId: string,
  windowDays: WindowDays | undefined,
): UseQueryResult<ProblemComparison | null> {
  return useRepositoryQuery({
    queryKey: ['comparison', problemId, windowDays],
    loadData: (reader, now) => loadComparison(reader, now, problemId, windowDays),
    placeholderData: keepPreviousData,
  });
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

export function createAnalyticsQuery(
  period: AnalyticsPeriod,
  firstWeekday: number,
): RepositoryQuery<Analytics> {
  return {
    queryKey: ['analytics', period, firstWeekday],
    loadData: (reader, now) => loadAnalytics(reader, now, period, firstWeekday),
    placeholderData: keepPreviousData,
  };
}

export function useAnalytics(period: AnalyticsPeriod): UseQueryResult<Analytics> {
  return useRepositoryQuery(createAnalyticsQuery(period, useClock().firstWeekday));
}

export function usePresets(): UseQueryResult<LabeledPreset[]> {
  return useRepositoryQuery({ queryKey: ['presets'], loadData: (reader) => reader.listPresets() });
}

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
  });
}

export function useStorageCounts(): UseQueryResult<RecordCounts & { quarantinedRows: number }> {
  return useRepositoryQuery({
    queryKey: ['storageCounts'],
    loadData: async (reader) => ({
      ...(await reader.countRecords()),
      quarantinedRows: await reader.countQuarantinedRows(),
    }),
  });
}
