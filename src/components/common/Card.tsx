import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, sizes, spacing } from '@/theme/metrics';

import { Caption } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface CardHeadingProps {
  icon: IconName;
  label: string;
}

interface CardSegmentProps {
  index: number;
  count: number;
  children: ReactNode;
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, styles.card, style]} />;
}

export function CardHeading({ icon, label }: CardHeadingProps): ReactElement {
  return (
    <Row wrap justify="center">
      <Icon name={icon} size="sm" />
      <Caption role="heading" isCentered>
        {label}
      </Caption>
    </Row>
  );
}

/** One row of a card that a virtualized list draws piece by piece. */
export function CardSegment({ index, count, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  const isFirst = index === 0;
  const isLast = index === count - 1;
  return (
    <View style={[styles.surface, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <View style={[styles.row, !isFirst && styles.divider]}>{children}</View>
    </View>
  );
}

/** A card whose children are rows separated by dividers. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, styles.firstSegment, styles.lastSegment]}>
      {rows.map((row, index) => (
        <View key={row.key} style={[styles.row, index > 0 && styles.divider]}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.lg },
  firstSegment: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { marginHorizontal: spacing.lg },
  divider: { borderTopWidth: sizes.border, borderTopColor: colors.border },
}));
