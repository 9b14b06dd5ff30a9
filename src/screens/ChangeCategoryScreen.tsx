import type { ReactElement } from 'react';

import { Sheet } from '@/components/overlays/Sheet';
import { ChangeCategoryForm } from '@/components/problems/ChangeCategoryForm';
import { QueryContent } from '@/components/states/QueryContent';
import { useProblemFormData } from '@/hooks/formQueries';
import type { RootScreenProps } from '@/types/navigation';

export function ChangeCategoryScreen({ route }: RootScreenProps<'ChangeCategory'>): ReactElement {
  const query = useProblemFormData(route.params.problemId);
  return (
    <Sheet title="Change category">
      <QueryContent query={query}>{(data) => <ChangeCategoryForm {...data} />}</QueryContent>
    </Sheet>
  );
}
