import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';
import { MARK } from '@/theme/mark';

/** `straightened` stands for nothing left to fix, and `broken` for a fault. */
export type DrawingKind = 'loop' | 'dotted' | 'straightened' | 'broken';

const DASH_PATTERNS: Partial<Record<DrawingKind, number[]>> = {
  dotted: [0.1, 10.9],
  broken: [121, 13, 400],
};

export function MarkDrawing({ kind }: { kind: DrawingKind }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={MARK.height} viewBox={`0 0 ${MARK.width} ${MARK.height}`} aria-hidden>
      <Path
        d={kind === 'straightened' ? MARK.straightenedPath : MARK.path}
        fill="none"
        stroke={kind === 'broken' ? colors.danger : colors.primary}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
        strokeDasharray={DASH_PATTERNS[kind]}
      />
    </Svg>
  );
}
