import type { ProblemSummary } from '@/types/aggregates';
import type { Reader } from '@/types/repository';
import { createSearchKey } from '@/utils/common/text';
import { getRecentSince } from '@/utils/common/timeRanges';
import { isStorableText } from '@/utils/validation/fieldRules';

export interface ProblemFilter {
  searchText: string;
  categoryId?: string;
}

export function loadProblemSummaries(reader: Reader, now: Date): Promise<ProblemSummary[]> {
  return reader.listProblemSummaries(getRecentSince(now));
}

/** Returns the IDs of the problems that pass `filter`, or null when it restricts nothing. */
export async function filterProblemIds(
  reader: Reader,
  { searchText, categoryId }: ProblemFilter,
): Promise<string[] | null> {
  if (!isStorableText(searchText)) return [];
  const key = createSearchKey(searchText);
  const searchIds = key ? await reader.searchProblemIds(key) : null;
  if (!categoryId) return searchIds;
  const categoryIds = await reader.listProblemIdsInCategory(categoryId);
  return searchIds ? searchIds.filter((id) => categoryIds.includes(id)) : categoryIds;
}
