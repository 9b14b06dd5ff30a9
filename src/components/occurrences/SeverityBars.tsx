import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SEVERITY_LABELS } from '@/constants/logging';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, spacing } from '@/theme/metrics';

const BAR_WIDTH = 3;
const MIN_BAR_HEIGHT = 5;

export function SeverityBars({ severity }: { severity: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {SEVERITY_LABELS.map((label, index) => (
        <View
          key={label}
          style={[
            styles.bar,
            index < severity && styles.filled,
            { height: MIN_BAR_HEIGHT + index * spacing.xxs },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { width: BAR_WIDTH, borderRadius: radius.round, backgroundColor: colors.border },
  filled: { backgroundColor: colors.textSecondary },
}));
