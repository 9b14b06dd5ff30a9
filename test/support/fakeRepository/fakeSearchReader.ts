import type { Dataset } from '@/types/model';
import type { SearchReader } from '@/types/readers/searchReader';
import { createSearchKey, createTextKey } from '@/utils/common/text';

import { compareNewestFirst, filterByProblem } from './collections';

export function createFakeSearchReader(data: Dataset): SearchReader {
  return {
    listOccurrencePage: async (problemId, limit, cursor) =>
      filterByProblem(data.occurrences, problemId)
        .sort(compareNewestFirst)
        .filter((occurrence) => !cursor || compareNewestFirst(cursor, occurrence) < 0)
        .slice(0, limit),

    async searchProblemIds(key) {
      const problems = data.problems.filter(({ title }) => createTextKey(title).includes(key));
      const occurrences = data.occurrences.filter(({ context }) =>
        createSearchKey(context).includes(key),
      );
      const ids = [
        ...problems.map(({ id }) => id),
        ...occurrences.map(({ problemId }) => problemId),
      ];
      return [...new Set(ids)].sort();
    },
  };
}
