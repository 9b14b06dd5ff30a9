import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { DeleteCategoryForm } from '../components/settings/DeleteCategoryForm';
import { useCategoryDeletionData } from '../hooks/formQueries';
import type { RootScreenProps } from '../types/navigation';

export function DeleteCategoryScreen({ route }: RootScreenProps<'DeleteCategory'>): ReactElement {
  const query = useCategoryDeletionData(route.params.categoryId);
  return (
    <Sheet title="Delete category">
      <QueryContent query={query}>{(data) => <DeleteCategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
