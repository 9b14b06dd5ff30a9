import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { HomeDay } from '@/services/queries/home';
import { spacing } from '@/theme/metrics';
import { sumTotals } from '@/utils/common/totals';
import { formatCount, formatDuration, splitDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

import { WeekBars } from './WeekBars';

/** Nothing in it wraps, because a change of its height would move the tiles between two taps. */
export function TodayCard({ days }: { days: HomeDay[] }): ReactElement {
  const navigation = useRootNavigation();
  const { isNarrow, isStacked } = useLayoutMode();
  const { count, minutes } = sumTotals(days.slice(-1));
  const countLabel = count > 0 ? formatCount(count, 'event') : 'No events yet';
  const weekSummary = `Last 7 days: ${formatDuration(sumTotals(days).minutes)}`;
  const totalLabel = `Lost today: ${formatDuration(minutes)}`;

  return (
    <Touchable
      aria-label={`${totalLabel}. ${countLabel}. ${weekSummary}`}
      accessibilityHint="Opens History"
      onPress={() => navigation.navigate('History')}
    >
      <Card style={styles.card}>
        <Row>
          <Icon name="hourglass-outline" size="sm" />
          <Caption numberOfLines={1}>
            {joinCaption('Lost today', !isStacked && count > 0 && countLabel)}
          </Caption>
        </Row>
        <Row>
          <Column style={styles.total}>
            <Row gap="xs" role="img" aria-label={totalLabel} align="baseline">
              {splitDuration(minutes).map(({ value, unit }) => (
                <Fragment key={unit}>
                  <AppText variant="figure" style={styles.noShrink}>
                    {value}
                  </AppText>
                  <AppText
                    variant={isNarrow ? 'caption' : 'body'}
                    color="textSecondary"
                    style={styles.noShrink}
                  >
                    {unit}
                  </AppText>
                </Fragment>
              ))}
            </Row>
            {isStacked && <Caption numberOfLines={1}>{countLabel}</Caption>}
          </Column>
          {!isStacked && <WeekBars days={days} />}
          <Icon name="chevron-forward" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md, paddingRight: spacing.md },
  total: { marginRight: 'auto' },
  noShrink: { flexShrink: 0 },
});
