import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeading } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { LabeledBar } from '@/components/common/LabeledBar';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/theme/metrics';
import { computeBarPercent } from '@/utils/analytics/chartScale';
import { formatDuration } from '@/utils/format/formatNumber';

interface Bar {
  id: string;
  label: string;
  detail?: string;
  minutes: number;
  color: string;
}

interface BarCardProps {
  icon: IconName;
  title: string;
  bars: Bar[];
  /** What a tap on a bar does, for screen readers. */
  barHint: string;
  onPressBar: (id: string) => void;
}

export function BarCard({ icon, title, bars, barHint, onPressBar }: BarCardProps): ReactElement {
  const maxMinutes = Math.max(...bars.map(({ minutes }) => minutes));
  return (
    <Card role="region" aria-label={title} style={styles.card}>
      <CardHeading icon={icon} label={title} />
      {bars.map(({ id, label, detail, minutes, color }) => (
        <Touchable
          key={id}
          aria-label={`${label}: ${formatDuration(minutes)}${detail ? `, ${detail}` : ''}`}
          accessibilityHint={barHint}
          onPress={() => onPressBar(id)}
          style={styles.bar}
        >
          <LabeledBar
            label={label}
            detail={detail}
            value={formatDuration(minutes)}
            percent={computeBarPercent(minutes, maxMinutes)}
            color={color}
            hasChevron
          />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  bar: { paddingVertical: spacing.xs },
});
