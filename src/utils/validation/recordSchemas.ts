import { MINUTES_RANGE, SEVERITY_RANGE, TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import type { TableName, TableRecord } from '@/types/model';

export class ValidationError extends Error {
  override readonly name = 'ValidationError';
}

export type FieldName = { [Table in TableName]: keyof TableRecord<Table> }[TableName];

export type FieldSchema =
  | { kind: 'id' | 'timestamp' | 'optionalTimestamp' | 'color' | 'status' | 'sortOrder' }
  | { kind: 'text' | 'integer'; bounds: Bounds }
  | { kind: 'reference'; targetTable: TableName };

type RecordSchema<Table extends TableName> = Record<keyof TableRecord<Table>, FieldSchema>;

const id: FieldSchema = { kind: 'id' };
const categoryId: FieldSchema = { kind: 'reference', targetTable: 'categories' };
const problemId: FieldSchema = { kind: 'reference', targetTable: 'problems' };
const timestamp: FieldSchema = { kind: 'timestamp' };
const minutes: FieldSchema = { kind: 'integer', bounds: MINUTES_RANGE };
const severity: FieldSchema = { kind: 'integer', bounds: SEVERITY_RANGE };
const title: FieldSchema = { kind: 'text', bounds: TEXT_LENGTHS.problemTitle };
const context: FieldSchema = { kind: 'text', bounds: TEXT_LENGTHS.context };

/**
 * The one declaration of each field, from which writes, restores and start-up validate records and
 * the SQL is built. It is plain data because zod is too slow without a JIT for a million values.
 */
const RECORD_SCHEMAS: { [Table in TableName]: RecordSchema<Table> } = {
  categories: {
    id,
    name: { kind: 'text', bounds: TEXT_LENGTHS.categoryName },
    color: { kind: 'color' },
    createdAt: timestamp,
  },
  problems: {
    id,
    title,
    categoryId,
    status: { kind: 'status' },
    createdAt: timestamp,
    updatedAt: timestamp,
  },
  occurrences: {
    id,
    problemId,
    categoryId,
    minutes,
    severity,
    context,
    note: { kind: 'text', bounds: TEXT_LENGTHS.occurrenceNote },
    occurredAt: timestamp,
    createdAt: timestamp,
  },
  solutions: {
    id,
    problemId,
    intervention: { kind: 'text', bounds: TEXT_LENGTHS.intervention },
    note: { kind: 'text', bounds: TEXT_LENGTHS.solutionNote },
    solvedAt: timestamp,
    reopenedAt: { kind: 'optionalTimestamp' },
  },
  presets: {
    id,
    label: { kind: 'text', bounds: TEXT_LENGTHS.presetLabel },
    problemId,
    minutes,
    severity,
    context,
    sortOrder: { kind: 'sortOrder' },
  },
  aliases: { id, problemId, title },
  distinctions: { id, problemId, otherProblemId: problemId },
};

export type Field = FieldSchema & { name: FieldName };

/** Starts with `id`. */
export function listFields(table: TableName): Field[] {
  return Object.entries(RECORD_SCHEMAS[table]).map(([name, schema]) => ({
    name: name as FieldName,
    ...schema,
  }));
}

export function listReferences(table: TableName): Extract<Field, { kind: 'reference' }>[] {
  return listFields(table).filter((field) => field.kind === 'reference');
}
