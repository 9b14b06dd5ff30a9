import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, spacing } from '@/theme/metrics';

interface TrendReadoutProps {
  label: string;
  /** The marker's horizontal position in the chart, from 0 to 1. */
  position: number;
  onPress: () => void;
}

/** The selected bucket's value. */
export function TrendReadout({ label, position, onPress }: TrendReadoutProps): ReactElement {
  const styles = useStyles();
  // The spacers keep the label over its marker without letting it leave the chart.
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: position }} />
      <Touchable
        aria-label={label}
        accessibilityHint="Shows these events in History"
        onPress={onPress}
        style={styles.target}
      >
        <Row gap="xxs" style={styles.pill}>
          <AppText variant="captionStrong" color="primary" isCentered>
            {label}
          </AppText>
          <Icon name="chevron-forward" size="sm" color="primary" />
        </Row>
      </Touchable>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', marginBottom: spacing.xxs },
  target: { flexShrink: 1, justifyContent: 'flex-end', paddingTop: spacing.sm },
  pill: {
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primarySubtle,
  },
}));
