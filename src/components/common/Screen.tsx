import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  kind: 'tab' | 'pushed' | 'modal';
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function Screen({ kind, title, headerAction, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  // An iOS modal is a page sheet that already starts below the status bar.
  const paddingTop = kind === 'modal' && Platform.OS === 'ios' ? spacing.xs : insets.top;

  return (
    <View style={[styles.screen, { paddingTop }]}>
      <View style={styles.header}>
        <View style={styles.headerSlot}>
          {kind === 'pushed' && (
            <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          )}
          {kind === 'modal' && (
            <IconButton icon="close" label="Close" onPress={navigation.goBack} />
          )}
        </View>
        {title !== '' && (
          <AppText
            variant="bodyStrong"
            role="heading"
            numberOfLines={kind === 'tab' ? undefined : 1}
            isCentered
          >
            {title}
          </AppText>
        )}
        <View style={styles.headerSlot}>{headerAction}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  headerSlot: { width: sizes.touchTarget },
}));
