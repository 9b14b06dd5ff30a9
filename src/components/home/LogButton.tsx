import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { radius, sizes, spacing } from '@/theme/metrics';

export function LogButton(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <Button
      label="Log"
      accessibilityLabel="Log event"
      icon="add"
      onPress={() => navigation.navigate('OccurrenceForm')}
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.lg,
    minHeight: sizes.floatingButton,
    paddingHorizontal: spacing.xl + spacing.md,
    paddingVertical: 0,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
}));
