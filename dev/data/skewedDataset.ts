import type { Dataset } from '@/types/model';

import { createDatasetBuilder } from './datasetBuilder';
import { generateTitles } from './generatedTitles';

export interface DatasetSize {
  occurrenceCount: number;
  problemCount: number;
  categoryCount: number;
  dayCount: number;
}

export const DATASET_SIZES = {
  small: { occurrenceCount: 1000, problemCount: 40, categoryCount: 6, dayCount: 365 },
  medium: { occurrenceCount: 10_000, problemCount: 200, categoryCount: 12, dayCount: 3 * 365 },
  large: { occurrenceCount: 100_000, problemCount: 1000, categoryCount: 20, dayCount: 10 * 365 },
} satisfies Record<string, DatasetSize>;

const CATEGORY_NAMES = (
  'Office Commute Home Tech Errands Travel Kitchen Meetings Admin Health School Garden Car Shopping ' +
  'Banking Gym Pets Family Repairs Phone'
).split(' ');
const CONTEXTS = [
  '',
  '',
  '3rd floor',
  'Video call',
  'Monday morning',
  'Platform 2',
  'Room 12',
  'Home office',
];
const NOTES = ['', '', '', '', 'Restarted it twice before it worked again', 'Asked the help desk'];
const PRESET_COUNT = 6;
const SOLVED_INTERVAL = 7;

/** Problem popularity follows Zipf's law: the first problem is the most frequent one. */
export function createSkewedDataset(size: DatasetSize, now: Date, seed = 7): Dataset {
  const builder = createDatasetBuilder(now, seed);
  const { getRandom, pickRandom } = builder;
  const categories = CATEGORY_NAMES.slice(0, size.categoryCount).map((name) =>
    builder.addCategory(name),
  );
  const problems = generateTitles(size.problemCount, builder).map((title) =>
    builder.addProblem(title, pickRandom(categories)),
  );

  for (let remainingCount = size.occurrenceCount; remainingCount > 0; remainingCount -= 1) {
    const problem = problems[Math.floor((size.problemCount + 1) ** getRandom()) - 1]!;
    const daysAgo = ((remainingCount - getRandom()) / size.occurrenceCount) * size.dayCount;
    builder.addOccurrence(problem, daysAgo, {
      minutes: Math.ceil(60 ** getRandom()),
      severity: pickRandom([1, 2, 3, 4, 5]),
      context: pickRandom(CONTEXTS),
      note: pickRandom(NOTES),
    });
  }

  problems.forEach((problem, index) => {
    if (index < PRESET_COUNT)
      builder.addPreset(problem, 5, { label: problem.title.slice(0, 24).trim() });
    if (index % SOLVED_INTERVAL !== 0) return;
    // The most frequent problem has a solution, for Compare, and is open, for logging.
    builder.addSolution(problem, 45, 'Replaced it', {
      reopenedAt: index === 0 ? now.toISOString() : null,
    });
  });
  return builder.dataset;
}
