import { STARTER_CATEGORY_NAMES } from '@/constants/logging';
import { useDataContext } from '@/contexts/DataProvider';
import type { DialogRequest } from '@/contexts/OverlayContext';
import type { OccurrenceEdit } from '@/services/occurrences';
import { loadProblemCatalog } from '@/services/queries/formData';
import type { ProblemOption } from '@/types/aggregates';
import type { CategoryReference, ProblemReference } from '@/types/model';
import { trimInput } from '@/utils/common/text';
import { describeProblemTotals } from '@/utils/format/describeProblemOption';
import { abbreviateText, quoteText } from '@/utils/format/formatText';
import type { ProblemChoice } from '@/utils/forms/templateFields';
import { findRepeatCandidates } from '@/utils/matching/problemMatcher';
import {
  findJoinedMatch,
  isTitleCorrection,
  type ProblemCatalog,
} from '@/utils/problems/typedTitle';

import { usePrompts } from './usePrompts';

/** Each function rejects with `CancelledError` when the user dismisses its question. */
export interface SavePrompts {
  /** Returns the problem to save to. For a new title with plausible matches, it asks which it is. */
  confirmProblem: (choice: ProblemChoice) => Promise<ProblemReference>;
  /** The same for an occurrence of `problem`. It offers to rename it when the text is a correction. */
  confirmEditedProblem: (
    choice: ProblemChoice,
    problem: ProblemOption,
  ) => Promise<Pick<OccurrenceEdit, 'problem' | 'problemTitle'>>;
  /** For the first problem, when no category has been named. */
  askForCategory: () => Promise<CategoryReference>;
}

/** The answer is a problem's ID, or false for a new problem. */
function createRepeatRequest(candidates: ProblemOption[]): DialogRequest<string | false> {
  const [first, second] = candidates;
  return {
    title: first && !second ? `Same as “${abbreviateText(first.title)}”?` : 'Same as one of these?',
    message: 'Your wording is remembered for next time.',
    options: candidates.map((problem) => ({
      value: problem.id,
      label: problem.title,
      caption: describeProblemTotals(problem),
      dotColor: problem.categoryColor,
    })),
    choices: [{ value: false, label: 'No, it’s new', variant: 'plain' }],
    cancelLabel: null,
  };
}

function createRenameRequest(
  storedTitle: string,
  title: string,
  canBeOther: boolean,
): DialogRequest<'rename' | 'keep' | 'other'> {
  return {
    title: 'Rename this problem?',
    message: `${quoteText(storedTitle)} would become ${quoteText(title)}, with all its events.`,
    choices: [
      { value: 'rename', label: 'Rename', variant: 'primary' },
      { value: 'keep', label: 'Keep the old name', variant: 'secondary' },
      ...(canBeOther
        ? [{ value: 'other', label: 'It’s another problem', variant: 'plain' } as const]
        : []),
    ],
    cancelLabel: canBeOther ? null : undefined,
  };
}

/** The text typed over the title of `problemId`. Empty once the user has chosen another problem. */
function getReplacementTitle(choice: ProblemChoice, problemId: string): string {
  if (choice.kind === 'typed') return trimInput(choice.title);
  const isSameProblem = choice.kind === 'existing' && choice.problem.id === problemId;
  return isSameProblem ? (choice.searchText ?? '') : '';
}

/** The questions that Save asks. The form keeps each answer, so that a second Save does not ask. */
export function useSavePrompts(
  loadedCatalog: ProblemCatalog | undefined,
  onAnswer: (choice: ProblemChoice) => void,
): SavePrompts {
  const { repository } = useDataContext();
  const { askQuestion } = usePrompts();

  async function getCatalog(): Promise<ProblemCatalog> {
    return loadedCatalog ?? repository.read(loadProblemCatalog);
  }

  /** `distinctIds` are problems that the user has just called different. */
  async function askWhichProblem(
    title: string,
    distinctIds: string[] = [],
  ): Promise<ProblemReference> {
    const candidates = findRepeatCandidates((await getCatalog()).index, title)
      .map(({ problem }) => problem)
      .filter(({ id }) => !distinctIds.includes(id));
    const id = candidates.length > 0 && (await askQuestion(createRepeatRequest(candidates)));
    const problem = candidates.find((candidate) => candidate.id === id);
    if (problem) {
      onAnswer({ kind: 'existing', problem, alias: title });
      return { id: problem.id, alias: title };
    }
    const distinctFromIds = [...distinctIds, ...candidates.map((candidate) => candidate.id)];
    if (distinctFromIds.length > 0) onAnswer({ kind: 'new', title, distinctFromIds });
    return { title, distinctFromIds };
  }

  async function confirmProblem(choice: ProblemChoice): Promise<ProblemReference> {
    if (choice.kind === 'existing') return { id: choice.problem.id, alias: choice.alias };
    const title = trimInput(choice.title);
    if (choice.kind === 'new') return { title, distinctFromIds: choice.distinctFromIds };
    const joined = findJoinedMatch(await getCatalog(), title);
    return joined ? { id: joined.problem.id } : askWhichProblem(title);
  }

  return {
    confirmProblem,

    async confirmEditedProblem(choice, stored) {
      const { id } = stored;
      const title = getReplacementTitle(choice, id);
      const isChosen = choice.kind === 'existing';
      if (!title || !isTitleCorrection(await getCatalog(), stored, title, isChosen)) {
        return { problem: await confirmProblem(choice) };
      }

      const canBeOther = !isChosen && !findJoinedMatch(await getCatalog(), title);
      const answer = await askQuestion(createRenameRequest(stored.title, title, canBeOther));
      if (answer === 'rename') return { problem: { id }, problemTitle: title };
      return {
        problem: answer === 'keep' ? { id, alias: title } : await askWhichProblem(title, [id]),
      };
    },

    askForCategory: async () => ({
      name: await askQuestion({
        title: 'Which category?',
        message: 'Categories show where your time goes. You can rename them and add more later.',
        choices: STARTER_CATEGORY_NAMES.map((name) => ({
          value: name,
          label: name,
          variant: 'secondary',
        })),
        cancelLabel: 'Back to the form',
      }),
    }),
  };
}
