import { stem } from 'porter2';

import { createSearchKey } from '@/utils/common/text';

import { COMPLAINT_SYNONYMS, STOP_WORDS, SUBJECT_SYNONYMS } from './vocabulary';

interface Vocabulary {
  synonymsByStem: Map<string, string[]>;
  complaintStems: Set<string>;
  /** The stems of the first words of the two-word entries. */
  phraseStarts: Set<string>;
  stopWords: Set<string>;
}

const HAN = '\\u3005\\u3400-\\u9FFF';
const KATAKANA = '\\u30A1-\\u30FA\\u30FC';
const HIRAGANA = '\\u3041-\\u3096';
const SPACED_LETTER = `[^\\s\\p{P}${HAN}${KATAKANA}${HIRAGANA}]`;

/** Chinese and Japanese have no spaces, so a Han character or a run of one kana script is a word. */
export const WORD_PATTERN = new RegExp(
  `([${HAN}]|[${KATAKANA}]+|[${HIRAGANA}]+|${SPACED_LETTER}+(?:['’-]${SPACED_LETTER}+)*)`,
  'gu',
);
const HIRAGANA_PATTERN = new RegExp(`^[${HIRAGANA}]`);

let vocabulary: Vocabulary | undefined;
const stemsByToken = new Map<string, string>();

/** Applies the English stemmer to each word. Endings in other languages are matched by trigrams. */
export function getStem(token: string): string {
  let tokenStem = stemsByToken.get(token);
  if (tokenStem === undefined) {
    tokenStem = token.replace(/[a-z]+/g, (word) => stem(word));
    stemsByToken.set(token, tokenStem);
  }
  return tokenStem;
}

function parseSynonyms(table: string): string[][] {
  const lines = table.trim().split('\n');
  return lines.map((line) => line.split(', ').map(getStem));
}

function parseVocabulary(): Vocabulary {
  const complaintGroups = parseSynonyms(COMPLAINT_SYNONYMS);
  const synonymsByStem = new Map<string, string[]>();
  for (const group of [...complaintGroups, ...parseSynonyms(SUBJECT_SYNONYMS)]) {
    for (const key of group) synonymsByStem.set(key, group.concat(synonymsByStem.get(key) ?? []));
  }
  const phrases = [...synonymsByStem.keys()].filter((key) => key.includes(' '));
  return {
    synonymsByStem,
    complaintStems: new Set(complaintGroups.flat()),
    phraseStarts: new Set(phrases.map((phrase) => phrase.slice(0, phrase.indexOf(' ')))),
    stopWords: new Set(STOP_WORDS.trim().split(/\s+/)),
  };
}

/** Parses on first use, to keep that work out of the app's start-up. */
function getVocabulary(): Vocabulary {
  return (vocabulary ??= parseVocabulary());
}

/** Returns the stems of the synonyms of `token`, or undefined when it is not in the vocabulary. */
export function findSynonyms(token: string): string[] | undefined {
  return getVocabulary().synonymsByStem.get(getStem(token));
}

/** Hiragana counts too: it spells verb endings and negation, while nouns use the other scripts. */
export function isComplaint(token: string): boolean {
  return getVocabulary().complaintStems.has(getStem(token)) || HIRAGANA_PATTERN.test(token);
}

/** Returns the distinct words and vocabulary phrases, without stop words unless it has no others. */
export function tokenizeText(text: string): string[] {
  const { phraseStarts, stopWords } = getVocabulary();
  const words = createSearchKey(text).match(WORD_PATTERN) ?? [];
  const tokens = new Set<string>();
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index]!;
    const phrase = phraseStarts.has(getStem(word)) && `${word} ${words[index + 1] ?? ''}`;
    if (phrase && findSynonyms(phrase)) {
      tokens.add(phrase);
      index += 1;
    } else if (!stopWords.has(word)) tokens.add(word);
  }
  return tokens.size > 0 ? [...tokens] : words;
}
