import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { ListRow } from '@/components/common/ListRow';
import { VirtualCardList } from '@/components/common/VirtualCardList';
import { OverlaySheet } from '@/components/overlays/OverlaySheet';
import { SheetHeader } from '@/components/overlays/SheetHeader';
import { useClock } from '@/contexts/ClockProvider';
import { useProblemTotals } from '@/hooks/problems/useProblemSearch';
import type { ProblemOption } from '@/types/aggregates';
import { describeProblemOption } from '@/utils/format/describeProblemOption';
import { BLANK_LINE, quoteText } from '@/utils/format/formatText';

interface AllProblemsSheetProps {
  /** The typed text, which the selected problem will remember. */
  title: string;
  problems: ProblemOption[];
  onSelect: (problem: ProblemOption) => void;
  onClose: () => void;
}

function ProblemOptionRow({
  problem,
  onPress,
}: {
  problem: ProblemOption;
  onPress: () => void;
}): ReactElement {
  const clock = useClock();
  const totals = useProblemTotals(problem.id);
  return (
    <ListRow
      leading={<ColorDot color={problem.categoryColor} />}
      title={problem.title}
      caption={totals ? describeProblemOption(problem, totals.count, clock) : BLANK_LINE}
      onPress={onPress}
    />
  );
}

export function AllProblemsSheet({
  title,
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
          <AppText variant="label" color="textSecondary" isCentered>
            {quoteText(title)} will lead to it from now on.
          </AppText>
        }
      />
    </OverlaySheet>
  );
}
