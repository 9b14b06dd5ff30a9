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
import { radius, sizes, spacing } from '@/theme/metrics';
import { MAX_DOCK_FONT_SCALE } from '@/theme/typography';

/** The bar below Home's content. "+ Log" fills it, and shrinks to a square beside a toast. */
export function Dock(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const toast = useCurrentToast();
  const isFocused = useIsFocused();
  const { fontScale, isStacked } = useLayoutMode();
  const visibleToast = isFocused ? toast : null;
  const isToastOpen = visibleToast !== null && !visibleToast.isClosing;
  // As tall as any docked toast, so that the dock never grows over a tile when one appears.
  const baseHeight = isStacked ? sizes.stackedDockControl : sizes.dockControl;
  const minHeight = baseHeight * Math.min(Math.max(1, fontScale), MAX_DOCK_FONT_SCALE);

  return (
    <View style={styles.dock}>
      <View style={styles.controls}>
        <Touchable
          aria-label="Log event"
          onPress={() => navigation.navigate('OccurrenceForm')}
          style={[styles.button, { minHeight }, isToastOpen ? styles.square : styles.fill]}
        >
          <Icon name="add" size="lg" color="onPrimary" />
          {!isToastOpen && (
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
            style={isToastOpen ? styles.fill : styles.closingToast}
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
