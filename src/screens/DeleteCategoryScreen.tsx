import type { ReactElement } from 'react';

import { CategoryField } from '@/components/forms/CategoryField';
import { SheetForm } from '@/components/forms/SheetForm';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryContent';
import {
  useCategoryDeletionData,
  useCategoryDeletionForm,
  type CategoryFormData,
} from '@/hooks/categories/useCategoryForms';
import type { CategoryUsage } from '@/types/aggregates';
import type { RootScreenProps } from '@/types/navigation';
import { formatCategoryUsage, isCategoryInUse } from '@/utils/categories/categoryUsage';
import { quoteText } from '@/utils/format/formatText';

function DeleteCategoryForm(data: CategoryFormData<CategoryUsage>): ReactElement {
  const { form, replacement, handleDelete } = useCategoryDeletionForm(data);
  const { category, otherCategories } = data;
  const isInUse = isCategoryInUse(category);
  const name = quoteText(category.name);
  return (
    <SheetForm
      description={
        isInUse
          ? `${name} has ${formatCategoryUsage(category)}. They move to the category you choose.`
          : `${name} isn’t used by any problem or event.`
      }
      submitLabel={isInUse ? 'Move and delete' : 'Delete'}
      submitVariant="danger"
      form={form}
      onSubmit={handleDelete}
    >
      {isInUse && <CategoryField {...replacement} title="Move to" categories={otherCategories} />}
    </SheetForm>
  );
}

export function DeleteCategoryScreen({ route }: RootScreenProps<'DeleteCategory'>): ReactElement {
  const query = useCategoryDeletionData(route.params.categoryId);
  return (
    <Sheet title="Delete category">
      <QueryContent query={query}>{(data) => <DeleteCategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
