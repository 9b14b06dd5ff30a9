import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import { SEVERITY_LABELS } from '@/constants/logging';
import { useClock } from '@/contexts/ClockProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/metrics';
import type { Occurrence } from '@/types/model';
import { formatDateTime } from '@/utils/format/formatDate';
import { formatDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

import { SeverityBars } from './SeverityBars';

export function OccurrenceRow(props: { occurrence: Occurrence }): ReactElement {
  const { id, occurredAt, minutes, severity, context, note } = props.occurrence;
  const navigation = useRootNavigation();
  const time = formatDateTime(occurredAt, useClock());
  const duration = formatDuration(minutes);
  const nameParts = [time, duration, SEVERITY_LABELS[severity - 1], context, note];
  return (
    <ListRow
      aria-label={`Edit event: ${nameParts.filter(Boolean).join(', ')}`}
      title={time}
      titleVariant="label"
      caption={joinCaption(context, note.replace(/\s+/g, ' '))}
      value={
        <Row style={styles.value}>
          <SeverityBars severity={severity} />
          <AppText variant="labelStrong" style={styles.duration}>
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
  duration: { minWidth: spacing.xxl + spacing.xs, textAlign: 'right' },
});
