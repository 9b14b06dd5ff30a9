import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { TextField } from '@/components/forms/TextField';
import { OverlaySheet } from '@/components/overlays/OverlaySheet';
import { SheetHeader } from '@/components/overlays/SheetHeader';
import { TEXT_LENGTHS } from '@/constants/limits';
import type { MergeSelection } from '@/hooks/problems/useMergeSelection';
import { trimInput, truncateText } from '@/utils/common/text';
import { suggestProblems, type ProblemIndex } from '@/utils/matching/problemMatcher';
import type { MergeCandidate } from '@/utils/problems/mergePlan';

import { MergeFooter } from './MergeFooter';
import { MergeRow } from './MergeRow';

interface MergeCandidatesSheetProps {
  index: ProblemIndex<MergeCandidate>;
  selection: MergeSelection;
  onClose: () => void;
}

/** Every problem, with a search field. It stays open, so that several can be ticked. */
export function MergeCandidatesSheet({
  index,
  selection,
  onClose,
}: MergeCandidatesSheetProps): ReactElement {
  const { candidates, selected, toggleProblem } = selection;
  const [searchText, setSearchText] = useState('');
  const query = truncateText(trimInput(searchText), TEXT_LENGTHS.problemTitle.max);
  const items = query
    ? suggestProblems(index, query, candidates.length).map(({ problem }) => problem)
    : candidates;
  return (
    <OverlaySheet label="All problems" isTall onClose={onClose}>
      <SheetHeader title="All problems" onClose={onClose} />
      <VirtualCardList
        items={items}
        renderRow={(problem) => (
          <MergeRow
            problem={problem}
            isSelected={selected.includes(problem)}
            onToggle={toggleProblem}
          />
        )}
        ListHeaderComponent={
          <TextField
            label="Find a problem"
            placeholder="Find a problem"
            shortPlaceholder="Find"
            isSearch
            autoCapitalize="none"
            autoCorrect={false}
            value={searchText}
            onChange={setSearchText}
          />
        }
        ListEmptyComponent={<Notice>No matches. Try another word.</Notice>}
      />
      <MergeFooter>
        <Button label="Done" onPress={onClose} />
      </MergeFooter>
    </OverlaySheet>
  );
}
