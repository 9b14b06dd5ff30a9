import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Caption } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import { useToast, type CurrentToast, type Toast } from '@/contexts/ToastProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useEntryAnimation, useMotionDuration } from '@/hooks/common/useMotion';
import { MAX_DOCK_FONT_SCALE, PRESSED_OPACITY, radius, spacing } from '@/theme/metrics';

import { SwipeToDismiss } from './SwipeToDismiss';

interface ToastCardProps {
  toast: CurrentToast;
  /** The card's height with one line each of title and detail. */
  minHeight: number;
  /** In Home's dock, a confirmation is shortened to fit `minHeight`. */
  isDocked?: boolean;
  style: StyleProp<ViewStyle>;
}

function ToneIcon({ tone }: Pick<Toast, 'tone'>): ReactElement {
  const { colors } = useTheme();
  if (tone === 'progress') return <ActivityIndicator aria-hidden color={colors.onToast} />;
  if (tone === 'error') return <Icon name="alert-circle" size="lg" color="toastDanger" />;
  return <Icon name="checkmark-circle" size="lg" color="onToast" />;
}

export function ToastCard({ toast, minHeight, isDocked, style }: ToastCardProps): ReactElement {
  const { id, tone, title, detail, action, isClosing } = toast;
  const styles = useStyles();
  const { dismissToast } = useToast();
  const { fontScale, isNarrow, isStacked } = useLayoutMode();
  const entryAnimation = useEntryAnimation(0);
  const transitionDuration = useMotionDuration();
  const isError = tone === 'error';
  const isProgress = tone === 'progress';
  const isShortened = isDocked && !isError && fontScale <= MAX_DOCK_FONT_SCALE;
  const numberOfLines = isShortened ? 1 : undefined;
  const isActionBelow = isDocked ? !isShortened : isStacked;

  return (
    <SwipeToDismiss onDismiss={dismissToast} style={style}>
      <Animated.View
        role="status"
        aria-hidden={isClosing}
        onAccessibilityEscape={dismissToast}
        style={[
          styles.card,
          !isDocked && styles.floating,
          entryAnimation,
          {
            minHeight,
            opacity: isClosing ? 0 : 1,
            transitionProperty: 'opacity',
            transitionDuration,
          },
        ]}
      >
        {!isNarrow && <ToneIcon tone={tone} />}
        <Column fill style={[styles.text, isActionBelow && styles.wideText]}>
          <AppText
            variant="labelStrong"
            color={isError && isNarrow ? 'toastDanger' : 'onToast'}
            numberOfLines={numberOfLines}
            ellipsizeMode="middle"
          >
            {title}
          </AppText>
          {detail ? (
            <Caption color="onToastSecondary" numberOfLines={numberOfLines}>
              {detail}
            </Caption>
          ) : null}
        </Column>
        {action && (
          // The key cancels a press that began on the previous toast's action.
          <Touchable
            key={id}
            disabled={isProgress || isClosing}
            onPress={() => action.onPress()}
            style={[styles.action, !isActionBelow && { minHeight }, isProgress && styles.disabled]}
          >
            <AppText variant="bodyStrong" color="toastAction">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </SwipeToDismiss>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
  },
  floating: { boxShadow: shadows.floating },
  text: { paddingVertical: spacing.xs + spacing.xxs },
  wideText: { minWidth: '80%' },
  // At the bottom, so that a card that grows upwards puts only text over the content behind it.
  action: {
    alignSelf: 'flex-end',
    marginLeft: 'auto',
    marginRight: -spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  disabled: { opacity: PRESSED_OPACITY },
}));
