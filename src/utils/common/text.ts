import { caseFold } from 'unicode-case-folding';

/** Such text needs no normalization, which is a slow native call on Hermes. */
const ASCII_PATTERN = /^[ -~]*$/;

function foldCase(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  // Case folding can produce decomposed sequences (ǰ, ΐ), so NFKC is applied on both sides of it.
  return caseFold(text.normalize('NFKC')).normalize('NFKC');
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/**
 * Returns the key that uniqueness compares. Keys are stored in the database, so a change
 * to this function requires a migration that recomputes them.
 */
export function createTextKey(text: string): string {
  return collapseWhitespace(foldCase(text));
}

const APOSTROPHE_OR_HYPHEN_PATTERN = /['‘’ʼ′`\-\u00AD\u2010-\u2015\u2212]/g;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks.
const ACCENT_PATTERN = /[\u0300-\u036F\u05B0-\u05BC\u064B-\u0655]/g;
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Like `createTextKey`, and stored like it, but also without accents, apostrophes and hyphens. */
export function createSearchKey(text: string): string {
  // NFKC would turn ´, which some keyboards give for an apostrophe, into a space and an accent.
  const foldedText = foldCase(text.replace(/´/g, ''));
  const key = collapseWhitespace(foldedText.replace(APOSTROPHE_OR_HYPHEN_PATTERN, ''));
  if (ASCII_PATTERN.test(key)) return key;
  return key
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(/[øłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

// Not joiners or variation selectors, which can end an emoji.
const PADDING = '\\s\\u00AD\\u200B\\u200E\\u200F\\u202A-\\u202E\\u2060-\\u2069';
const LEADING_PADDING_PATTERN = new RegExp(`^[${PADDING}]+`);
const TRAILING_PADDING_PATTERN = new RegExp(`([^${PADDING}])[${PADDING}]+$`);
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;

/** Trims typed text. Text with no visible character becomes empty. */
export function trimInput(text: string): string {
  if (!VISIBLE_CHARACTER_PATTERN.test(text)) return '';
  return text.replace(LEADING_PADDING_PATTERN, '').replace(TRAILING_PADDING_PATTERN, '$1');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to `maxLength` code points, the last of which is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Compares by code unit, independent of the device locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns the item whose name has the same key as `name`. */
export function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item | undefined {
  const key = createTextKey(trimInput(name));
  return items.find((item) => createTextKey(item.name) === key);
}
