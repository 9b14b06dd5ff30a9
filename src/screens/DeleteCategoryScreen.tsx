import type { ReactElement } from 'react';

import { DeleteCategoryForm } from '@/components/categories/DeleteCategoryForm';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryContent';
import { useCategoryDeletionData } from '@/hooks/formQueries';
import type { RootScreenProps } from '@/types/navigation';

export function DeleteCategoryScreen({ route }: RootScreenProps<'DeleteCategory'>): ReactElement {
  const query = useCategoryDeletionData(route.params.categoryId);
  return (
    <Sheet title="Delete category">
      <QueryContent query={query}>{(data) => <DeleteCategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
