import { LATEST_OCCURRENCE_COUNT } from '@/constants/logging';
import type { LabeledOccurrence, LabeledPreset, TimeRange, Totals } from '@/types/aggregates';
import type { Problem, Timestamp } from '@/types/model';
import type { Reader } from '@/types/repository';
import { getDayStart, getLocalDayRange, getRecentSince } from '@/utils/common/timeRanges';

export interface HomePreset extends LabeledPreset {
  /** Today's occurrences of the preset's problem on that problem's first preset, else 0. */
  todayCount: number;
}

export interface HomeDay extends Totals {
  start: Timestamp;
}

/** A frequent problem that has no preset. */
export type SuggestedProblem = Pick<Problem, 'id' | 'title'>;

export interface HomeData {
  /** The last seven local days. The last one is today. */
  days: HomeDay[];
  presets: HomePreset[];
  suggestedProblem: SuggestedProblem | null;
  latestOccurrences: LabeledOccurrence[];
}

const DAY_COUNT = 7;
/** From this many presets on, none is suggested. */
const SUGGESTION_PRESET_LIMIT = 6;
const SUGGESTION_MIN_RECENT_COUNT = 3;

async function loadDays(reader: Reader, now: Date): Promise<HomeDay[]> {
  const ranges: TimeRange[] = [];
  for (let offset = 1 - DAY_COUNT; offset <= 0; offset += 1) {
    const start = ranges.at(-1)?.end ?? getDayStart(now, offset);
    ranges.push({ start, end: getDayStart(now, offset + 1) });
  }
  const totals = await reader.sumByRange(ranges);
  return ranges.map(({ start }, index) => ({ start, count: 0, minutes: 0, ...totals[index] }));
}

async function loadPresets(reader: Reader, today: TimeRange): Promise<HomePreset[]> {
  const presets = await reader.listPresets();
  const todayTotals = await reader.sumByProblem(today);
  const todayCounts = new Map(todayTotals.map(({ problemId, count }) => [problemId, count]));
  return presets.map((preset) => {
    const isFirst = presets.find(({ problemId }) => problemId === preset.problemId) === preset;
    return { ...preset, todayCount: isFirst ? (todayCounts.get(preset.problemId) ?? 0) : 0 };
  });
}

export async function loadHome(reader: Reader, now: Date): Promise<HomeData> {
  const presets = await loadPresets(reader, getLocalDayRange(now));
  return {
    days: await loadDays(reader, now),
    presets,
    suggestedProblem:
      presets.length < SUGGESTION_PRESET_LIMIT
        ? await reader.findPresetCandidate(getRecentSince(now), SUGGESTION_MIN_RECENT_COUNT)
        : null,
    latestOccurrences: await reader.listLatestOccurrences(LATEST_OCCURRENCE_COUNT),
  };
}
