import { Switch } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeProvider';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a bare switch is smaller than a touch target. */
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
          trackColor={{ false: colors.neutral, true: colors.primary }}
          thumbColor={colors.switchThumb}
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
