import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { useCurrentToast } from '@/contexts/ToastProvider';
import { useRepositoryQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { useQuickLog } from '@/hooks/occurrences/useQuickLog';
import { loadHome, type HomeData, type HomePreset } from '@/services/queries/home';
import type { LabeledOccurrence } from '@/types/aggregates';

/** The data whose change would move a row. */
type Layout = Pick<HomeData, 'latestOccurrences' | 'suggestedProblem'>;

interface Home {
  /** Its layout is frozen from a tap on "Log again" until the toast has gone or a preset is logged. */
  query: QueryState<HomeData>;
  /** A row's ID for each event that its "Log again" has logged since the layout was frozen. */
  loggedRowIds: string[];
  logPreset: (preset: HomePreset) => void;
  logAgain: (occurrence: LabeledOccurrence) => void;
}

export function useHome(): Home {
  const { data, isError, refetch } = useRepositoryQuery({
    queryKey: ['home'],
    loadData: loadHome,
    isEmpty: ({ latestOccurrences }) => latestOccurrences.length === 0,
  });
  const logFromTemplate = useQuickLog();
  const startTapGuard = useStartTapGuard();
  const isFocused = useIsFocused();
  const hasToast = useCurrentToast() !== null;
  const [frozenLayout, setFrozenLayout] = useState<Layout | null>(null);
  const [loggedRowIds, setLoggedRowIds] = useState<string[]>([]);
  const [pendingLogCount, setPendingLogCount] = useState(0);
  const isLogShowing = isFocused && (hasToast || pendingLogCount > 0);
  if (frozenLayout && !isLogShowing) setFrozenLayout(null);

  // When the toast goes, rows move, and a repeated tap would reach another row.
  const isFrozen = frozenLayout !== null;
  const guardMovedRows = useEffectEvent(() => {
    if (!hasToast) startTapGuard();
  });
  useLayoutEffect(() => {
    if (!isFrozen) guardMovedRows();
  }, [isFrozen]);

  async function logAgain(occurrence: LabeledOccurrence): Promise<void> {
    if (!frozenLayout && data) {
      const { latestOccurrences, suggestedProblem } = data;
      setFrozenLayout({ latestOccurrences, suggestedProblem });
      setLoggedRowIds([]);
    }
    setPendingLogCount((count) => count + 1);
    const isLogged = await logFromTemplate(
      occurrence,
      () => setLoggedRowIds((rowIds) => [...rowIds, occurrence.id]),
      () => setLoggedRowIds((rowIds) => rowIds.slice(0, -1)),
    );
    setPendingLogCount((count) => count - 1);
    if (!isLogged && !isFrozen) setFrozenLayout(null);
  }

  return {
    query: { data: data && { ...data, ...frozenLayout }, isError, refetch },
    loggedRowIds: frozenLayout ? loggedRowIds : [],
    logPreset: (preset) => void logFromTemplate(preset, () => setFrozenLayout(null)),
    logAgain,
  };
}
