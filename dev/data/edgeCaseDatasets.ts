import { MINUTES_RANGE, TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import type { Dataset } from '@/types/model';

import { createDatasetBuilder } from './datasetBuilder';

const PROSE = 'Waiting for the shared workstation while mandatory maintenance windows overrun ';

function createLongestText({ max }: Bounds, filler: string): string {
  return filler.repeat(max).slice(0, max).trimEnd().padEnd(max, 'w');
}

export function createSingleOccurrenceDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  const problem = builder.addProblem('Printer jam', builder.addCategory('Office'));
  builder.addOccurrence(problem, 0, { minutes: 12 });
  return builder.dataset;
}

export function createAllSolvedDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  const problem = builder.addProblem('Printer jam', builder.addCategory('Office'));
  builder.addOccurrence(problem, 50);
  builder.addSolution(problem, 45, 'Heavier paper');
  return builder.dataset;
}

export function createOutlierDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  const printer = builder.addProblem('Printer jam', builder.addCategory('Office'));
  const flight = builder.addProblem('Flight cancelled', builder.addCategory('Travel'));
  for (const daysAgo of [1, 4, 9, 16, 23]) builder.addOccurrence(printer, daysAgo);
  builder.addOccurrence(flight, 12, { minutes: MINUTES_RANGE.max });
  return builder.dataset;
}

/** Long but ordinary names, and two fixes: one that did not help and one made today. */
export function createLongNamesDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  const commute = builder.addCategory('Commute and public transport');
  const administration = builder.addCategory('Administration');
  const train = builder.addProblem('Replacement bus instead of the train', commute);
  const approval = builder.addProblem('Reimbursement approval', administration);
  const timesheet = builder.addProblem('Timesheet', administration);
  for (let daysAgo = 0; daysAgo < 100; daysAgo += 1) {
    builder.addOccurrence(train, daysAgo, { minutes: builder.pickRandom([12, 25, 47]) });
    if (daysAgo % 2 === 1) builder.addOccurrence(approval, daysAgo, { minutes: 101 - daysAgo });
    if (daysAgo % 7 === 2) builder.addOccurrence(timesheet, daysAgo, { minutes: 20 });
  }
  builder.addSolution(approval, 20, 'Send the receipts on the same day');
  builder.addSolution(timesheet, 0.1, 'A template');
  builder.addAlias(train, 'Rail works');
  return builder.dataset;
}

/** Every text at its maximum length, both as words and as one unbreakable word. */
export function createLongestTextDataset(now: Date): Dataset {
  const builder = createDatasetBuilder(now);
  for (const [index, filler] of [PROSE, 'W'].entries()) {
    const createText = (bounds: Bounds): string => createLongestText(bounds, filler);
    const category = builder.addCategory(createText(TEXT_LENGTHS.categoryName));
    const problem = builder.addProblem(createText(TEXT_LENGTHS.problemTitle), category);
    const context = createText(TEXT_LENGTHS.context);
    const note = createText(TEXT_LENGTHS.occurrenceNote);
    for (let daysAgo = 0; daysAgo < 60; daysAgo += 1) {
      builder.addOccurrence(problem, daysAgo, {
        minutes: MINUTES_RANGE.max - 1 - index,
        context,
        note,
      });
    }
    builder.addSolution(problem, 20, createText(TEXT_LENGTHS.intervention), {
      note: createText(TEXT_LENGTHS.solutionNote),
      reopenedAt: index === 0 ? now.toISOString() : null,
    });
    builder.addPreset(problem, MINUTES_RANGE.max - 1, {
      label: createText(TEXT_LENGTHS.presetLabel),
      context,
    });
  }
  return builder.dataset;
}
