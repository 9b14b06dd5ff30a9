import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useMotionDuration } from '@/hooks/common/useMotion';
import { radius, spacing } from '@/theme/metrics';
import { getLabelVariants } from '@/theme/typography';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown instead of `label` on a narrow screen. */
  shortLabel?: string;
  accessibilityLabel?: string;
  /** Relative width. Defaults to 1. */
  weight?: number;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function sumWeights<Value>(segments: Segment<Value>[]): number {
  return segments.reduce((sum, segment) => sum + (segment.weight ?? 1), 0);
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, segments, value, onChange } = props;
  const styles = useStyles();
  const { isNarrow, isStacked } = useLayoutMode();
  const transitionDuration = useMotionDuration();
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const percentPerWeight = 100 / sumWeights(segments);
  const [regularText, selectedText] = getLabelVariants(isNarrow);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isStacked && styles.wrapped]}>
      {!isStacked && (
        <Animated.View
          style={[
            styles.slider,
            {
              left: `${sumWeights(segments.slice(0, selectedIndex)) * percentPerWeight}%`,
              width: `${(segments[selectedIndex]?.weight ?? 1) * percentPerWeight}%`,
              transitionProperty: ['left', 'width'],
              transitionDuration,
            },
          ]}
        >
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {segments.map((segment, index) => (
        <Touchable
          key={segment.label}
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={segment.accessibilityLabel ?? segment.label}
          onPress={() => onChange(segment.value)}
          style={isStacked ? styles.wrappedSegment : { flex: segment.weight ?? 1 }}
        >
          {isStacked && index === selectedIndex && <View style={styles.thumb} />}
          <AppText
            variant={index === selectedIndex ? selectedText : regularText}
            color={index === selectedIndex ? 'textPrimary' : 'textSecondary'}
            isCentered
          >
            {(isNarrow && segment.shortLabel) || segment.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.surfaceMuted },
  wrapped: { flexWrap: 'wrap' },
  wrappedSegment: { flexGrow: 1, padding: spacing.sm },
  slider: { position: 'absolute', top: 0, bottom: 0 },
  thumb: {
    position: 'absolute',
    inset: spacing.xxs,
    borderRadius: radius.inset,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.thumb,
  },
}));
