import type { OccurrenceCursor } from '@/types/readers/searchReader';

import type { LabeledOccurrence, Totals } from './aggregates';
import type { Timestamp } from './model';

export interface HistoryRequest {
  searchText: string;
  problemId?: string;
  /** Any instant of the local day to start at. Without it, the list starts at the newest event. */
  day?: Timestamp;
}

export interface HistoryDay {
  start: Timestamp;
  /** Of the whole day, even when only some of its occurrences are loaded. */
  totals: Totals;
  occurrences: LabeledOccurrence[];
}

/** What History shows above its days. */
export interface HistorySummary {
  request: HistoryRequest;
  isSearch: boolean;
  /** Null without `request.problemId`, or when that problem has been deleted. */
  problemTitle: string | null;
  /** Of every matching occurrence on any day. Null when neither a search nor a problem restricts them. */
  totals: Totals | null;
  /** An instant of the nearest day after `request.day` that has a matching occurrence. */
  newerDay: Timestamp | null;
}

export interface HistoryPage {
  /** Only the first page has one. */
  summary?: HistorySummary;
  days: HistoryDay[];
  nextCursor?: OccurrenceCursor;
}

export interface History extends HistorySummary {
  days: HistoryDay[];
}
