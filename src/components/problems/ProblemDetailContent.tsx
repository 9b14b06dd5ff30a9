import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ButtonProps } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { CompareCard } from '@/components/comparison/CompareCard';
import { PatternsCard } from '@/components/patterns/PatternsCard';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useProblemActions } from '@/hooks/problems/useProblemActions';
import type { ComparisonChoice } from '@/services/queries/comparison';
import type { ProblemDetail } from '@/services/queries/problemDetail';
import { spacing } from '@/theme/metrics';
import { formatCount } from '@/utils/format/formatNumber';
import { preventLineBreaks } from '@/utils/format/formatText';

import { AliasChips } from './AliasChips';
import { LatestProblemOccurrences } from './LatestProblemOccurrences';
import { ProblemOverview } from './ProblemOverview';
import { SolutionHistory } from './SolutionHistory';

interface ProblemDetailContentProps {
  detail: ProblemDetail;
  /** `offsetY` is measured from the top of this component. */
  onScrollRequest: (offsetY: number) => void;
}

function YearlyPace({ minutes }: { minutes: number }): ReactElement {
  const hours = formatCount(Math.round(minutes / 60), 'hour');
  return (
    <Card>
      <AppText variant="label" isCentered>
        At this pace, about{' '}
        <AppText variant="labelStrong">{preventLineBreaks(hours)} a&nbsp;year</AppText>
      </AppText>
    </Card>
  );
}

export function ProblemDetailContent(props: ProblemDetailContentProps): ReactElement {
  const { detail, onScrollRequest } = props;
  const { problem, currentComparison, latestComparison, patterns, solutions, aliases } = detail;
  const { navigate } = useRootNavigation();
  const { handleLogAgain, handleReopen, handleRemoveAlias } = useProblemActions(detail);
  const startTapGuard = useStartTapGuard();
  const [choice, setChoice] = useState<ComparisonChoice | null>(null);
  const contentRef = useRef<View>(null);
  const compareRef = useRef<View>(null);

  /** After a merge the current fix need not be the latest, which Compare preselects. */
  function showCurrentComparison(): void {
    startTapGuard();
    setChoice({ solutionId: currentComparison?.solution.id });
    if (!contentRef.current) return;
    compareRef.current?.measureLayout(contentRef.current, (_x, y) => onScrollRequest(y));
  }

  const logButton: ButtonProps = {
    ...(problem.count > 0
      ? { label: 'Log again', icon: 'repeat' }
      : { label: 'Log it', icon: 'add' }),
    variant: 'secondary',
    onPress: handleLogAgain,
  };
  const statusButton: ButtonProps =
    problem.status === 'open'
      ? {
          label: 'Mark solved',
          icon: 'checkmark',
          onPress: () => navigate('Solve', { problemId: problem.id }),
        }
      : {
          label: 'Reopen',
          icon: 'arrow-undo-outline',
          variant: 'secondary',
          onPress: handleReopen,
        };

  // Both views are measured, so neither may be flattened out of the native hierarchy.
  return (
    <View ref={contentRef} collapsable={false} style={styles.content}>
      <ProblemOverview detail={detail} onShowComparison={showCurrentComparison} />
      <ButtonRow buttons={[logButton, statusButton]} />
      {detail.yearlyMinutes !== null && <YearlyPace minutes={detail.yearlyMinutes} />}
      <LatestProblemOccurrences detail={detail} />
      {latestComparison && (
        <>
          <SolutionHistory
            solutions={solutions}
            currentSolutionId={currentComparison?.solution.id}
          />
          <View ref={compareRef} collapsable={false}>
            <CompareCard
              preselected={latestComparison}
              solutions={solutions}
              choice={choice}
              onChange={setChoice}
            />
          </View>
        </>
      )}
      {patterns && <PatternsCard patterns={patterns} color={problem.categoryColor} />}
      {aliases.length > 0 && <AliasChips aliases={aliases} onRemove={handleRemoveAlias} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
