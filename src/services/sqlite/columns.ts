import { FALLBACK_CATEGORY_COLOR } from '@/constants/categoryColors';

// Select lists that map rows to the model's field names.

export const CATEGORY_COLOR = `iif(
  categories.color GLOB '#${'[0-9A-Fa-f]'.repeat(6)}' AND typeof(categories.color) = 'text',
  categories.color, '${FALLBACK_CATEGORY_COLOR}')`;

export const CATEGORY_COLUMNS = `categories.id, categories.name, ${CATEGORY_COLOR} AS color,
  categories.created_at AS createdAt`;

export const CATEGORY_LABEL_COLUMNS = `categories.name AS categoryName,
  ${CATEGORY_COLOR} AS categoryColor`;

export const PROBLEM_COLUMNS = `problems.id, problems.title, problems.category_id AS categoryId,
  problems.status, problems.created_at AS createdAt, problems.updated_at AS updatedAt`;

export const OCCURRENCE_COLUMNS = `occurrences.id, occurrences.problem_id AS problemId,
  occurrences.category_id AS categoryId, occurrences.minutes, occurrences.severity,
  occurrences.context, occurrences.note, occurrences.occurred_at AS occurredAt,
  occurrences.created_at AS createdAt`;

export const SOLUTION_COLUMNS = `id, problem_id AS problemId, intervention, note,
  solved_at AS solvedAt, reopened_at AS reopenedAt`;

export const PRESET_COLUMNS = `presets.id, presets.label, presets.problem_id AS problemId,
  presets.minutes, presets.severity, presets.context, presets.sort_order AS sortOrder`;

export const TOTALS_COLUMNS = `count(*) AS count,
  coalesce(sum(occurrences.minutes), 0) AS minutes`;

export const NEWEST_FIRST = `occurrences.occurred_at DESC, occurrences.created_at DESC,
  occurrences.id DESC`;
