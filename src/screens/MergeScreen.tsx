import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { MergeChecklist } from '@/components/merge/MergeChecklist';
import { QueryContent } from '@/components/states/QueryContent';
import { useMergeData } from '@/hooks/problems/useMerge';
import type { RootScreenProps } from '@/types/navigation';

export function MergeScreen({ route: { params } }: RootScreenProps<'Merge'>): ReactElement {
  return (
    <Screen kind="modal" title="Same thing?">
      <QueryContent query={useMergeData()}>
        {(data) => <MergeChecklist data={data} params={params} />}
      </QueryContent>
    </Screen>
  );
}
