import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SortablePresetList } from '@/components/presets/SortablePresetList';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { usePresets } from '@/hooks/presets/usePresets';
import type { RootScreenProps } from '@/types/navigation';

export function PresetsScreen({ navigation }: RootScreenProps<'Presets'>): ReactElement {
  const query = usePresets();

  function openNewPreset(): void {
    navigation.navigate('PresetForm');
  }

  return (
    <Screen
      kind="pushed"
      title="Presets"
      headerAction={
        <IconButton icon="add" label="Add preset" color="primary" onPress={openNewPreset} />
      }
    >
      <QueryContent query={query}>
        {(presets) =>
          presets.length > 0 ? (
            <SortablePresetList presets={presets} />
          ) : (
            <ScrollContent>
              <EmptyState
                title="No presets yet"
                message="A preset logs a frequent problem in one tap, from the Log tab."
              >
                <Button label="Create preset" onPress={openNewPreset} />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
