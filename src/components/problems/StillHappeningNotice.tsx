import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { spacing } from '@/theme/metrics';
import { formatCount } from '@/utils/format/formatNumber';

interface StillHappeningNoticeProps {
  /** The number of hidden solved problems that are still happening. */
  count: number;
  onShowSolved: () => void;
}

export function StillHappeningNotice(props: StillHappeningNoticeProps): ReactElement | null {
  const { count, onShowSolved } = props;
  if (count === 0) return null;
  return (
    <Row wrap justify="center" style={styles.notice}>
      <Caption isCentered>
        {formatCount(count, 'solved problem is', 'solved problems are')} still happening
      </Caption>
      <TextButton
        label="Show"
        accessibilityLabel="Show the solved problems"
        onPress={onShowSolved}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
});
