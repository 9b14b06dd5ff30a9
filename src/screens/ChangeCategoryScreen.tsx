import type { ReactElement } from 'react';

import { CategoryField } from '@/components/forms/CategoryField';
import { SheetForm } from '@/components/forms/SheetForm';
import { Toggle } from '@/components/forms/Toggle';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryContent';
import {
  useCategoryChangeForm,
  useProblemFormData,
  type ProblemFormData,
} from '@/hooks/problems/useProblemForms';
import type { RootScreenProps } from '@/types/navigation';

function ChangeCategoryForm({ problem, categories }: ProblemFormData): ReactElement {
  const { form, category, includePastOccurrences, handleSave } = useCategoryChangeForm(problem);
  return (
    <SheetForm
      description="Events you log from now on go to this category."
      submitLabel="Save"
      form={form}
      onSubmit={handleSave}
    >
      <CategoryField {...category} categories={categories} />
      <Toggle {...includePastOccurrences} label="Move past events too" />
    </SheetForm>
  );
}

export function ChangeCategoryScreen({ route }: RootScreenProps<'ChangeCategory'>): ReactElement {
  const query = useProblemFormData(route.params.problemId);
  return (
    <Sheet title="Change category">
      <QueryContent query={query}>{(data) => <ChangeCategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
