import moment from 'moment';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { Timestamp } from '@/types/model';

export interface DisplayClock {
  now: Date;
  uses24HourClock: boolean;
}

const YEARLESS_DAYS = 120;
/** Up to this age, a weekday's name cannot be taken for today's. */
const WEEKDAY_NAME_DAYS = 6;

/** Goes through `Date`, which parses an ISO string many times faster than moment does. */
function formatTimestamp(timestamp: Timestamp, pattern: string): string {
  return moment(new Date(timestamp)).format(pattern);
}

export function getRelativeDayName(timestamp: Timestamp, now: Date): 'Today' | 'Yesterday' | null {
  const day = new Date(timestamp).toDateString();
  if (day === now.toDateString()) return 'Today';
  const yesterdayNoon = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1, 12);
  return day === yesterdayNoon.toDateString() ? 'Yesterday' : null;
}

export function formatTime(timestamp: Timestamp, { uses24HourClock }: DisplayClock): string {
  return formatTimestamp(timestamp, uses24HourClock ? 'H:mm' : 'h:mm A');
}

/** "26 Dec", with the year when it is neither in the current year nor in the last few months. */
export function formatDate(timestamp: Timestamp, now: Date): string {
  const date = new Date(timestamp);
  const isRecent = Math.abs(date.getTime() - now.getTime()) <= YEARLESS_DAYS * DAY_MS;
  const isYearless = isRecent || date.getFullYear() === now.getFullYear();
  return formatTimestamp(timestamp, isYearless ? 'D MMM' : 'D MMM YYYY');
}

/** "today", "yesterday" or "on 26 Dec", to follow a verb. */
export function formatRelativeDate(timestamp: Timestamp, now: Date): string {
  return getRelativeDayName(timestamp, now)?.toLowerCase() ?? `on ${formatDate(timestamp, now)}`;
}

/** "last at 9:41", "last one yesterday", "last on Friday" or "last on 26 Dec". */
export function formatLastTime(timestamp: Timestamp, clock: DisplayClock): string {
  const dayName = getRelativeDayName(timestamp, clock.now);
  if (dayName === 'Today') return `last at ${formatTime(timestamp, clock)}`;
  if (dayName === 'Yesterday') return 'last one yesterday';
  const ageMs = clock.now.getTime() - Date.parse(timestamp);
  const isThisWeek = ageMs > 0 && ageMs < WEEKDAY_NAME_DAYS * DAY_MS;
  return `last on ${isThisWeek ? formatTimestamp(timestamp, 'dddd') : formatDate(timestamp, clock.now)}`;
}

/** "Today, 9:41" or "Fri 8 Jan, 14:05". */
export function formatDateTime(timestamp: Timestamp, clock: DisplayClock): string {
  const day =
    getRelativeDayName(timestamp, clock.now) ??
    `${formatTimestamp(timestamp, 'ddd')} ${formatDate(timestamp, clock.now)}`;
  return `${day}, ${formatTime(timestamp, clock)}`;
}

/** Like `formatDateTime`, but "Just now" or the time alone for today. */
export function formatRecentTime(timestamp: Timestamp, clock: DisplayClock): string {
  if (Math.abs(clock.now.getTime() - Date.parse(timestamp)) < MINUTE_MS) return 'Just now';
  if (getRelativeDayName(timestamp, clock.now) === 'Today') return formatTime(timestamp, clock);
  return formatDateTime(timestamp, clock);
}

export function formatDayHeading(now: Date, isShort: boolean): string {
  return moment(now).format(isShort ? 'ddd D MMM' : 'dddd, D MMMM');
}
