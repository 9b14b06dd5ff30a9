import type { Alias, Dataset } from '@/types/model';
import { createTextKey } from '@/utils/common/text';
import { createPairKey } from '@/utils/problems/distinctions';

import { selectUnique } from './recordFilters';
import { redirectReferences, type JoinedIds } from './redirectReferences';

/** Joins each record to the first one whose name has the same key. */
function joinByName<Value extends { id: string }>(
  records: Value[],
  getName: (record: Value) => string,
): JoinedIds {
  const firstIdsByKey = new Map<string, string>();
  const joinedIds: JoinedIds = new Map();
  for (const record of records) {
    const key = createTextKey(getName(record));
    const firstId = firstIdsByKey.get(key) ?? record.id;
    firstIdsByKey.set(key, firstId);
    if (firstId !== record.id) joinedIds.set(record.id, firstId);
  }
  return joinedIds;
}

/**
 * The database enforces uniqueness on stored keys, so a damaged name can equal another one, and a
 * backup then holds both. Such categories, and such open problems, become one.
 */
export function joinDuplicates(dataset: Dataset): Dataset {
  const openProblems = dataset.problems.filter(({ status }) => status === 'open');
  const joined = redirectReferences(
    dataset,
    joinByName(dataset.categories, ({ name }) => name),
    joinByName(openProblems, ({ title }) => title),
  );
  return {
    ...joined,
    aliases: selectUnique(joined.aliases, ({ title }: Alias) => createTextKey(title)),
    distinctions: selectUnique(joined.distinctions, createPairKey),
  };
}
