import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Layout';
import { useClock } from '@/contexts/ClockProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import { spacing } from '@/theme/metrics';
import { formatDate } from '@/utils/format/formatDate';
import { formatDuration } from '@/utils/format/formatNumber';
import type { WeekMinutes } from '@/utils/patterns/breakdown';

interface WeeklyBarsProps {
  /** Oldest first. The last week is the current one. */
  weeks: WeekMinutes[];
  color: string;
}

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const EMPTY_BAR_HEIGHT = 2;
const UNFINISHED_OPACITY = 0.45;

export function WeeklyBars({ weeks, color }: WeeklyBarsProps): ReactElement {
  const { colors } = useTheme();
  const { now } = useClock();
  const maxMinutes = Math.max(...weeks.map(({ minutes }) => minutes));
  const firstDate = formatDate(weeks[0]!.start, now);
  const durations = weeks.map(({ minutes }) => formatDuration(minutes)).join(', ');

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={`Time lost each week, from ${firstDate} to this week: ${durations}`}
    >
      <Caption variant="micro">Up to {formatDuration(maxMinutes)} a week</Caption>
      <Row gap="xs" style={styles.plot}>
        {weeks.map(({ start, minutes }, index) => (
          <View
            key={start}
            style={[
              styles.bar,
              minutes === 0
                ? { height: EMPTY_BAR_HEIGHT, backgroundColor: colors.border }
                : {
                    height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * minutes) / maxMinutes),
                    backgroundColor: color,
                    opacity: index === weeks.length - 1 ? UNFINISHED_OPACITY : 1,
                  },
            ]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        <Caption variant="micro">{firstDate}</Caption>
        <Caption variant="micro">This week</Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: spacing.xs },
});
