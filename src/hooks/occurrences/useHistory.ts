import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { useDataContext } from '@/contexts/DataProvider';
import { readUnlessAborted, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { loadHistoryPage } from '@/services/queries/history';
import type { History, HistoryPage, HistoryRequest } from '@/types/history';
import type { OccurrenceCursor } from '@/types/readers/searchReader';
import { joinSplitDays } from '@/utils/history/historyDays';

interface HistoryState {
  query: QueryState<History>;
  /** The pages that are already loaded stay in `query`. */
  hasNextPageFailed: boolean;
  loadNextPage: () => void;
}

function joinPages({ pages }: InfiniteData<HistoryPage>): History | undefined {
  const summary = pages[0]?.summary;
  return summary && { ...summary, days: joinSplitDays(pages.flatMap(({ days }) => days)) };
}

/**
 * Stays subscribed under the edit form, which keeps its pages and so the scroll position. They are
 * dropped when the screen closes or `request` changes.
 */
export function useHistory(request: HistoryRequest): HistoryState {
  const { repository } = useDataContext();
  const { data, isError, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ['history', request],
      queryFn: ({ pageParam, signal }) =>
        readUnlessAborted(repository, signal, (reader) =>
          loadHistoryPage(reader, request, pageParam),
        ),
      initialPageParam: undefined as OccurrenceCursor | undefined,
      getNextPageParam: (page) => page.nextCursor,
      select: joinPages,
      placeholderData: keepPreviousData,
      gcTime: 0,
    });

  return {
    query: { data, isError: isError && !isFetchNextPageError, refetch },
    hasNextPageFailed: isFetchNextPageError,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
