import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/common/Section';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { HomePreset, SuggestedProblem } from '@/services/queries/home';
import { spacing } from '@/theme/metrics';

import { PresetTile } from './PresetTile';
import { SuggestedPresetTile } from './SuggestedPresetTile';

interface PresetGridProps {
  presets: HomePreset[];
  suggestedProblem: SuggestedProblem | null;
  onLog: (preset: HomePreset) => void;
}

const CELL_PADDING = spacing.md / 2;

export function PresetGrid({ presets, suggestedProblem, onLog }: PresetGridProps): ReactElement {
  const navigation = useRootNavigation();
  const { isNarrow } = useLayoutMode();
  const cellStyle = [styles.cell, isNarrow && styles.fullCell];

  function openPrefilledForm({ problemId, minutes, severity, context }: HomePreset): void {
    navigation.navigate('OccurrenceForm', { template: { problemId, minutes, severity, context } });
  }

  return (
    <Section
      title="Presets"
      action={{
        label: 'Edit',
        accessibilityLabel: 'Edit presets',
        onPress: () => navigation.navigate('Presets'),
      }}
    >
      <View style={styles.grid}>
        {presets.map((preset) => (
          <View key={preset.id} style={cellStyle}>
            <PresetTile preset={preset} onLog={onLog} onPrefill={openPrefilledForm} />
          </View>
        ))}
        {suggestedProblem && (
          <View style={cellStyle}>
            <SuggestedPresetTile problem={suggestedProblem} />
          </View>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  fullCell: { width: '100%' },
});
