import type { TableName, TableRecord } from '@/types/model';
import { trimInput, truncateText } from '@/utils/common/text';

import { parseField } from './parseField';
import { listFields, ValidationError, type Field } from './recordSchemas';

const MAX_REPORTED_VALUE_LENGTH = 40;

function describeRequirement(field: Field): string {
  if (field.kind !== 'text' && field.kind !== 'integer') return `a valid ${field.kind}`;
  const range = `${field.bounds.min} to ${field.bounds.max}`;
  return field.kind === 'integer'
    ? `an integer from ${range}`
    : `text of ${range} characters without NUL or an unpaired surrogate`;
}

/** Unlike a restore, a write accepts no value that `parseField` would have to repair. */
export function assertValidField(field: Field, value: unknown): void {
  if (value !== undefined && parseField(field, value) === value) return;
  const received = truncateText(JSON.stringify(value) ?? 'nothing', MAX_REPORTED_VALUE_LENGTH);
  throw new ValidationError(
    `${field.name} must be ${describeRequirement(field)}, received ${received}`,
  );
}

/**
 * Returns the fields of a record that a use case has built from typed text, or throws a
 * `ValidationError`. Its text is trimmed, and invisible characters alone are empty.
 */
export function parseInput<Table extends TableName>(
  table: Table,
  record: TableRecord<Table>,
): TableRecord<Table> {
  const entries = listFields(table).map((field) => {
    const input = record[field.name as keyof typeof record];
    const value = field.kind === 'text' && typeof input === 'string' ? trimInput(input) : input;
    assertValidField(field, value);
    return [field.name, value];
  });
  return Object.fromEntries(entries);
}
