import type { ReactElement } from 'react';

import { CategoryForm } from '@/components/categories/CategoryForm';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryContent';
import { useCategoryFormData } from '@/hooks/formQueries';
import type { RootScreenProps } from '@/types/navigation';

export function CategoryFormScreen({ route }: RootScreenProps<'CategoryForm'>): ReactElement {
  const categoryId = route.params?.categoryId;
  const query = useCategoryFormData(categoryId);
  return (
    <Sheet title={categoryId ? 'Edit category' : 'New category'}>
      <QueryContent query={query}>{(data) => <CategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
