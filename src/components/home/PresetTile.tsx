import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Caption } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Layout';
import { useTheme } from '@/contexts/ThemeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useMotionDuration } from '@/hooks/common/useMotion';
import type { HomePreset } from '@/services/queries/home';
import { iconSizes, PRESSED_OPACITY, radius, spacing } from '@/theme/metrics';
import { getCategoryTint } from '@/theme/tint';
import { formatDuration, formatNumber, splitDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

interface PresetTileProps {
  preset: HomePreset;
  onLog: (preset: HomePreset) => void;
  onPrefill: (preset: HomePreset) => void;
}

const PRESSED_SCALE = 0.97;
const MIN_CAPTION_SCALE = 0.75;
const BLANK_LINE = '\u00A0';

/** A log never changes its height, so the next tap finds every tile where it was. */
export function PresetTile({ preset, onLog, onPrefill }: PresetTileProps): ReactElement {
  const { label, minutes, todayCount, categoryColor } = preset;
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const transitionDuration = useMotionDuration();
  const isSolved = preset.problemStatus === 'solved';
  const duration = formatDuration(minutes);
  const todayLabel = todayCount > 0 && `${formatNumber(todayCount)} today`;
  const name = [`Log ${label}`, duration, todayLabel, isSolved && 'solved'].filter(Boolean);
  // Beside a duration such as "1 h 30 min" the count does not fit, so it has a reserved line.
  const hasCountLine = splitDuration(minutes).length > 1;
  const caption = joinCaption(isSolved ? 'Solved' : duration, !hasCountLine && todayLabel);
  const fill = isSolved ? colors.surfaceMuted : getCategoryTint(categoryColor, scheme);

  // Created outside the render function below, so that a press re-renders only the surface.
  const content = (
    <View style={[styles.content, { backgroundColor: fill }]}>
      <Column fill gap="xxs">
        <AppText variant="labelStrong" color={isSolved ? 'textSecondary' : 'textPrimary'}>
          {label}
        </AppText>
        <Caption numberOfLines={1} adjustsFontSizeToFit minimumFontScale={MIN_CAPTION_SCALE}>
          {caption}
        </Caption>
        {hasCountLine && <Caption>{todayLabel || BLANK_LINE}</Caption>}
      </Column>
      <View style={[styles.badge, { backgroundColor: isSolved ? colors.neutral : categoryColor }]}>
        <Icon name={isSolved ? 'checkmark' : 'add'} size="sm" color="surface" />
      </View>
    </View>
  );

  return (
    <Pressable
      role="button"
      aria-label={name.join(', ')}
      accessibilityActions={[{ name: 'longpress', label: 'Adjust before logging' }]}
      onAccessibilityAction={() => onPrefill(preset)}
      onPress={() => onLog(preset)}
      onLongPress={() => onPrefill(preset)}
      style={styles.target}
    >
      {({ pressed }) => (
        <Animated.View
          style={[
            styles.surface,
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

const useStyles = createStylesHook(({ colors }) => ({
  target: { flexGrow: 1 },
  surface: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.surface },
  pressed: { opacity: PRESSED_OPACITY },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  badge: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
