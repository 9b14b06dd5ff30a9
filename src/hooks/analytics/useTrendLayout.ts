import type { LayoutChangeEvent } from 'react-native';

import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useMeasuredWidth } from '@/hooks/common/useMeasuredWidth';
import { spacing } from '@/theme/metrics';
import { estimateTextWidth, MICRO_LINE_HEIGHT } from '@/theme/typography';
import { planTimeAxis, type TimeAxis } from '@/utils/analytics/axisLabels';
import { computeAxisTicks } from '@/utils/analytics/chartScale';
import type { PlotFrame } from '@/utils/analytics/plotFrame';
import type { TrendBucket } from '@/utils/analytics/trend';
import type { BucketUnit } from '@/utils/common/timeRanges';

interface TrendLayout {
  /** Ascending axis values in minutes. */
  ticks: number[];
  timeAxis: TimeAxis;
  height: number;
  /** Null until the plot has been measured. */
  frame: PlotFrame | null;
  handleLayout: (event: LayoutChangeEvent) => void;
}

const MIN_DATA_HEIGHT = 104;
/** Room for the marker at either end of the line. */
const MIN_INSET = spacing.sm;
/** How far the last time label may reach into the card's padding. */
const MAX_LABEL_OVERHANG = spacing.sm;

export function useTrendLayout(buckets: TrendBucket[], unit: BucketUnit): TrendLayout {
  const { now } = useClock();
  const { fontScale } = useLayoutMode();
  const { width, handleLayout } = useMeasuredWidth();

  const ticks = computeAxisTicks(Math.max(...buckets.map(({ minutes }) => minutes)));
  const timeAxis = planTimeAxis(buckets, unit, now);
  const lineHeight = MICRO_LINE_HEIGHT * fontScale;
  const dataHeight = Math.max(MIN_DATA_HEIGHT, ticks.length * lineHeight);
  const lastLabelLength = timeAxis.candidates.at(-1)?.text.length ?? 0;
  const lastLabelWidth = estimateTextWidth(lastLabelLength, 'micro', fontScale);

  // Half a line above and below centers the outer value labels on their grid lines.
  const frame = {
    left: MIN_INSET,
    right: width - Math.max(MIN_INSET, lastLabelWidth / 2 - MAX_LABEL_OVERHANG),
    top: lineHeight / 2,
    bottom: lineHeight / 2 + dataHeight,
    bucketCount: buckets.length,
    maxMinutes: Math.max(...ticks),
  };
  return {
    ticks,
    timeAxis,
    height: dataHeight + lineHeight,
    frame: width > 0 ? frame : null,
    handleLayout,
  };
}
