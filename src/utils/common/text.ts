import { caseFold } from 'unicode-case-folding';

/**
 * Returns the key that uniqueness and search compare. Keys are stored in the database, so a change
 * to this function requires a migration that recomputes them.
 */
export function createTextKey(text: string): string {
  // Case folding can produce decomposed sequences (ǰ, ΐ), so NFKC is applied on both sides of it.
  return caseFold(text.normalize('NFKC')).normalize('NFKC').replace(/\s+/g, ' ').trim();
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

const MAX_QUOTED_LENGTH = 40;

/** Shortens a user's text for a toast or a dialog, which must leave room for its own words. */
export function abbreviateText(text: string): string {
  return truncateText(text, MAX_QUOTED_LENGTH);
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
  const key = createTextKey(name);
  return items.find((item) => createTextKey(item.name) === key);
}
