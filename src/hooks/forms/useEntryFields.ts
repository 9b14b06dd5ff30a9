import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useOverlays } from '@/contexts/OverlayContext';
import type { ProblemSummary } from '@/types/aggregates';
import { abbreviateText } from '@/utils/common/text';
import { describeTotals } from '@/utils/format/formatNumber';
import {
  findChosenProblem,
  getEntryDefaults,
  type EntryDefaults,
  type EntryOptions,
  type EntryValues,
} from '@/utils/forms/entryFields';
import { getTitleIndex } from '@/utils/matching/titleIndex';
import { findNearDuplicate } from '@/utils/matching/titleSearch';
import { sortByRecency } from '@/utils/problems/ranking';

export interface EntryFields {
  control: UseFormReturn<EntryValues>['control'];
  /** Most recently logged first. */
  problems: ProblemSummary[];
  /** The stored problem that the form would save to. */
  problem: ProblemSummary | undefined;
  defaults: EntryDefaults;
  /** Asks whether a typed title repeats a similar problem. Resolves false when the user backs out. */
  confirmTitle: () => Promise<boolean>;
}

/** The state behind the fields that the occurrence form and the preset form share. */
export function useEntryFields<Values extends EntryValues>(
  fullForm: UseFormReturn<Values>,
  options: EntryOptions,
): EntryFields {
  // react-hook-form's types are invariant in the form's values, so a subset needs an assertion.
  const { control, getValues, setValue } = fullForm as unknown as UseFormReturn<EntryValues>;
  const { showDialog } = useOverlays();
  const problems = useMemo(() => sortByRecency(options.problems), [options.problems]);
  // Watching the resolved problem instead of the text keeps a keystroke from re-rendering the form.
  const problem =
    useWatch({
      control,
      name: 'problem',
      compute: (choice) => findChosenProblem(choice, problems) ?? null,
    }) ?? undefined;
  const defaults = getEntryDefaults(problem, options);

  async function confirmTitle(): Promise<boolean> {
    const { problem: choice, minutes, severity } = getValues();
    if (choice.kind !== 'typed' || findChosenProblem(choice, problems)) return true;
    const similar = findNearDuplicate(getTitleIndex(problems), choice.title);
    if (!similar) return true;

    const similarTitle = abbreviateText(similar.title);
    const answer = await showDialog({
      title: `Same as “${similarTitle}”?`,
      message: `Logged ${describeTotals(similar)}.`,
      choices: [
        { value: 'join', label: `Add to ${similarTitle}`, variant: 'primary' },
        { value: 'keep', label: 'Keep as new', variant: 'secondary' },
      ],
      cancelLabel: null,
    });
    if (answer === 'keep') setValue('problem', { kind: 'new', title: choice.title });
    if (answer === 'join') {
      // What was on screen at Save is what gets saved, rather than the problem's last values.
      setValue('minutes', minutes ?? defaults.minutes);
      setValue('severity', severity ?? defaults.severity);
      setValue('problem', { kind: 'existing', id: similar.id });
    }
    return answer !== null;
  }

  return { control, problems, problem, defaults, confirmTitle };
}
