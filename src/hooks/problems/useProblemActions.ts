import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useWrite } from '@/hooks/common/useWrite';
import { useQuickLog } from '@/hooks/occurrences/useQuickLog';
import { deleteProblem, reopenProblem } from '@/services/problems';
import type { ProblemDetail } from '@/services/queries/problemDetail';
import { formatCount } from '@/utils/format/formatNumber';
import { abbreviateText } from '@/utils/format/formatText';

import { usePrompts } from './usePrompts';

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
  return `This also deletes ${contents}.`;
}

export function useProblemActions(detail: ProblemDetail): ProblemActions {
  const { problem, latestOccurrences } = detail;
  const navigation = useRootNavigation();
  const { askQuestion, writeWithMergeOffer } = usePrompts();
  const performWrite = useWrite();
  const logFromTemplate = useQuickLog();

  /** After a merge the problem on screen is gone, and its target takes its place. */
  function showProblem(problemId: string): void {
    if (problemId !== problem.id) navigation.setParams({ problemId });
  }

  return {
    handleLogAgain() {
      const [latestOccurrence] = latestOccurrences;
      if (latestOccurrence)
        void logFromTemplate(latestOccurrence, (result) => showProblem(result.problem.id));
      else navigation.navigate('OccurrenceForm', { template: { problemId: problem.id } });
    },

    handleReopen: () =>
      performWrite({
        write: (context) =>
          writeWithMergeOffer((canMerge) => reopenProblem(context, problem.id, canMerge)),
        describeResult: ({ id }) => ({
          title: id === problem.id ? 'Problem reopened' : 'Problems merged',
          detail: abbreviateText(problem.title),
        }),
        onSuccess: ({ id }) => showProblem(id),
      }),

    handleDelete: () =>
      performWrite({
        async write(context) {
          await askQuestion({
            title: `Delete “${abbreviateText(problem.title)}”?`,
            message: describeDeletion(detail),
            choices: [{ value: true, label: 'Delete', variant: 'danger' }],
          });
          await deleteProblem(context, problem.id);
        },
        describeResult: () => ({ title: 'Problem deleted', detail: abbreviateText(problem.title) }),
        failureTitle: 'Couldn’t delete',
        onSuccess: () => navigation.popTo('Tabs'),
      }),
  };
}
