import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { FormField } from '@/components/forms/FormField';
import { SheetForm } from '@/components/forms/SheetForm';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useSaveCategory } from '@/hooks/mutations';
import type { CategoryInput } from '@/services/categories';
import type { Category } from '@/types/model';
import { getNextCategoryColor } from '@/utils/categories/categoryColor';
import { findByName } from '@/utils/common/text';
import { createFieldSchema, findCategoryNameError } from '@/utils/forms/fieldSchemas';

import { ColorPicker } from './ColorPicker';

interface CategoryFormProps {
  /** The category being edited. */
  category: Category | undefined;
  otherCategories: Category[];
}

function createSchema(otherCategories: Category[]): z.ZodType<CategoryInput, CategoryInput> {
  return z.object({
    name: createFieldSchema((name: string) => {
      const duplicate = findByName(otherCategories, name);
      return duplicate
        ? `You already have a category named “${duplicate.name}”.`
        : findCategoryNameError(name);
    }),
    color: z.string(),
  });
}

export function CategoryForm({ category, otherCategories }: CategoryFormProps): ReactElement {
  const saveCategory = useSaveCategory(category?.id);
  const form = useValidatedForm(createSchema(otherCategories), {
    name: category?.name ?? '',
    color: category?.color ?? getNextCategoryColor(otherCategories),
  });
  const { control, submit } = form;

  return (
    <SheetForm submitLabel="Save" form={form} onSubmit={() => submit(saveCategory)}>
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Office, Home, Commute…"
        shortPlaceholder="Office, Home…"
        autoFocus={!category}
      />
      <FormField title="Color">
        <Controller
          control={control}
          name="color"
          render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
        />
      </FormField>
    </SheetForm>
  );
}
