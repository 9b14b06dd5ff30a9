import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Caption } from './AppText';
import { Column, Row } from './Layout';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionProps {
  title: string;
  /** The current value, shown at the end of the heading row. */
  detail?: string;
  action?: TextButtonProps;
  children: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <Column gap={action ? undefined : 'sm'} style={action && styles.sectionWithAction}>
      <Row wrap gap="xs" justify="space-between">
        <Caption variant="captionStrong" role="heading">
          {title}
        </Caption>
        {detail ? <Caption>{detail}</Caption> : null}
        {action && <TextButton variant="captionStrong" {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The action's touch target is taller than its text, so it replaces the outer gap.
  sectionWithAction: { marginTop: -spacing.md },
});
