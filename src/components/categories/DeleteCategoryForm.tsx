import type { ReactElement } from 'react';
import { z } from 'zod';

import { CategoryField } from '@/components/forms/CategoryField';
import { SheetForm } from '@/components/forms/SheetForm';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useDeleteCategory } from '@/hooks/mutations';
import type { CategoryUsage } from '@/types/aggregates';
import type { Category, CategoryReference } from '@/types/model';
import { formatCategoryUsage, isCategoryInUse } from '@/utils/categories/categoryUsage';
import { findByName } from '@/utils/common/text';
import { getDefaultCategory } from '@/utils/forms/entryFields';
import { createFieldSchema, findCategoryError } from '@/utils/forms/fieldSchemas';

interface DeleteCategoryFormProps {
  category: CategoryUsage;
  otherCategories: Category[];
}

interface FormValues {
  replacement: CategoryReference | null;
}

function findReplacementError(
  replacement: CategoryReference | null,
  category: CategoryUsage,
): string | null {
  if (!isCategoryInUse(category)) return null;
  const hasSameName =
    replacement && 'name' in replacement && findByName([category], replacement.name);
  return hasSameName
    ? 'That is the category you’re deleting. Use another name.'
    : findCategoryError(replacement);
}

export function DeleteCategoryForm({
  category,
  otherCategories,
}: DeleteCategoryFormProps): ReactElement {
  const saveDeletion = useDeleteCategory(category.id);
  const isInUse = isCategoryInUse(category);
  const schema = z.object({
    replacement: createFieldSchema((value: FormValues['replacement']) =>
      findReplacementError(value, category),
    ),
  });
  const form = useValidatedForm<FormValues>(schema, {
    replacement: isInUse ? getDefaultCategory(otherCategories) : null,
  });
  const { control, submit } = form;

  return (
    <SheetForm
      description={
        isInUse
          ? `“${category.name}” has ${formatCategoryUsage(category)}. They move to the category you choose.`
          : `“${category.name}” isn’t used by any problem or event.`
      }
      submitLabel={isInUse ? 'Move and delete' : 'Delete'}
      submitVariant="danger"
      form={form}
      onSubmit={() => submit(saveDeletion)}
    >
      {isInUse && (
        <CategoryField
          control={control}
          name="replacement"
          title="Move to"
          categories={otherCategories}
        />
      )}
    </SheetForm>
  );
}
