import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, spacing } from '@/theme/metrics';

import { AppText } from './AppText';

/** A plain view rather than gluestack's Badge, which is too slow to mount in list rows and tiles. */
export function Badge({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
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
}));
