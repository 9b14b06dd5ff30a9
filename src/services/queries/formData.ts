import { requireRecord } from '@/services/guards';
import type { Reader } from '@/types/repository';
import type { EntryOptions } from '@/utils/forms/entryFields';

import { loadProblemSummaries } from './problemList';

export async function loadEntryOptions(
  reader: Reader,
  now: Date,
  occurrenceId?: string,
): Promise<EntryOptions> {
  const [problems, categories] = await Promise.all([
    loadProblemSummaries(reader, now),
    reader.listCategories(),
  ]);
  return {
    problems,
    categories,
    occurrence: occurrenceId
      ? requireRecord(await reader.findOccurrence(occurrenceId), 'occurrence', occurrenceId)
      : undefined,
  };
}
