import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { ChangeCategoryForm } from '../components/problems/ChangeCategoryForm';
import { useSnapshotQuery } from '../hooks/useRepositoryQuery';
import { requireProblem } from '../services/guards';
import type { RootScreenProps } from '../types/navigation';

export function ChangeCategoryScreen({ route }: RootScreenProps<'ChangeCategory'>): ReactElement {
  const { problemId } = route.params;
  const query = useSnapshotQuery(async (reader) => ({
    problem: await requireProblem(reader, problemId),
    categories: await reader.listCategories(),
  }));
  return (
    <Sheet title="Change category">
      <QueryContent query={query}>{(data) => <ChangeCategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
