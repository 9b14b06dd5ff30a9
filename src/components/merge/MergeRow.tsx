import type { ReactElement } from 'react';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { formatCount, formatTotals } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';
import type { MergeCandidate } from '@/utils/problems/mergePlan';

interface MergeRowProps {
  problem: MergeCandidate;
  isSelected: boolean;
  onToggle: (problem: MergeCandidate) => void;
}

export function MergeRow({ problem, isSelected, onToggle }: MergeRowProps): ReactElement {
  const { title, status, solutions, presets } = problem;
  const caption = joinCaption(
    formatTotals(problem),
    status === 'solved' && 'Solved',
    solutions.length > 0 && formatCount(solutions.length, 'fix', 'fixes'),
    presets.length > 0 && formatCount(presets.length, 'preset'),
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${title}, ${caption}`}
      leading={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size="lg"
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
      title={title}
      caption={caption}
      onPress={() => onToggle(problem)}
    />
  );
}
