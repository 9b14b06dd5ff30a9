import type { Dataset } from '@/types/model';

import { createDatasetBuilder } from './datasetBuilder';

interface CompareCase {
  title: string;
  solvedDaysAgo: number;
  /** Days from the fix to each 10-minute occurrence, negative before it. */
  offsets: number[];
}

const CASES: CompareCase[] = [
  { title: 'Better', solvedDaysAgo: 8, offsets: [-20, -6.5, -4.5, -2.5, -0.5, 3.5] },
  {
    title: 'Worse',
    solvedDaysAgo: 8,
    offsets: [-20, -3.5, 0.2, 0.6, 1.5, 2.2, 2.6, 3.5, 4.2, 4.6, 5.2, 5.4, 5.6, 6.5],
  },
  { title: 'Unchanged', solvedDaysAgo: 8, offsets: [-20, -5.5, -1.5, 2.5, 4.5] },
  { title: 'Too early', solvedDaysAgo: 0.1, offsets: [-20, -5.5, -3.5, -1.5] },
  { title: 'Partly elapsed', solvedDaysAgo: 3.5, offsets: [-5.5, -4.5, -3.5, -2.5, -2.2, 1.5] },
  { title: 'Nothing before', solvedDaysAgo: 8, offsets: [1.5, 4.5] },
];

/** One solved problem for each state of the Compare card. */
export function createCompareDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  const category = builder.addCategory('Office');
  for (const { title, solvedDaysAgo, offsets } of CASES) {
    const problem = builder.addProblem(title, category);
    for (const offset of offsets)
      builder.addOccurrence(problem, solvedDaysAgo - offset, { minutes: 10 });
    builder.addSolution(problem, solvedDaysAgo, 'New cable');
  }
  return builder.dataset;
}
