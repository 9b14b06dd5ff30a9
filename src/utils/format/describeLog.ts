import type { Totals } from '@/types/aggregates';
import type { Occurrence, Problem } from '@/types/model';

import { describeTotals, formatDuration } from './formatNumber';
import { abbreviateText } from './formatText';

interface Log {
  problem: Problem;
  occurrence: Occurrence;
  problemTotals: Totals;
}

/** The toast after any log: what was logged, over the problem's running totals. */
export function describeLog({ problem, occurrence, problemTotals }: Log): {
  title: string;
  detail: string;
} {
  return {
    title: `${abbreviateText(problem.title)} · ${formatDuration(occurrence.minutes)}`,
    detail: describeTotals(problemTotals),
  };
}
