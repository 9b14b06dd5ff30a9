import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { usePreferences } from '@/contexts/PreferencesProvider';
import { spacing } from '@/theme/metrics';
import { formatCount } from '@/utils/format/formatNumber';

/** `count` is the number of hidden solved problems that are still happening. */
export function StillHappeningNotice({ count }: { count: number }): ReactElement | null {
  const { updatePreferences } = usePreferences();
  if (count === 0) return null;
  return (
    <Row wrap justify="center" style={styles.notice}>
      <Caption isCentered>
        {formatCount(count, 'solved problem is', 'solved problems are')} still happening
      </Caption>
      <TextButton
        label="Show"
        accessibilityLabel="Show the solved problems"
        onPress={() => updatePreferences({ showSolved: true })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
});
