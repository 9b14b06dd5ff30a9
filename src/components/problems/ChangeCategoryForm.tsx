import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { CategoryField } from '@/components/forms/CategoryField';
import { SheetForm } from '@/components/forms/SheetForm';
import { Toggle } from '@/components/forms/Toggle';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useChangeProblemCategory } from '@/hooks/mutations';
import type { Category, CategoryReference, Problem } from '@/types/model';
import { createFieldSchema, findCategoryError } from '@/utils/forms/fieldSchemas';

interface ChangeCategoryFormProps {
  problem: Problem;
  categories: Category[];
}

const SCHEMA = z.object({
  category: createFieldSchema<CategoryReference>(findCategoryError),
  includePastOccurrences: z.boolean(),
});

export function ChangeCategoryForm({ problem, categories }: ChangeCategoryFormProps): ReactElement {
  const saveChange = useChangeProblemCategory(problem.id);
  const form = useValidatedForm(SCHEMA, {
    category: { id: problem.categoryId },
    includePastOccurrences: false,
  });
  const { control, submit } = form;

  return (
    <SheetForm
      description="Events you log from now on go to this category."
      submitLabel="Save"
      form={form}
      onSubmit={() => submit(saveChange)}
    >
      <CategoryField control={control} name="category" categories={categories} />
      <Controller
        control={control}
        name="includePastOccurrences"
        render={({ field }) => (
          <Toggle label="Move past events too" value={field.value} onChange={field.onChange} />
        )}
      />
    </SheetForm>
  );
}
