import type { ProblemOption } from '@/types/aggregates';

import { formatLastTime, type DisplayClock } from './formatDate';
import { formatCount } from './formatNumber';
import { joinCaption } from './formatText';

/** "14 events · last on Friday", or "14 events · Solved". */
export function describeProblemOption(
  { lastOccurredAt, status }: ProblemOption,
  count: number,
  clock: DisplayClock,
): string {
  const countLabel = count === 0 ? 'No events yet' : formatCount(count, 'event');
  if (status === 'solved') return joinCaption(countLabel, 'Solved');
  return joinCaption(countLabel, lastOccurredAt && formatLastTime(lastOccurredAt, clock));
}
