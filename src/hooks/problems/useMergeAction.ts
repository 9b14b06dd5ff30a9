import { useOverlays } from '@/contexts/OverlayContext';
import { useToast } from '@/contexts/ToastProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useWrite } from '@/hooks/common/useWrite';
import { useFormAction } from '@/hooks/forms/useFormAction';
import { mergeProblems } from '@/services/problems';
import type { ProblemSummary } from '@/types/aggregates';
import { abbreviateText } from '@/utils/common/text';
import { sumTotals } from '@/utils/common/totals';
import { formatCount, formatDuration } from '@/utils/format/formatNumber';

function describeMerge(source: ProblemSummary, target: ProblemSummary): string {
  const { count, minutes } = sumTotals([source, target]);
  return (
    `It will have ${formatCount(count, 'event')} and ${formatDuration(minutes)} in total, and stay ` +
    `${target.status}. “${abbreviateText(source.title)}” goes away. This can’t be undone.`
  );
}

/** Returns a function that previews the merge of `source` into a target, and performs it if confirmed. */
export function useMergeAction(source: ProblemSummary): (target: ProblemSummary) => void {
  const navigation = useRootNavigation();
  const { showDialog } = useOverlays();
  const { showToast } = useToast();
  const performWrite = useWrite();
  const { runAction } = useFormAction();

  return (target) =>
    runAction(async () => {
      const isConfirmed = await showDialog({
        title: `Merge into “${abbreviateText(target.title)}”?`,
        message: describeMerge(source, target),
        choices: [{ value: true, label: 'Merge', variant: 'primary' }],
      });
      if (!isConfirmed) return false;
      const isMerged = await performWrite(async (context) => {
        await mergeProblems(context, source.id, target.id);
        showToast({ title: 'Problems merged', detail: abbreviateText(target.title) });
      }, 'Couldn’t merge');
      return isMerged && (() => navigation.popTo('ProblemDetail', { problemId: target.id }));
    });
}
