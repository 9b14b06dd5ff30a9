import { MINUTES_RANGE, TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import type { CategoryReference } from '@/types/model';
import { countCodePoints, trimInput } from '@/utils/common/text';
import { formatNumber } from '@/utils/format/formatNumber';
import { isLengthInRange, isStorableText, parseMinutes } from '@/utils/validation/fieldRules';

// Each function returns the message to show under a field, or null when its value is valid.

export function findTextError(text: string, bounds: Bounds, emptyMessage = ''): string | null {
  const trimmed = trimInput(text);
  if (trimmed.length < bounds.min) return emptyMessage;
  if (!isLengthInRange(trimmed, bounds)) {
    const length = formatNumber(countCodePoints(trimmed));
    return `Use ${formatNumber(bounds.max)} characters or fewer. This has ${length}.`;
  }
  return isStorableText(trimmed) ? null : 'This has a character that can’t be saved. Retype it.';
}

export function findTitleError(title: string): string | null {
  return findTextError(title, TEXT_LENGTHS.problemTitle, 'Enter what got in the way.');
}

export function findCategoryNameError(name: string): string | null {
  return findTextError(name, TEXT_LENGTHS.categoryName, 'Enter a name for the category.');
}

export function findCategoryError(category: CategoryReference | null): string | null {
  if (!category) return 'Choose a category.';
  return 'name' in category ? findCategoryNameError(category.name) : null;
}

export function findMinutesError(text: string): string | null {
  if (parseMinutes(text) !== null) return null;
  return `Enter whole minutes, from ${MINUTES_RANGE.min} to ${formatNumber(MINUTES_RANGE.max)}.`;
}
