import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText, Caption } from '@/components/common/AppText';
import { Card, CardHeading } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row, SplitRow } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/contexts/ThemeProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/metrics';
import type { CategoryTotals } from '@/types/aggregates';
import { computeBarPercent } from '@/utils/analytics/chartScale';
import { formatCount, formatDuration } from '@/utils/format/formatNumber';

interface CategoryBarProps extends CategoryTotals {
  percent: number;
}

const BAR_HEIGHT = 10;
/** Keeps the smallest bar a visible dot beside an outlier. */
const MIN_BAR_PERCENT = 3;

function CategoryBar(props: CategoryBarProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const { categoryId, categoryName, categoryColor, count, minutes, percent } = props;
  const duration = formatDuration(minutes);
  const countLabel = formatCount(count, 'event');

  return (
    <Touchable
      aria-label={`${categoryName}: ${duration}, ${countLabel}`}
      accessibilityHint="Shows this category’s problems"
      onPress={() => navigation.navigate('Tabs', { screen: 'Problems', params: { categoryId } })}
      style={styles.bar}
    >
      <SplitRow>
        <AppText variant="label">{categoryName}</AppText>
        <Row wrap style={styles.values}>
          <Caption>{countLabel}</Caption>
          <AppText variant="labelStrong">{duration}</AppText>
          <Icon name="chevron-forward" size="sm" />
        </Row>
      </SplitRow>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surfaceMuted} />
        <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={categoryColor} />
      </Svg>
    </Touchable>
  );
}

export function CategoryBars({ categories }: { categories: CategoryTotals[] }): ReactElement {
  const maxMinutes = Math.max(...categories.map((category) => category.minutes));
  return (
    <Card role="region" aria-label="By category" style={styles.card}>
      <CardHeading icon="pricetags-outline" label="By category" />
      {categories.map((category) => (
        <CategoryBar
          key={category.categoryId}
          {...category}
          percent={Math.max(MIN_BAR_PERCENT, computeBarPercent(category.minutes, maxMinutes))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  bar: { gap: spacing.xs, paddingVertical: spacing.xs },
  values: { flexShrink: 0, rowGap: 0 },
});
