import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';
import { getBucketX, getMinutesY, type PlotFrame } from '@/utils/analytics/plotFrame';
import type { TrendBucket } from '@/utils/analytics/trend';
import { createTrendPaths } from '@/utils/analytics/trendPaths';

interface TrendPlotProps {
  frame: PlotFrame;
  buckets: TrendBucket[];
  /** The minutes at which grid lines are drawn. */
  ticks: number[];
  selectedIndex: number;
}

const MARKER_RADIUS = 5;
const LINE_WIDTH = 2;
const DASH_PATTERN = [2, 5];

export function TrendPlot({ frame, buckets, ticks, selectedIndex }: TrendPlotProps): ReactElement {
  const { colors } = useTheme();
  const points = buckets.map(({ minutes, coverage }, index) => ({
    x: getBucketX(frame, index),
    y: getMinutesY(frame, minutes),
    coverage,
  }));
  const paths = createTrendPaths(points, frame.bottom);
  const marker = points[selectedIndex];
  const lineProps = {
    fill: 'none',
    stroke: colors.primary,
    strokeWidth: LINE_WIDTH,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;

  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      {ticks.map((tick) => (
        <Line
          key={tick}
          x1={frame.left}
          x2={frame.right}
          y1={getMinutesY(frame, tick)}
          y2={getMinutesY(frame, tick)}
          stroke={colors.border}
        />
      ))}
      {paths.area ? <Path d={paths.area} fill="url(#trendFill)" /> : null}
      {paths.solid ? <Path {...lineProps} d={paths.solid} /> : null}
      {paths.dashed ? (
        <Path {...lineProps} d={paths.dashed} strokeDasharray={DASH_PATTERN} />
      ) : null}
      {marker && (
        <>
          <Line
            x1={marker.x}
            x2={marker.x}
            y1={0}
            y2={frame.bottom}
            stroke={colors.primary}
            strokeOpacity={0.3}
          />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={MARKER_RADIUS}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={LINE_WIDTH}
          />
        </>
      )}
    </Svg>
  );
}
