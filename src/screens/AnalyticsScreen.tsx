import type { ReactElement } from 'react';

import { CategoryBars } from '@/components/analytics/CategoryBars';
import { TrendChart } from '@/components/analytics/TrendChart';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DurationFigure } from '@/components/common/DurationFigure';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SegmentedControl, type Segment } from '@/components/forms/SegmentedControl';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { useAnalytics } from '@/hooks/analytics/useAnalytics';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { Analytics } from '@/services/queries/analytics';
import type { AnalyticsPeriod } from '@/types/preferences';
import { formatCount } from '@/utils/format/formatNumber';

const PERIOD_SEGMENTS: Segment<AnalyticsPeriod>[] = [
  { value: '7d', label: '7 days', shortLabel: '7 d', weight: 7 },
  { value: '30d', label: '30 days', shortLabel: '30 d', weight: 8 },
  { value: '90d', label: '90 days', shortLabel: '90 d', weight: 8 },
  { value: '12m', label: '12 months', shortLabel: '12 mo', weight: 10.5 },
  { value: 'all', label: 'All', weight: 6.5 },
];

function describePeriod(period: AnalyticsPeriod): string {
  const segment = PERIOD_SEGMENTS.find(({ value }) => value === period);
  return period === 'all' ? 'all time' : `last ${segment?.label}`;
}

function NoOccurrences({ hasHistory }: Pick<Analytics, 'hasHistory'>): ReactElement {
  const navigation = useRootNavigation();
  const { updatePreferences } = usePreferences();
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
        <Button
          label="Show all time"
          onPress={() => updatePreferences({ analyticsPeriod: 'all' })}
        />
      ) : (
        <Button label="Log an event" onPress={() => navigation.navigate('OccurrenceForm')} />
      )}
    </EmptyState>
  );
}

function AnalyticsResult({ analytics }: { analytics: Analytics }): ReactElement {
  const { period, totals, buckets, bucketUnit, categories, hasHistory } = analytics;
  if (totals.count === 0) return <NoOccurrences hasHistory={hasHistory} />;
  return (
    <>
      <Card>
        <DurationFigure
          label={`Time lost, ${describePeriod(period)}`}
          minutes={totals.minutes}
          caption={formatCount(totals.count, 'event')}
        />
        <TrendChart key={period} buckets={buckets} unit={bucketUnit} />
      </Card>
      <CategoryBars categories={categories} />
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
          {(analytics) => <AnalyticsResult analytics={analytics} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
