import type { Dataset, Problem } from '@/types/model';

import { createDatasetBuilder, type DatasetBuilder } from './datasetBuilder';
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
const SOLVED_INTERVAL = 5;
/** Leaves the first and the tenth problem open, because the write benchmarks log to them. */
const FIRST_SOLVED_INDEX = 2;
const SOLVED_DAYS_AGO = [3, 10, 20, 45, 45, 90, 200];
const ALIASES_PER_PROBLEM = 2;

function addAliases(builder: DatasetBuilder, problems: Problem[]): void {
  const problemTitles = new Set(problems.map(({ title }) => title));
  const aliasCount = ALIASES_PER_PROBLEM * problems.length;
  const aliasTitles = generateTitles(aliasCount + problems.length, builder)
    .filter((title) => !problemTitles.has(title))
    .slice(0, aliasCount);
  for (const title of aliasTitles) builder.addAlias(builder.pickRandom(problems), title);
}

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
    if (index % SOLVED_INTERVAL === FIRST_SOLVED_INDEX)
      builder.addSolution(problem, pickRandom(SOLVED_DAYS_AGO), 'Replaced it');
  });
  // The most frequent problem has a solution, for Compare, and is open, for logging.
  builder.addSolution(problems[0]!, 45, 'Replaced it', { reopenedAt: now.toISOString() });
  addAliases(builder, problems);
  return builder.dataset;
}
