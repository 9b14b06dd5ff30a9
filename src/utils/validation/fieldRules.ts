import { MINUTES_RANGE, type Bounds } from '@/constants/limits';
import { FUTURE_TOLERANCE_MS } from '@/constants/time';
import type { Timestamp } from '@/types/model';
import { countCodePoints, trimInput } from '@/utils/common/text';

// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const DIGIT_PATTERN = /\p{Nd}/u;

export function isIntegerInRange(value: number, { min, max }: Bounds): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function isLengthInRange(text: string, { min, max }: Bounds): boolean {
  // A code point takes one or two UTF-16 units, so most lengths are decided without counting.
  if (text.length < min || text.length > 2 * max) return false;
  return text.length <= max || countCodePoints(text) <= max;
}

/** SQLite bindings truncate text at NUL, and UTF-8 cannot encode an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER_PATTERN.test(text);
}

export function isTooFarInFuture(timestamp: Timestamp, now: Date): boolean {
  return Date.parse(timestamp) > now.getTime() + FUTURE_TOLERANCE_MS;
}

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Returns null unless `text` is a whole number in the decimal digits of any script. */
export function parseWholeNumber(text: string): number | null {
  const digits = Array.from(trimInput(text));
  if (digits.length === 0 || !digits.every((digit) => DIGIT_PATTERN.test(digit))) return null;
  return digits.reduce((value, digit) => 10 * value + getDigitValue(digit), 0);
}

/** Returns null unless `text` is a whole number of minutes within `MINUTES_RANGE`. */
export function parseMinutes(text: string): number | null {
  const minutes = parseWholeNumber(text);
  return minutes !== null && isIntegerInRange(minutes, MINUTES_RANGE) ? minutes : null;
}
