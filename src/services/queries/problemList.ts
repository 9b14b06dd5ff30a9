import { RECENT_CONTEXT_COUNT } from '@/constants/logging';
import type { ProblemSummary } from '@/types/aggregates';
import type { Reader } from '@/types/repository';
import { createTextKey } from '@/utils/common/text';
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
  const key = createTextKey(searchText);
  const searchIds = key ? await reader.searchProblemIds(key) : null;
  if (!categoryId) return searchIds;
  const categoryIds = await reader.listProblemIdsInCategory(categoryId);
  return searchIds ? searchIds.filter((id) => categoryIds.includes(id)) : categoryIds;
}

/** Returns the problem's last distinct contexts, newest first. */
export async function loadRecentContexts(reader: Reader, problemId: string): Promise<string[]> {
  const contexts: string[] = [];
  while (contexts.length < RECENT_CONTEXT_COUNT) {
    const context = await reader.findLatestContext(problemId, contexts.map(createTextKey));
    if (context === null) break;
    contexts.push(context);
  }
  return contexts;
}
