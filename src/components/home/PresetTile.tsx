import { memo, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeProvider';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useMotionDuration } from '../../hooks/useMotion';
import type { HomePreset } from '../../services/queries/home';
import { radius, spacing } from '../../theme/metrics';
import { formatDuration, formatNumber } from '../../utils/formatNumber';
import { AppText, Caption } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ColorDot } from '../common/ColorDot';
import { Row } from '../common/Layout';

interface PresetTileProps {
  preset: HomePreset;
  onLog: (preset: HomePreset) => void;
  onPrefill: (preset: HomePreset) => void;
}

const PRESSED_SCALE = 0.97;

export const PresetTile = memo(function PresetTile(props: PresetTileProps): ReactElement {
  const { preset, onLog, onPrefill } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const transitionDuration = useMotionDuration();
  const [isPressed, setIsPressed] = useState(false);
  const duration = formatDuration(preset.minutes);
  const todayLabel = preset.todayCount > 0 ? `${formatNumber(preset.todayCount)} today` : null;

  return (
    <Pressable
      role="button"
      aria-label={[`Log ${preset.label}`, duration, todayLabel].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: 'Adjust before logging' }]}
      onAccessibilityAction={() => onPrefill(preset)}
      onPress={() => onLog(preset)}
      onLongPress={() => onPrefill(preset)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={styles.target}
    >
      <Animated.View
        style={[
          styles.tile,
          {
            backgroundColor: isPressed ? colors.primarySubtle : colors.surface,
            transform: [{ scale: isPressed ? PRESSED_SCALE : 1 }],
            transitionProperty: ['backgroundColor', 'transform'],
            transitionDuration,
          },
        ]}
      >
        <AppText variant="labelStrong">{preset.label}</AppText>
        <Row wrap gap="xs" style={styles.footer}>
          <Row style={styles.duration}>
            <ColorDot color={preset.categoryColor} />
            <Caption>{duration}</Caption>
          </Row>
          {todayLabel && <Badge label={todayLabel} />}
        </Row>
      </Animated.View>
    </Pressable>
  );
});

const useStyles = createStylesHook(({ shadows }) => ({
  target: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  footer: { justifyContent: 'space-between' },
  // As tall as the badge, so that the grid does not shift when the first one appears.
  duration: { paddingVertical: spacing.xxs },
}));
