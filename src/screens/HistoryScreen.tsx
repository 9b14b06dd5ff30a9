import type { ReactElement } from 'react';

import { Caption } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { OccurrenceRow } from '@/components/occurrences/OccurrenceRow';
import { EmptyState } from '@/components/states/EmptyState';
import { GoBackButton } from '@/components/states/GoBackButton';
import { QueryContent } from '@/components/states/QueryContent';
import { useProblemOccurrences } from '@/hooks/occurrences/useHistory';
import { useProblemDetail } from '@/hooks/problems/useProblemDetail';
import type { RootScreenProps } from '@/types/navigation';
import { formatTotals } from '@/utils/format/formatNumber';

export function HistoryScreen({ route }: RootScreenProps<'History'>): ReactElement {
  const problemId = route.params?.problemId ?? '';
  const problem = useProblemDetail(problemId).data?.problem;
  const query = useProblemOccurrences(problemId);

  return (
    <Screen kind="pushed" title={problem?.title ?? 'Events'}>
      <QueryContent query={query}>
        {(occurrences) => (
          <VirtualCardList
            items={occurrences}
            renderRow={(occurrence) => <OccurrenceRow occurrence={occurrence} />}
            onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
            ListHeaderComponent={
              problem?.count ? <Caption isCentered>{formatTotals(problem)}</Caption> : null
            }
            ListEmptyComponent={
              <EmptyState
                drawing="straightened"
                title="No events"
                message="This problem has no events left."
              >
                <GoBackButton />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
