import { validateRelations } from '@/services/backup/validateRelations';
import type { Dataset } from '@/types/model';
import { createTextKey } from '@/utils/common/text';
import { createPairKey } from '@/utils/problems/distinctions';

function assertUnique(name: string, keys: string[]): void {
  if (new Set(keys).size < keys.length) throw new Error(`${name} must be unique`);
}

/** Throws for a dataset that SQLite's keys and constraints would reject. */
export function assertConstraints(dataset: Dataset): void {
  const { categories, problems, aliases, distinctions } = dataset;
  const getTitleKey = ({ title }: { title: string }): string => createTextKey(title);
  const nameKeys = categories.map(({ name }) => createTextKey(name));
  validateRelations(dataset);
  assertUnique('category names', nameKeys);
  assertUnique('open titles', problems.filter(({ status }) => status === 'open').map(getTitleKey));
  assertUnique('aliases', aliases.map(getTitleKey));
  assertUnique('distinctions', distinctions.map(createPairKey));
  if (distinctions.some(({ problemId, otherProblemId }) => problemId === otherProblemId)) {
    throw new Error('otherProblemId must differ from problemId');
  }
}
