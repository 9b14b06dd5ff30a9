import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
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
      <MarkDrawing kind={drawing} />
      <Column gap="sm">
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <Caption variant="label" isCentered>
          {message}
        </Caption>
      </Column>
      <Column gap="sm">{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, paddingTop: spacing.xl + spacing.md, gap: spacing.gutter },
});
