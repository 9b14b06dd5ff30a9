import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { ProblemDetailContent } from '@/components/problems/ProblemDetailContent';
import { ProblemMenu } from '@/components/problems/ProblemMenu';
import { EmptyState } from '@/components/states/EmptyState';
import { GoBackButton } from '@/components/states/GoBackButton';
import { QueryContent } from '@/components/states/QueryContent';
import { useProblemDetail } from '@/hooks/problems/useProblemDetail';
import type { RootScreenProps } from '@/types/navigation';

/** The scroll offset at which the large title has left the screen and the header takes it over. */
const TITLE_SCROLL_OFFSET = 40;
const SCROLL_EVENT_INTERVAL_MS = 50;

export function ProblemDetailScreen({ route }: RootScreenProps<'ProblemDetail'>): ReactElement {
  const query = useProblemDetail(route.params.problemId);
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  return (
    <Screen
      kind="pushed"
      title={isTitleHidden && query.data ? query.data.problem.title : ''}
      headerAction={query.data && <ProblemMenu detail={query.data} />}
    >
      <ScrollContent
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) =>
          setIsTitleHidden(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <QueryContent query={query} isInline>
          {(detail) =>
            detail ? (
              <ProblemDetailContent detail={detail} />
            ) : (
              <EmptyState
                drawing="dotted"
                title="This problem is gone"
                message="It was merged into another problem, or deleted."
              >
                <GoBackButton />
              </EmptyState>
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
