import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { reportHandledError } from '@/services/reportHandledError';
import type { DataContext, Repository } from '@/types/repository';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface DataProviderProps {
  repository: Repository;
  children: ReactNode;
}

const Context = createContext<DataContext | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => reportHandledError(`query ${queryKey[0]}`, error),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // Results go stale with time alone, because "recent" and Compare are relative to the clock.
        staleTime: MINUTE_MS,
        // A screen without focus has no subscriber, and must keep its content and scroll position.
        gcTime: Infinity,
      },
    },
  });
}

export function DataProvider({ repository, children }: DataProviderProps): ReactElement {
  const { createId } = useServices();
  const [queryClient] = useState(createQueryClient);
  return (
    <Context value={{ repository, createId, getNow: () => new Date() }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </Context>
  );
}

export function useDataContext(): DataContext {
  return useRequiredContext(Context, 'DataProvider');
}
