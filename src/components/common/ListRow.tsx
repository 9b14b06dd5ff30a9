import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import type { ColorName } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  | 'onPress'
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
> {
  title: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** Limits the title to a few lines, as the caption always is. */
  isTitleClamped?: boolean;
  caption?: ReactNode;
  leading?: ReactNode;
  /** Beside the text, or under it when text is very large. */
  value?: ReactNode;
  /** Beside the text at any text size. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A separate control at the end of the row. */
  action?: ReactNode;
}

const MAX_LINE_COUNT = 3;
/** Above this, a row omits its icons, except a checkbox, so that long words fit its width. */
const MAX_ICON_FONT_SCALE = 1.6;

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleVariant,
    titleColor,
    isTitleClamped,
    caption,
    leading,
    value,
    trailing,
    hasChevron,
    action,
    ...touchableProps
  } = props;
  const { fontScale, isStacked } = useLayoutMode();
  const hasIcons = fontScale <= MAX_ICON_FONT_SCALE;
  const numberOfLines = isStacked ? 2 * MAX_LINE_COUNT : MAX_LINE_COUNT;
  const content = (
    <Touchable {...touchableProps} style={[styles.content, action !== undefined && styles.fill]}>
      {(hasIcons || props.role === 'checkbox') && leading}
      <Column fill>
        <AppText
          variant={titleVariant}
          color={titleColor}
          numberOfLines={isTitleClamped ? numberOfLines : undefined}
        >
          {title}
        </AppText>
        {caption ? <Caption numberOfLines={numberOfLines}>{caption}</Caption> : null}
        {isStacked && value ? <Row>{value}</Row> : null}
      </Column>
      {!isStacked && value}
      {trailing}
      {hasChevron && hasIcons && <Icon name="chevron-forward" />}
    </Touchable>
  );
  if (action === undefined) return content;
  return (
    <Row gap="xs">
      {content}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - spacing.xxs,
  },
});
