import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Sheet } from '../components/common/Sheet';
import { RenameProblemForm } from '../components/problems/RenameProblemForm';
import { useProblemFormData } from '../hooks/formQueries';
import type { RootScreenProps } from '../types/navigation';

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
