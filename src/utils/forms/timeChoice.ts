import moment from 'moment';

import { HOUR_MS } from '@/constants/time';
import type { Timestamp } from '@/types/model';
import { isTooFarInFuture } from '@/utils/validation/fieldRules';

export type TimeShortcut = 'now' | 'hourAgo' | 'yesterday';

export interface TimeChoice {
  source: TimeShortcut | 'stored' | 'picker' | 'previous';
  /** Null for "Now", which resolves at Save. */
  timestamp: Timestamp | null;
}

export function createInitialTimeChoice(storedTimestamp: Timestamp | undefined): TimeChoice {
  return { source: storedTimestamp ? 'stored' : 'now', timestamp: storedTimestamp ?? null };
}

/** Returns the same local time of day on the day before `now`. */
function moveToYesterday(timestamp: Timestamp, now: Date): Timestamp {
  const yesterday = moment(now).hour(12).subtract(1, 'day');
  if (yesterday.isSame(timestamp, 'day')) return timestamp;
  return combineDateAndTime(yesterday.toDate(), new Date(timestamp)).toISOString();
}

export function shiftTimeChoice(choice: TimeChoice, hourCount: number, now: Date): TimeChoice {
  const time = Date.parse(resolveTimeChoice(choice, now)) + hourCount * HOUR_MS;
  return { source: 'picker', timestamp: new Date(time).toISOString() };
}

/** `current` supplies the time of day for "Yesterday". */
export function createShortcutChoice(
  source: TimeShortcut,
  current: TimeChoice,
  now: Date,
): TimeChoice {
  switch (source) {
    case 'now':
      return { source, timestamp: null };
    case 'hourAgo':
      return { source, timestamp: new Date(now.getTime() - HOUR_MS).toISOString() };
    case 'yesterday':
      return { source, timestamp: moveToYesterday(resolveTimeChoice(current, now), now) };
  }
}

export function resolveTimeChoice(choice: TimeChoice, now: Date): Timestamp {
  return choice.timestamp ?? now.toISOString();
}

/** An unchanged stored time is exempt, so setting the phone's clock back blocks no edit. */
export function findFutureTimeError(choice: TimeChoice, now: Date): string | null {
  const isInvalid =
    choice.source !== 'stored' && isTooFarInFuture(resolveTimeChoice(choice, now), now);
  return isInvalid ? 'That time is in the future. Pick an earlier one.' : null;
}

/** For a time later today, returns that time yesterday, which the user probably meant. */
export function suggestYesterday(choice: TimeChoice, now: Date): Timestamp | null {
  const timestamp = resolveTimeChoice(choice, now);
  const isLaterToday = findFutureTimeError(choice, now) && moment(now).isSame(timestamp, 'day');
  return isLaterToday ? moveToYesterday(timestamp, now) : null;
}

/** Builds the instant from local fields, so the offset is the one in force on `date`. */
export function combineDateAndTime(date: Date, time: Date): Date {
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    time.getHours(),
    time.getMinutes(),
  );
}
