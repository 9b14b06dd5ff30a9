import type { Timestamp } from '@/types/model';
import { formatChangePercent, formatCount, formatNumber } from '@/utils/format/formatNumber';

import type { Comparison } from './comparison';
import { isCoveredByHistory } from './windows';

/** In order of precedence. Only `measured` is a verdict. */
export type HeadlineKind =
  'tooEarly' | 'noBaseline' | 'loggingStopped' | 'shortHistory' | 'recurred' | 'measured';

export type ChangeTone = 'positive' | 'negative' | 'neutral';

export interface Headline {
  kind: HeadlineKind;
  tone: ChangeTone;
  /** The change in minutes. Null unless `kind` is `measured`. */
  changePercent: number | null;
  /** "83% less time lost". */
  text: string;
  /** "−83%", or a few words, for the end of a row. */
  shortText: string;
}

interface Reopening {
  reopenedAt: Timestamp | null;
  /** The problem's occurrences after the end of the after window. */
  laterCount: number;
}

export function getChangeTone(changePercent: number | null): ChangeTone {
  if (!changePercent) return 'neutral';
  return changePercent < 0 ? 'positive' : 'negative';
}

export function getDirectionWord(changePercent: number): 'less' | 'more' {
  return changePercent < 0 ? 'less' : 'more';
}

function createNeutralHeadline(kind: HeadlineKind, text: string, shortText = text): Headline {
  return { kind, tone: 'neutral', changePercent: null, text, shortText };
}

function createMeasuredHeadline(changePercent: number): Headline {
  const headline = { kind: 'measured', tone: getChangeTone(changePercent), changePercent } as const;
  if (changePercent === 0) {
    return { ...headline, text: 'No change in time lost', shortText: 'No change' };
  }
  return {
    ...headline,
    text: `${formatNumber(Math.abs(changePercent))}% ${getDirectionWord(changePercent)} time lost`,
    shortText: formatChangePercent(changePercent),
  };
}

/** A merge also sets `reopenedAt`, so it shows a recurrence only with an occurrence after the fix. */
function hasRecurred({ end, totals }: Comparison, { reopenedAt, laterCount }: Reopening): boolean {
  if (reopenedAt === null) return false;
  return laterCount > 0 || (reopenedAt >= end && totals.afterCount > 0);
}

/**
 * The one rule for a fix's headline, on Compare, Problem Detail, Problems and Analytics.
 * `reopening` can be omitted for a fix that has not been reopened.
 */
export function createHeadline(comparison: Comparison, reopening?: Reopening): Headline {
  const { windowDays, elapsedDays, historyDays, historyMs, totals } = comparison;
  const { changePercent } = comparison.minutes;

  if (elapsedDays < 1) return createNeutralHeadline('tooEarly', 'Too early to tell');
  if (changePercent === null) {
    return createNeutralHeadline('noBaseline', 'Nothing to compare with');
  }
  if (totals.hasLoggingStopped) {
    const period = elapsedDays === 1 ? 'since the fix' : `in these ${elapsedDays} days`;
    return createNeutralHeadline(
      'loggingStopped',
      `You logged nothing ${period}`,
      'Nothing logged',
    );
  }
  if (changePercent >= 0 && !isCoveredByHistory(windowDays, historyMs)) {
    const text = `Only ${formatCount(historyDays, 'day')} logged before the fix`;
    return createNeutralHeadline('shortHistory', text, 'Too little history');
  }
  if (changePercent < 0 && reopening && hasRecurred(comparison, reopening)) {
    return createNeutralHeadline('recurred', 'Helped at first, then came back', 'Came back');
  }
  return createMeasuredHeadline(changePercent);
}
