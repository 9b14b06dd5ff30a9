import type { ProblemOption } from '@/types/aggregates';

import { formatLastTime, type DisplayClock } from './formatDate';
import { formatCount, formatTotals } from './formatNumber';
import { joinCaption } from './formatText';

/** "14 events · last on Friday", or "14 events · Solved". */
export function describeProblemOption(
  { count, lastOccurredAt, status }: ProblemOption,
  clock: DisplayClock,
): string {
  const countLabel = count === 0 ? 'No events yet' : formatCount(count, 'event');
  if (status === 'solved') return joinCaption(countLabel, 'Solved');
  return joinCaption(countLabel, lastOccurredAt && formatLastTime(lastOccurredAt, clock));
}

/** "14 events · 1 h 12 min", with "Solved" where it applies. */
export function describeProblemTotals(problem: ProblemOption): string {
  return joinCaption(formatTotals(problem), problem.status === 'solved' && 'Solved');
}
