import type { Category, CategoryReference } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { parseInput } from '@/utils/validation/parseInput';
import { ValidationError } from '@/utils/validation/recordSchemas';

import { requireById } from './guards';
import { insertCategory, resolveCategoryId } from './references';
import { runWrite } from './writeScope';

export type CategoryInput = Pick<Category, 'name' | 'color'>;

export function addCategory(context: DataContext, input: CategoryInput): Promise<Category> {
  return runWrite(context, (scope) => insertCategory(scope, input));
}

export function editCategory(
  context: DataContext,
  id: string,
  input: CategoryInput,
): Promise<void> {
  return runWrite(context, async ({ transaction }) => {
    const stored = requireById(await transaction.listCategories(), 'category', id);
    await transaction.updateRecord('categories', parseInput('categories', { ...stored, ...input }));
  });
}

/** Without a `replacement`, the repository rejects the deletion of a category that is in use. */
export function deleteCategory(
  context: DataContext,
  id: string,
  replacement?: CategoryReference,
): Promise<void> {
  return runWrite(context, async (scope) => {
    if (replacement) {
      const replacementId = await resolveCategoryId(scope, replacement);
      if (replacementId === id) {
        throw new ValidationError(`replacement must differ from the deleted category ${id}`);
      }
      await scope.transaction.reassignCategory(id, replacementId);
    }
    await scope.transaction.deleteRecord('categories', id);
  });
}
