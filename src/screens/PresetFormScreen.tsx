import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { PresetForm } from '@/components/presets/PresetForm';
import { QueryContent } from '@/components/states/QueryContent';
import { usePresetFormData } from '@/hooks/formQueries';
import type { RootScreenProps } from '@/types/navigation';

export function PresetFormScreen({ route }: RootScreenProps<'PresetForm'>): ReactElement {
  const query = usePresetFormData(route.params);
  return (
    <Screen kind="modal" title={route.params?.presetId ? 'Edit preset' : 'New preset'}>
      <QueryContent query={query}>{(data) => <PresetForm {...data} />}</QueryContent>
    </Screen>
  );
}
