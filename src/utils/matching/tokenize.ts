import { stem } from 'porter2';

import { createTextKey } from '@/utils/common/text';

/** A word, or two adjacent words joined, so that "wi fi", "Wi-Fi" and "wifi" share a term. */
export interface Term {
  text: string;
  /** Indexes of the one or two words that the term covers. */
  wordIndexes: number[];
}

export interface TokenizedText {
  words: string[];
  weights: number[];
  totalWeight: number;
  terms: Term[];
}

const STOP_WORD_WEIGHT = 0.1;
// Not "in", "on", "to" or "from", which can be all that separates two problems.
const STOP_WORDS = new Set(
  (
    'a again always am an and are at be been by for get gets got had has have i is it its ' +
    'keep keeps kept me my of our so still that the this too very was were with ' +
    'das de der du el es est ist la le les los un una une ' +
    'が で と に の は へ も を 了 的'
  ).split(' '),
);

const HAN = '\\u3005\\u3400-\\u9FFF';
const KATAKANA = '\\u30A1-\\u30FA\\u30FC';
// Hiragana, Thai, Lao, Myanmar and Khmer: no spaces and no script change between words.
const UNSEGMENTED = '\\u3041-\\u3096\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF';
const SCRIPT_RUN_PATTERN = new RegExp(
  `[${HAN}]|[${KATAKANA}]+|[${UNSEGMENTED}]+|[^${HAN}${KATAKANA}${UNSEGMENTED}]+`,
  'g',
);
const UNSEGMENTED_PATTERN = new RegExp(`^[${UNSEGMENTED}]{3}`);
const SEPARATOR_PATTERN = /[\s\p{P}]+/u;
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036F\u064B-\u0655'’]/g;

export function splitIntoBigrams(text: string): string[] {
  return Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2));
}

export function splitIntoWords(text: string): string[] {
  return createTextKey(text)
    .normalize('NFD')
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .normalize('NFC')
    .split(SEPARATOR_PATTERN)
    .flatMap((chunk) => chunk.match(SCRIPT_RUN_PATTERN) ?? [])
    .flatMap((run) => (UNSEGMENTED_PATTERN.test(run) ? splitIntoBigrams(run) : [run]));
}

export function isAsciiWord(word: string): boolean {
  return /^[a-z]+$/.test(word);
}

/** Applies the English stemmer. Endings in other languages are matched by common prefix. */
export function stemWord(word: string): string {
  return isAsciiWord(word) ? stem(word) : word;
}

export function tokenizeText(text: string): TokenizedText {
  const words = splitIntoWords(text);
  const terms = words.flatMap((word, index) => {
    const single = { text: word, wordIndexes: [index] };
    const nextWord = words[index + 1];
    if (nextWord === undefined) return [single];
    return [single, { text: word + nextWord, wordIndexes: [index, index + 1] }];
  });
  const weights = words.map((word) => (STOP_WORDS.has(word) ? STOP_WORD_WEIGHT : 1));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return { words, weights, totalWeight, terms };
}
