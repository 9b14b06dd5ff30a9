import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeProvider';
import { radius } from '../../theme/metrics';

interface ProportionBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

const BAR_HEIGHT = 5;

export function ProportionBar({ fraction, color }: ProportionBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      {fraction > 0 && (
        <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.round },
});
