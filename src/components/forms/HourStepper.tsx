import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Layout';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, spacing } from '@/theme/metrics';

import { Chip } from './Chip';

interface HourStepperProps {
  /** The current date and time. */
  label: string;
  onStep: (hourCount: number) => void;
}

export function HourStepper({ label, onStep }: HourStepperProps): ReactElement {
  const styles = useStyles();
  const { isStacked } = useLayoutMode();
  const time = (
    <AppText variant="labelStrong" aria-live="polite" isCentered>
      {label}
    </AppText>
  );
  return (
    <View style={styles.frame}>
      {isStacked && time}
      <Row style={styles.row}>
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
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  frame: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  row: { justifyContent: 'space-between' },
}));
