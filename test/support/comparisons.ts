import { compareWindows } from '@/utils/comparison/comparison';
import { planWindows } from '@/utils/comparison/windows';

import { createSolution, getDaysAgo, NOW } from './factories';

/** By default the window is complete, history covers it, and each occurrence lasts 10 minutes. */
export function createComparison({ windowDays = 7, elapsedDays = 7, historyDays = 60, ...totals }) {
  const solution = createSolution({ solvedAt: getDaysAgo(elapsedDays) });
  const plan = planWindows(solution, getDaysAgo(elapsedDays + historyDays), NOW, windowDays);
  return compareWindows(plan, {
    beforeMinutes: 10 * totals.beforeCount,
    afterMinutes: 10 * totals.afterCount,
    hasLoggingStopped: false,
    ...totals,
  });
}
