import type { Timestamp } from '@/types/model';
import type { Reader } from '@/types/repository';
import { addExactDays } from '@/utils/common/timeRanges';
import {
  compareWindows,
  selectDefaultWindow,
  type Comparison,
  type WindowDays,
} from '@/utils/comparison/comparison';

export interface ProblemComparison extends Comparison {
  /** The first occurrence, when it is later than the start of the before window. */
  loggingBeganAt: Timestamp | null;
}

/** Compares the windows around the latest solution. Returns null when there is no solution. */
export async function loadComparison(
  reader: Reader,
  now: Date,
  problemId: string,
  selectedWindowDays?: WindowDays,
): Promise<ProblemComparison | null> {
  const [solution] = await reader.listSolutions(problemId);
  if (!solution) return null;
  const anchor = solution.solvedAt;
  const windowDays = selectedWindowDays ?? selectDefaultWindow(anchor, now);
  const start = addExactDays(anchor, -windowDays);
  const end = addExactDays(anchor, windowDays);
  const [dayTotals, bounds] = await Promise.all([
    reader.sumProblemByDay(problemId, { start, end }),
    reader.findOccurrenceBounds(problemId),
  ]);
  return {
    ...compareWindows({ anchor, now, windowDays, dayTotals }),
    loggingBeganAt: bounds && bounds.first > start ? bounds.first : null,
  };
}
