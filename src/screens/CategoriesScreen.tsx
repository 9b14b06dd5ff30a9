import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ColorDot } from '@/components/common/ColorDot';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { useCategoryUsage } from '@/hooks/categories/useCategories';
import type { CategoryUsage } from '@/types/aggregates';
import type { RootScreenProps } from '@/types/navigation';
import { formatCategoryUsage } from '@/utils/categories/categoryUsage';

export function CategoriesScreen({ navigation }: RootScreenProps<'Categories'>): ReactElement {
  const query = useCategoryUsage();

  function openNewCategory(): void {
    navigation.navigate('CategoryForm');
  }

  function renderCategory(category: CategoryUsage): ReactElement {
    const params = { categoryId: category.id };
    const usage = formatCategoryUsage(category);
    return (
      <ListRow
        aria-label={`Edit category: ${category.name}, ${usage}`}
        leading={<ColorDot color={category.color} />}
        title={category.name}
        caption={usage}
        onPress={() => navigation.navigate('CategoryForm', params)}
        action={
          <IconButton
            icon="trash-outline"
            variant="small"
            color="textSecondary"
            label={`Delete category: ${category.name}`}
            onPress={() => navigation.navigate('DeleteCategory', params)}
          />
        }
      />
    );
  }

  return (
    <Screen
      kind="pushed"
      title="Categories"
      headerAction={
        <IconButton icon="add" label="Add category" color="primary" onPress={openNewCategory} />
      }
    >
      <QueryContent query={query}>
        {(categories) => (
          <VirtualCardList
            items={categories}
            renderRow={renderCategory}
            ListEmptyComponent={
              <EmptyState
                title="No categories yet"
                message="Categories such as Office or Commute show where your time goes."
              >
                <Button label="Create category" onPress={openNewCategory} />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
