import { useFormQuery, type QueryState } from '@/hooks/common/useRepositoryQuery';
import { useField, useRouteForm, type RouteForm } from '@/hooks/common/useRouteForm';
import { useWrite } from '@/hooks/common/useWrite';
import {
  addCategory,
  deleteCategory,
  editCategory,
  type CategoryInput,
} from '@/services/categories';
import { requireById } from '@/services/guards';
import type { CategoryUsage } from '@/types/aggregates';
import type { Field } from '@/types/forms';
import type { Category, CategoryReference } from '@/types/model';
import { getNextCategoryColor } from '@/utils/categories/categoryColor';
import { isCategoryInUse } from '@/utils/categories/categoryUsage';
import { findByName } from '@/utils/common/text';
import { abbreviateText, quoteText } from '@/utils/format/formatText';
import { findCategoryError, findCategoryNameError } from '@/utils/forms/fieldErrors';

export interface CategoryFormData<Value> {
  category: Value;
  otherCategories: Category[];
}

interface CategoryForm {
  form: RouteForm<CategoryInput>;
  name: Field<string>;
  color: Field<string>;
  handleSave: () => void;
}

interface DeletionValues {
  replacement: CategoryReference | null;
}

interface CategoryDeletionForm {
  form: RouteForm<DeletionValues>;
  replacement: Field<CategoryReference | null>;
  handleDelete: () => void;
}

export function useCategoryFormData(
  id: string | undefined,
): QueryState<CategoryFormData<Category | undefined>> {
  return useFormQuery({
    queryKey: ['categoryForm', id],
    async loadData(reader) {
      const categories = await reader.listCategories();
      return {
        category: id ? requireById(categories, 'category', id) : undefined,
        otherCategories: categories.filter((category) => category.id !== id),
      };
    },
  });
}

export function useCategoryForm({
  category,
  otherCategories,
}: CategoryFormData<Category | undefined>): CategoryForm {
  const performWrite = useWrite();
  const form = useRouteForm(
    { name: category?.name ?? '', color: category?.color ?? getNextCategoryColor(otherCategories) },
    ({ name }) => {
      const duplicate = findByName(otherCategories, name);
      return {
        name: duplicate
          ? `You already have a category named ${quoteText(duplicate.name)}.`
          : findCategoryNameError(name),
      };
    },
  );

  function saveCategory(input: CategoryInput): Promise<boolean> {
    return performWrite<unknown>({
      write: (context) =>
        category ? editCategory(context, category.id, input) : addCategory(context, input),
      describeResult: () => ({ title: 'Category saved' }),
      onSuccess: form.closeForm,
    });
  }

  return {
    form,
    name: useField(form, 'name'),
    color: useField(form, 'color'),
    handleSave: () => form.submitForm(saveCategory),
  };
}

export function useCategoryDeletionData(id: string): QueryState<CategoryFormData<CategoryUsage>> {
  return useFormQuery({
    queryKey: ['categoryDeletionForm', id],
    async loadData(reader) {
      const categories = await reader.listCategoryUsage();
      return {
        category: requireById(categories, 'category', id),
        otherCategories: categories.filter((category) => category.id !== id),
      };
    },
  });
}

/** With no other category, a new one is started. A single one is preselected. */
function getDefaultReplacement([first, second]: Category[]): CategoryReference | null {
  if (!first) return { name: '' };
  return second ? null : { id: first.id };
}

function findReplacementError(
  replacement: CategoryReference | null,
  category: Category,
): string | null {
  const hasSameName =
    replacement && 'name' in replacement && findByName([category], replacement.name);
  return hasSameName
    ? 'That is the category you’re deleting. Use another name.'
    : findCategoryError(replacement);
}

export function useCategoryDeletionForm({
  category,
  otherCategories,
}: CategoryFormData<CategoryUsage>): CategoryDeletionForm {
  const performWrite = useWrite();
  const isInUse = isCategoryInUse(category);
  const form = useRouteForm<DeletionValues>(
    { replacement: isInUse ? getDefaultReplacement(otherCategories) : null },
    ({ replacement }) => ({
      replacement: isInUse ? findReplacementError(replacement, category) : null,
    }),
  );

  function saveDeletion({ replacement }: DeletionValues): Promise<boolean> {
    return performWrite({
      write: (context) => deleteCategory(context, category.id, replacement ?? undefined),
      describeResult: () => ({ title: 'Category deleted', detail: abbreviateText(category.name) }),
      failureTitle: 'Couldn’t delete',
      onSuccess: form.closeForm,
    });
  }

  return {
    form,
    replacement: useField(form, 'replacement'),
    handleDelete: () => form.submitForm(saveDeletion),
  };
}
