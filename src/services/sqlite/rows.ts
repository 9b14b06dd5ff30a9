import type { Category, Occurrence, Preset, Problem, Solution } from '@/types/model';
import { createTextKey } from '@/utils/common/text';

import type { SqlValue } from './connection';

export type Row = { id: string } & Record<string, SqlValue>;

export function createCategoryRow(category: Category): Row {
  return {
    id: category.id,
    name: category.name,
    name_key: createTextKey(category.name),
    color: category.color,
    created_at: category.createdAt,
  };
}

export function createProblemRow(problem: Problem): Row {
  return {
    id: problem.id,
    title: problem.title,
    title_key: createTextKey(problem.title),
    category_id: problem.categoryId,
    status: problem.status,
    created_at: problem.createdAt,
    updated_at: problem.updatedAt,
  };
}

export function createOccurrenceRow(occurrence: Occurrence): Row {
  return {
    id: occurrence.id,
    problem_id: occurrence.problemId,
    category_id: occurrence.categoryId,
    minutes: occurrence.minutes,
    severity: occurrence.severity,
    context: occurrence.context,
    context_key: createTextKey(occurrence.context),
    note: occurrence.note,
    occurred_at: occurrence.occurredAt,
    created_at: occurrence.createdAt,
  };
}

export function createSolutionRow(solution: Solution): Row {
  return {
    id: solution.id,
    problem_id: solution.problemId,
    intervention: solution.intervention,
    note: solution.note,
    solved_at: solution.solvedAt,
    reopened_at: solution.reopenedAt,
  };
}

export function createPresetRow(preset: Preset): Row {
  return {
    id: preset.id,
    label: preset.label,
    problem_id: preset.problemId,
    minutes: preset.minutes,
    severity: preset.severity,
    context: preset.context,
    sort_order: preset.sortOrder,
  };
}
