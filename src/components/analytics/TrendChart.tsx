import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated from 'react-native-reanimated';

import { Column } from '@/components/common/Layout';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useTrendLayout } from '@/hooks/analytics/useTrendLayout';
import { useEntryAnimation } from '@/hooks/common/useMotion';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/metrics';
import { getBucketPosition } from '@/utils/analytics/chartScale';
import { findNearestBucketIndex } from '@/utils/analytics/plotFrame';
import { getLatestInstant, type TrendBucket } from '@/utils/analytics/trend';
import type { BucketUnit } from '@/utils/common/timeRanges';
import { formatBucket } from '@/utils/format/formatBucket';
import { formatDuration } from '@/utils/format/formatNumber';

import { TimeLabels, ValueLabels } from './TrendAxes';
import { TrendPlot } from './TrendPlot';
import { TrendReadout } from './TrendReadout';

interface TrendChartProps {
  /** At least one of them holds an occurrence. */
  buckets: TrendBucket[];
  unit: BucketUnit;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function TrendChart({ buckets, unit }: TrendChartProps): ReactElement {
  const { now } = useClock();
  const { isStacked } = useLayoutMode();
  const navigation = useRootNavigation();
  const entryAnimation = useEntryAnimation(spacing.xs);
  const { ticks, timeAxis, frame, height, handleLayout } = useTrendLayout(buckets, unit);
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);

  const values = buckets.map(({ minutes }) => minutes);
  const peakIndex = values.lastIndexOf(Math.max(...values));
  const firstIndex = buckets.findIndex(({ coverage }) => coverage !== 'unlogged');
  const lastIndex = buckets.length - 1;
  const selectedIndex = Math.min(Math.max(requestedIndex ?? peakIndex, firstIndex), lastIndex);

  function describeBucket(index: number, separator = ' · '): string {
    const bucket = buckets[index];
    if (!bucket) return '';
    const suffix = bucket.coverage === 'unfinished' && unit !== 'day' ? ' so far' : '';
    return formatBucket(bucket, unit, now) + separator + formatDuration(bucket.minutes) + suffix;
  }

  function selectTouchedBucket({ nativeEvent }: GestureResponderEvent): void {
    if (frame) setRequestedIndex(findNearestBucketIndex(frame, nativeEvent.locationX));
  }

  // History lists the newest day first, so a week or a month starts at its last day.
  function openHistory(): void {
    const bucket = buckets[selectedIndex];
    if (bucket) navigation.navigate('History', { day: getLatestInstant(bucket, now) });
  }

  return (
    <Animated.View style={entryAnimation}>
      <TrendReadout
        label={describeBucket(selectedIndex, isStacked ? '\n' : undefined)}
        position={getBucketPosition(selectedIndex, buckets.length)}
        onPress={openHistory}
      />
      <View style={styles.axes}>
        <ValueLabels ticks={ticks} height={height} />
        <Column fill>
          <View
            testID="trend-plot"
            accessible
            accessibilityRole="adjustable"
            aria-label={`Time lost per ${unit}. Highest: ${describeBucket(peakIndex)}. Latest: ${describeBucket(lastIndex)}.`}
            aria-valuetext={describeBucket(selectedIndex)}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              setRequestedIndex(selectedIndex + (actionName === 'increment' ? 1 : -1))
            }
            style={[styles.plot, { height }]}
            onLayout={handleLayout}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectTouchedBucket}
            onResponderMove={selectTouchedBucket}
          >
            {frame && (
              <TrendPlot
                frame={frame}
                buckets={buckets}
                ticks={ticks}
                selectedIndex={selectedIndex}
              />
            )}
          </View>
          <TimeLabels axis={timeAxis} frame={frame} />
        </Column>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  axes: { flexDirection: 'row' },
  // `box-only` makes the plot the touch target, so that `locationX` is relative to it.
  plot: { pointerEvents: 'box-only' },
});
