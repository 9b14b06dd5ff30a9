import { truncateText } from '@/utils/common/text';

const MAX_ABBREVIATED_LENGTH = 40;
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08FF\u200F\u202B\u202E\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
/** A duration, a recent count, a number with a short word, or the space before a separator. */
const NO_BREAK_PATTERN = /\b\d{1,2} h \d+ min|\d in \d+ days|\d [a-z]{1,8}\b| ·/gi;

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

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Keeps each quantity, such as "3 h 40 min", "78 events" or "13 Dec", on one line. */
export function preventQuantityBreaks(text: string): string {
  return text.replace(NO_BREAK_PATTERN, preventLineBreaks);
}

/** Joins the non-empty parts of a caption with middle dots. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}

/** "a, b and c". */
export function joinWithAnd(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
