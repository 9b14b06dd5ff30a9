import type { Totals } from '@/types/aggregates';

export function sumTotals(entries: Totals[]): Totals {
  return {
    count: entries.reduce((sum, entry) => sum + entry.count, 0),
    minutes: entries.reduce((sum, entry) => sum + entry.minutes, 0),
  };
}
