import type { ReactElement } from 'react';

import { ColorPicker } from '@/components/categories/ColorPicker';
import { FormField } from '@/components/forms/FormField';
import { LabeledTextField } from '@/components/forms/LabeledTextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryContent';
import {
  useCategoryForm,
  useCategoryFormData,
  type CategoryFormData,
} from '@/hooks/categories/useCategoryForms';
import type { Category } from '@/types/model';
import type { RootScreenProps } from '@/types/navigation';

function CategoryForm(data: CategoryFormData<Category | undefined>): ReactElement {
  const { form, name, color, handleSave } = useCategoryForm(data);
  return (
    <SheetForm submitLabel="Save" form={form} onSubmit={handleSave}>
      <LabeledTextField
        {...name}
        label="Name"
        placeholder="Office, Home, Commute…"
        shortPlaceholder="Office, Home…"
        autoFocus={!data.category}
      />
      <FormField title="Color">
        <ColorPicker {...color} />
      </FormField>
    </SheetForm>
  );
}

export function CategoryFormScreen({ route }: RootScreenProps<'CategoryForm'>): ReactElement {
  const categoryId = route.params?.categoryId;
  const query = useCategoryFormData(categoryId);
  return (
    <Sheet title={categoryId ? 'Edit category' : 'New category'}>
      <QueryContent query={query}>{(data) => <CategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
