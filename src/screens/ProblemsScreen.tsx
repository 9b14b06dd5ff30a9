import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { ProblemFilters } from '@/components/problems/ProblemFilters';
import { ProblemRow } from '@/components/problems/ProblemRow';
import { ProblemsEmptyState } from '@/components/problems/ProblemsEmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { useProblemList, type ProblemListData } from '@/hooks/problems/useProblemList';
import type { TabParamList } from '@/types/navigation';
import { computeBarPercent } from '@/utils/analytics/chartScale';
import { getSortMetric } from '@/utils/problems/ranking';

export function ProblemsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Problems'>): ReactElement {
  const { problemsSort: sort } = usePreferences();
  const { query, category, searchText, setSearchText } = useProblemList(route.params);

  function clearCategory(): void {
    // Keeps the text on screen rather than one typed before the category was chosen.
    setSearchText(searchText);
    navigation.setParams({ categoryId: undefined });
  }

  function renderList(data: ProblemListData): ReactElement {
    const [topProblem] = data.rankedProblems;
    const maxMetric = topProblem ? getSortMetric(topProblem, sort) : 0;
    const filters = (
      <ProblemFilters
        visibleProblems={data.rankedProblems}
        searchText={searchText}
        onSearch={setSearchText}
        category={category}
        onClearCategory={clearCategory}
      />
    );
    return (
      <VirtualCardList
        items={data.rankedProblems}
        renderRow={(problem, index) => (
          <ProblemRow
            problem={problem}
            rank={index + 1}
            percent={computeBarPercent(getSortMetric(problem, sort), maxMetric)}
          />
        )}
        ListHeaderComponent={data.hasProblems ? filters : null}
        ListEmptyComponent={
          <ProblemsEmptyState
            data={data}
            onClear={searchText ? () => setSearchText('') : clearCategory}
          />
        }
      />
    );
  }

  return (
    <Screen kind="tab" title="Problems">
      <QueryContent query={query}>{renderList}</QueryContent>
    </Screen>
  );
}
