import type { ProblemOption } from '@/types/aggregates';

import { formatLastTime, type DisplayClock } from './formatDate';
import { formatCount } from './formatNumber';
import { joinCaption } from './formatText';

/** "14 events · last on Friday". */
export function describeProblemOption(
  { lastOccurredAt, status }: ProblemOption,
  count: number,
  clock: DisplayClock,
): string {
  return joinCaption(
    status === 'solved' && 'Solved',
    count === 0 ? 'No events yet' : formatCount(count, 'event'),
    lastOccurredAt && formatLastTime(lastOccurredAt, clock),
  );
}
