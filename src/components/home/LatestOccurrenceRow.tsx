import { memo, type ReactElement } from 'react';

import { useClock } from '../../contexts/ClockProvider';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { LabeledOccurrence } from '../../types/aggregates';
import { formatRecentTime } from '../../utils/formatDate';
import { formatDuration, joinCaption } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { ColorDot } from '../common/ColorDot';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

/** The fields are separate props, so that a row is not re-rendered when a new one moves it down. */
interface LatestOccurrenceRowProps extends LabeledOccurrence {
  onLogAgain: (occurrence: LabeledOccurrence) => void;
}

export const LatestOccurrenceRow = memo(function LatestOccurrenceRow({
  onLogAgain,
  ...occurrence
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
      onPress={() => navigation.navigate('LogEvent', { occurrenceId: occurrence.id })}
      action={
        <IconButton
          icon="repeat"
          variant="filled"
          label={`Log again: ${occurrence.problemTitle}`}
          onPress={() => onLogAgain(occurrence)}
        />
      }
    />
  );
});
