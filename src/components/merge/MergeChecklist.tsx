import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Section } from '@/components/common/Section';
import { Chip, ChipGroup } from '@/components/forms/Chip';
import { EmptyState } from '@/components/states/EmptyState';
import { GoBackButton } from '@/components/states/GoBackButton';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useMergeActions } from '@/hooks/problems/useMerge';
import { useMergeSelection } from '@/hooks/problems/useMergeSelection';
import type { MergeData } from '@/services/queries/merge';
import { spacing } from '@/theme/metrics';
import type { RootStackParamList } from '@/types/navigation';
import { formatCount } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

import { MergeCandidatesSheet } from './MergeCandidatesSheet';
import { MergeFooter } from './MergeFooter';
import { MergePreview } from './MergePreview';
import { MergeRow } from './MergeRow';

interface MergeChecklistProps {
  data: MergeData;
  params: RootStackParamList['Merge'];
}

export function MergeChecklist({ data, params }: MergeChecklistProps): ReactElement {
  const selection = useMergeSelection(data, params);
  const { candidates, rows, selected, plan, toggleProblem, setTargetId } = selection;
  const detailProblemId = 'problemId' in params ? params.problemId : undefined;
  const { handleMerge, handleMarkDistinct } = useMergeActions(detailProblemId);
  const { isStacked } = useLayoutMode();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (candidates.length < 2) {
    return (
      <ScrollContent>
        <EmptyState
          title="Nothing to merge"
          message="When two problems turn out to be the same thing, you can join them here."
        >
          <GoBackButton />
        </EmptyState>
      </ScrollContent>
    );
  }

  const footer = (
    <MergeFooter>
      {plan ? (
        <Button
          label={`Merge ${formatCount(selected.length, 'problem')}`}
          onPress={() => handleMerge(plan)}
        />
      ) : (
        <Notice>Tick two or more to merge them.</Notice>
      )}
      {'lookAlikeIds' in params && (
        <Button
          label="They’re all different"
          variant="plain"
          onPress={() => handleMarkDistinct(rows.map(({ id }) => id))}
        />
      )}
    </MergeFooter>
  );

  return (
    <>
      <ScrollView>
        <Column gap="lg" style={styles.content}>
          <Caption variant="label" isCentered>
            Ticked problems become one. Every event, fix and preset is kept, and so are their names.
          </Caption>
          <CardList>
            {rows.map((problem) => (
              <MergeRow
                key={problem.id}
                problem={problem}
                isSelected={selected.includes(problem)}
                onToggle={toggleProblem}
              />
            ))}
            {rows.length < candidates.length && (
              <ListRow
                leading={<Icon name="list-outline" size="lg" />}
                title={`All ${formatCount(candidates.length, 'problem')}…`}
                titleVariant="label"
                titleColor="textSecondary"
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </CardList>
          {plan && (
            <Section title="Call it">
              <ChipGroup label="Call it">
                {selected.map(({ id, title, status }) => (
                  <Chip
                    key={id}
                    label={joinCaption(title, status === 'solved' && 'Solved')}
                    isSelected={id === plan.target.id}
                    onPress={() => setTargetId(id)}
                  />
                ))}
              </ChipGroup>
            </Section>
          )}
          {plan && <MergePreview plan={plan} />}
        </Column>
        {/* With very large text, fixed buttons would leave little room for the list. */}
        {isStacked && footer}
      </ScrollView>
      {!isStacked && footer}
      {isSheetOpen && (
        <MergeCandidatesSheet
          index={data.index}
          selection={selection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
