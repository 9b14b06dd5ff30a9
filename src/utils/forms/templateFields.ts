import { TEXT_LENGTHS } from '@/constants/limits';
import { DEFAULT_MINUTES, DEFAULT_SEVERITY } from '@/constants/logging';
import type { ProblemOption } from '@/types/aggregates';
import type { FieldErrors } from '@/types/forms';
import type { CategoryReference, Occurrence } from '@/types/model';

import { findCategoryError, findMinutesError, findTextError, findTitleError } from './fieldErrors';

// The fields that the occurrence form and the preset form share.

/**
 * `typed` is text still being searched, and `new` is text that the user has called a new problem.
 * `searchText` is what had been typed when a suggestion was tapped, and may be unfinished.
 */
export type ProblemChoice =
  | { kind: 'existing'; problem: ProblemOption; alias?: string; searchText?: string }
  | { kind: 'typed'; title: string }
  | { kind: 'new'; title: string; distinctFromIds: string[] };

/** Null marks a field that is neither stored nor edited. It follows the chosen problem. */
export interface TemplateValues {
  problem: ProblemChoice;
  category: CategoryReference | null;
  minutes: string | null;
  severity: number | null;
  context: string;
}

export interface TemplateDefaults {
  category: CategoryReference;
  minutes: string;
  severity: number;
}

export function createTemplateValues(
  problem: ProblemOption | null,
  stored: Partial<Occurrence> = {},
): TemplateValues {
  return {
    problem: problem ? { kind: 'existing', problem } : { kind: 'typed', title: '' },
    category: stored.categoryId ? { id: stored.categoryId } : null,
    minutes: stored.minutes?.toString() ?? null,
    severity: stored.severity ?? null,
    context: stored.context ?? '',
  };
}

/** `newProblemCategoryId` is undefined only while there is no category at all. */
export function getTemplateDefaults(
  problem: ProblemOption | undefined,
  newProblemCategoryId: string | undefined,
): TemplateDefaults {
  const categoryId = problem?.categoryId ?? newProblemCategoryId;
  return {
    category: categoryId ? { id: categoryId } : { name: '' },
    minutes: String(problem?.lastMinutes ?? DEFAULT_MINUTES),
    severity: problem?.lastSeverity ?? DEFAULT_SEVERITY,
  };
}

export function findTemplateErrors(values: TemplateValues): FieldErrors<TemplateValues> {
  const { problem, category, minutes, context } = values;
  return {
    problem: problem.kind === 'existing' ? null : findTitleError(problem.title),
    category: category && findCategoryError(category),
    minutes: minutes === null ? null : findMinutesError(minutes),
    context: findTextError(context, TEXT_LENGTHS.context),
  };
}
