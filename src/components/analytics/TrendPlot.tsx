import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';
import { getBucketPosition } from '@/utils/analytics/chartScale';

interface TrendPlotProps {
  width: number;
  /** Minutes per bucket. */
  values: number[];
  /** Ascending axis values. */
  ticks: number[];
  selectedIndex: number;
}

export const PLOT_HEIGHT = 136;
/** Room around the data area for the marker, and for half of an axis label's line. */
export const PLOT_INSET = 8;
const MARKER_RADIUS = 5;

export function TrendPlot({ width, values, ticks, selectedIndex }: TrendPlotProps): ReactElement {
  const { colors } = useTheme();
  const maxValue = Math.max(...ticks);
  const baselineY = PLOT_HEIGHT - PLOT_INSET;
  const getX = (index: number): number =>
    PLOT_INSET + getBucketPosition(index, values.length) * (width - 2 * PLOT_INSET);
  const getY = (value: number): number => baselineY - (value / maxValue) * (baselineY - PLOT_INSET);

  const linePath = `M${values.map((value, index) => `${getX(index)},${getY(value)}`).join('L')}`;
  const areaPath = `${linePath}V${baselineY}H${getX(0)}Z`;
  const markerX = getX(selectedIndex);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.24} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {ticks.map((tick) => (
        <Line
          key={tick}
          x1={PLOT_INSET}
          x2={width - PLOT_INSET}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={colors.border}
        />
      ))}
      <Path d={areaPath} fill="url(#trendFill)" />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Line
        x1={markerX}
        x2={markerX}
        y1={0}
        y2={baselineY}
        stroke={colors.primary}
        strokeDasharray={[2, 3]}
      />
      <Circle
        cx={markerX}
        cy={getY(values[selectedIndex] ?? 0)}
        r={MARKER_RADIUS}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}
