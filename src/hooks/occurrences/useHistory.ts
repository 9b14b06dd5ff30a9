import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useDataContext } from '@/contexts/DataProvider';
import type { Occurrence } from '@/types/model';
import type { OccurrenceCursor } from '@/types/readers/searchReader';

const OCCURRENCE_PAGE_SIZE = 50;

export function useProblemOccurrences(problemId: string): UseInfiniteQueryResult<Occurrence[]> {
  const { repository } = useDataContext();
  return useInfiniteQuery({
    queryKey: ['problemOccurrences', problemId],
    initialPageParam: undefined as OccurrenceCursor | undefined,
    queryFn: ({ pageParam }) =>
      repository.read((reader) =>
        reader.listOccurrencePage(problemId, OCCURRENCE_PAGE_SIZE, pageParam),
      ),
    getNextPageParam: (page) => page[OCCURRENCE_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    subscribed: useIsFocused(),
  });
}
