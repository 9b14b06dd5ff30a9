import type { AnalyticsPeriod } from '@/types/preferences';

export const PERIOD_NAMES: Record<AnalyticsPeriod, string> = {
  '7d': '7 days',
  '30d': '30 days',
  '90d': '90 days',
  '12m': '12 months',
  all: 'All time',
};

/** "last 7 days" or "all time". */
export function describePeriod(period: AnalyticsPeriod): string {
  return period === 'all' ? 'all time' : `last ${PERIOD_NAMES[period]}`;
}
