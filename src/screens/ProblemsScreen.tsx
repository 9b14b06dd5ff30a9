import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { ProblemFilters } from '@/components/problems/ProblemFilters';
import { ProblemRow } from '@/components/problems/ProblemRow';
import { ProblemsEmptyState } from '@/components/problems/ProblemsEmptyState';
import { StillHappeningNotice } from '@/components/problems/StillHappeningNotice';
import { QueryContent } from '@/components/states/QueryContent';
import { RECENT_DAYS } from '@/constants/time';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { useProblemList, type ProblemListData } from '@/hooks/problems/useProblemList';
import type { TabParamList } from '@/types/navigation';
import { computeBarPercent } from '@/utils/analytics/chartScale';
import { PERIOD_DAYS } from '@/utils/common/timeRanges';
import { getSortMetric } from '@/utils/problems/ranking';

export function ProblemsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Problems'>): ReactElement {
  const { problemsSort: sort, updatePreferences } = usePreferences();
  const { query, searchText, setSearchText } = useProblemList(route.params);
  const startTapGuard = useStartTapGuard();

  function showSolved(): void {
    startTapGuard();
    updatePreferences({ showSolved: true });
  }

  function clearSearch(): void {
    startTapGuard();
    setSearchText('');
  }

  function clearFilter(): void {
    startTapGuard();
    // Keeps the text on screen rather than one typed before the bar was tapped.
    setSearchText(searchText);
    navigation.setParams({ categoryId: undefined, period: undefined });
  }

  function renderList(data: ProblemListData): ReactElement {
    const [topItem] = data.items;
    const maxMetric = topItem ? getSortMetric(topItem.problem, sort) : 0;
    // The occurrences behind a 7-day bar do not span the whole recent window.
    const recentDays = data.filter?.period === '7d' ? PERIOD_DAYS['7d'] : RECENT_DAYS;
    const filters = (
      <ProblemFilters
        data={data}
        searchText={searchText}
        onSearch={setSearchText}
        onClearFilter={clearFilter}
      />
    );
    return (
      <VirtualCardList
        items={data.items}
        renderRow={({ problem, headline, matchedText }, index) => (
          <ProblemRow
            problem={problem}
            headline={headline}
            matchedText={matchedText}
            rank={index + 1}
            sort={sort}
            percent={computeBarPercent(getSortMetric(problem, sort), maxMetric)}
            recentDays={recentDays}
          />
        )}
        ListHeaderComponent={data.hasProblems ? filters : null}
        ListEmptyComponent={
          <ProblemsEmptyState
            data={data}
            onShowSolved={showSolved}
            onClearSearch={clearSearch}
            onClearFilter={clearFilter}
          />
        }
        ListFooterComponent={
          <StillHappeningNotice count={data.stillHappeningCount} onShowSolved={showSolved} />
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
