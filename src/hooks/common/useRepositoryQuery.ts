import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDataContext } from '@/contexts/DataProvider';
import type { Reader, Repository } from '@/types/repository';

/** The part of a query's result that decides between its loading, error and data states. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface RepositoryQuery<Data> extends Omit<UseQueryOptions<Data>, 'queryFn'> {
  loadData: (reader: Reader, now: Date) => Promise<Data>;
  /** Whether `data` shows the screen's empty state. See `refreshQueries`. */
  isEmpty?: (data: Data) => boolean;
}

/** A burst of taps or keystrokes supersedes reads while they are still queued. */
export function readUnlessAborted<Data>(
  repository: Repository,
  signal: AbortSignal,
  loadData: (reader: Reader) => Promise<Data>,
): Promise<Data> {
  return repository.read((reader) => {
    if (signal.aborted) throw new Error('query was cancelled before its read started');
    return loadData(reader);
  });
}

/** Refetches after any write while its screen has focus, and otherwise when it regains focus. */
export function useRepositoryQuery<Data>({
  loadData,
  isEmpty,
  ...options
}: RepositoryQuery<Data>): UseQueryResult<Data> {
  const { repository, getNow } = useDataContext();
  return useQuery({
    subscribed: useIsFocused(),
    ...options,
    meta: { isEmpty },
    queryFn: ({ signal }) =>
      readUnlessAborted(repository, signal, (reader) => loadData(reader, getNow())),
  });
}

/** Reads once for each opening of a form, whose initial values must not change while it is open. */
export function useFormQuery<Data>(query: RepositoryQuery<Data>): UseQueryResult<Data> {
  return useRepositoryQuery({ ...query, subscribed: true, staleTime: 'static', gcTime: 0 });
}

/**
 * For after a write. A screen that regains focus shows its cached result until the refetch ends, so
 * an empty one is dropped: it would claim that there is nothing.
 */
export function refreshQueries(queryClient: QueryClient): void {
  void queryClient.resetQueries({
    type: 'inactive',
    predicate({ meta, state }) {
      const isEmpty = meta?.isEmpty as RepositoryQuery<unknown>['isEmpty'];
      return state.data !== undefined && Boolean(isEmpty?.(state.data));
    },
  });
  void queryClient.invalidateQueries();
}
