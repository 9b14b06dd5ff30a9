import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated from 'react-native-reanimated';

import { Caption } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Column } from '@/components/common/Layout';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useMeasuredWidth } from '@/hooks/common/useMeasuredWidth';
import { useEntryAnimation } from '@/hooks/common/useMotion';
import type { TrendBucket } from '@/services/queries/analytics';
import { spacing } from '@/theme/metrics';
import {
  computeAxisTicks,
  findNearestBucketIndex,
  getBucketPosition,
  selectLabelIndexes,
} from '@/utils/analytics/chartScale';
import type { BucketUnit } from '@/utils/common/timeRanges';
import { formatBucket, formatBucketStart } from '@/utils/format/formatBucket';
import { formatDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

import { PLOT_HEIGHT, PLOT_INSET, TrendPlot } from './TrendPlot';

interface TrendChartProps {
  buckets: TrendBucket[];
  unit: BucketUnit;
}

function AxisLabel({ children }: { children: string }): ReactElement {
  return <Caption variant="micro">{children}</Caption>;
}

/** Up to 90 minutes the axis counts minutes, so that one axis never mixes units. */
function formatTick(minutes: number, maxTick: number): string {
  if (minutes === 0) return '0';
  return maxTick <= 90 ? `${minutes} min` : formatDuration(minutes);
}

export function TrendChart({ buckets, unit }: TrendChartProps): ReactElement {
  const { now } = useClock();
  const { isStacked } = useLayoutMode();
  const entryAnimation = useEntryAnimation(spacing.xs);
  const { width, handleLayout } = useMeasuredWidth();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const values = buckets.map((bucket) => bucket.minutes);
  const peakMinutes = values.reduce((max, value) => Math.max(max, value), 0);
  const peakIndex = values.lastIndexOf(peakMinutes);
  const ticks = computeAxisTicks(peakMinutes);
  const selectedIndex = Math.min(touchedIndex ?? peakIndex, buckets.length - 1);
  const position = getBucketPosition(selectedIndex, buckets.length);
  const labelIndexes = selectLabelIndexes(buckets.length, !isStacked);

  function describeBucket(index: number): string {
    const bucket = buckets[index];
    return bucket
      ? joinCaption(formatBucket(bucket, unit, now), formatDuration(bucket.minutes))
      : '';
  }

  function selectTouchedBucket({ nativeEvent }: GestureResponderEvent): void {
    const touchPosition = (nativeEvent.locationX - PLOT_INSET) / (width - 2 * PLOT_INSET);
    setTouchedIndex(findNearestBucketIndex(touchPosition, buckets.length));
  }

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Time lost per ${unit}. Highest: ${describeBucket(peakIndex)}. Latest: ${describeBucket(buckets.length - 1)}.`}
      style={[styles.chart, entryAnimation]}
    >
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <AxisLabel key={tick}>{formatTick(tick, Math.max(...ticks))}</AxisLabel>
        ))}
      </View>
      <Column fill>
        {/* The spacers keep the badge over its marker without letting it leave the chart. */}
        <View style={styles.readout}>
          <View style={{ flexGrow: position }} />
          <Badge label={describeBucket(selectedIndex)} />
          <View style={{ flexGrow: 1 - position }} />
        </View>
        <View
          testID="trend-plot"
          style={styles.plot}
          onLayout={handleLayout}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedBucket}
          onResponderMove={selectTouchedBucket}
        >
          {width > 0 && (
            <TrendPlot width={width} values={values} ticks={ticks} selectedIndex={selectedIndex} />
          )}
        </View>
        <View style={[styles.timeAxis, buckets.length === 1 && styles.centered]}>
          {buckets
            .filter((_, index) => labelIndexes.includes(index))
            .map((bucket) => (
              <AxisLabel key={bucket.start}>{formatBucketStart(bucket, unit, now)}</AxisLabel>
            ))}
        </View>
      </Column>
    </Animated.View>
  );
}

const TIME_AXIS_HEIGHT = 22;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  valueAxis: {
    height: PLOT_HEIGHT,
    marginBottom: TIME_AXIS_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  readout: { flexDirection: 'row' },
  // `box-only` makes the plot the touch target, so that `locationX` is relative to it.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  timeAxis: {
    minHeight: TIME_AXIS_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: PLOT_INSET,
  },
  centered: { justifyContent: 'center' },
});
