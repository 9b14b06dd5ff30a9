import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { AppText, Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

/** Once there are occurrences it is compact, to keep their "Log again" buttons on screen. */
export function NoPresets({ isCompact }: { isCompact: boolean }): ReactElement {
  const navigation = useRootNavigation();
  const logAction = { label: 'Log an event', onPress: () => navigation.navigate('LogEvent') };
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
