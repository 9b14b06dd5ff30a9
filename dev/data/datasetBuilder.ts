import type { Category, Dataset, Occurrence, Preset, Problem, Solution } from '@/types/model';
import { getNextCategoryColor } from '@/utils/categories/categoryColor';
import { createEmptyDataset } from '@/utils/common/emptyDataset';
import { addExactDays } from '@/utils/common/timeRanges';

export interface DatasetBuilder {
  dataset: Dataset;
  /** A seeded value in [0, 1). */
  getRandom(): number;
  pickRandom<Item>(items: readonly Item[]): Item;
  addCategory(name: string): Category;
  addProblem(title: string, category: Category): Problem;
  addOccurrence(problem: Problem, daysAgo: number, fields?: Partial<Occurrence>): void;
  /** Marks the problem solved unless `fields.reopenedAt` is set. */
  addSolution(
    problem: Problem,
    daysAgo: number,
    intervention: string,
    fields?: Partial<Solution>,
  ): void;
  addPreset(problem: Problem, minutes: number, fields?: Partial<Preset>): void;
  addAlias(problem: Problem, title: string): void;
}

const LEHMER_MODULUS = 2_147_483_647;
const LEHMER_MULTIPLIER = 48_271;
const CREATED_DAYS_AGO = 4000;

export function createDatasetBuilder(now: Date, seed = 1): DatasetBuilder {
  const dataset = createEmptyDataset();
  const createdAt = addExactDays(now, -CREATED_DAYS_AGO);
  let randomState = seed;

  function getRandom(): number {
    randomState = (randomState * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return randomState / LEHMER_MODULUS;
  }

  /** As long and as unordered as a UUID, so that indexes have their real size. */
  function createId(): string {
    const createGroup = (): string =>
      Math.floor(getRandom() * 2 ** 32)
        .toString(16)
        .padStart(8, '0');
    return [1, 2, 3, 4]
      .map(createGroup)
      .join('')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  return {
    dataset,
    getRandom,
    pickRandom: (items) => items[Math.floor(getRandom() * items.length)]!,

    addCategory(name) {
      const category = {
        id: createId(),
        name,
        color: getNextCategoryColor(dataset.categories),
        createdAt: addExactDays(createdAt, dataset.categories.length),
      };
      dataset.categories.push(category);
      return category;
    },

    addProblem(title, category) {
      const problem: Problem = {
        id: createId(),
        title,
        categoryId: category.id,
        status: 'open',
        createdAt,
        updatedAt: createdAt,
      };
      dataset.problems.push(problem);
      return problem;
    },

    addOccurrence({ id: problemId, categoryId }, daysAgo, fields) {
      const occurredAt = addExactDays(now, -daysAgo);
      const defaults = {
        minutes: 5,
        severity: 3,
        context: '',
        note: '',
        occurredAt,
        createdAt: occurredAt,
      };
      dataset.occurrences.push({ id: createId(), problemId, categoryId, ...defaults, ...fields });
    },

    addSolution(problem, daysAgo, intervention, fields) {
      const defaults = { note: '', solvedAt: addExactDays(now, -daysAgo), reopenedAt: null };
      dataset.solutions.push({
        id: createId(),
        problemId: problem.id,
        intervention,
        ...defaults,
        ...fields,
      });
      problem.status = fields?.reopenedAt ? 'open' : 'solved';
    },

    addAlias(problem, title) {
      dataset.aliases.push({ id: createId(), problemId: problem.id, title });
    },

    addPreset({ id: problemId, title }, minutes, fields) {
      const defaults = {
        label: title,
        severity: 3,
        context: '',
        sortOrder: dataset.presets.length,
      };
      dataset.presets.push({ id: createId(), problemId, minutes, ...defaults, ...fields });
    },
  };
}
