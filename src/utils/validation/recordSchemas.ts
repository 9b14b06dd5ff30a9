import { z } from 'zod';

import { MINUTES_RANGE, SEVERITY_RANGE, TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import type { TableName, TableRecord } from '@/types/model';
import { truncateText } from '@/utils/common/text';

import {
  isHexColor,
  isIntegerInRange,
  isLengthInRange,
  isStorableText,
  isTimestamp,
} from './fieldRules';

const MAX_REPORTED_VALUE_LENGTH = 40;

export class ValidationError extends Error {
  override readonly name = 'ValidationError';
}

function createTextSchema(bounds: Bounds): z.ZodString {
  const requirement = `must be text of ${bounds.min} to ${bounds.max} characters`;
  return z
    .string(requirement)
    .trim()
    .refine((text) => isLengthInRange(text, bounds), { error: requirement, abort: true })
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');
}

function createIntegerSchema(bounds: Bounds): z.ZodNumber {
  const requirement = `must be an integer from ${bounds.min} to ${bounds.max}`;
  return z.number(requirement).refine((value) => isIntegerInRange(value, bounds), requirement);
}

const TIMESTAMP_REQUIREMENT = 'must be a UTC time such as 2026-01-31T09:30:00.000Z';
const COLOR_REQUIREMENT = 'must be a hex color such as #5B84B1';

const id = createTextSchema(TEXT_LENGTHS.id);
const minutes = createIntegerSchema(MINUTES_RANGE);
const severity = createIntegerSchema(SEVERITY_RANGE);
const title = createTextSchema(TEXT_LENGTHS.problemTitle);
const context = createTextSchema(TEXT_LENGTHS.context);
const timestampSchema = z.string(TIMESTAMP_REQUIREMENT).refine(isTimestamp, TIMESTAMP_REQUIREMENT);

export const RECORD_SCHEMAS = {
  categories: z.strictObject({
    id,
    name: createTextSchema(TEXT_LENGTHS.categoryName),
    color: z.string(COLOR_REQUIREMENT).refine(isHexColor, COLOR_REQUIREMENT),
    createdAt: timestampSchema,
  }),
  problems: z.strictObject({
    id,
    title,
    categoryId: id,
    status: z.enum(['open', 'solved'], 'must be "open" or "solved"'),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  occurrences: z.strictObject({
    id,
    problemId: id,
    categoryId: id,
    minutes,
    severity,
    context,
    note: createTextSchema(TEXT_LENGTHS.occurrenceNote),
    occurredAt: timestampSchema,
    createdAt: timestampSchema,
  }),
  solutions: z.strictObject({
    id,
    problemId: id,
    intervention: createTextSchema(TEXT_LENGTHS.intervention),
    note: createTextSchema(TEXT_LENGTHS.solutionNote),
    solvedAt: timestampSchema,
    reopenedAt: timestampSchema.nullable(),
  }),
  presets: z.strictObject({
    id,
    label: createTextSchema(TEXT_LENGTHS.presetLabel),
    problemId: id,
    minutes,
    severity,
    context,
    sortOrder: z.int('must be an integer'),
  }),
  aliases: z.strictObject({ id, problemId: id, title }),
  distinctions: z.strictObject({ id, problemId: id, otherProblemId: id }),
} satisfies { [Table in TableName]: z.ZodType<TableRecord<Table>> };

function formatReceivedValue(value: unknown): string {
  const json = JSON.stringify(value) ?? 'nothing';
  return truncateText(json.slice(0, 4 * MAX_REPORTED_VALUE_LENGTH), MAX_REPORTED_VALUE_LENGTH);
}

function describeIssue(issue: z.core.$ZodIssue, record: unknown): string {
  if (issue.code === 'unrecognized_keys') {
    return `${formatReceivedValue(issue.keys[0])} is not a known field`;
  }
  const field = String(issue.path[0]);
  const value = (record as Record<string, unknown>)[field];
  return `${field} ${issue.message}, received ${formatReceivedValue(value)}`;
}

/** Returns `record` with its text trimmed, or throws a `ValidationError` for its first bad field. */
export function parseRecord<Output>(schema: z.ZodType<Output>, record: unknown): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ValidationError(issue && describeIssue(issue, record));
}
