import type { ReactElement } from 'react';

import { CategoryBars } from '@/components/analytics/CategoryBars';
import { CostliestProblems } from '@/components/analytics/CostliestProblems';
import { SolutionsCard } from '@/components/analytics/SolutionsCard';
import { TotalCard } from '@/components/analytics/TotalCard';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SegmentedControl, type Segment } from '@/components/forms/SegmentedControl';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { useAnalytics } from '@/hooks/analytics/useAnalytics';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { Analytics } from '@/services/queries/analytics';
import type { AnalyticsPeriod } from '@/types/preferences';
import { PERIOD_NAMES } from '@/utils/analytics/periodText';

const PERIOD_SEGMENTS: Segment<AnalyticsPeriod>[] = [
  { value: '7d', label: PERIOD_NAMES['7d'], shortLabel: '7 d', weight: 7 },
  { value: '30d', label: PERIOD_NAMES['30d'], shortLabel: '30 d', weight: 8 },
  { value: '90d', label: PERIOD_NAMES['90d'], shortLabel: '90 d', weight: 8 },
  { value: '12m', label: PERIOD_NAMES['12m'], shortLabel: '12 mo', weight: 10.5 },
  { value: 'all', label: 'All', weight: 6.5 },
];

function NoOccurrences({ hasHistory }: Pick<Analytics, 'hasHistory'>): ReactElement {
  const navigation = useRootNavigation();
  const { updatePreferences } = usePreferences();
  const startTapGuard = useStartTapGuard();

  function showAllTime(): void {
    startTapGuard();
    updatePreferences({ analyticsPeriod: 'all' });
  }

  return (
    <EmptyState
      drawing={hasHistory ? 'straightened' : 'loop'}
      title="No events in this period"
      message={
        hasHistory
          ? 'Nothing got in your way, or nothing was logged. Try a longer period.'
          : 'Log a few events to see your trend, and which categories cost the most.'
      }
    >
      {hasHistory ? (
        <Button label="Show all time" onPress={showAllTime} />
      ) : (
        <Button label="Log an event" onPress={() => navigation.navigate('OccurrenceForm')} />
      )}
    </EmptyState>
  );
}

function PeriodCards({ analytics }: { analytics: Analytics }): ReactElement {
  if (analytics.totals.count === 0) return <NoOccurrences hasHistory={analytics.hasHistory} />;
  return (
    <>
      <TotalCard analytics={analytics} />
      <CategoryBars analytics={analytics} />
      <CostliestProblems analytics={analytics} />
    </>
  );
}

export function AnalyticsScreen(): ReactElement {
  const { analyticsPeriod, updatePreferences } = usePreferences();
  const query = useAnalytics(analyticsPeriod);
  return (
    <Screen kind="tab" title="Analytics">
      <ScrollContent>
        <SegmentedControl
          label="Period"
          segments={PERIOD_SEGMENTS}
          value={analyticsPeriod}
          onChange={(value) => updatePreferences({ analyticsPeriod: value })}
        />
        <QueryContent query={query} isInline>
          {(analytics) => (
            <>
              <PeriodCards analytics={analytics} />
              {analytics.solutionHeadlines.length > 0 && (
                <SolutionsCard headlines={analytics.solutionHeadlines} />
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
