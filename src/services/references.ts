import type { Category, CategoryReference, Problem, ProblemReference } from '@/types/model';
import type { Reader } from '@/types/repository';
import { getNextCategoryColor } from '@/utils/categories/categoryColor';
import { createTextKey, findByName } from '@/utils/common/text';
import { findProblemByTitle } from '@/utils/problems/ranking';
import {
  categorySchema,
  parseRecord,
  problemSchema,
  ValidationError,
} from '@/utils/validation/recordSchemas';

import { requireProblem } from './guards';
import type { WriteScope } from './writeScope';

export async function insertCategory(
  { transaction, createId, timestamp }: WriteScope,
  fields: Pick<Category, 'name' | 'color'>,
): Promise<Category> {
  const category = parseRecord(categorySchema, { ...fields, id: createId(), createdAt: timestamp });
  await transaction.insertCategories([category]);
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

/** Returns the problem that `title` joins: the open one, else the one solved last. */
export async function findProblemToJoin(reader: Reader, title: string): Promise<Problem | null> {
  const titleKey = createTextKey(title);
  const candidates = [];
  for (const id of await reader.listProblemIdsByTitleKey(titleKey)) {
    const problem = await requireProblem(reader, id);
    const [solution] = await reader.listSolutions(id);
    const lastSolvedAt = solution?.solvedAt ?? null;
    candidates.push({ problem, titleKey, status: problem.status, lastSolvedAt });
  }
  return findProblemByTitle(candidates, title)?.problem ?? null;
}

/** Returns the referenced problem, which is created in `category` when its title is new. */
export async function resolveProblem(
  scope: WriteScope,
  reference: ProblemReference,
  category: CategoryReference | undefined,
): Promise<Problem> {
  const { transaction, createId, timestamp } = scope;
  if ('id' in reference) return requireProblem(transaction, reference.id);
  const existingProblem = await findProblemToJoin(transaction, reference.title);
  if (existingProblem) return existingProblem;

  if (!category) throw new ValidationError('category is required when title is new');
  const problem = parseRecord(problemSchema, {
    id: createId(),
    title: reference.title,
    categoryId: await resolveCategoryId(scope, category),
    status: 'open',
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  await transaction.insertProblems([problem]);
  return problem;
}
