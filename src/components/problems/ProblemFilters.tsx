import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Column, SplitRow } from '@/components/common/Layout';
import { Chip } from '@/components/forms/Chip';
import { SegmentedControl, type Segment } from '@/components/forms/SegmentedControl';
import { TextField } from '@/components/forms/TextField';
import { Toggle } from '@/components/forms/Toggle';
import { RECENT_DAYS } from '@/constants/time';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { spacing } from '@/theme/metrics';
import type { ProblemSummary } from '@/types/aggregates';
import type { Category } from '@/types/model';
import type { ProblemSort } from '@/types/preferences';
import { sumTotals } from '@/utils/common/totals';
import { formatCount, formatDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

interface ProblemFiltersProps {
  visibleProblems: ProblemSummary[];
  searchText: string;
  onSearch: (text: string) => void;
  category: Category | undefined;
  onClearCategory: () => void;
}

const SORT_SEGMENTS: Segment<ProblemSort>[] = [
  { value: 'time', label: 'Total time' },
  { value: 'count', label: 'Count' },
  { value: 'recent', label: 'Recent', accessibilityLabel: `Recent, last ${RECENT_DAYS} days` },
];

export function ProblemFilters(props: ProblemFiltersProps): ReactElement {
  const { visibleProblems, searchText, onSearch, category, onClearCategory } = props;
  const { problemsSort, showSolved, updatePreferences } = usePreferences();
  const { isNarrow } = useLayoutMode();
  const summaryParts = [formatCount(visibleProblems.length, 'problem')];
  if (visibleProblems.length > 0)
    summaryParts.push(formatDuration(sumTotals(visibleProblems).minutes));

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
      </Column>
      <SplitRow style={styles.summary}>
        <Caption>{isNarrow ? summaryParts.join('\n') : joinCaption(...summaryParts)}</Caption>
        {category ? (
          <Chip
            role="button"
            aria-label={`Remove filter: ${category.name}`}
            label={category.name}
            dotColor={category.color}
            trailingIcon="close"
            isSelected
            onPress={onClearCategory}
          />
        ) : (
          <Toggle
            label="Show solved"
            value={showSolved}
            onChange={(value) => updatePreferences({ showSolved: value })}
          />
        )}
      </SplitRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: -spacing.sm },
});
