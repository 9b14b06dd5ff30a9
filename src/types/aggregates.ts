import type {
  Alias,
  Category,
  Occurrence,
  Preset,
  Problem,
  ProblemStatus,
  Timestamp,
} from './model';

export interface Totals {
  count: number;
  minutes: number;
}

export interface CategoryLabel {
  categoryName: string;
  categoryColor: string;
}

/** What the problem field shows of a problem, and fills in from it. */
export interface ProblemOption
  extends Pick<Problem, 'id' | 'title' | 'categoryId' | 'status'>, Totals {
  titleKey: string;
  categoryColor: string;
  /** The four `last` fields are null when the problem has no occurrence or no solution. */
  lastOccurredAt: Timestamp | null;
  lastMinutes: number | null;
  lastSeverity: number | null;
  lastSolvedAt: Timestamp | null;
}

export interface ProblemSummary extends Problem, ProblemOption, CategoryLabel {
  recentCount: number;
}

export interface KeyedAlias extends Alias {
  titleKey: string;
}

export interface LabeledOccurrence extends Occurrence {
  problemTitle: string;
  categoryColor: string;
}

export interface LabeledPreset extends Preset {
  problemTitle: string;
  problemStatus: ProblemStatus;
  categoryColor: string;
}

export interface CategoryUsage extends Category {
  problemCount: number;
  occurrenceCount: number;
}

export interface ProblemTotals extends Totals {
  problemId: string;
}

export interface LabeledProblemTotals extends ProblemTotals {
  title: string;
  categoryColor: string;
}

/** The fields of a `ProblemSummary` that depend on which of its occurrences are counted. */
export interface ProblemActivity extends ProblemTotals {
  recentCount: number;
  lastOccurredAt: Timestamp;
}

export interface DayTotals extends Totals {
  dayIndex: number;
}

export interface CategoryTotals extends CategoryLabel, Totals {
  categoryId: string;
}

/** The half-open interval `[start, end)`. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

/** The earliest and the latest `occurredAt`, both inclusive. */
export interface OccurrenceBounds {
  first: Timestamp;
  last: Timestamp;
}
