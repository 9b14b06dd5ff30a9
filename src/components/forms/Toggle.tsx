import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/contexts/ThemeProvider';
import { spacing } from '@/theme/metrics';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the platform's switch is smaller than a touch target. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText variant="label">{label}</AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.neutral, true: colors.primary }}
          ios_backgroundColor={colors.neutral}
        />
      </View>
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
  indicator: { pointerEvents: 'none' },
});
