import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { MergeTargetList } from '@/components/problems/MergeTargetList';
import { QueryContent } from '@/components/states/QueryContent';
import { useMergeData } from '@/hooks/formQueries';
import type { RootScreenProps } from '@/types/navigation';

export function MergeProblemScreen({ route }: RootScreenProps<'MergeProblem'>): ReactElement {
  const query = useMergeData(route.params.problemId);
  return (
    <Screen kind="modal" title="Merge into">
      <QueryContent query={query}>{(data) => <MergeTargetList {...data} />}</QueryContent>
    </Screen>
  );
}
