import type { z } from 'zod';

import type { TableName, TableRecord } from '@/types/model';
import { trimInput } from '@/utils/common/text';

import { parseRecord, RECORD_SCHEMAS } from './recordSchemas';

const TYPED_FIELDS = ['name', 'title', 'label', 'context', 'note', 'intervention'];

/**
 * Validates a record that a use case has built from typed text, which is held to a stricter rule
 * than stored text: invisible characters alone are empty. Its type requires every field of both
 * the model and the schema.
 */
export function parseInput<Table extends TableName>(
  table: Table,
  record: TableRecord<Table> & z.input<(typeof RECORD_SCHEMAS)[Table]>,
): TableRecord<Table> {
  const entries = Object.entries(record).map(([field, value]) => [
    field,
    TYPED_FIELDS.includes(field) ? trimInput(String(value)) : value,
  ]);
  return parseRecord<unknown>(
    RECORD_SCHEMAS[table],
    Object.fromEntries(entries),
  ) as TableRecord<Table>;
}
