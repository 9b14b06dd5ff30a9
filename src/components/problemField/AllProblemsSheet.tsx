import type { ReactElement } from 'react';

import { Caption } from '@/components/common/AppText';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { OverlaySheet } from '@/components/overlays/OverlaySheet';
import { SheetHeader } from '@/components/overlays/SheetHeader';
import type { ProblemOption } from '@/types/aggregates';
import { quoteText } from '@/utils/format/formatText';

import { ProblemOptionRow } from './ProblemOptionRow';

interface AllProblemsSheetProps {
  /** The typed text, if the selected problem will remember it. */
  alias: string | undefined;
  problems: ProblemOption[];
  onSelect: (problem: ProblemOption) => void;
  onClose: () => void;
}

export function AllProblemsSheet({
  alias,
  problems,
  onSelect,
  onClose,
}: AllProblemsSheetProps): ReactElement {
  return (
    <OverlaySheet label="All problems" isTall onClose={onClose}>
      <SheetHeader title="Which problem?" onClose={onClose} />
      <VirtualCardList
        items={problems}
        renderRow={(problem) => (
          <ProblemOptionRow problem={problem} onPress={() => onSelect(problem)} />
        )}
        ListHeaderComponent={
          alias ? (
            <Caption variant="label" isCentered>
              {quoteText(alias)} will lead to it from now on.
            </Caption>
          ) : null
        }
      />
    </OverlaySheet>
  );
}
