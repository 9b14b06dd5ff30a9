import type { ReactElement } from 'react';

import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { PresetForm } from '../components/log/PresetForm';
import { useSnapshotQuery } from '../hooks/useRepositoryQuery';
import { requireById } from '../services/guards';
import { loadEntryOptions } from '../services/queries/formData';
import type { RootScreenProps } from '../types/navigation';

export function PresetFormScreen({ route }: RootScreenProps<'PresetForm'>): ReactElement {
  const { presetId, problemId } = route.params ?? {};
  const query = useSnapshotQuery(async (reader, now) => {
    const preset = presetId
      ? requireById(await reader.listPresets(), 'preset', presetId)
      : undefined;
    const template = preset ?? { problemId };
    return { preset, options: { ...(await loadEntryOptions(reader, now)), template } };
  });
  return (
    <Screen kind="modal" title={presetId ? 'Edit preset' : 'New preset'}>
      <QueryContent query={query}>{(data) => <PresetForm {...data} />}</QueryContent>
    </Screen>
  );
}
