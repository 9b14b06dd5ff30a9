import type { Occurrence, Solution, Timestamp } from './model';

/** The latest solution of a solved problem that has not been reopened. */
export interface CurrentSolution extends Omit<Solution, 'note' | 'reopenedAt'> {
  problemTitle: string;
  firstOccurredAt: Timestamp | null;
}

/** The before window `[start, anchor)` and the after window `[anchor, end)` of one problem. */
export interface SolutionWindows {
  problemId: string;
  start: Timestamp;
  anchor: Timestamp;
  end: Timestamp;
}

export interface SolutionWindowTotals {
  beforeCount: number;
  beforeMinutes: number;
  afterCount: number;
  afterMinutes: number;
  /** Another problem occurred in the before window, and no problem at all in the after window. */
  hasLoggingStopped: boolean;
}

export interface PatternOccurrence extends Pick<
  Occurrence,
  'occurredAt' | 'minutes' | 'severity' | 'context'
> {
  contextKey: string;
}
