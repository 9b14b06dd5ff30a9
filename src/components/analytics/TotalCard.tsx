import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DurationFigure } from '@/components/common/DurationFigure';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import type { Analytics } from '@/services/queries/analytics';
import { spacing } from '@/theme/metrics';
import type { AnalyticsPeriod } from '@/types/preferences';
import { describePeriod, PERIOD_NAMES } from '@/utils/analytics/periodText';
import { formatCount, formatDuration } from '@/utils/format/formatNumber';
import { preventLineBreaks } from '@/utils/format/formatText';

import { TrendChart } from './TrendChart';

interface PeriodChangeProps {
  period: AnalyticsPeriod;
  changeMinutes: number;
}

function PeriodChange({ period, changeMinutes }: PeriodChangeProps): ReactElement {
  // Keeps "before" from standing alone on a second line.
  const previousPeriod = preventLineBreaks(`${PERIOD_NAMES[period]} before`);
  if (changeMinutes === 0) return <>as much time as the {previousPeriod}</>;
  const isLower = changeMinutes < 0;
  return (
    <>
      <AppText variant="captionStrong" color={isLower ? 'primary' : 'textPrimary'}>
        {formatDuration(Math.abs(changeMinutes))} {isLower ? 'less' : 'more'}
      </AppText>{' '}
      than the {previousPeriod}
    </>
  );
}

/** The period's total, its change from the previous period, and its trend. */
export function TotalCard({ analytics }: { analytics: Analytics }): ReactElement {
  const { period, totals, previousTotals, buckets, bucketUnit } = analytics;
  const { isNarrow } = useLayoutMode();
  return (
    <Card style={styles.card}>
      <DurationFigure
        label={`Time lost, ${describePeriod(period)}`}
        minutes={totals.minutes}
        caption={
          <>
            {formatCount(totals.count, 'event')}
            {previousTotals && (isNarrow ? '\n' : ' · ')}
            {previousTotals && (
              <PeriodChange
                period={period}
                changeMinutes={totals.minutes - previousTotals.minutes}
              />
            )}
          </>
        }
      />
      <TrendChart key={period} buckets={buckets} unit={bucketUnit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
