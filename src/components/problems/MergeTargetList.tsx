import { useMemo, useState, type ReactElement } from 'react';

import { useMergeAction } from '../../hooks/useMergeAction';
import type { ProblemSummary } from '../../types/aggregates';

import { sortBySimilarity } from '../../utils/problemSelection';
import { abbreviateText, createTextKey } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { GoBackButton } from '../common/GoBackButton';
import { Column } from '../common/Layout';
import { ScrollContent } from '../common/ScrollContent';
import { TextField } from '../common/TextField';
import { VirtualCardList } from '../common/VirtualCardList';
import { ProblemOption } from '../log/ProblemOption';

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
