import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { spacing } from '@/theme/metrics';
import type { HistoryDay } from '@/types/history';
import { describeTotals, formatCount, formatDuration } from '@/utils/format/formatNumber';
import { formatHistoryDay } from '@/utils/history/historyDays';

export function HistoryDayHeading({ day }: { day: HistoryDay }): ReactElement {
  const styles = useStyles();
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

const useStyles = createStylesHook(({ colors }) => ({
  // Opaque from edge to edge, because rows and their shadows scroll under it.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
