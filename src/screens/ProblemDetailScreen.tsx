import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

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
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  return (
    <Screen
      kind="pushed"
      title={isTitleHidden && query.data ? query.data.problem.title : ''}
      headerAction={query.data && <ProblemMenu detail={query.data} />}
    >
      <ScrollContent
        ref={scrollRef}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) =>
          setIsTitleHidden(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <QueryContent query={query} isInline>
          {(detail) =>
            detail ? (
              <ProblemDetailContent
                // A new fix resets the choices on the Compare card.
                key={detail.solutions[0]?.id}
                detail={detail}
                onScrollRequest={(y) =>
                  scrollRef.current?.scrollTo({ y, animated: !isMotionReduced })
                }
              />
            ) : (
              <EmptyState
                drawing="dotted"
                title="This problem is gone"
                message="It was removed with its last event, or merged into another problem."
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
