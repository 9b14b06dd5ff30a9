import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Layout';
import { ScrollContent } from '@/components/common/ScrollContent';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { ProblemOption } from '@/components/forms/ProblemOption';
import { TextField } from '@/components/forms/TextField';
import { EmptyState } from '@/components/states/EmptyState';
import { GoBackButton } from '@/components/states/GoBackButton';
import { useMergeAction } from '@/hooks/problems/useMergeAction';
import type { ProblemSummary } from '@/types/aggregates';
import { abbreviateText, createTextKey } from '@/utils/common/text';
import { sortBySimilarity } from '@/utils/problems/problemSelection';

interface MergeTargetListProps {
  source: ProblemSummary;
  /** Every other problem. */
  candidates: ProblemSummary[];
}

export function MergeTargetList({ source, candidates }: MergeTargetListProps): ReactElement {
  const mergeInto = useMergeAction(source);
  const [searchText, setSearchText] = useState('');
  const sortedCandidates = useMemo(
    () => sortBySimilarity(candidates, source.title),
    [candidates, source.title],
  );
  const searchKey = createTextKey(searchText);

  if (candidates.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          drawing="dotted"
          title="Nothing to merge with"
          message="Merging joins two problems that turn out to be the same. This is your only one."
        >
          <GoBackButton />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <VirtualCardList
      items={sortedCandidates.filter((problem) => problem.titleKey.includes(searchKey))}
      renderRow={(problem) => <ProblemOption problem={problem} onSelect={mergeInto} />}
      ListHeaderComponent={
        <Column gap="md">
          <AppText variant="label" color="textSecondary" isCentered>
            Choose where the events, solutions and presets of “{abbreviateText(source.title)}” go.
            Similar problems come first.
          </AppText>
          <TextField
            label="Search problems"
            placeholder="Search problems"
            shortPlaceholder="Search"
            isSearch
            value={searchText}
            onChange={setSearchText}
          />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          drawing="dotted"
          title="No matches"
          message="No other problem has this in its title."
        >
          <Button label="Clear search" variant="secondary" onPress={() => setSearchText('')} />
        </EmptyState>
      }
    />
  );
}
