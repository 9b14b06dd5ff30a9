import moment from 'moment';

import { MINUTE_MS } from '../constants/time';
import type { Timestamp } from '../types/model';

export interface DisplayClock {
  now: Date;
  uses24HourClock: boolean;
}

const YEARLESS_DAYS = 120;

function getRelativeDayName(timestamp: Timestamp, now: Date): string | null {
  const day = moment(timestamp);
  if (day.isSame(now, 'day')) return 'Today';
  return day.isSame(moment(now).hour(12).subtract(1, 'day'), 'day') ? 'Yesterday' : null;
}

function formatTime(timestamp: Timestamp, { uses24HourClock }: DisplayClock): string {
  return moment(timestamp).format(uses24HourClock ? 'H:mm' : 'h:mm A');
}

/** "26 Dec", with the year when it is neither in the current year nor in the last few months. */
export function formatDate(timestamp: Timestamp, now: Date): string {
  const day = moment(timestamp);
  const isRecent = Math.abs(day.diff(now, 'days')) <= YEARLESS_DAYS;
  return day.format(isRecent || day.year() === now.getFullYear() ? 'D MMM' : 'D MMM YYYY');
}

/** "today", "yesterday" or a date, for the middle of a sentence. */
export function formatRelativeDate(timestamp: Timestamp, now: Date): string {
  return getRelativeDayName(timestamp, now)?.toLowerCase() ?? formatDate(timestamp, now);
}

/** "Today, 9:41" or "Fri 8 Jan, 14:05". */
export function formatDateTime(timestamp: Timestamp, clock: DisplayClock): string {
  const day =
    getRelativeDayName(timestamp, clock.now) ??
    `${moment(timestamp).format('ddd')} ${formatDate(timestamp, clock.now)}`;
  return `${day}, ${formatTime(timestamp, clock)}`;
}

/** Like `formatDateTime`, but "Just now" or the time alone for today. */
export function formatRecentTime(timestamp: Timestamp, clock: DisplayClock): string {
  if (Math.abs(clock.now.getTime() - Date.parse(timestamp)) < MINUTE_MS) return 'Just now';
  if (moment(timestamp).isSame(clock.now, 'day')) return formatTime(timestamp, clock);
  return formatDateTime(timestamp, clock);
}

export function formatDayHeading(now: Date): string {
  return moment(now).format('dddd, D MMMM');
}
