import type { ReactElement } from 'react';

import { Sheet } from '@/components/overlays/Sheet';
import { RenameProblemForm } from '@/components/problems/RenameProblemForm';
import { QueryContent } from '@/components/states/QueryContent';
import { useProblemFormData } from '@/hooks/formQueries';
import type { RootScreenProps } from '@/types/navigation';

export function RenameProblemScreen({ route }: RootScreenProps<'RenameProblem'>): ReactElement {
  const query = useProblemFormData(route.params.problemId);
  return (
    <Sheet title="Rename problem">
      <QueryContent query={query}>
        {({ problem }) => <RenameProblemForm problem={problem} />}
      </QueryContent>
    </Sheet>
  );
}
