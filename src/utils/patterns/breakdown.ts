import type { TimeRange } from '@/types/aggregates';
import type { PatternOccurrence } from '@/types/findings';

export interface WeekMinutes extends TimeRange {
  minutes: number;
}

export interface ContextMinutes {
  context: string;
  minutes: number;
}

const CONTEXT_COUNT = 3;

export function sumByWeek(occurrences: PatternOccurrence[], weeks: TimeRange[]): WeekMinutes[] {
  return weeks.map(({ start, end }) => ({
    start,
    end,
    minutes: occurrences
      .filter(({ occurredAt }) => occurredAt >= start && occurredAt < end)
      .reduce((sum, { minutes }) => sum + minutes, 0),
  }));
}

/** `occurrences` is newest first. Spellings with one key are one context, shown as last typed. */
export function listCostliestContexts(occurrences: PatternOccurrence[]): ContextMinutes[] {
  const totalsByKey = new Map<string, ContextMinutes>();
  for (const { context, contextKey, minutes } of occurrences) {
    if (contextKey === '') continue;
    const totals = totalsByKey.get(contextKey);
    if (totals) totals.minutes += minutes;
    else totalsByKey.set(contextKey, { context, minutes });
  }
  return [...totalsByKey.values()]
    .sort((left, right) => right.minutes - left.minutes)
    .slice(0, CONTEXT_COUNT);
}

/** The severity of at least half of `occurrences`, the higher one in a tie, or null. */
export function findUsualSeverity(occurrences: PatternOccurrence[]): number | null {
  const counts = new Map<number, number>();
  for (const { severity } of occurrences) counts.set(severity, (counts.get(severity) ?? 0) + 1);
  const severities = [...counts]
    .filter(([, count]) => 2 * count >= occurrences.length)
    .map(([severity]) => severity);
  return severities.length > 0 ? Math.max(...severities) : null;
}
