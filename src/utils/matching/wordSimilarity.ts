import { distance } from 'fastest-levenshtein';

import { splitIntoBigrams } from './tokenize';

/** Two words at or above this similarity count as the same word. */
export const SAME_WORD_SIMILARITY = 0.8;
/** Enough to suggest a title, never enough to ask whether it is a duplicate. */
const RELATED_WORD_SIMILARITY = 0.55;
const PREFIX_SIMILARITY = 0.7;

const MIN_RELIABLE_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;
const MIN_PARTIAL_LENGTH = 3;
const MAX_ENDING_LENGTH = 3;

function countCommonPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
  return length;
}

function isTransposition(left: string, right: string, index: number): boolean {
  return (
    left[index] === right[index + 1] &&
    left[index + 1] === right[index] &&
    left.slice(index + 2) === right.slice(index + 2)
  );
}

function isTypo(shorter: string, longer: string, prefixLength: number): boolean {
  const maxEditCount = shorter.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  if (longer.length - shorter.length > maxEditCount) return false;
  return (
    isTransposition(shorter, longer, prefixLength) || distance(shorter, longer) <= maxEditCount
  );
}

/** Rates two different words from 0 to 1. `typedWord` may be incomplete. */
export function computeWordSimilarity(typedWord: string, titleWord: string): number {
  const isTypedShorter = typedWord.length <= titleWord.length;
  const shorter = isTypedShorter ? typedWord : titleWord;
  const longer = isTypedShorter ? titleWord : typedWord;
  const prefixLength = countCommonPrefix(shorter, longer);

  const hasOtherEnding =
    prefixLength >= MIN_RELIABLE_LENGTH && longer.length - prefixLength <= MAX_ENDING_LENGTH;
  const hasTypo = shorter.length >= MIN_PARTIAL_LENGTH && isTypo(shorter, longer, prefixLength);
  // One edit often turns a short word, a first letter or a number into another valid one.
  const isReliableTypo = hasTypo && prefixLength > 0 && longer.length >= MIN_RELIABLE_LENGTH;
  if ((hasOtherEnding || isReliableTypo) && !/\d/.test(longer)) return SAME_WORD_SIMILARITY;

  if (prefixLength === typedWord.length) return PREFIX_SIMILARITY;
  const isSubstring = shorter.length >= MIN_PARTIAL_LENGTH && longer.includes(shorter);
  return hasTypo || isSubstring || prefixLength >= MIN_RELIABLE_LENGTH
    ? RELATED_WORD_SIMILARITY
    : 0;
}

/** The Dice coefficient of two texts' character bigrams. */
export function computeBigramSimilarity(left: string, right: string): number {
  const leftBigrams = new Set(splitIntoBigrams(` ${left} `));
  const rightBigrams = new Set(splitIntoBigrams(` ${right} `));
  const sharedCount = [...leftBigrams].filter((bigram) => rightBigrams.has(bigram)).length;
  return (2 * sharedCount) / (leftBigrams.size + rightBigrams.size);
}
