import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SEVERITY_LABELS } from '../../constants/logging';
import { useClock } from '../../contexts/ClockProvider';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { spacing } from '../../theme/metrics';
import type { Occurrence } from '../../types/model';
import { formatDateTime } from '../../utils/formatDate';
import { formatDuration, joinCaption } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { SeverityBars } from './SeverityBars';

export const OccurrenceRow = memo(function OccurrenceRow(props: {
  occurrence: Occurrence;
}): ReactElement {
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
      onPress={() => navigation.navigate('LogEvent', { occurrenceId: id })}
    />
  );
});

const styles = StyleSheet.create({
  value: { flexShrink: 0 },
  duration: { minWidth: spacing.xxl + spacing.xs, textAlign: 'right' },
});
