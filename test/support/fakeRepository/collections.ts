import type { TimeRange, Totals } from '@/types/aggregates';
import type { Occurrence } from '@/types/model';
import type { OccurrenceCursor } from '@/types/readers/searchReader';
import { compareText } from '@/utils/common/text';

export function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => compareText(left.id, right.id));
}

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`no record has id ${id}`);
  return item;
}

export function compareNewestFirst(left: OccurrenceCursor, right: OccurrenceCursor): number {
  return (
    compareText(right.occurredAt, left.occurredAt) ||
    compareText(right.createdAt, left.createdAt) ||
    compareText(right.id, left.id)
  );
}

export function sumOccurrences(occurrences: Occurrence[]): Totals {
  return {
    count: occurrences.length,
    minutes: occurrences.reduce((sum, { minutes }) => sum + minutes, 0),
  };
}

export function filterByRange(occurrences: Occurrence[], { start, end }: TimeRange): Occurrence[] {
  return occurrences.filter(({ occurredAt }) => occurredAt >= start && occurredAt < end);
}

export function filterByProblem<Item extends { problemId: string }>(items: Item[], id: string) {
  return items.filter(({ problemId }) => problemId === id);
}
