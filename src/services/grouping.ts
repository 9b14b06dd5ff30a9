import type { Distinction, Problem } from '@/types/model';
import type { DataContext, Reader } from '@/types/repository';
import { createTextKey, trimInput } from '@/utils/common/text';
import { createPairKey, orderPair } from '@/utils/problems/distinctions';
import { findProblemByTitle } from '@/utils/problems/joinRules';
import { parseInput } from '@/utils/validation/parseInput';

import { requireProblem } from './guards';
import { runWrite, type WriteScope } from './writeScope';

/** Returns the problem that has `title`: the open one, else the one solved last. */
export async function findTitleOwner(reader: Reader, title: string): Promise<Problem | null> {
  const owner = findProblemByTitle(await reader.listProblemOptions(createTextKey(title)), title);
  return owner ? requireProblem(reader, owner.id) : null;
}

export async function findAliasOwner(reader: Reader, title: string): Promise<Problem | null> {
  const alias = await reader.findAlias(createTextKey(title));
  return alias && requireProblem(reader, alias.problemId);
}

export async function deleteAliasByTitle(
  { transaction }: WriteScope,
  title: string,
): Promise<void> {
  const alias = await transaction.findAlias(createTextKey(title));
  if (alias) await transaction.deleteRecord('aliases', alias.id);
}

/** Takes the alias from any other problem. Does nothing when `title` is a problem's title. */
export async function assignAlias(
  scope: WriteScope,
  problemId: string,
  text: string,
): Promise<void> {
  const title = trimInput(text);
  if (title === '' || (await findTitleOwner(scope.transaction, title))) return;
  await deleteAliasByTitle(scope, title);
  const alias = parseInput('aliases', { id: scope.createId(), problemId, title });
  await scope.transaction.insertRecords('aliases', [alias]);
}

/** Records that `problemId` differs from each of `otherIds`, unless that is recorded already. */
export async function insertDistinctions(
  { transaction, createId }: WriteScope,
  problemId: string,
  otherIds: string[],
): Promise<void> {
  const storedKeys = new Set((await transaction.listDistinctions()).map(createPairKey));
  const distinctions: Distinction[] = [...new Set(otherIds)]
    .filter((otherId) => otherId !== problemId)
    .map((otherId) => orderPair(problemId, otherId))
    .filter((pair) => !storedKeys.has(createPairKey(pair)))
    .map((pair) => ({ id: createId(), ...pair }));
  await transaction.insertRecords('distinctions', distinctions);
}

/** Records that every two of `problemIds` are different problems. */
export function markProblemsDistinct(context: DataContext, problemIds: string[]): Promise<void> {
  return runWrite(context, async (scope) => {
    for (const id of problemIds) await requireProblem(scope.transaction, id);
    for (const id of problemIds) await insertDistinctions(scope, id, problemIds);
  });
}

export function deleteAlias(context: DataContext, id: string): Promise<void> {
  return runWrite(context, ({ transaction }) => transaction.deleteRecord('aliases', id));
}
