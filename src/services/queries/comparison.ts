import type { Solution, Timestamp } from '@/types/model';
import type { Reader } from '@/types/repository';
import type { DailyComparison } from '@/utils/comparison/chance';
import { compareWindows, type Comparison } from '@/utils/comparison/comparison';
import { createHeadline, type Headline } from '@/utils/comparison/headline';
import { planWindows, type WindowDays, type WindowPlan } from '@/utils/comparison/windows';

export interface SolutionHeadline extends Headline {
  problemId: string;
  problemTitle: string;
  intervention: string;
  solvedAt: Timestamp;
}

export interface SolutionComparison extends DailyComparison {
  solution: Solution;
  headline: Headline;
  /** The problem's occurrences after the end of the after window. */
  laterCount: number;
}

/** What the user chose on the Compare card. An omitted field takes its preselection. */
export interface ComparisonChoice {
  solutionId?: string;
  windowDays?: WindowDays;
}

async function loadWindowComparisons(reader: Reader, plans: WindowPlan[]): Promise<Comparison[]> {
  const totals = await reader.sumSolutionWindows(
    plans.map(({ problemId, start, anchor, end }) => ({ problemId, start, anchor, end })),
  );
  return plans.map((plan, index) => compareWindows(plan, totals[index]!));
}

/** The headline of each solved problem's current fix, latest first, in two statements. */
export async function loadSolutionHeadlines(
  reader: Reader,
  now: Date,
): Promise<SolutionHeadline[]> {
  const solutions = await reader.listCurrentSolutions();
  const plans = solutions.map((solution) => planWindows(solution, solution.firstOccurredAt, now));
  const comparisons = await loadWindowComparisons(reader, plans);
  return solutions.map(({ problemId, problemTitle, intervention, solvedAt }, index) => ({
    problemId,
    problemTitle,
    intervention,
    solvedAt,
    ...createHeadline(comparisons[index]!),
  }));
}

export async function loadSolutionComparison(
  reader: Reader,
  now: Date,
  solution: Solution,
  windowDays?: WindowDays,
): Promise<SolutionComparison> {
  const { problemId } = solution;
  const bounds = await reader.findOccurrenceBounds(problemId);
  const plan = planWindows(solution, bounds?.first ?? null, now, windowDays);
  const [comparisons, dayTotals, { count: laterCount }] = await Promise.all([
    loadWindowComparisons(reader, [plan]),
    reader.sumProblemByDay(problemId, plan),
    reader.sumProblem(problemId, plan.end),
  ]);
  const comparison = comparisons[0]!;
  const dailyMinutes = new Array<number>(2 * plan.windowDays).fill(0);
  for (const { dayIndex, minutes } of dayTotals) dailyMinutes[dayIndex] = minutes;
  return {
    ...comparison,
    dailyMinutes,
    solution,
    headline: createHeadline(comparison, { reopenedAt: solution.reopenedAt, laterCount }),
    laterCount,
  };
}

/** Measures the chosen solution, or else the latest. Returns null when there is no solution. */
export async function loadComparison(
  reader: Reader,
  now: Date,
  problemId: string,
  { solutionId, windowDays }: ComparisonChoice = {},
): Promise<SolutionComparison | null> {
  const solutions = await reader.listSolutions(problemId);
  const solution = solutions.find(({ id }) => id === solutionId) ?? solutions[0];
  return solution ? loadSolutionComparison(reader, now, solution, windowDays) : null;
}
