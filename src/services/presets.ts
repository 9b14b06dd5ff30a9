import type { CategoryReference, Preset, ProblemReference } from '@/types/model';
import type { DataContext } from '@/types/repository';
import { parseInput } from '@/utils/validation/parseInput';
import { ValidationError } from '@/utils/validation/recordSchemas';

import { requireById } from './guards';
import { deleteProblemIfUnused } from './problemTransitions';
import { resolveProblem } from './references';
import { runWrite, type WriteScope } from './writeScope';

export interface PresetInput extends Pick<Preset, 'label' | 'minutes' | 'severity' | 'context'> {
  problem: ProblemReference;
  /** Used only when `problem` is a new title. */
  category?: CategoryReference;
}

async function buildPreset(
  scope: WriteScope,
  { problem, category, ...fields }: PresetInput,
  { id, sortOrder }: Pick<Preset, 'id' | 'sortOrder'>,
): Promise<Preset> {
  const { id: problemId } = await resolveProblem(scope, problem, category);
  return parseInput('presets', { ...fields, id, problemId, sortOrder });
}

export function addPreset(context: DataContext, input: PresetInput): Promise<void> {
  return runWrite(context, async (scope) => {
    const lastPreset = (await scope.transaction.listPresets()).at(-1);
    const sortOrder = lastPreset ? lastPreset.sortOrder + 1 : 0;
    const preset = await buildPreset(scope, input, { id: scope.createId(), sortOrder });
    await scope.transaction.insertRecords('presets', [preset]);
  });
}

export function editPreset(context: DataContext, id: string, input: PresetInput): Promise<void> {
  return runWrite(context, async (scope) => {
    const stored = requireById(await scope.transaction.listPresets(), 'preset', id);
    await scope.transaction.updateRecord('presets', await buildPreset(scope, input, stored));
    await deleteProblemIfUnused(scope, stored.problemId);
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
