import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import { EmptyState } from '@/components/states/EmptyState';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';

/** Once there are occurrences it is compact, to keep their "Log again" buttons on screen. */
export function NoPresets({ isCompact }: { isCompact: boolean }): ReactElement {
  const navigation = useRootNavigation();
  const logAction = { label: 'Log an event', onPress: () => navigation.navigate('OccurrenceForm') };
  const presetAction = { label: 'Create preset', onPress: () => navigation.navigate('PresetForm') };

  if (isCompact) {
    return (
      <Card>
        <Column gap="xxs">
          <AppText variant="bodyStrong" role="heading" isCentered>
            No presets yet
          </AppText>
          <Caption isCentered>A preset logs a frequent problem in one tap.</Caption>
        </Column>
        <ButtonRow buttons={[{ ...logAction, variant: 'secondary' }, presetAction]} />
      </Card>
    );
  }
  return (
    <>
      <EmptyState
        title="No presets yet"
        message="Something small keeps costing you time? Log it once, then make it a one-tap preset."
      >
        <Button {...logAction} />
        <Button {...presetAction} variant="secondary" />
      </EmptyState>
      <Row style={styles.privacy}>
        <Icon name="lock-closed-outline" size="sm" />
        <Caption>No account. Nothing is sent anywhere.</Caption>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { justifyContent: 'center' },
});
