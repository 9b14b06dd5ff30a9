import { LATEST_OCCURRENCE_COUNT } from '@/constants/logging';
import type { ProblemSummary } from '@/types/aggregates';
import type { Occurrence, Solution, Timestamp } from '@/types/model';
import type { Reader } from '@/types/repository';
import { addExactDays, getRecentSince } from '@/utils/common/timeRanges';
import { estimateYearlyMinutes, PACE_WINDOW_DAYS } from '@/utils/problems/yearlyPace';

export interface ProblemDetail {
  problem: ProblemSummary;
  firstOccurredAt: Timestamp | null;
  /** Null for a solved problem and for one with too little history. */
  yearlyMinutes: number | null;
  latestOccurrences: Occurrence[];
  /** Latest first. */
  solutions: Solution[];
  presetCount: number;
}

export async function loadProblemDetail(
  reader: Reader,
  now: Date,
  problemId: string,
): Promise<ProblemDetail | null> {
  const [problem, bounds, paceTotals, latestOccurrences, solutions, presets] = await Promise.all([
    reader.findProblemSummary(problemId, getRecentSince(now)),
    reader.findOccurrenceBounds(problemId),
    reader.sumProblem(problemId, addExactDays(now, -PACE_WINDOW_DAYS)),
    reader.listProblemOccurrences(problemId, LATEST_OCCURRENCE_COUNT),
    reader.listSolutions(problemId),
    reader.listPresets(),
  ]);
  if (!problem) return null;

  const hasPace = bounds !== null && problem.status === 'open';
  return {
    problem,
    firstOccurredAt: bounds?.first ?? null,
    yearlyMinutes: hasPace ? estimateYearlyMinutes(paceTotals, bounds.first, now) : null,
    latestOccurrences,
    solutions,
    presetCount: presets.filter((preset) => preset.problemId === problemId).length,
  };
}
