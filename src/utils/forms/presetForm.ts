import type { z } from 'zod';

import { TEXT_LENGTHS } from '@/constants/limits';
import type { ProblemSummary } from '@/types/aggregates';
import { truncateText } from '@/utils/common/text';

import {
  entryFieldsSchema,
  findChosenProblem,
  validateEntryCategory,
  type EntryOptions,
  type EntryValues,
  type ProblemChoice,
} from './entryFields';
import { createFieldSchema, findTextError } from './fieldSchemas';

export interface PresetFormValues extends EntryValues {
  /** Null until edited: it then follows the problem's title. */
  label: string | null;
}

export function getDefaultPresetLabel(choice: ProblemChoice, problems: ProblemSummary[]): string {
  const typedTitle = choice.kind === 'existing' ? '' : choice.title.trim();
  const title = findChosenProblem(choice, problems)?.title ?? typedTitle;
  return truncateText(title, TEXT_LENGTHS.presetLabel.max);
}

export function createPresetFormSchema(
  options: EntryOptions,
): z.ZodType<PresetFormValues, PresetFormValues> {
  return entryFieldsSchema
    .extend({
      label: createFieldSchema((text: string | null) =>
        text === null ? null : findTextError(text, TEXT_LENGTHS.presetLabel, 'Enter a label.'),
      ),
    })
    .superRefine((values, context) => {
      const isNewProblem = !findChosenProblem(values.problem, options.problems);
      if (isNewProblem) validateEntryCategory(values, options, context);
    });
}
