import { STARTER_CATEGORY_NAMES } from '@/constants/logging';
import { useDataContext } from '@/contexts/DataProvider';
import type { DialogOption } from '@/contexts/OverlayContext';
import { loadProblemCatalog, type ProblemCatalog } from '@/services/queries/formData';
import type { ProblemOption } from '@/types/aggregates';
import type { CategoryReference, ProblemReference } from '@/types/model';
import { trimInput } from '@/utils/common/text';
import { formatTotals } from '@/utils/format/formatNumber';
import { abbreviateText, joinCaption, quoteText } from '@/utils/format/formatText';
import type { ProblemChoice } from '@/utils/forms/templateFields';
import { findRepeatCandidates } from '@/utils/matching/problemMatcher';

import { findJoinedMatch } from './useProblemSearch';
import { usePrompts } from './usePrompts';

/** Each function rejects with `CancelledError` when the user dismisses its question. */
export interface SavePrompts {
  /** Returns the problem to save to. For a new title with plausible matches, it asks which it is. */
  confirmProblem: (choice: ProblemChoice, excludedId?: string) => Promise<ProblemReference>;
  /** Asks when the text looks like a correction of `problem`'s title, and otherwise returns `other`. */
  confirmCorrection: (
    title: string,
    problem: ProblemOption,
  ) => Promise<'rename' | 'keep' | 'other'>;
  /** For the first problem, when no category has been named. */
  askForCategory: () => Promise<CategoryReference>;
}

/** The questions that Save asks in the occurrence form and the preset form. */
export function useSavePrompts(
  loadedCatalog: ProblemCatalog | undefined,
  onChoose: (choice: ProblemChoice) => void,
): SavePrompts {
  const { repository } = useDataContext();
  const { askQuestion } = usePrompts();

  async function getCatalog(): Promise<ProblemCatalog> {
    return loadedCatalog ?? repository.read(loadProblemCatalog);
  }

  async function createOption({
    id,
    title,
    categoryColor,
    status,
  }: ProblemOption): Promise<DialogOption<string>> {
    const totals = await repository.read((reader) => reader.sumProblem(id));
    const caption = joinCaption(formatTotals(totals), status === 'solved' && 'Solved');
    return { value: id, label: title, caption, dotColor: categoryColor };
  }

  async function askWhichProblem(
    title: string,
    candidates: ProblemOption[],
  ): Promise<ProblemReference> {
    const [first, second] = candidates;
    if (!first) return { title };
    const id = await askQuestion<string | false>({
      title: second ? 'Same as one of these?' : `Same as “${abbreviateText(first.title)}”?`,
      message: 'Your wording is remembered for next time.',
      options: await Promise.all(candidates.map(createOption)),
      choices: [{ value: false, label: 'No, it’s new', variant: 'plain' }],
      cancelLabel: null,
    });
    if (id) return { id, alias: title };
    const distinctFromIds = candidates.map((problem) => problem.id);
    // The form keeps the answer, so that Save does not ask again after a failed write.
    onChoose({ kind: 'new', title, distinctFromIds });
    return { title, distinctFromIds };
  }

  return {
    async confirmProblem(choice, excludedId) {
      if (choice.kind === 'existing') return { id: choice.problem.id, alias: choice.alias };
      const title = trimInput(choice.title);
      if (choice.kind === 'new') return { title, distinctFromIds: choice.distinctFromIds };
      const catalog = await getCatalog();
      const joined = findJoinedMatch(catalog, title);
      if (joined) return { id: joined.problem.id };
      const candidates = findRepeatCandidates(catalog.index, title).map(({ problem }) => problem);
      return askWhichProblem(
        title,
        candidates.filter(({ id }) => id !== excludedId),
      );
    },

    async confirmCorrection(title, { id, title: storedTitle }) {
      const catalog = await getCatalog();
      const joined = findJoinedMatch(catalog, title);
      const matches = joined ? [joined] : findRepeatCandidates(catalog.index, title);
      if (title === storedTitle || !matches.some(({ problem }) => problem.id === id))
        return 'other';
      return askQuestion({
        title: 'Rename this problem?',
        message: `${quoteText(storedTitle)} would become ${quoteText(title)}, with all its events.`,
        choices: [
          { value: 'rename', label: 'Rename', variant: 'primary' },
          { value: 'keep', label: 'Keep the old name', variant: 'secondary' },
          ...(joined
            ? []
            : [{ value: 'other', label: 'It’s another problem', variant: 'plain' } as const]),
        ],
        cancelLabel: joined ? undefined : null,
      });
    },

    askForCategory: async () => ({
      name: await askQuestion({
        title: 'Which category?',
        message: 'Categories show where your time goes. You can rename it and add more later.',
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
