import type { Solution } from '@/types/model';

import { formatDate } from './formatDate';
import { joinCaption } from './formatText';

/** "Solved 9 Dec" or "Solved 9 Dec · reopened 21 Dec". */
export function describeSolutionDates({ solvedAt, reopenedAt }: Solution, now: Date): string {
  return joinCaption(
    `Solved ${formatDate(solvedAt, now)}`,
    reopenedAt && `reopened ${formatDate(reopenedAt, now)}`,
  );
}
