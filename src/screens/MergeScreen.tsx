import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { QueryContent } from '@/components/states/QueryContent';
import { useMerge, useMergeCandidates } from '@/hooks/problems/useMerge';
import type { RootScreenProps } from '@/types/navigation';
import { formatTotals } from '@/utils/format/formatNumber';

export function MergeScreen({ route: { params } }: RootScreenProps<'Merge'>): ReactElement {
  const query = useMergeCandidates();
  const merge = useMerge();
  const sourceIds = 'problemId' in params ? [params.problemId] : params.lookAlikeIds;
  return (
    <Screen kind="modal" title="Merge into">
      <QueryContent query={query}>
        {(problems) => (
          <VirtualCardList
            items={problems.filter(({ id }) => !sourceIds.includes(id))}
            renderRow={(problem) => (
              <ListRow
                title={problem.title}
                caption={formatTotals(problem)}
                onPress={() => merge({ targetId: problem.id, sourceIds })}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
