import type { SearchTerm } from '@/types/readers/searchReader';
import { createSearchKey, trimInput } from '@/utils/common/text';

const HYPHEN_PATTERN = /[-\u2010-\u2015]/g;

/** Returns one term for each word of `text`. A word of only hyphens or apostrophes has none. */
export function createSearchTerms(text: string): SearchTerm[] {
  return text
    .split(/\s+/)
    .map(trimInput)
    .map((word) => ({
      key: createSearchKey(word),
      spacedKey: createSearchKey(word.replace(HYPHEN_PATTERN, ' ')),
    }))
    .filter(({ key }) => key !== '');
}
