import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Column } from '@/components/common/Layout';
import { Chip, ChipGroup } from '@/components/forms/Chip';
import { useClock } from '@/contexts/ClockProvider';
import { spacing } from '@/theme/metrics';
import type { Solution } from '@/types/model';
import { describeSolutionDates } from '@/utils/format/describeSolution';
import { formatDate } from '@/utils/format/formatDate';

interface ComparedSolutionProps {
  solution: Solution;
  /** Latest first. */
  solutions: Solution[];
  onSelect: (solutionId: string) => void;
}

/** Names the fix that Compare measures, under a choice of fixes when there are several. */
export function ComparedSolution({
  solution,
  solutions,
  onSelect,
}: ComparedSolutionProps): ReactElement {
  const { now } = useClock();
  return (
    <Column gap="md">
      {solutions.length > 1 && (
        <View style={styles.choices}>
          <ChipGroup label="Fix to measure">
            {solutions.map(({ id, intervention, solvedAt }) => (
              <Chip
                key={id}
                label={`Fix of ${formatDate(solvedAt, now)}`}
                aria-label={`Fix of ${formatDate(solvedAt, now)}: ${intervention}`}
                isSelected={id === solution.id}
                onPress={() => onSelect(id)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <Column>
        <AppText variant="labelStrong" isCentered>
          {solution.intervention}
        </AppText>
        <Caption isCentered>{describeSolutionDates(solution, now)}</Caption>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'center', paddingTop: spacing.xxs },
});
