import { truncateText } from '@/utils/common/text';

const MAX_ABBREVIATED_LENGTH = 40;
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08FF\u200F\u202B\u202E\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Wraps right-to-left text in a Unicode isolate, so that it cannot reorder the words around it. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}

/** Puts a user's text, whole, inside a sentence. */
export function quoteText(text: string): string {
  return `“${isolateText(text)}”`;
}

/** Shortens a user's text for a toast or a dialog, which must leave room for its own words. */
export function abbreviateText(text: string): string {
  return isolateText(truncateText(text, MAX_ABBREVIATED_LENGTH));
}

/** Joins the non-empty parts of a caption with middle dots. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}

/** "a, b and c". */
export function joinWithAnd(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
