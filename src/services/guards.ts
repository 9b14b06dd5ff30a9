import type { Problem, Timestamp } from '@/types/model';
import type { Reader } from '@/types/repository';
import { isTooFarInFuture } from '@/utils/validation/fieldRules';
import { ValidationError } from '@/utils/validation/recordSchemas';

import { RecordNotFoundError } from './errors';

export function requireRecord<Value>(
  record: Value | null | undefined,
  recordType: string,
  id: string,
): Value {
  if (record === null || record === undefined) throw new RecordNotFoundError(recordType, id);
  return record;
}

export function requireById<Value extends { id: string }>(
  records: Value[],
  recordType: string,
  id: string,
): Value {
  const record = records.find((candidate) => candidate.id === id);
  return requireRecord(record, recordType, id);
}

export async function requireProblem(reader: Reader, id: string): Promise<Problem> {
  return requireRecord(await reader.findProblem(id), 'problem', id);
}

export function assertNotInFuture(field: string, timestamp: Timestamp, now: Date): void {
  if (!isTooFarInFuture(timestamp, now)) return;
  throw new ValidationError(
    `${field} must be at most 5 minutes after ${now.toISOString()}, received ${timestamp}`,
  );
}
