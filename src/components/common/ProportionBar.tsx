import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeProvider';
import { radius } from '@/theme/metrics';

interface ProportionBarProps {
  percent: number;
  color: string;
}

const BAR_HEIGHT = 5;

export function ProportionBar({ percent, color }: ProportionBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      {percent > 0 && (
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.round },
});
