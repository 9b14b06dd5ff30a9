import { distance } from 'fastest-levenshtein';

import { isAsciiWord, splitIntoBigrams } from './tokenize';

/** Two words at or above this similarity count as the same word. */
export const SAME_WORD_SIMILARITY = 0.8;
// Enough to suggest a title, never enough to ask whether it is a duplicate.
const CLOSE_WORD_SIMILARITY = 0.7;
const RELATED_WORD_SIMILARITY = 0.55;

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

function hasOneExtraLetter(shorter: string, longer: string, index: number): boolean {
  return shorter.slice(index) === longer.slice(index + 1);
}

/**
 * Swapped or dropped letters and added endings rarely make another word. A replaced letter, another
 * first letter or another digit often does ("Slack" and "Stack"), so those only count as close.
 */
function isSameWord(shorter: string, longer: string, prefixLength: number): boolean {
  if (longer.length < MIN_RELIABLE_LENGTH || prefixLength === 0 || /\d/.test(longer)) return false;
  if (isTransposition(shorter, longer, prefixLength)) return true;
  if (hasOneExtraLetter(shorter, longer, prefixLength)) return true;
  // The stemmer has already compared the endings of words that could be English.
  const isEndingComparable = prefixLength === shorter.length || !isAsciiWord(longer);
  const endingLength = longer.length - prefixLength;
  return (
    isEndingComparable && prefixLength >= MIN_RELIABLE_LENGTH && endingLength <= MAX_ENDING_LENGTH
  );
}

function isWithinEditDistance(shorter: string, longer: string): boolean {
  const maxEditCount = shorter.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  return (
    longer.length - shorter.length <= maxEditCount && distance(shorter, longer) <= maxEditCount
  );
}

/** Rates two different words from 0 to 1. `typedWord` may be incomplete. */
export function computeWordSimilarity(typedWord: string, titleWord: string): number {
  const isTypedShorter = typedWord.length <= titleWord.length;
  const shorter = isTypedShorter ? typedWord : titleWord;
  const longer = isTypedShorter ? titleWord : typedWord;
  const prefixLength = countCommonPrefix(shorter, longer);

  if (isSameWord(shorter, longer, prefixLength)) return SAME_WORD_SIMILARITY;
  if (prefixLength === typedWord.length) return CLOSE_WORD_SIMILARITY;
  if (shorter.length < MIN_PARTIAL_LENGTH) return 0;
  if (isTransposition(shorter, longer, prefixLength) || isWithinEditDistance(shorter, longer)) {
    return CLOSE_WORD_SIMILARITY;
  }
  return prefixLength >= MIN_RELIABLE_LENGTH || longer.includes(shorter)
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
