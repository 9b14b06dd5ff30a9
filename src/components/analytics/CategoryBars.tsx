import type { ReactElement } from 'react';

import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { Analytics } from '@/services/queries/analytics';
import { formatCount } from '@/utils/format/formatNumber';

import { BarCard } from './BarCard';

export function CategoryBars({ analytics }: { analytics: Analytics }): ReactElement {
  const { categories, period } = analytics;
  const navigation = useRootNavigation();
  return (
    <BarCard
      icon="pricetags-outline"
      title="By category"
      bars={categories.map(({ categoryId, categoryName, categoryColor, count, minutes }) => ({
        id: categoryId,
        label: categoryName,
        detail: formatCount(count, 'event'),
        minutes,
        color: categoryColor,
      }))}
      barHint="Shows the problems behind this bar"
      onPressBar={(categoryId) =>
        navigation.navigate('Tabs', { screen: 'Problems', params: { categoryId, period } })
      }
    />
  );
}
