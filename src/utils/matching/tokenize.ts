import { stem } from 'porter2';

import { createSearchKey } from '@/utils/common/text';

import { COMPLAINT_SYNONYMS, STOP_WORDS, SUBJECT_SYNONYMS } from './vocabulary';

interface Entry {
  /** The stems of every group that the entry is in. */
  synonyms: string[];
  isComplaint: boolean;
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

const stopWords = new Set(STOP_WORDS.trim().split(/\s+/));
const stemsByToken = new Map<string, string>();
const entriesByStem = new Map<string, Entry>();

/** Applies the English stemmer to each word. Endings in other languages are matched by trigrams. */
export function getStem(token: string): string {
  if (!stemsByToken.has(token)) stemsByToken.set(token, token.replace(/[a-z]+/g, stem));
  return stemsByToken.get(token)!;
}

function loadEntries(table: string, isComplaint: boolean): void {
  for (const line of table.trim().split('\n')) {
    const stems = line.split(', ').map(getStem);
    for (const key of stems) {
      const entry = entriesByStem.get(key) ?? { synonyms: [], isComplaint };
      entriesByStem.set(key, { ...entry, synonyms: entry.synonyms.concat(stems) });
    }
  }
}

/** The vocabulary is parsed on first use, to keep that work out of the app's start-up. */
function getEntries(): Map<string, Entry> {
  if (entriesByStem.size === 0) {
    loadEntries(COMPLAINT_SYNONYMS, true);
    loadEntries(SUBJECT_SYNONYMS, false);
  }
  return entriesByStem;
}

export function findEntry(token: string): Entry | undefined {
  return getEntries().get(getStem(token));
}

/** Hiragana counts too: it spells verb endings and negation, while nouns use the other scripts. */
export function isComplaint(token: string): boolean {
  return findEntry(token)?.isComplaint ?? HIRAGANA_PATTERN.test(token);
}

/** Returns the distinct words and vocabulary phrases, without stop words unless it has no others. */
export function tokenizeText(text: string): string[] {
  const words = createSearchKey(text).match(WORD_PATTERN) ?? [];
  const stems = words.map(getStem);
  const entries = getEntries();
  const tokens = new Set<string>();
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index]!;
    if (entries.has(`${stems[index]} ${stems[index + 1]}`)) {
      index += 1;
      tokens.add(`${word} ${words[index]}`);
    } else if (!stopWords.has(word)) tokens.add(word);
  }
  return tokens.size > 0 ? [...tokens] : words;
}
