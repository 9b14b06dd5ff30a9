import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';

import { useDataContext } from '@/contexts/DataProvider';
import { loadLookAlikeInput } from '@/services/queries/merge';
import type { Repository } from '@/types/repository';
import { runInSlices } from '@/utils/common/runInSlices';
import { findLookAlikes, type LookAlikeGroup } from '@/utils/matching/lookAlikes';

interface LookAlikeResult {
  serializedInput: string;
  group: LookAlikeGroup | null;
  /** Set when a late card would shift rows during interaction. The next fetch clears it. */
  isDeferred: boolean;
}

const MAX_APPEARANCE_DELAY_MS = 600;

async function fetchLookAlikes(
  repository: Repository,
  { client, queryKey, signal }: QueryFunctionContext,
): Promise<LookAlikeResult> {
  const input = await repository.read(loadLookAlikeInput);
  const serializedInput = JSON.stringify(input);
  const previous = client.getQueryData<LookAlikeResult>(queryKey);
  if (previous?.serializedInput === serializedInput) return { ...previous, isDeferred: false };

  const start = performance.now();
  const group = await runInSlices(findLookAlikes(input), signal);
  const isCardShown = Boolean(previous?.group) && !previous?.isDeferred;
  const isLate = performance.now() - start > MAX_APPEARANCE_DELAY_MS;
  return { serializedInput, group, isDeferred: isLate && !isCardShown };
}

/** Searches outside the repository's queue, and only while the screen has focus. */
export function useLookAlikes(): LookAlikeGroup | null {
  const { repository } = useDataContext();
  const { data, isError } = useQuery({
    queryKey: ['lookAlikes'],
    queryFn: (context) => fetchLookAlikes(repository, context),
    subscribed: useIsFocused(),
    staleTime: ({ state }) => (state.data?.isDeferred ? 0 : Infinity),
  });
  return data && !data.isDeferred && !isError ? data.group : null;
}
