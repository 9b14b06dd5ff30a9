import { FALLBACK_CATEGORY_COLOR } from '@/constants/categoryColors';
import { TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import { truncateText } from '@/utils/common/text';

import { isIntegerInRange, isLengthInRange } from './fieldRules';
import { parseTimestamp } from './parseTimestamp';
import type { FieldSchema } from './recordSchemas';

// With the `u` flag, the surrogate range matches unpaired surrogates only.
const DAMAGED_CHARACTER_PATTERN = /[\0\uD800-\uDFFF\uFFFD]/gu;
const SPACES_ONLY_PATTERN = /^ *$/;
const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const ASCII_ID_PATTERN = /^[!-~]+$/;

/**
 * Replaces characters that cannot be stored with U+FFFD. Damaged text is also shortened to
 * `maxLength`, because SQLite's length check stops at a NUL and skips invalid bytes.
 */
function repairText(text: string, maxLength: number): string {
  if (text.search(DAMAGED_CHARACTER_PATTERN) === -1) return text;
  return truncateText(text.replace(DAMAGED_CHARACTER_PATTERN, '\uFFFD'), maxLength);
}

function parseNonBlankText(text: string, bounds: Bounds): string | undefined {
  const repairedText = repairText(text, bounds.max);
  const isValid = isLengthInRange(repairedText, bounds) && !SPACES_ONLY_PATTERN.test(repairedText);
  return isValid ? repairedText : undefined;
}

/** Required text that trimming would empty, such as a single tab, stays as it is. */
function parseText(value: unknown, bounds: Bounds): string | undefined {
  const text = value ?? '';
  if (typeof text !== 'string') return undefined;
  const trimmedText = text.trim();
  if (trimmedText === '' && bounds.min === 0) return '';
  return parseNonBlankText(trimmedText || text, bounds);
}

/** Not trimmed, because that could make two IDs equal. */
function parseId(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  // Decides the IDs that the app creates in one step.
  const isPlainId = value.length <= TEXT_LENGTHS.id.max && ASCII_ID_PATTERN.test(value);
  return isPlainId ? value : parseNonBlankText(value, TEXT_LENGTHS.id);
}

function parseColor(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  return HEX_COLOR_PATTERN.test(value) ? value : FALLBACK_CATEGORY_COLOR;
}

/** Clamped, because SQLite's integers have 64 bits and JavaScript's 53. */
function parseSortOrder(value: unknown): number | undefined {
  if (typeof value !== 'number' || !Number.isInteger(value)) return undefined;
  return Math.max(Number.MIN_SAFE_INTEGER, Math.min(value, Number.MAX_SAFE_INTEGER));
}

/**
 * Returns a valid `value` unchanged. Repairs any other value that a database can hold or another
 * tool can write in its place, and returns undefined for the rest.
 */
export function parseField(
  schema: FieldSchema,
  value: unknown,
): string | number | null | undefined {
  switch (schema.kind) {
    case 'id':
    case 'reference':
      return parseId(value);
    case 'text':
      return parseText(value, schema.bounds);
    case 'integer':
      return typeof value === 'number' && isIntegerInRange(value, schema.bounds)
        ? value
        : undefined;
    case 'timestamp':
      return parseTimestamp(value);
    case 'optionalTimestamp':
      return value === undefined || value === null ? null : parseTimestamp(value);
    case 'color':
      return parseColor(value);
    case 'status':
      return value === 'open' || value === 'solved' ? value : undefined;
    case 'sortOrder':
      return parseSortOrder(value);
  }
}
