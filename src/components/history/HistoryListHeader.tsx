import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { Chip } from '@/components/forms/Chip';
import { useClock } from '@/contexts/ClockProvider';
import { spacing } from '@/theme/metrics';
import type { HistorySummary } from '@/types/history';
import type { Timestamp } from '@/types/model';
import { formatCount, formatDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';
import { formatHistoryDay } from '@/utils/history/historyDays';

interface HistoryListHeaderProps {
  summary: HistorySummary;
  /** Without a day, the list returns to the newest event. */
  onSelectDay: (day?: Timestamp) => void;
}

const MAX_TITLE_LINE_COUNT = 3;

/** Says what the list is limited to and, after a jump, leads back to the newer days. */
export function HistoryListHeader({ summary, onSelectDay }: HistoryListHeaderProps): ReactElement {
  const { problemTitle, totals, isSearch, newerDay } = summary;
  const { now } = useClock();
  return (
    <Column>
      {totals && (
        <Column gap="xxs" style={styles.totals}>
          {problemTitle !== null && (
            <AppText
              variant="heading"
              role="heading"
              numberOfLines={MAX_TITLE_LINE_COUNT}
              isCentered
            >
              {problemTitle}
            </AppText>
          )}
          <Caption variant="label" aria-live="polite" isCentered>
            {joinCaption(
              formatCount(totals.count, isSearch ? 'matching event' : 'event'),
              formatDuration(totals.minutes),
            )}
          </Caption>
        </Column>
      )}
      {newerDay && (
        <Row wrap justify="space-between">
          <Chip
            role="button"
            icon="arrow-up"
            label={formatHistoryDay(newerDay, now, true)}
            aria-label={`Show the next day with events: ${formatHistoryDay(newerDay, now, false)}`}
            isSelected={false}
            onPress={() => onSelectDay(newerDay)}
          />
          <TextButton label="Back to latest" onPress={() => onSelectDay()} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
