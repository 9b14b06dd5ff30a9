import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import { TextButton } from '@/components/common/TextButton';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { SuggestedProblem } from '@/services/queries/home';
import { spacing } from '@/theme/metrics';

import { SuggestedPresetTile } from './SuggestedPresetTile';

interface NoPresetsProps {
  /** The first-run screen has its own "Log an event". */
  isFirstRun?: boolean;
  suggestedProblem?: SuggestedProblem | null;
}

export function NoPresets({ isFirstRun, suggestedProblem }: NoPresetsProps): ReactElement {
  const navigation = useRootNavigation();
  const { isStacked } = useLayoutMode();
  const logAction = { label: 'Log an event', onPress: () => navigation.navigate('OccurrenceForm') };
  const presetAction = { label: 'Create preset', onPress: () => navigation.navigate('PresetForm') };
  return (
    <Card style={styles.card}>
      <Row wrap={isStacked} justify="space-between">
        <Row>
          <Icon name="flash-outline" />
          <Column style={styles.text}>
            <AppText variant="label" role="heading">
              No presets yet
            </AppText>
            <Caption>They log a repeat in one tap</Caption>
          </Column>
        </Row>
        {isFirstRun && <TextButton {...presetAction} />}
      </Row>
      {suggestedProblem && <SuggestedPresetTile problem={suggestedProblem} />}
      {!isFirstRun && (
        <ButtonRow
          buttons={[logAction, presetAction].map((action) => ({ ...action, variant: 'secondary' }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  text: { flexShrink: 1 },
});
