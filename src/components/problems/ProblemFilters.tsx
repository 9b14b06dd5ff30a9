import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RECENT_DAYS } from '../../constants/time';
import { usePreference, useUpdatePreferences } from '../../contexts/PreferencesProvider';
import { useLayoutMode } from '../../contexts/LayoutModeProvider';
import { spacing } from '../../theme/metrics';
import type { ProblemSummary } from '../../types/aggregates';
import type { Category } from '../../types/model';
import type { ProblemSort } from '../../types/preferences';
import { formatCount, formatDuration, joinCaption } from '../../utils/formatNumber';
import { sumTotals } from '../../utils/totals';
import { Caption } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Column, SplitRow } from '../common/Layout';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { Toggle } from '../common/Toggle';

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
  const problemsSort = usePreference('problemsSort');
  const showSolved = usePreference('showSolved');
  const { isNarrow } = useLayoutMode();
  const updatePreferences = useUpdatePreferences();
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
