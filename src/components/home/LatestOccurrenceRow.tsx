import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { ListRow } from '@/components/common/ListRow';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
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
  const { isNarrow, isStacked } = useLayoutMode();
  const caption = joinCaption(formatRecentTime(occurrence.occurredAt, clock), occurrence.context);
  const duration = formatDuration(occurrence.minutes);
  // With the hours on their own line, the title keeps enough width for whole words.
  const durationText = isNarrow && !isStacked ? duration.replace('h ', 'h\n') : duration;
  return (
    <ListRow
      aria-label={`Edit event: ${occurrence.problemTitle}, ${duration}, ${caption}`}
      leading={<ColorDot color={occurrence.categoryColor} />}
      title={occurrence.problemTitle}
      isTitleClamped
      caption={caption}
      value={
        <AppText variant="labelStrong" style={styles.duration}>
          {durationText}
        </AppText>
      }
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

const styles = StyleSheet.create({
  duration: { textAlign: 'right' },
});
