import { MINUTES_RANGE, type Bounds } from '@/constants/limits';
import { FUTURE_TOLERANCE_MS } from '@/constants/time';
import type { Timestamp } from '@/types/model';
import { countCodePoints } from '@/utils/common/text';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
// Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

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

export function isTimestamp(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && new Date(text).toJSON() === text;
}

export function isHexColor(text: string): boolean {
  return HEX_COLOR_PATTERN.test(text);
}

export function isTooFarInFuture(timestamp: Timestamp, now: Date): boolean {
  return Date.parse(timestamp) > now.getTime() + FUTURE_TOLERANCE_MS;
}

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns null unless `text` is a whole number of minutes within `MINUTES_RANGE`. */
export function parseMinutes(text: string): number | null {
  const digits = text.trim().replace(/\D/g, convertToAsciiDigit);
  if (!/^\d+$/.test(digits)) return null;
  const minutes = Number(digits);
  return isIntegerInRange(minutes, MINUTES_RANGE) ? minutes : null;
}
