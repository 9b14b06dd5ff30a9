import type { ProblemSearchHit } from '@/types/readers/searchReader';
import type { Reader } from '@/types/repository';
import { createSearchTerms } from '@/utils/search/searchTerms';

/** Resolves to the problems that hold every word of `text`, or to null when it has no word. */
export async function searchProblems(
  reader: Reader,
  text: string,
): Promise<ProblemSearchHit[] | null> {
  const terms = createSearchTerms(text);
  return terms.length === 0 ? null : reader.listProblemMatches(terms);
}
