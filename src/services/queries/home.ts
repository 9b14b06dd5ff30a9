import { LATEST_OCCURRENCE_COUNT } from '@/constants/logging';
import type { LabeledOccurrence, LabeledPreset, Totals } from '@/types/aggregates';
import type { Reader } from '@/types/repository';
import { getLocalDayRange } from '@/utils/common/timeRanges';
import { sumTotals } from '@/utils/common/totals';

export interface HomePreset extends LabeledPreset {
  /** Today's occurrences of the preset's problem. */
  todayCount: number;
}

export interface HomeData {
  today: Totals;
  presets: HomePreset[];
  latestOccurrences: LabeledOccurrence[];
}

export async function loadHome(reader: Reader, now: Date): Promise<HomeData> {
  const [todayByProblem, presets, latestOccurrences] = await Promise.all([
    reader.sumByProblem(getLocalDayRange(now)),
    reader.listPresets(),
    reader.listLatestOccurrences(LATEST_OCCURRENCE_COUNT),
  ]);
  const todayCounts = new Map(todayByProblem.map(({ problemId, count }) => [problemId, count]));

  return {
    today: sumTotals(todayByProblem),
    presets: presets.map((preset) => ({
      ...preset,
      todayCount: todayCounts.get(preset.problemId) ?? 0,
    })),
    latestOccurrences,
  };
}
