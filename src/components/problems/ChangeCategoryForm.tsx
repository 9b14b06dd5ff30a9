import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { useToast } from '../../contexts/ToastProvider';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import { useWrite } from '../../hooks/useWrite';
import { changeProblemCategory, type CategoryChange } from '../../services/problems';
import type { Category, CategoryReference, Problem } from '../../types/model';
import { createFieldSchema, findCategoryError } from '../../utils/forms/fieldSchemas';
import { SheetForm } from '../common/SheetForm';
import { Toggle } from '../common/Toggle';
import { CategoryField } from '../log/CategoryField';

interface ChangeCategoryFormProps {
  problem: Problem;
  categories: Category[];
}

const SCHEMA = z.object({
  category: createFieldSchema<CategoryReference>(findCategoryError),
  includePastOccurrences: z.boolean(),
});

export function ChangeCategoryForm({ problem, categories }: ChangeCategoryFormProps): ReactElement {
  const { showToast } = useToast();
  const performWrite = useWrite();
  const form = useValidatedForm(SCHEMA, {
    category: { id: problem.categoryId },
    includePastOccurrences: false,
  });
  const { control, submit } = form;

  function saveChange(change: CategoryChange): Promise<boolean> {
    return performWrite(async (context) => {
      await changeProblemCategory(context, problem.id, change);
      showToast({ title: 'Category changed' });
    });
  }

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
