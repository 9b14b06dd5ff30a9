import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { MINUTE_MS } from '../constants/time';
import type { DataContext, Repository } from '../types/repository';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface DataProviderProps {
  repository: Repository;
  children: ReactNode;
}

/** Results go stale with time alone, because "recent" and Compare are relative to the clock. */
export const STALE_TIME_MS = MINUTE_MS;

const Context = createContext<DataContext | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS } },
  });
}

export function DataProvider({ repository, children }: DataProviderProps): ReactElement {
  const { createId } = useServices();
  const [queryClient] = useState(createQueryClient);
  const context = useMemo(
    () => ({ repository, createId, getNow: () => new Date() }),
    [repository, createId],
  );
  return (
    <Context value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </Context>
  );
}

export function useDataContext(): DataContext {
  return useRequiredContext(Context, 'DataProvider');
}
