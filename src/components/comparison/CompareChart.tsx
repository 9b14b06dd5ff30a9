import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText, Caption } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Layout';
import { useTheme } from '@/contexts/ThemeProvider';
import { useMeasuredWidth } from '@/hooks/common/useMeasuredWidth';
import type { SolutionComparison } from '@/services/queries/comparison';
import { spacing } from '@/theme/metrics';
import { TONE_COLORS } from '@/theme/tones';
import { formatWindowDates } from '@/utils/comparison/comparisonText';
import { formatDuration } from '@/utils/format/formatNumber';

const CHART_HEIGHT = 80;
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;
const EMPTY_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.72;
const BAR_RADIUS = 3;
const CENTER_GAP = spacing.md;

export function CompareChart({ comparison }: { comparison: SolutionComparison }): ReactElement {
  const { colors } = useTheme();
  const { width, handleLayout } = useMeasuredWidth();
  const { dailyMinutes, windowDays, elapsedDays, isComplete, headline } = comparison;
  const dates = formatWindowDates(comparison);
  const afterColor = colors[TONE_COLORS[headline.tone].accent];
  const maxMinutes = Math.max(...dailyMinutes);
  const slotWidth = (width - CENTER_GAP) / dailyMinutes.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const pendingX = (width + CENTER_GAP) / 2 + (elapsedDays + 1) * slotWidth;
  const describePeak = (days: number[]): string => formatDuration(Math.max(...days));
  const summary =
    `Time lost each day. The worst day cost ${describePeak(dailyMinutes.slice(0, windowDays))} ` +
    `before the fix (${dates.before}), and ${describePeak(dailyMinutes.slice(windowDays))} ` +
    `after it (${dates.after}).`;

  const bars = dailyMinutes.map((minutes, index) => {
    const isAfter = index >= windowDays;
    const barColor = isAfter ? afterColor : colors.neutral;
    const height =
      minutes === 0
        ? EMPTY_BAR_HEIGHT
        : Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / maxMinutes);
    return (
      <Rect
        key={index}
        x={index * slotWidth + (slotWidth - barWidth) / 2 + (isAfter ? CENTER_GAP : 0)}
        y={CHART_HEIGHT - height}
        width={barWidth}
        height={height}
        rx={Math.min(BAR_RADIUS, barWidth / 2, height / 2)}
        fill={minutes === 0 ? colors.border : barColor}
      />
    );
  });

  return (
    <Column gap="xs" accessible role="img" aria-label={summary}>
      <View style={styles.plot} onLayout={handleLayout}>
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {/* Days that have not begun are shaded, so that they do not read as days without events. */}
            {!isComplete && pendingX < width - 1 && (
              <Rect
                x={pendingX}
                width={width - pendingX}
                height={CHART_HEIGHT}
                rx={BAR_RADIUS}
                fill={colors.surfaceMuted}
                opacity={0.6}
              />
            )}
            {bars}
            <Line
              x1={width / 2}
              x2={width / 2}
              y1={0}
              y2={CHART_HEIGHT}
              stroke={colors.primary}
              strokeWidth={1.5}
              strokeDasharray={[3, 3]}
            />
          </Svg>
        )}
      </View>
      <Row>
        <Caption variant="micro" style={styles.beforeLabel}>
          {dates.before}
        </Caption>
        <AppText variant="microStrong" color="primary">
          Fix
        </AppText>
        <Caption variant="micro" style={styles.afterLabel}>
          {dates.after}
        </Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  beforeLabel: { flex: 1 },
  afterLabel: { flex: 1, textAlign: 'right' },
});
