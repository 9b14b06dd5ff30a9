import { DAY_MS } from '@/constants/time';
import type { SolutionWindows } from '@/types/findings';
import type { Solution, Timestamp } from '@/types/model';

export const WINDOW_DAY_CHOICES = [7, 14, 30] as const;
export type WindowDays = (typeof WINDOW_DAY_CHOICES)[number];

const MIN_HISTORY_SHARE = 0.75;

export interface WindowPlan extends SolutionWindows {
  windowDays: WindowDays;
  /** From the anchor to now, at most the window's length. */
  elapsedMs: number;
  /** From the problem's first occurrence to the anchor. 0 when none precedes the anchor. */
  historyMs: number;
}

export function isCoveredByHistory(windowDays: WindowDays, historyMs: number): boolean {
  return historyMs >= MIN_HISTORY_SHARE * windowDays * DAY_MS;
}

function selectDefaultWindow(elapsedMs: number, historyMs: number): WindowDays {
  const choices = WINDOW_DAY_CHOICES.filter(
    (days) => days * DAY_MS <= elapsedMs && isCoveredByHistory(days, historyMs),
  );
  return choices.at(-1) ?? WINDOW_DAY_CHOICES[0];
}

export function planWindows(
  { problemId, solvedAt }: Pick<Solution, 'problemId' | 'solvedAt'>,
  firstOccurredAt: Timestamp | null,
  now: Date,
  selectedWindowDays?: WindowDays,
): WindowPlan {
  const anchorMs = Date.parse(solvedAt);
  const elapsedMs = Math.max(0, now.getTime() - anchorMs);
  const historyMs = firstOccurredAt ? Math.max(0, anchorMs - Date.parse(firstOccurredAt)) : 0;
  const windowDays = selectedWindowDays ?? selectDefaultWindow(elapsedMs, historyMs);
  const windowMs = windowDays * DAY_MS;
  return {
    problemId,
    start: new Date(anchorMs - windowMs).toISOString(),
    anchor: solvedAt,
    end: new Date(anchorMs + windowMs).toISOString(),
    windowDays,
    elapsedMs: Math.min(elapsedMs, windowMs),
    historyMs,
  };
}
