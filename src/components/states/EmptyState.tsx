import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Layout';
import { spacing } from '@/theme/metrics';

import { MarkDrawing, type DrawingKind } from './MarkDrawing';

interface EmptyStateProps {
  title: string;
  message: string;
  drawing?: DrawingKind;
  /** The next actions, as buttons. */
  children: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { title, message, drawing = 'loop', children } = props;
  return (
    <Card style={styles.card}>
      <View style={styles.drawing}>
        <MarkDrawing kind={drawing} />
      </View>
      <Column gap="sm">
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      <Column gap="sm">{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.gutter },
  drawing: { alignItems: 'center', paddingTop: spacing.md },
});
