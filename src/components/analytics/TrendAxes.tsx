import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { estimateTextWidth, MICRO_LINE_HEIGHT } from '@/theme/typography';
import { selectAxisLabels, type TimeAxis } from '@/utils/analytics/axisLabels';
import { getBucketX, type PlotFrame } from '@/utils/analytics/plotFrame';
import { formatDuration } from '@/utils/format/formatNumber';

interface ValueLabelsProps {
  /** Ascending. */
  ticks: number[];
  height: number;
}

interface TimeLabelsProps {
  axis: TimeAxis;
  /** Null until the plot has been measured. */
  frame: PlotFrame | null;
}

const MAX_MINUTE_AXIS = 90;
/** Wider than any label at any text size. Each label is centered in a box of this width. */
const LABEL_BOX_WIDTH = 240;

/** Up to 90 minutes the axis counts minutes, so that one axis never mixes units. */
function formatTick(minutes: number, maxTick: number): string {
  if (minutes === 0) return '0';
  return maxTick <= MAX_MINUTE_AXIS ? `${minutes} min` : formatDuration(minutes);
}

export function ValueLabels({ ticks, height }: ValueLabelsProps): ReactElement {
  return (
    <View aria-hidden style={[styles.valueLabels, { height }]}>
      {ticks.map((tick) => (
        <Caption key={tick} variant="micro">
          {formatTick(tick, Math.max(...ticks))}
        </Caption>
      ))}
    </View>
  );
}

export function TimeLabels({ axis, frame }: TimeLabelsProps): ReactElement {
  const { fontScale } = useLayoutMode();
  const rowStyle = [styles.timeLabels, { minHeight: MICRO_LINE_HEIGHT * fontScale }];
  if (!frame) return <View style={rowStyle} />;
  const labels = selectAxisLabels(axis, {
    bucketSpacing: getBucketX(frame, 1) - getBucketX(frame, 0),
    getTextWidth: (text) => estimateTextWidth(text.length, 'micro', fontScale),
  });
  return (
    <View aria-hidden style={rowStyle}>
      {labels.map(({ bucketIndex, text }) => (
        <View
          key={bucketIndex}
          style={[styles.labelBox, { left: getBucketX(frame, bucketIndex) - LABEL_BOX_WIDTH / 2 }]}
        >
          <Caption variant="micro">{text}</Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabels: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  timeLabels: { pointerEvents: 'none' },
  labelBox: { position: 'absolute', width: LABEL_BOX_WIDTH, alignItems: 'center' },
});
