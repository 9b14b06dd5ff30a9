import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { DeleteCategoryForm } from '../components/settings/DeleteCategoryForm';
import { useSnapshotQuery } from '../hooks/useRepositoryQuery';
import { requireById } from '../services/guards';
import type { RootScreenProps } from '../types/navigation';

export function DeleteCategoryScreen({ route }: RootScreenProps<'DeleteCategory'>): ReactElement {
  const { categoryId } = route.params;
  const query = useSnapshotQuery(async (reader) => {
    const categories = await reader.listCategoryUsage();
    return {
      category: requireById(categories, 'category', categoryId),
      otherCategories: categories.filter(({ id }) => id !== categoryId),
    };
  });
  return (
    <Sheet title="Delete category">
      <QueryContent query={query}>{(data) => <DeleteCategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
