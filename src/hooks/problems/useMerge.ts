import { useLock } from '@/hooks/common/useLock';
import { useFormQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useWrite } from '@/hooks/common/useWrite';
import { markProblemsDistinct } from '@/services/grouping';
import { mergeProblems } from '@/services/problems';
import { loadMergeData, type MergeData } from '@/services/queries/merge';
import { sumTotals } from '@/utils/common/totals';
import { describeTotals, formatCount } from '@/utils/format/formatNumber';
import { abbreviateText, joinCaption } from '@/utils/format/formatText';
import type { MergePlan } from '@/utils/problems/mergePlan';

interface MergeActions {
  handleMerge: (plan: MergePlan) => void;
  handleMarkDistinct: (problemIds: string[]) => void;
}

export function useMergeData(): QueryState<MergeData> {
  return useFormQuery({ queryKey: ['merge'], loadData: loadMergeData, structuralSharing: false });
}

/** `detailProblemId` is the problem whose Detail screen lies under the merge screen, if any. */
export function useMergeActions(detailProblemId: string | undefined): MergeActions {
  const navigation = useRootNavigation();
  const performWrite = useWrite();
  const { runWithLock } = useLock();

  function closeScreen(nextProblemId?: string): void {
    // The user can close the screen during a slow write.
    if (!navigation.isFocused()) return;
    if (nextProblemId) navigation.popTo('ProblemDetail', { problemId: nextProblemId });
    else navigation.goBack();
  }

  function handleMerge({ target, sources, distinctProblems }: MergePlan): void {
    const sourceIds = sources.map(({ id }) => id);
    const distinctIds = distinctProblems.map(({ id }) => id);
    const isDetailDeleted = sourceIds.some((id) => id === detailProblemId);
    void runWithLock(() =>
      performWrite({
        write: (context) => mergeProblems(context, { targetId: target.id, sourceIds, distinctIds }),
        describeResult: () => ({
          title: `${formatCount(sources.length + 1, 'problem')} merged`,
          detail: joinCaption(
            abbreviateText(target.title),
            describeTotals(sumTotals([target, ...sources])),
          ),
        }),
        failureTitle: 'Couldn’t merge',
        onSuccess: () => closeScreen(isDetailDeleted ? target.id : undefined),
      }),
    );
  }

  function handleMarkDistinct(problemIds: string[]): void {
    void runWithLock(() =>
      performWrite({
        write: (context) => markProblemsDistinct(context, problemIds),
        describeResult: () => ({ title: 'Kept separate', detail: 'They won’t be proposed again.' }),
        onSuccess: () => closeScreen(),
      }),
    );
  }

  return { handleMerge, handleMarkDistinct };
}
