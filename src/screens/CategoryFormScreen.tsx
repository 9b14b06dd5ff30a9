import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { CategoryForm } from '../components/settings/CategoryForm';
import { useSnapshotQuery } from '../hooks/useRepositoryQuery';
import { requireById } from '../services/guards';
import type { RootScreenProps } from '../types/navigation';

export function CategoryFormScreen({ route }: RootScreenProps<'CategoryForm'>): ReactElement {
  const categoryId = route.params?.categoryId;
  const query = useSnapshotQuery(async (reader) => {
    const categories = await reader.listCategories();
    return {
      category: categoryId ? requireById(categories, 'category', categoryId) : undefined,
      otherCategories: categories.filter(({ id }) => id !== categoryId),
    };
  });
  return (
    <Sheet title={categoryId ? 'Edit category' : 'New category'}>
      <QueryContent query={query}>{(data) => <CategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
