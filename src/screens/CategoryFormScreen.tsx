import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { CategoryForm } from '../components/settings/CategoryForm';
import { useCategoryFormData } from '../hooks/formQueries';
import type { RootScreenProps } from '../types/navigation';

export function CategoryFormScreen({ route }: RootScreenProps<'CategoryForm'>): ReactElement {
  const categoryId = route.params?.categoryId;
  const query = useCategoryFormData(categoryId);
  return (
    <Sheet title={categoryId ? 'Edit category' : 'New category'}>
      <QueryContent query={query}>{(data) => <CategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
