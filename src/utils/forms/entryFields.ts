import { z } from 'zod';

import { TEXT_LENGTHS } from '@/constants/limits';
import { DEFAULT_MINUTES, DEFAULT_SEVERITY } from '@/constants/logging';
import type { ProblemSummary } from '@/types/aggregates';
import type { Category, CategoryReference, Occurrence, ProblemReference } from '@/types/model';
import type { OccurrenceTemplate } from '@/types/navigation';
import { findProblemByTitle } from '@/utils/problems/ranking';
import { parseMinutes } from '@/utils/validation/fieldRules';

import {
  createFieldSchema,
  createTextFieldSchema,
  findCategoryError,
  findMinutesError,
  findTitleError,
} from './fieldSchemas';

/** `typed` is text still being searched, and `new` is text that the user confirmed as a new problem. */
export type ProblemChoice =
  { kind: 'existing'; id: string } | { kind: 'typed' | 'new'; title: string };

/**
 * The fields that the occurrence form and the preset form share. Null marks a field that the user
 * has not edited: it follows the chosen problem, through `getEntryDefaults`.
 */
export interface EntryValues {
  problem: ProblemChoice;
  category: CategoryReference | null;
  minutes: string | null;
  severity: number | null;
  context: string;
}

export interface EntryOptions {
  problems: ProblemSummary[];
  categories: Category[];
  /** The occurrence being edited, which keeps its own category unless it moves to another problem. */
  occurrence?: Occurrence;
  /** The preset whose minutes and severity are the defaults while its problem stays chosen. */
  template?: Partial<OccurrenceTemplate>;
}

export interface EntryDefaults {
  category: CategoryReference | null;
  minutes: string;
  severity: number;
}

export interface EntryInput extends Omit<OccurrenceTemplate, 'problemId'> {
  problem: ProblemReference;
  category?: CategoryReference;
}

export function createEntryValues({ occurrence, template }: EntryOptions): EntryValues {
  const { problemId, context } = occurrence ?? template ?? {};
  return {
    problem: problemId ? { kind: 'existing', id: problemId } : { kind: 'typed', title: '' },
    category: null,
    minutes: occurrence?.minutes.toString() ?? null,
    severity: occurrence?.severity ?? null,
    context: context ?? '',
  };
}

/** Returns the stored problem that `choice` selects or, by its title, joins. */
export function findChosenProblem(
  choice: ProblemChoice,
  problems: ProblemSummary[],
): ProblemSummary | undefined {
  if (choice.kind === 'existing') return problems.find((problem) => problem.id === choice.id);
  return findProblemByTitle(problems, choice.title);
}

/** With no category to choose from, a new one is started. A single one is preselected. */
export function getDefaultCategory(categories: Category[]): CategoryReference | null {
  const [firstCategory, secondCategory] = categories;
  if (!firstCategory) return { name: '' };
  return secondCategory ? null : { id: firstCategory.id };
}

export function getEntryDefaults(
  problem: ProblemSummary | undefined,
  { categories, occurrence, template }: EntryOptions,
): EntryDefaults {
  const categoryOwner = !problem || problem.id === occurrence?.problemId ? occurrence : problem;
  const ownTemplate = problem?.id === template?.problemId ? template : undefined;
  return {
    category: categoryOwner ? { id: categoryOwner.categoryId } : getDefaultCategory(categories),
    minutes: String(ownTemplate?.minutes ?? problem?.lastMinutes ?? DEFAULT_MINUTES),
    severity: ownTemplate?.severity ?? problem?.lastSeverity ?? DEFAULT_SEVERITY,
  };
}

export function buildEntryInput(values: EntryValues, options: EntryOptions): EntryInput {
  const choice = values.problem;
  const defaults = getEntryDefaults(findChosenProblem(choice, options.problems), options);
  return {
    problem: choice.kind === 'existing' ? { id: choice.id } : { title: choice.title },
    category: values.category ?? defaults.category ?? undefined,
    minutes: parseMinutes(values.minutes ?? defaults.minutes) ?? Number.NaN,
    severity: values.severity ?? defaults.severity,
    context: values.context,
  };
}

export const entryFieldsSchema = z.object({
  problem: createFieldSchema((choice: ProblemChoice) =>
    choice.kind === 'existing' ? null : findTitleError(choice.title),
  ),
  category: createFieldSchema<CategoryReference | null>(),
  minutes: createFieldSchema((text: string | null) =>
    text === null ? null : findMinutesError(text),
  ),
  severity: createFieldSchema<number | null>(),
  context: createTextFieldSchema(TEXT_LENGTHS.context),
});

/** The category is validated with the whole form, because its default depends on the problem. */
export function validateEntryCategory(
  values: EntryValues,
  options: EntryOptions,
  context: z.RefinementCtx,
): void {
  const message = findCategoryError(buildEntryInput(values, options).category ?? null);
  if (message) context.addIssue({ code: 'custom', path: ['category'], message });
}
