import { CATEGORY_COLORS, FALLBACK_CATEGORY_COLOR } from '@/constants/categoryColors';
import type { Category } from '@/types/model';

/** Returns the first unused palette color or, when all are in use, the first least-used one. */
export function getNextCategoryColor(categories: Pick<Category, 'color'>[]): string {
  const usageCounts = CATEGORY_COLORS.map(
    ({ value }) => categories.filter(({ color }) => color.toUpperCase() === value).length,
  );
  const index = usageCounts.indexOf(Math.min(...usageCounts));
  return CATEGORY_COLORS[index]?.value ?? FALLBACK_CATEGORY_COLOR;
}
