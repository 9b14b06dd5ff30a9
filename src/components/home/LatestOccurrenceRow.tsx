import { type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { ListRow } from '@/components/common/ListRow';
import { useClock } from '@/contexts/ClockProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { LabeledOccurrence } from '@/types/aggregates';
import { formatRecentTime } from '@/utils/format/formatDate';
import { formatDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

import { LogAgainButton } from './LogAgainButton';

interface LatestOccurrenceRowProps {
  occurrence: LabeledOccurrence;
  loggedCount: number;
  onLogAgain: (occurrence: LabeledOccurrence) => void;
}

export function LatestOccurrenceRow({
  occurrence,
  loggedCount,
  onLogAgain,
}: LatestOccurrenceRowProps): ReactElement {
  const navigation = useRootNavigation();
  const clock = useClock();
  const caption = joinCaption(formatRecentTime(occurrence.occurredAt, clock), occurrence.context);
  const duration = formatDuration(occurrence.minutes);
  return (
    <ListRow
      aria-label={`Edit event: ${occurrence.problemTitle}, ${duration}, ${caption}`}
      leading={<ColorDot color={occurrence.categoryColor} />}
      title={occurrence.problemTitle}
      isTitleClamped
      caption={caption}
      value={<AppText variant="labelStrong">{duration}</AppText>}
      onPress={() => navigation.navigate('OccurrenceForm', { occurrenceId: occurrence.id })}
      action={
        <LogAgainButton
          problemTitle={occurrence.problemTitle}
          loggedCount={loggedCount}
          onPress={() => onLogAgain(occurrence)}
        />
      }
    />
  );
}
