import moment from 'moment';
import { z } from 'zod';

import type { Timestamp } from '@/types/model';

// Both patterns check the calendar, which `Date` does not: it reads 30 February as a day in March.
const STORED_PATTERN = z.regexes.datetime({ precision: 3 });
const EXTENDED_PATTERN = z.regexes.datetime({ offset: true });

const TIME_WITH_ZONE_PATTERN = /[T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)$/;

/** SQLite's date functions accept a negative year, so a damaged database can hold one. */
const NEGATIVE_YEAR_PATTERN = /^-\d{4}-\d\d-\d\dT[\d:.]{12}Z$/;
const EARLIEST_TIMESTAMP = '0000-01-01T00:00:00.000Z';

/** moment reads every form of ISO 8601, but many times slower than `Date` reads the usual one. */
function parseIsoDate(text: string): Date | undefined {
  if (EXTENDED_PATTERN.test(text)) return new Date(text);
  if (!TIME_WITH_ZONE_PATTERN.test(text)) return undefined;
  return moment(text, moment.ISO_8601, true).toDate();
}

/** Converts an ISO 8601 time with a zone to the stored form. Returns undefined for anything else. */
export function parseTimestamp(value: unknown): Timestamp | undefined {
  if (typeof value !== 'string') return undefined;
  if (STORED_PATTERN.test(value)) return value;
  if (NEGATIVE_YEAR_PATTERN.test(value)) return EARLIEST_TIMESTAMP;
  const timestamp = parseIsoDate(value.trim().toUpperCase())?.toJSON();
  return timestamp && STORED_PATTERN.test(timestamp) ? timestamp : undefined;
}
