import type { LabeledOccurrence, TimeRange } from '@/types/aggregates';
import type { HistoryDay } from '@/types/history';
import type { Timestamp } from '@/types/model';
import { getLocalDayRange } from '@/utils/common/timeRanges';
import { formatDayHeading, getRelativeDayName } from '@/utils/format/formatDate';

interface DayGroup {
  range: TimeRange;
  occurrences: LabeledOccurrence[];
}

/** `occurrences` must be newest first. */
export function groupByLocalDay(occurrences: LabeledOccurrence[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const occurrence of occurrences) {
    const group = groups.at(-1);
    if (group && occurrence.occurredAt >= group.range.start) {
      group.occurrences.push(occurrence);
    } else {
      const range = getLocalDayRange(new Date(occurrence.occurredAt));
      groups.push({ range, occurrences: [occurrence] });
    }
  }
  return groups;
}

/** Joins the parts of a day that spans pages. */
export function joinSplitDays(days: HistoryDay[]): HistoryDay[] {
  const daysByStart = new Map<Timestamp, HistoryDay>();
  for (const day of days) {
    const newerPart = daysByStart.get(day.start);
    daysByStart.set(
      day.start,
      newerPart ? { ...day, occurrences: [...newerPart.occurrences, ...day.occurrences] } : day,
    );
  }
  return [...daysByStart.values()];
}

/** "Today", "Yesterday" or "Friday, 8 January", with the year when it is not the current one. */
export function formatHistoryDay(day: Timestamp, now: Date, isShort: boolean): string {
  const date = new Date(day);
  const year = date.getFullYear() === now.getFullYear() ? '' : ` ${date.getFullYear()}`;
  return getRelativeDayName(day, now) ?? `${formatDayHeading(date, isShort)}${year}`;
}
