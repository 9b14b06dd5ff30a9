import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeProvider';
import { useMotionDuration } from '../../hooks/useMotion';
import { radius, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;

/** The whole row is the control, because a platform switch is smaller than a touch target. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const transitionDuration = useMotionDuration();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText variant="label">{label}</AppText>
      <Animated.View
        style={[
          styles.track,
          {
            backgroundColor: value ? colors.primary : colors.neutral,
            transitionProperty: 'backgroundColor',
            transitionDuration,
          },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: colors.switchThumb,
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + THUMB_TRAVEL,
    borderRadius: radius.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round },
});
