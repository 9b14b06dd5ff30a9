import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { ToastCard } from '@/components/overlays/ToastCard';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useCurrentToast } from '@/contexts/ToastProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { MAX_DOCK_FONT_SCALE, radius, sizes, spacing } from '@/theme/metrics';

/** The bar below Home's content. "+ Log" fills it, and shrinks to a square beside a toast. */
export function Dock(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const toast = useCurrentToast();
  const isFocused = useIsFocused();
  const { fontScale } = useLayoutMode();
  const visibleToast = isFocused ? toast : null;
  const isShared = visibleToast !== null && !visibleToast.isClosing;
  // As tall as a toast's two lines, so that the dock does not grow over a tile when one appears.
  const minHeight = sizes.dockControl * Math.min(Math.max(1, fontScale), MAX_DOCK_FONT_SCALE);

  return (
    <View style={styles.dock}>
      <View style={styles.controls}>
        <Touchable
          aria-label="Log event"
          onPress={() => navigation.navigate('OccurrenceForm')}
          style={[styles.button, { minHeight }, isShared ? styles.square : styles.fill]}
        >
          <Icon name="add" size="lg" color="onPrimary" />
          {!isShared && (
            <AppText variant="bodyStrong" color="onPrimary">
              Log
            </AppText>
          )}
        </Touchable>
        {visibleToast && (
          <ToastCard
            toast={visibleToast}
            minHeight={minHeight}
            isDocked
            style={isShared ? styles.fill : styles.closingToast}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dock: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  // Reversed, so that the toast is drawn later than the button and covers it while it closes.
  controls: { flexDirection: 'row-reverse', alignItems: 'flex-end', gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.primary,
  },
  fill: { flex: 1 },
  square: { width: sizes.dockControl },
  closingToast: {
    position: 'absolute',
    left: 0,
    right: sizes.dockControl + spacing.sm,
    bottom: 0,
  },
}));
