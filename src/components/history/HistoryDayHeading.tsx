import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { spacing } from '@/theme/metrics';
import type { HistoryDay } from '@/types/history';
import { describeTotals, formatCount, formatDuration } from '@/utils/format/formatNumber';
import { formatHistoryDay } from '@/utils/history/historyDays';

export function HistoryDayHeading({ day }: { day: HistoryDay }): ReactElement {
  const { now } = useClock();
  const { isNarrow } = useLayoutMode();
  const { start, totals } = day;
  const isEmpty = totals.count === 0;
  const spokenTotals = isEmpty ? 'No events' : describeTotals(totals);
  return (
    <View
      accessible
      role="heading"
      aria-label={`${formatHistoryDay(start, now, false)}: ${spokenTotals}`}
      style={styles.heading}
    >
      <Caption variant="captionStrong">{formatHistoryDay(start, now, isNarrow)}</Caption>
      {isEmpty ? (
        <Caption>No events</Caption>
      ) : (
        <Caption>
          {formatCount(totals.count, 'event')} ·{' '}
          <Caption variant="captionStrong">{formatDuration(totals.minutes)}</Caption>
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
