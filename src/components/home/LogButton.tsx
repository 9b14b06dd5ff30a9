import type { ReactElement } from 'react';

import { createStylesHook } from '../../hooks/createStylesHook';
import { createOccurrenceFormQuery } from '../../hooks/formQueries';
import { usePrefetch } from '../../hooks/useRepositoryQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { radius, sizes, spacing } from '../../theme/metrics';
import { Button } from '../common/Button';

export function LogButton(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const prefetch = usePrefetch();
  return (
    <Button
      label="Log"
      accessibilityLabel="Log event"
      icon="add"
      onPressIn={() => prefetch(createOccurrenceFormQuery())}
      onPress={() => navigation.navigate('LogEvent')}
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
