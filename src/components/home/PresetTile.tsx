import { type ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Caption } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ColorDot } from '@/components/common/ColorDot';
import { Row } from '@/components/common/Layout';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useMotionDuration } from '@/hooks/common/useMotion';
import type { HomePreset } from '@/services/queries/home';
import { radius, spacing } from '@/theme/metrics';
import { formatDuration, formatNumber } from '@/utils/format/formatNumber';

interface PresetTileProps {
  preset: HomePreset;
  onLog: (preset: HomePreset) => void;
  onPrefill: (preset: HomePreset) => void;
}

const PRESSED_SCALE = 0.97;

export function PresetTile(props: PresetTileProps): ReactElement {
  const { preset, onLog, onPrefill } = props;
  const styles = useStyles();
  const transitionDuration = useMotionDuration();
  const duration = formatDuration(preset.minutes);
  const todayLabel = preset.todayCount > 0 ? `${formatNumber(preset.todayCount)} today` : null;

  // Created outside the render function below, so that a press re-renders only the surface.
  const content = (
    <>
      <AppText variant="labelStrong">{preset.label}</AppText>
      <Row wrap gap="xs" style={styles.footer}>
        <Row style={styles.duration}>
          <ColorDot color={preset.categoryColor} />
          <Caption>{duration}</Caption>
        </Row>
        {todayLabel && <Badge label={todayLabel} />}
      </Row>
    </>
  );

  return (
    <Pressable
      role="button"
      aria-label={[`Log ${preset.label}`, duration, todayLabel].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: 'Adjust before logging' }]}
      onAccessibilityAction={() => onPrefill(preset)}
      onPress={() => onLog(preset)}
      onLongPress={() => onPrefill(preset)}
      style={styles.target}
    >
      {({ pressed }) => (
        <Animated.View
          style={[
            styles.tile,
            pressed && styles.pressed,
            {
              transform: [{ scale: pressed ? PRESSED_SCALE : 1 }],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        >
          {content}
        </Animated.View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  target: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  pressed: { backgroundColor: colors.primarySubtle },
  footer: { justifyContent: 'space-between' },
  // As tall as the badge, so that the grid does not shift when the first one appears.
  duration: { paddingVertical: spacing.xxs },
}));
