import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, spacing } from '@/theme/metrics';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  /** For a badge that names what a tap on its row does. */
  isLarge?: boolean;
}

export function Badge({ label, isLarge }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isLarge && styles.large]}>
      <AppText variant="captionStrong" color="primary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    maxWidth: '100%',
    backgroundColor: colors.primarySubtle,
    borderRadius: radius.card,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  large: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm - spacing.xxs },
}));
