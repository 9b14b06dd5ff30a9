import type { Dataset } from '@/types/model';
import { addExactDays } from '@/utils/common/timeRanges';

import { createDatasetBuilder, type DatasetBuilder } from './datasetBuilder';

interface CompareCase {
  title: string;
  solvedDaysAgo: number;
  reopenedDaysAgo?: number;
  /** Days from the fix to each 10-minute occurrence, negative before it. */
  offsets: number[];
}

/** Returns `count` offsets, `intervalDays` apart. */
function listOffsets(first: number, count: number, intervalDays = 1): number[] {
  return Array.from({ length: count }, (_, index) => first + index * intervalDays);
}

const CASES: CompareCase[] = [
  { title: 'Better', solvedDaysAgo: 18, offsets: [...listOffsets(-19.5, 20), 3.5, 9.5, 16.5] },
  { title: 'Worse', solvedDaysAgo: 8, offsets: [-20, -3.5, -1.5, ...listOffsets(0.2, 12, 0.55)] },
  { title: 'Unchanged', solvedDaysAgo: 8, offsets: [-20, -5.5, -1.5, 2.5, 4.5] },
  { title: 'Too early', solvedDaysAgo: 0.1, offsets: [-20, -5.5, -3.5, -1.5] },
  { title: 'Partly elapsed', solvedDaysAgo: 3.5, offsets: [-5.5, -4.5, -3.5, -2.5, -2.2, 1.5] },
  { title: 'Nothing before', solvedDaysAgo: 12, offsets: [-18, -9, 9, 11] },
  {
    title: 'Short history',
    solvedDaysAgo: 8,
    offsets: [...listOffsets(-3.7, 8, 0.5), ...listOffsets(0.5, 10, 0.7)],
  },
  {
    title: 'Came back',
    solvedDaysAgo: 70,
    reopenedDaysAgo: 30,
    offsets: [...listOffsets(-29.5, 15, 2), ...listOffsets(40.5, 30)],
  },
  { title: 'Stopped logging', solvedDaysAgo: 300, offsets: listOffsets(-13.5, 7, 2) },
];

/** An open problem on Monday mornings, with contexts and aliases. */
function addWeeklyProblem(builder: DatasetBuilder, now: Date): void {
  const problem = builder.addProblem('Weekly pattern', builder.addCategory('Commute'));
  const contexts = ['Platform 2', 'Platform 2', 'Ticket machine', 'Replacement bus'];
  const daysSinceMonday = (now.getDay() + 6) % 7;
  for (const [index, daysAgo] of listOffsets(daysSinceMonday, 12, 7).entries()) {
    const context = contexts[index % contexts.length];
    builder.addOccurrence(problem, daysAgo, { minutes: builder.pickRandom([5, 12, 25]), context });
  }
  for (const title of ['train delayed', 'Missed connection']) builder.addAlias(problem, title);
}

/** As after a merge: a solved problem whose latest fix, a failed one, is not its current fix. */
function addMergedProblem(builder: DatasetBuilder, now: Date): void {
  const problem = builder.addProblem('Merged fixes', builder.addCategory('Tech'));
  for (const daysAgo of [...listOffsets(41, 25), 22, 9, 7, 5]) {
    builder.addOccurrence(problem, daysAgo, { minutes: 8 });
  }
  builder.addSolution(problem, 10, 'Restarted the router', { reopenedAt: addExactDays(now, -5) });
  builder.addSolution(problem, 40, 'Wired connection at my desk');
}

/** One problem for each state of the Compare card and of the Patterns card. */
export function createCompareDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  const category = builder.addCategory('Office');
  for (const { title, solvedDaysAgo, reopenedDaysAgo, offsets } of CASES) {
    const problem = builder.addProblem(title, category);
    for (const offset of offsets) {
      builder.addOccurrence(problem, solvedDaysAgo - offset, { minutes: 10 });
    }
    const reopenedAt = reopenedDaysAgo === undefined ? null : addExactDays(now, -reopenedDaysAgo);
    builder.addSolution(problem, solvedDaysAgo, 'New cable', { reopenedAt });
  }
  // In the before window of "Stopped logging", whose after window holds no occurrence at all.
  builder.addOccurrence(builder.addProblem('Logged once', category), 305);
  builder.addPreset(builder.addProblem('Preset only', category), 5);
  addWeeklyProblem(builder, now);
  addMergedProblem(builder, now);
  return builder.dataset;
}
