import type { Category, CategoryReference, Problem, ProblemReference } from '@/types/model';
import { getNextCategoryColor } from '@/utils/categories/categoryColor';
import { findByName, trimInput } from '@/utils/common/text';
import { parseInput } from '@/utils/validation/parseInput';
import { ValidationError } from '@/utils/validation/recordSchemas';

import {
  assignAlias,
  deleteAliasByTitle,
  findAliasOwner,
  findTitleOwner,
  insertDistinctions,
} from './grouping';
import { requireProblem } from './guards';
import type { WriteScope } from './writeScope';

export async function insertCategory(
  { transaction, createId, timestamp }: WriteScope,
  fields: Pick<Category, 'name' | 'color'>,
): Promise<Category> {
  const category = parseInput('categories', { ...fields, id: createId(), createdAt: timestamp });
  await transaction.insertRecords('categories', [category]);
  return category;
}

/** Returns the ID of the referenced category, which is created when its name is new. */
export async function resolveCategoryId(
  scope: WriteScope,
  reference: CategoryReference,
): Promise<string> {
  if ('id' in reference) return reference.id;
  const categories = await scope.transaction.listCategories();
  const category =
    findByName(categories, reference.name) ??
    (await insertCategory(scope, { ...reference, color: getNextCategoryColor(categories) }));
  return category.id;
}

async function insertProblem(
  scope: WriteScope,
  title: string,
  category: CategoryReference,
): Promise<Problem> {
  const problem = parseInput('problems', {
    id: scope.createId(),
    title,
    categoryId: await resolveCategoryId(scope, category),
    status: 'open',
    createdAt: scope.timestamp,
    updatedAt: scope.timestamp,
  });
  await scope.transaction.insertRecords('problems', [problem]);
  await deleteAliasByTitle(scope, title);
  return problem;
}

/** Returns the referenced problem, which is created in `category` when its title is new. */
export async function resolveProblem(
  scope: WriteScope,
  reference: ProblemReference,
  category: CategoryReference | undefined,
): Promise<Problem> {
  const { transaction } = scope;
  if ('id' in reference) {
    const problem = await requireProblem(transaction, reference.id);
    if (reference.alias) await assignAlias(scope, problem.id, reference.alias);
    return problem;
  }

  const title = trimInput(reference.title);
  const { distinctFromIds } = reference;
  const owner =
    (await findTitleOwner(transaction, title)) ??
    (distinctFromIds ? null : await findAliasOwner(transaction, title));
  if (owner) return owner;

  if (!category) throw new ValidationError('category is required when title is new');
  const problem = await insertProblem(scope, title, category);
  if (distinctFromIds) await insertDistinctions(scope, problem.id, distinctFromIds);
  return problem;
}
