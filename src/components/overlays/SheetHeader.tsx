import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { sizes, spacing } from '@/theme/metrics';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.touchTarget + spacing.sm,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
