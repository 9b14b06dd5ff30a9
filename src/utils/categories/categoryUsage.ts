import type { CategoryUsage } from '@/types/aggregates';
import { formatCount } from '@/utils/format/formatNumber';

export function isCategoryInUse({ problemCount, occurrenceCount }: CategoryUsage): boolean {
  return problemCount > 0 || occurrenceCount > 0;
}

export function formatCategoryUsage(usage: CategoryUsage): string {
  if (!isCategoryInUse(usage)) return 'Not used yet';
  return `${formatCount(usage.problemCount, 'problem')} and ${formatCount(usage.occurrenceCount, 'event')}`;
}
