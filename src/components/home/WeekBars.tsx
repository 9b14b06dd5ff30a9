import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import type { HomeDay } from '@/services/queries/home';
import { spacing } from '@/theme/metrics';

const MAX_BAR_HEIGHT = 34;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH = 10;
const CHART_WIDTH = 116;
/** Indexed by `Date.getDay()`. */
const WEEKDAY_INITIALS = 'SMTWTFS';

/** One bar of minutes a day. It narrows beside a long total, and its card's name summarizes it. */
export function WeekBars({ days }: { days: HomeDay[] }): ReactElement {
  const styles = useStyles();
  const maxMinutes = Math.max(1, ...days.map(({ minutes }) => minutes));

  return (
    <View aria-hidden style={styles.chart}>
      {days.map(({ start, minutes }, index) => {
        const isToday = index === days.length - 1;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / maxMinutes);
        return (
          <View key={start} style={styles.day}>
            <View
              style={[
                styles.bar,
                isToday && styles.todayBar,
                { height, marginTop: MAX_BAR_HEIGHT - height },
              ]}
            />
            <AppText
              variant={isToday ? 'microStrong' : 'micro'}
              color={isToday ? 'textPrimary' : 'textSecondary'}
            >
              {WEEKDAY_INITIALS[new Date(start).getDay()]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { flexDirection: 'row', width: CHART_WIDTH, flexShrink: 1 },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: BAR_WIDTH,
    maxWidth: '80%',
    borderRadius: spacing.xs,
    backgroundColor: colors.mutedBar,
  },
  todayBar: { backgroundColor: colors.primary },
}));
