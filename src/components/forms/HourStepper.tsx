import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Layout';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { spacing } from '@/theme/metrics';

import { Chip } from './Chip';

interface HourStepperProps {
  /** The current date and time. */
  label: string;
  onStep: (hourCount: number) => void;
}

export function HourStepper({ label, onStep }: HourStepperProps): ReactElement {
  const { isStacked } = useLayoutMode();
  const time = (
    <AppText variant="labelStrong" aria-live="polite" isCentered>
      {label}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      {isStacked && time}
      <Row justify="space-between">
        <Chip
          role="button"
          label="−1 h"
          aria-label="One hour earlier"
          isSelected
          onPress={() => onStep(-1)}
        />
        {!isStacked && time}
        <Chip
          role="button"
          label="+1 h"
          aria-label="One hour later"
          isSelected
          onPress={() => onStep(1)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
