import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Column, Row } from '@/components/common/Layout';
import { MarkDrawing } from '@/components/states/MarkDrawing';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/metrics';

import { NoPresets } from './NoPresets';

const STEPS: { icon: IconName; title: string; caption: string }[] = [
  { icon: 'add', title: 'Log it in seconds', caption: 'A jammed printer, lost keys, a late train' },
  {
    icon: 'podium-outline',
    title: 'See what costs most',
    caption: 'Repeats add up under one problem',
  },
  { icon: 'checkmark', title: 'Try a fix', caption: 'And find out whether it helped' },
];

/** Home with no event and no preset. */
export function FirstRun(): ReactElement {
  const navigation = useRootNavigation();
  const { isNarrow, isStacked } = useLayoutMode();
  return (
    <>
      <Card style={!isNarrow && styles.wideCard}>
        <MarkDrawing kind="loop" />
        <AppText
          variant={isNarrow ? 'heading' : 'title'}
          role="heading"
          isCentered
          style={!isStacked && styles.heading}
        >
          What keeps costing you time?
        </AppText>
        <Column gap="md">
          {STEPS.map(({ icon, title, caption }) => (
            <Row key={title} gap="md">
              {!isNarrow && <IconTile icon={icon} isRound />}
              <Column fill>
                <AppText variant="labelStrong">{title}</AppText>
                <Caption>{caption}</Caption>
              </Column>
            </Row>
          ))}
        </Column>
        <Button label="Log an event" onPress={() => navigation.navigate('OccurrenceForm')} />
      </Card>
      <NoPresets isFirstRun />
      <Row justify="center">
        <Icon name="lock-closed-outline" size="sm" />
        <Caption>No account. Nothing is sent anywhere.</Caption>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wideCard: { padding: spacing.xl, paddingTop: spacing.xl + spacing.md, gap: spacing.gutter },
  heading: { paddingHorizontal: spacing.gutter },
});
