import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { Row } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import { SEVERITY_LABELS } from '@/constants/logging';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/metrics';
import type { LabeledOccurrence } from '@/types/aggregates';
import type { Occurrence } from '@/types/model';
import { formatDateTime, formatTime } from '@/utils/format/formatDate';
import { formatDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

import { SeverityBars } from './SeverityBars';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** For a list of several problems. The title then leads the row, and the time its caption. */
  label?: Pick<LabeledOccurrence, 'problemTitle' | 'categoryColor'>;
  /** Set under a heading that names the day. */
  isDateHidden?: boolean;
}

export function OccurrenceRow({
  occurrence,
  label,
  isDateHidden,
}: OccurrenceRowProps): ReactElement {
  const { id, occurredAt, minutes, severity, context, note } = occurrence;
  const navigation = useRootNavigation();
  const clock = useClock();
  const { isNarrow, isStacked } = useLayoutMode();
  const dateTime = formatDateTime(occurredAt, clock);
  const time = isDateHidden ? formatTime(occurredAt, clock) : dateTime;
  const duration = formatDuration(minutes);
  const nameParts = [
    label?.problemTitle,
    dateTime,
    duration,
    SEVERITY_LABELS[severity - 1],
    context,
    note,
  ];
  return (
    <ListRow
      aria-label={`Edit event: ${nameParts.filter(Boolean).join(', ')}`}
      leading={label && <ColorDot color={label.categoryColor} />}
      title={label?.problemTitle ?? time}
      titleVariant={label ? 'body' : 'label'}
      isTitleClamped
      caption={joinCaption(label && time, context, note.replace(/\s+/g, ' '))}
      value={
        <Row style={[styles.value, isNarrow && !isStacked && styles.narrowValue]}>
          <SeverityBars severity={severity} />
          <AppText variant="labelStrong" style={!isStacked && styles.duration}>
            {duration}
          </AppText>
        </Row>
      }
      onPress={() => navigation.navigate('OccurrenceForm', { occurrenceId: id })}
    />
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0 },
  // With the bars under the duration, the title keeps enough width for whole words.
  narrowValue: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: spacing.xs },
  duration: { minWidth: spacing.xxl + spacing.xs, textAlign: 'right' },
});
