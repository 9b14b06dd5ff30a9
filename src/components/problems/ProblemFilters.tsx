import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Layout';
import { Chip } from '@/components/forms/Chip';
import { SegmentedControl, type Segment } from '@/components/forms/SegmentedControl';
import { TextField } from '@/components/forms/TextField';
import { Toggle } from '@/components/forms/Toggle';
import { LookAlikeCard } from '@/components/merge/LookAlikeCard';
import { RECENT_DAYS } from '@/constants/time';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { usePreferences } from '@/contexts/PreferencesProvider';
import type { ProblemListData } from '@/hooks/problems/useProblemList';
import { spacing } from '@/theme/metrics';
import type { ProblemSort } from '@/types/preferences';
import { PERIOD_NAMES } from '@/utils/analytics/periodText';
import { sumTotals } from '@/utils/common/totals';
import { formatCount, formatDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

interface ProblemFiltersProps {
  data: ProblemListData;
  searchText: string;
  onSearch: (text: string) => void;
  onClearFilter: () => void;
}

const SORT_SEGMENTS: Segment<ProblemSort>[] = [
  { value: 'time', label: 'Total time' },
  { value: 'count', label: 'Count' },
  { value: 'recent', label: 'Recent', accessibilityLabel: `Recent, last ${RECENT_DAYS} days` },
];

export function ProblemFilters(props: ProblemFiltersProps): ReactElement {
  const { data, searchText, onSearch, onClearFilter } = props;
  const { items, filter, isSearching } = data;
  const { problemsSort, showSolved, updatePreferences } = usePreferences();
  const { isNarrow, isStacked } = useLayoutMode();
  const { minutes } = sumTotals(items.map(({ problem }) => problem));
  const summaryParts = [formatCount(items.length, 'problem')];
  if (items.length > 0) summaryParts.push(formatDuration(minutes));

  return (
    <Column gap="xs">
      <Column gap="md">
        <TextField
          label="Search problems"
          placeholder="Search problems and context"
          shortPlaceholder="Search"
          isSearch
          autoCapitalize="none"
          autoCorrect={false}
          value={searchText}
          onChange={onSearch}
        />
        <SegmentedControl
          label="Sort by"
          segments={SORT_SEGMENTS}
          value={problemsSort}
          onChange={(value) => updatePreferences({ problemsSort: value })}
        />
        {!isSearching && !filter && <LookAlikeCard />}
      </Column>
      <Row wrap justify="space-between" style={styles.summary}>
        <Caption style={styles.total}>
          {isNarrow && !filter ? summaryParts.join('\n') : joinCaption(...summaryParts)}
        </Caption>
        {filter ? (
          <Chip
            role="button"
            aria-label={`Remove filter: ${filter.category.name}, ${PERIOD_NAMES[filter.period]}`}
            label={joinCaption(filter.category.name, PERIOD_NAMES[filter.period])}
            dotColor={isStacked ? undefined : filter.category.color}
            trailingIcon="close"
            isSelected
            onPress={onClearFilter}
          />
        ) : (
          <Toggle
            label="Show solved"
            value={showSolved}
            onChange={(value) => updatePreferences({ showSolved: value })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { paddingVertical: spacing.xs },
  summary: { marginBottom: -spacing.sm },
});
