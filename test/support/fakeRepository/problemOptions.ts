import { createTextKey } from '@/utils/common/text';

import { compareNewestFirst, filterByProblem, getById, sumOccurrences } from './collections';

/** `occurrences` are the problem's own. */
export function createProblemOption(data, { id, title, categoryId, status }, occurrences) {
  const [latest] = occurrences.sort(compareNewestFirst);
  const solvedTimes = filterByProblem(data.solutions, id).map(({ solvedAt }) => solvedAt);
  return {
    id,
    title,
    categoryId,
    status,
    ...sumOccurrences(occurrences),
    titleKey: createTextKey(title),
    categoryColor: getById(data.categories, categoryId).color,
    lastOccurredAt: latest?.occurredAt ?? null,
    lastMinutes: latest?.minutes ?? null,
    lastSeverity: latest?.severity ?? null,
    lastSolvedAt: solvedTimes.sort().at(-1) ?? null,
  };
}
