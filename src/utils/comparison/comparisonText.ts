import { formatDuration, formatNumber } from '@/utils/format/formatNumber';

import type { Comparison } from './comparison';

export type Verdict = 'better' | 'worse' | 'neutral';

export interface Finding {
  verdict: Verdict;
  headline: string;
  detail: string;
}

export function isTooEarly(comparison: Comparison): boolean {
  return comparison.elapsedDays < 1;
}

export function getVerdict(changePercent: number | null): Verdict {
  if (!changePercent) return 'neutral';
  return changePercent < 0 ? 'better' : 'worse';
}

export function describeFinding(comparison: Comparison): Finding {
  const { minutes, windowDays, isComplete } = comparison;
  const beforeWindow = `the ${windowDays} days before the fix`;

  if (isTooEarly(comparison)) {
    const detail = 'Keep logging, and check back a day after the fix.';
    return { verdict: 'neutral', headline: 'Too early to tell', detail };
  }
  if (minutes.changePercent === null) {
    const after =
      minutes.after === 0 ? 'none since' : `${formatDuration(minutes.after)} lost since`;
    const detail = `No events in ${beforeWindow}, and ${after}.`;
    return { verdict: 'neutral', headline: 'Nothing to compare with', detail };
  }

  const baseline = isComplete ? `in ${beforeWindow}` : `at the pace of ${beforeWindow}`;
  const verdict = getVerdict(minutes.changePercent);
  if (verdict === 'neutral') {
    return { verdict, headline: 'No change in time lost', detail: `The same as ${baseline}` };
  }
  const direction = verdict === 'better' ? 'less' : 'more';
  const difference = Math.abs(minutes.after - minutes.before);
  const amount = difference < 1 ? 'Under a minute' : formatDuration(difference);
  return {
    verdict,
    headline: `${formatNumber(Math.abs(minutes.changePercent))}% ${direction} time lost`,
    detail: `${amount} ${direction} than ${baseline}`,
  };
}

export function describeChance({ count, isSignificant }: Comparison): string {
  if (!isSignificant) return 'This could still be chance.';
  const direction = count.after < count.before ? 'drop' : 'rise';
  return `A ${direction} in events this large is unlikely to be chance.`;
}
