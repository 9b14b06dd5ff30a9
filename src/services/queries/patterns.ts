import type { Timestamp } from '@/types/model';
import type { Reader } from '@/types/repository';
import { sumTotals } from '@/utils/common/totals';
import {
  findUsualSeverity,
  listCostliestContexts,
  sumByWeek,
  type ContextMinutes,
  type WeekMinutes,
} from '@/utils/patterns/breakdown';
import {
  exceedsOtherShare,
  listTimingCandidates,
  type TimingCandidate,
} from '@/utils/patterns/timing';
import { listIntervalRanges, planPatternWeeks, type WeekPlan } from '@/utils/patterns/weeks';

/** Every figure covers the same weeks. */
export interface Patterns {
  count: number;
  /** Oldest first. The last week is the current one. */
  weeks: WeekMinutes[];
  contexts: ContextMinutes[];
  usualSeverity: number | null;
  timing: Pick<TimingCandidate, 'phrase' | 'count'> | null;
}

/** Other problems are counted only for a candidate. The first candidate that stands out wins. */
async function findTiming(
  reader: Reader,
  plan: WeekPlan,
  timestamps: Timestamp[],
): Promise<Patterns['timing']> {
  const candidates = listTimingCandidates(timestamps);
  if (candidates.length === 0) return null;
  const planTotals = sumTotals(await reader.sumByRange([plan.range]));
  for (const candidate of candidates) {
    const intervalTotals = sumTotals(await reader.sumByRange(listIntervalRanges(plan, candidate)));
    const others = {
      count: intervalTotals.count - candidate.count,
      totalCount: planTotals.count - candidate.totalCount,
    };
    if (exceedsOtherShare(candidate, others)) {
      return { phrase: candidate.phrase, count: candidate.count };
    }
  }
  return null;
}

export async function loadPatterns(
  reader: Reader,
  now: Date,
  problemId: string,
  firstWeekday: number,
): Promise<Patterns> {
  const plan = planPatternWeeks(now, firstWeekday);
  const occurrences = await reader.listPatternOccurrences(problemId, plan.range);
  const timestamps = occurrences.map(({ occurredAt }) => occurredAt);
  return {
    count: occurrences.length,
    weeks: sumByWeek(occurrences, plan.weeks),
    contexts: listCostliestContexts(occurrences),
    usualSeverity: findUsualSeverity(occurrences),
    timing: await findTiming(reader, plan, timestamps),
  };
}
