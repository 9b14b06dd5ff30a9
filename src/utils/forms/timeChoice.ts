import moment from 'moment';

import { HOUR_MS } from '@/constants/time';
import type { Timestamp } from '@/types/model';
import { isTooFarInFuture } from '@/utils/validation/fieldRules';

export type TimeShortcut = 'now' | 'hourAgo' | 'yesterday';

export interface TimeChoice {
  source: TimeShortcut | 'picker';
  /** Null for "Now", which resolves at Save. */
  timestamp: Timestamp | null;
}

export function createInitialTimeChoice(storedTimestamp: Timestamp | undefined): TimeChoice {
  return { source: storedTimestamp ? 'picker' : 'now', timestamp: storedTimestamp ?? null };
}

export function createShortcutChoice(source: TimeShortcut, now: Date): TimeChoice {
  switch (source) {
    case 'now':
      return { source, timestamp: null };
    case 'hourAgo':
      return { source, timestamp: new Date(now.getTime() - HOUR_MS).toISOString() };
    case 'yesterday':
      return { source, timestamp: moment(now).subtract(1, 'day').toISOString() };
  }
}

export function resolveTimeChoice(choice: TimeChoice, now: Date): Timestamp {
  return choice.timestamp ?? now.toISOString();
}

/** An unchanged stored time is exempt, so setting the phone's clock back blocks no edit. */
export function findFutureTimeError(
  choice: TimeChoice,
  storedTimestamp: Timestamp | undefined,
  now: Date,
): string | null {
  const timestamp = resolveTimeChoice(choice, now);
  const isInvalid = timestamp !== storedTimestamp && isTooFarInFuture(timestamp, now);
  return isInvalid ? 'That time is in the future. Pick an earlier one.' : null;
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
