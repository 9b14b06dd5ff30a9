import { FALLBACK_CATEGORY_COLOR } from '@/constants/categoryColors';
import { MINUTES_RANGE, SEVERITY_RANGE, TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import type { ProblemStatus, TableName, TableRecord, Timestamp } from '@/types/model';
import { truncateText } from '@/utils/common/text';
import { formatNumber } from '@/utils/format/formatNumber';
import { isHexColor, isIntegerInRange, isLengthInRange } from '@/utils/validation/fieldRules';

import { parseTimestamp } from './parseTimestamp';

// These parsers accept every value that the database keeps, which is more than `RECORD_SCHEMAS`
// lets the app write. They are plain functions because a restore calls them a million times.

export interface FieldParser<Value> {
  /** Returns the value to store, or undefined when `value` is invalid. */
  parse(value: unknown): Value | undefined;
  /** Completes "must be …" in the user's error message. */
  requirement: string;
}

// With the `u` flag, the surrogate range matches unpaired surrogates only.
const DAMAGED_CHARACTER_PATTERN = /[\0\uD800-\uDFFF\uFFFD]/gu;
const SPACES_ONLY_PATTERN = /^ *$/;

/**
 * Replaces characters that cannot be stored with U+FFFD. Damaged text is also shortened to
 * `maxLength`, because SQLite's length check stops at a NUL and skips invalid bytes.
 */
function repairText(text: string, maxLength: number): string {
  if (text.search(DAMAGED_CHARACTER_PATTERN) === -1) return text;
  return truncateText(text.replace(DAMAGED_CHARACTER_PATTERN, '\uFFFD'), maxLength);
}

function parseText(text: string, bounds: Bounds): string | undefined {
  const repairedText = repairText(text, bounds.max);
  const isValid = isLengthInRange(repairedText, bounds) && !SPACES_ONLY_PATTERN.test(repairedText);
  return isValid ? repairedText : undefined;
}

/** Text that trimming would empty, such as a single tab, stays as it is. */
function createRequiredTextParser(bounds: Bounds): FieldParser<string> {
  return {
    parse: (value) =>
      typeof value === 'string' ? parseText(value.trim() || value, bounds) : undefined,
    requirement: `text of ${bounds.min} to ${formatNumber(bounds.max)} characters`,
  };
}

function createOptionalTextParser(bounds: Bounds): FieldParser<string> {
  return {
    parse(value) {
      if (value === undefined || value === null) return '';
      if (typeof value !== 'string') return undefined;
      const text = value.trim();
      return text === '' ? text : parseText(text, bounds);
    },
    requirement: `text of up to ${formatNumber(bounds.max)} characters`,
  };
}

function createIntegerParser(bounds: Bounds): FieldParser<number> {
  return {
    parse: (value) =>
      typeof value === 'number' && isIntegerInRange(value, bounds) ? value : undefined,
    requirement: `a whole number from ${bounds.min} to ${formatNumber(bounds.max)}`,
  };
}

/** Matches the IDs that the app creates, and decides them in one step. */
const ASCII_ID_PATTERN = new RegExp(`^[!-~]{${TEXT_LENGTHS.id.min},${TEXT_LENGTHS.id.max}}$`);

/** Not trimmed, because that could make two IDs equal. */
const id: FieldParser<string> = {
  ...createRequiredTextParser(TEXT_LENGTHS.id),
  parse(value) {
    if (typeof value !== 'string') return undefined;
    return ASCII_ID_PATTERN.test(value) ? value : parseText(value, TEXT_LENGTHS.id);
  },
};

const timestamp: FieldParser<Timestamp> = {
  parse: parseTimestamp,
  requirement: 'a real date with a time and a time zone, like 2026-01-31T10:30:00+01:00',
};

const optionalTimestamp: FieldParser<Timestamp | null> = {
  ...timestamp,
  parse: (value) => (value === undefined || value === null ? null : parseTimestamp(value)),
};

const color: FieldParser<string> = {
  parse(value) {
    if (typeof value !== 'string') return undefined;
    return isHexColor(value) ? value : FALLBACK_CATEGORY_COLOR;
  },
  requirement: 'text like #5B84B1',
};

const status: FieldParser<ProblemStatus> = {
  parse: (value) => (value === 'open' || value === 'solved' ? value : undefined),
  requirement: '“open” or “solved”',
};

/** Clamped, because SQLite's integers have 64 bits and JavaScript's 53. */
const sortOrder: FieldParser<number> = {
  parse: (value) =>
    typeof value === 'number' && Number.isInteger(value)
      ? Math.max(Number.MIN_SAFE_INTEGER, Math.min(value, Number.MAX_SAFE_INTEGER))
      : undefined,
  requirement: 'a whole number',
};

const minutes = createIntegerParser(MINUTES_RANGE);
const severity = createIntegerParser(SEVERITY_RANGE);
const title = createRequiredTextParser(TEXT_LENGTHS.problemTitle);
const context = createOptionalTextParser(TEXT_LENGTHS.context);

type RecordParser<Value> = { [Field in keyof Value]-?: FieldParser<Value[Field]> };

export const FIELD_PARSERS: { [Table in TableName]: RecordParser<TableRecord<Table>> } = {
  categories: {
    id,
    name: createRequiredTextParser(TEXT_LENGTHS.categoryName),
    color,
    createdAt: timestamp,
  },
  problems: { id, title, categoryId: id, status, createdAt: timestamp, updatedAt: timestamp },
  occurrences: {
    id,
    problemId: id,
    categoryId: id,
    minutes,
    severity,
    context,
    note: createOptionalTextParser(TEXT_LENGTHS.occurrenceNote),
    occurredAt: timestamp,
    createdAt: timestamp,
  },
  solutions: {
    id,
    problemId: id,
    intervention: createRequiredTextParser(TEXT_LENGTHS.intervention),
    note: createOptionalTextParser(TEXT_LENGTHS.solutionNote),
    solvedAt: timestamp,
    reopenedAt: optionalTimestamp,
  },
  presets: {
    id,
    label: createRequiredTextParser(TEXT_LENGTHS.presetLabel),
    problemId: id,
    minutes,
    severity,
    context,
    sortOrder,
  },
  aliases: { id, problemId: id, title },
  distinctions: { id, problemId: id, otherProblemId: id },
};
