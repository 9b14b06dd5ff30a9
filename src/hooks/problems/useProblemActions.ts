import { useToast } from '@/contexts/ToastProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useWrite } from '@/hooks/common/useWrite';
import { useQuickLog } from '@/hooks/occurrences/useQuickLog';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { deleteProblem, reopenProblem } from '@/services/problems';
import type { ProblemDetail } from '@/services/queries/problemDetail';
import { abbreviateText } from '@/utils/common/text';
import { formatCount } from '@/utils/format/formatNumber';

import { useProblemPrompts } from './useProblemPrompts';

interface ProblemActions {
  handleLogAgain: () => void;
  handleReopen: () => void;
  handleDelete: () => void;
}

function describeDeletion({ problem, presetCount, solutions }: ProblemDetail): string {
  const events = formatCount(problem.count, 'event');
  const presets = formatCount(presetCount, 'preset');
  const contents =
    solutions.length > 0
      ? `${events}, ${presets} and ${formatCount(solutions.length, 'solution')}`
      : `${events} and ${presets}`;
  return `This also deletes ${contents}. It can’t be undone.`;
}

export function useProblemActions(detail: ProblemDetail): ProblemActions {
  const { problem, latestOccurrences } = detail;
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const { writeWithMergeOffer } = useProblemPrompts();
  const performWrite = useWrite();
  const logQuickly = useQuickLog();
  const confirmDelete = useConfirmedDelete();

  /** After a merge the problem on screen is gone, and its target takes its place. */
  function showProblem(problemId: string): void {
    if (problemId !== problem.id) navigation.setParams({ problemId });
  }

  return {
    handleLogAgain() {
      const [latestOccurrence] = latestOccurrences;
      if (latestOccurrence)
        logQuickly(latestOccurrence, (result) => showProblem(result.problem.id));
      else navigation.navigate('LogEvent', { template: { problemId: problem.id } });
    },

    handleReopen: () =>
      performWrite(async (context) => {
        const target = await writeWithMergeOffer(context, () => reopenProblem(context, problem.id));
        showToast({
          title: target ? 'Problems merged' : 'Problem reopened',
          detail: abbreviateText(problem.title),
        });
        if (target) showProblem(target.id);
      }),

    async handleDelete() {
      const isDeleted = await confirmDelete({
        noun: 'Problem',
        title: `Delete “${abbreviateText(problem.title)}”?`,
        message: describeDeletion(detail),
        deleteRecord: (context) => deleteProblem(context, problem.id),
      });
      if (isDeleted) navigation.popTo('Tabs');
    },
  };
}
