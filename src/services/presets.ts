import type { CategoryReference, Preset, ProblemReference } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { createPresetLabel } from '@/utils/presets/presetLabel';
import { parseInput } from '@/utils/validation/parseInput';
import { ValidationError } from '@/utils/validation/recordSchemas';

import { requireById } from './guards';
import { deleteProblemIfUnused } from './problemTransitions';
import { resolveProblem } from './references';
import { runWrite, type WriteScope } from './writeScope';

export interface PresetInput extends Pick<Preset, 'minutes' | 'severity' | 'context'> {
  /** Defaults to the title of the problem that `problem` resolves to. */
  label?: string;
  problem: ProblemReference;
  /** Used only when `problem` is a new title. */
  category?: CategoryReference;
}

async function buildPreset(
  scope: WriteScope,
  { problem, category, ...fields }: PresetInput,
  { id, sortOrder }: Pick<Preset, 'id' | 'sortOrder'>,
): Promise<Preset> {
  const { id: problemId, title } = await resolveProblem(scope, problem, category);
  const label = fields.label ?? createPresetLabel(title);
  return parseInput('presets', { ...fields, label, id, problemId, sortOrder });
}

export function addPreset(context: DataContext, input: PresetInput): Promise<Preset> {
  return runWrite(context, async (scope) => {
    const lastPreset = (await scope.transaction.listPresets()).at(-1);
    const sortOrder = lastPreset ? lastPreset.sortOrder + 1 : 0;
    const preset = await buildPreset(scope, input, { id: scope.createId(), sortOrder });
    await scope.transaction.insertRecords('presets', [preset]);
    return preset;
  });
}

export function editPreset(context: DataContext, id: string, input: PresetInput): Promise<Preset> {
  return runWrite(context, async (scope) => {
    const stored = requireById(await scope.transaction.listPresets(), 'preset', id);
    const preset = await buildPreset(scope, input, stored);
    await scope.transaction.updateRecord('presets', preset);
    await deleteProblemIfUnused(scope, stored.problemId);
    return preset;
  });
}

export function reorderPresets(context: DataContext, orderedIds: string[]): Promise<void> {
  return runWrite(context, async ({ transaction }) => {
    for (const preset of await transaction.listPresets()) {
      const sortOrder = orderedIds.indexOf(preset.id);
      if (sortOrder < 0) throw new ValidationError(`orderedIds must include preset ${preset.id}`);
      if (sortOrder !== preset.sortOrder)
        await transaction.updateRecord('presets', { ...preset, sortOrder });
    }
  });
}

export function deletePreset(context: DataContext, id: string): Promise<void> {
  return runWrite(context, async (scope) => {
    const stored = requireById(await scope.transaction.listPresets(), 'preset', id);
    await scope.transaction.deleteRecord('presets', id);
    await deleteProblemIfUnused(scope, stored.problemId);
  });
}
