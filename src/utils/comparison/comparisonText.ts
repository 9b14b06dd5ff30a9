import { DAY_MS } from '@/constants/time';
import type { Timestamp } from '@/types/model';
import { formatDate } from '@/utils/format/formatDate';
import { formatCount, formatDuration } from '@/utils/format/formatNumber';

import type { Comparison } from './comparison';
import { getDirectionWord, type Headline } from './headline';
import { isCoveredByHistory } from './windows';

function formatMinutes(minutes: number): string {
  return minutes > 0 && minutes < 1 ? 'under 1 min' : formatDuration(minutes);
}

function capitalizeSentence(sentence: string): string {
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

function describeDifference({ minutes, windowDays, isComplete }: Comparison): string {
  const period = isComplete ? `in ${windowDays} days` : 'so far';
  if (!minutes.changePercent) return `${formatDuration(minutes.after)} ${period}, as before`;
  const amount = formatMinutes(Math.abs(minutes.after - minutes.before));
  return capitalizeSentence(`${amount} ${getDirectionWord(minutes.changePercent)} ${period}`);
}

function describeEmptyBaseline({ totals, windowDays, isComplete }: Comparison): string {
  const afterCount = totals.afterCount === 0 ? 'none' : formatCount(totals.afterCount, 'event');
  const afterWindow = isComplete ? `in the ${windowDays} days after it` : 'after it so far';
  return `No events in the ${windowDays} days before the fix, and ${afterCount} ${afterWindow}`;
}

function describeDailyRates({ totals, historyDays, elapsedMs }: Comparison): string {
  const before = formatMinutes(totals.beforeMinutes / historyDays);
  const after = formatMinutes(totals.afterMinutes / (elapsedMs / DAY_MS));
  return capitalizeSentence(`${before} a day then, ${after} a day since`);
}

/** The sentence under the headline. */
export function explainHeadline({ kind }: Headline, comparison: Comparison): string {
  switch (kind) {
    case 'tooEarly':
      return 'Keep logging, and check back a day after the fix';
    case 'noBaseline':
      return describeEmptyBaseline(comparison);
    case 'loggingStopped':
      return 'No other problem was logged either, so this says nothing about the fix';
    case 'shortHistory':
      return describeDailyRates(comparison);
    case 'recurred':
      return `${describeDifference(comparison)}, but the problem was reopened later`;
    case 'measured':
      return describeDifference(comparison);
  }
}

/** The one note that the card shows besides the chance line: the first that applies. */
export function selectNote(
  { kind }: Headline,
  comparison: Comparison,
  laterCount: number,
): string | null {
  const { elapsedDays, windowDays, historyDays, historyMs, isComplete } = comparison;
  const progress = `${elapsedDays} of ${windowDays} days elapsed.`;
  if (!isComplete) {
    const isScaled = kind !== 'tooEarly' && kind !== 'noBaseline';
    return isScaled ? `${progress} “Before” is scaled down to match.` : progress;
  }
  if (laterCount > 0) return `${formatCount(laterCount, 'more event')} since.`;
  if (kind === 'measured' && !isCoveredByHistory(windowDays, historyMs)) {
    return `Only ${formatCount(historyDays, 'day')} logged before the fix, so “Before” may be too low.`;
  }
  return null;
}

/** "14 Dec – 28 Dec" for each window. The day of the fix belongs to both, and the year is the fix's. */
export function formatWindowDates({ start, anchor, end }: Comparison): {
  before: string;
  after: string;
} {
  // With a no-break space, a label wraps only at its dash.
  const formatDay = (timestamp: Timestamp): string =>
    formatDate(timestamp, new Date(anchor)).replace(' ', '\u00A0');
  return {
    before: `${formatDay(start)} – ${formatDay(anchor)}`,
    after: `${formatDay(anchor)} – ${formatDay(end)}`,
  };
}
