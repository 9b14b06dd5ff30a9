import { stemWord, tokenizeText, type Term, type TokenizedText } from './tokenize';
import { computeWordSimilarity } from './wordSimilarity';

export interface IndexedTitle<Item> extends TokenizedText {
  item: Item;
  /** The item's index in the list given to `createTitleIndex`. */
  itemIndex: number;
}

interface Posting<Item> {
  title: IndexedTitle<Item>;
  wordIndexes: number[];
}

export interface TitleIndex<Item> {
  postingsByStem: Map<string, Posting<Item>[]>;
  postingsByWord: Map<string, Posting<Item>[]>;
  postingsByWordPair: Map<string, Posting<Item>[]>;
}

export interface TermHit<Item> {
  postings: Posting<Item>[];
  similarity: number;
}

const WORD_PAIR_PREFIX_SIMILARITY = 0.6;

function appendPosting<Value>(map: Map<string, Value[]>, key: string, posting: Value): void {
  const postings = map.get(key);
  if (postings) postings.push(posting);
  else map.set(key, [posting]);
}

/** Builds an inverted index, so that a keystroke scans distinct words rather than every title. */
export function createTitleIndex<Item extends { title: string }>(items: Item[]): TitleIndex<Item> {
  const index: TitleIndex<Item> = {
    postingsByStem: new Map(),
    postingsByWord: new Map(),
    postingsByWordPair: new Map(),
  };
  items.forEach((item, itemIndex) => {
    const title = { ...tokenizeText(item.title), item, itemIndex };
    for (const { text, wordIndexes } of title.terms) {
      const posting = { title, wordIndexes };
      appendPosting(index.postingsByStem, stemWord(text), posting);
      if (wordIndexes.length === 1) appendPosting(index.postingsByWord, text, posting);
      else appendPosting(index.postingsByWordPair, text, posting);
    }
  });
  return index;
}

const indexesByItems = new WeakMap<object, unknown>();

/** Builds the index of `items` on first use, so that a form that is never typed in builds none. */
export function getTitleIndex<Item extends { title: string }>(items: Item[]): TitleIndex<Item> {
  if (!indexesByItems.has(items)) indexesByItems.set(items, createTitleIndex(items));
  return indexesByItems.get(items) as TitleIndex<Item>;
}

/** Finds title words with the same stem as `term` and, for a single word, similar ones. */
export function findTermHits<Item>(index: TitleIndex<Item>, term: Term): TermHit<Item>[] {
  const hits = [{ postings: index.postingsByStem.get(stemWord(term.text)) ?? [], similarity: 1 }];
  if (term.wordIndexes.length > 1) return hits;
  index.postingsByWord.forEach((postings, titleWord) => {
    const similarity = computeWordSimilarity(term.text, titleWord);
    if (similarity > 0) hits.push({ postings, similarity });
  });
  return hits;
}

/** Finds word pairs that an incomplete word runs into, as "wif" does into "Wi-Fi". */
export function findWordPairHits<Item>(index: TitleIndex<Item>, prefix: string): TermHit<Item>[] {
  const hits: TermHit<Item>[] = [];
  index.postingsByWordPair.forEach((pairPostings, wordPair) => {
    if (!wordPair.startsWith(prefix)) return;
    const postings = pairPostings.filter(({ title, wordIndexes: [firstIndex = 0] }) => {
      return prefix.length > (title.words[firstIndex] ?? '').length;
    });
    hits.push({ postings, similarity: WORD_PAIR_PREFIX_SIMILARITY });
  });
  return hits;
}
