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
import { PRESSED_OPACITY, radius, spacing } from '@/theme/metrics';

import { SwipeToDismiss } from './SwipeToDismiss';

interface ToastCardProps {
  toast: CurrentToast;
  minHeight: number;
  /** In Home's dock, the text is limited to what fits in `minHeight`. */
  isDocked?: boolean;
  style: StyleProp<ViewStyle>;
}

const TEXT_PADDING = spacing.xs + spacing.xxs;
const TEXT_VARIANTS = {
  floating: { title: 'labelStrong', detail: 'caption', action: 'bodyStrong' },
  docked: { title: 'dockTitle', detail: 'dockDetail', action: 'dockAction' },
} as const;

/** An error's first sentence names its cause. The rest is advice, which is still announced. */
function shortenDetail({ tone, detail }: Toast): string | undefined {
  return tone === 'error' ? detail?.replace(/\. .*/, '.') : detail;
}

function ToneIcon({ tone }: Pick<Toast, 'tone'>): ReactElement {
  const { colors } = useTheme();
  if (tone === 'progress') return <ActivityIndicator aria-hidden color={colors.onToast} />;
  if (tone === 'error') return <Icon name="alert-circle" size="lg" color="toastDanger" />;
  return <Icon name="checkmark-circle" size="lg" color="onToast" />;
}

export function ToastCard({ toast, minHeight, isDocked, style }: ToastCardProps): ReactElement {
  const { id, tone, title, action, isClosing } = toast;
  const styles = useStyles();
  const { dismissToast } = useToast();
  const { isNarrow, isStacked } = useLayoutMode();
  const entryAnimation = useEntryAnimation(0);
  const transitionDuration = useMotionDuration();
  const isProgress = tone === 'progress';
  const variants = TEXT_VARIANTS[isDocked ? 'docked' : 'floating'];
  const detail = isDocked ? shortenDetail(toast) : toast.detail;
  const dockedDetailLineCount = isStacked ? 2 : 1;
  const isTitleAbove = isStacked && detail !== undefined;

  const titleText = (
    <AppText
      variant={variants.title}
      color={tone === 'error' && isNarrow ? 'toastDanger' : 'onToast'}
      numberOfLines={isDocked ? 1 : undefined}
      ellipsizeMode="middle"
      style={isTitleAbove && styles.titleAbove}
    >
      {title}
    </AppText>
  );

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
        {isTitleAbove && titleText}
        <Column
          fill={isDocked || !isStacked}
          style={isTitleAbove ? styles.detailBelow : styles.text}
        >
          {!isTitleAbove && titleText}
          {detail ? (
            <Caption
              variant={variants.detail}
              color="onToastSecondary"
              numberOfLines={isDocked ? dockedDetailLineCount : undefined}
            >
              {detail}
            </Caption>
          ) : null}
        </Column>
        {action && (
          // The key cancels a press that began on the previous toast's action.
          <Touchable
            key={id}
            disabled={isProgress || isClosing}
            onPress={action.onPress}
            style={[styles.action, !isTitleAbove && { minHeight }, isProgress && styles.disabled]}
          >
            <AppText variant={variants.action} color="toastAction">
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
  text: { flexShrink: 1, paddingVertical: TEXT_PADDING },
  titleAbove: { width: '100%', paddingTop: TEXT_PADDING },
  detailBelow: { flexShrink: 1, paddingBottom: TEXT_PADDING },
  // At the bottom, so that a tall floating card puts only text over the content behind it.
  action: {
    alignSelf: 'flex-end',
    marginLeft: 'auto',
    marginRight: -spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  disabled: { opacity: PRESSED_OPACITY },
}));
