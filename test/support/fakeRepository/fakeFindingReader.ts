import { DAY_MS } from '@/constants/time';
import type { Dataset } from '@/types/model';
import type { FindingReader } from '@/types/readers/findingReader';

import { filterByProblem, filterByRange, groupOccurrences, sumOccurrences } from './collections';

export function createFakeFindingReader(data: Dataset): FindingReader {
  return {
    async sumProblemByDay(problemId, range) {
      const groups = groupOccurrences(
        filterByRange(filterByProblem(data.occurrences, problemId), range),
        ({ occurredAt }) => Math.floor((Date.parse(occurredAt) - Date.parse(range.start)) / DAY_MS),
      );
      return [...groups]
        .map(([dayIndex, occurrences]) => ({ dayIndex, ...sumOccurrences(occurrences) }))
        .sort((left, right) => left.dayIndex - right.dayIndex);
    },
  };
}
