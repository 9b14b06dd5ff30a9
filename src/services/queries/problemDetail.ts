import { LATEST_OCCURRENCE_COUNT } from '@/constants/logging';
import type { ProblemSummary } from '@/types/aggregates';
import type { Alias, Occurrence, Solution, Timestamp } from '@/types/model';
import type { Reader } from '@/types/repository';
import { addExactDays, getRecentSince } from '@/utils/common/timeRanges';
import { estimateYearlyMinutes, PACE_WINDOW_DAYS } from '@/utils/problems/yearlyPace';

import { loadSolutionComparison, type SolutionComparison } from './comparison';
import { loadPatterns, type Patterns } from './patterns';

/** Each fix is measured over its preselected window. The two differ only after a merge or a reopening. */
interface DetailComparisons {
  /** The latest solution, which Compare preselects. */
  latestComparison: SolutionComparison | null;
  /** The latest solution of a solved problem that has not been reopened. */
  currentComparison: SolutionComparison | null;
}

export interface ProblemDetail extends DetailComparisons {
  problem: ProblemSummary;
  firstOccurredAt: Timestamp | null;
  /** Null for a solved problem and for one with too little history. */
  yearlyMinutes: number | null;
  /** Null below `MIN_PATTERN_OCCURRENCE_COUNT`. */
  patterns: Patterns | null;
  latestOccurrences: Occurrence[];
  /** Latest first. */
  solutions: Solution[];
  aliases: Alias[];
  presetLabels: string[];
}

const MIN_PATTERN_OCCURRENCE_COUNT = 5;

async function loadDetailComparisons(
  reader: Reader,
  now: Date,
  solutions: Solution[],
  isOpen: boolean,
): Promise<DetailComparisons> {
  const [latest] = solutions;
  const current = isOpen ? undefined : solutions.find(({ reopenedAt }) => reopenedAt === null);
  const latestComparison = latest ? await loadSolutionComparison(reader, now, latest) : null;
  if (!current) return { latestComparison, currentComparison: null };
  const currentComparison =
    current === latest ? latestComparison : await loadSolutionComparison(reader, now, current);
  return { latestComparison, currentComparison };
}

export async function loadProblemDetail(
  reader: Reader,
  now: Date,
  problemId: string,
  firstWeekday: number,
): Promise<ProblemDetail | null> {
  const [problem, bounds, paceTotals, latestOccurrences, solutions, aliases, presets] =
    await Promise.all([
      reader.findProblemSummary(problemId, getRecentSince(now)),
      reader.findOccurrenceBounds(problemId),
      reader.sumProblem(problemId, addExactDays(now, -PACE_WINDOW_DAYS)),
      reader.listProblemOccurrences(problemId, LATEST_OCCURRENCE_COUNT),
      reader.listSolutions(problemId),
      reader.listAliases(problemId),
      reader.listPresets(),
    ]);
  if (!problem) return null;

  const isOpen = problem.status === 'open';
  const hasPatterns = problem.count >= MIN_PATTERN_OCCURRENCE_COUNT;
  return {
    problem,
    firstOccurredAt: bounds?.first ?? null,
    yearlyMinutes: isOpen && bounds ? estimateYearlyMinutes(paceTotals, bounds.first, now) : null,
    ...(await loadDetailComparisons(reader, now, solutions, isOpen)),
    patterns: hasPatterns ? await loadPatterns(reader, now, problemId, firstWeekday) : null,
    latestOccurrences,
    solutions,
    aliases,
    presetLabels: presets
      .filter((preset) => preset.problemId === problemId)
      .map(({ label }) => label),
  };
}
