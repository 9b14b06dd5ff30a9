import type { Dataset } from '@/types/model';
import { createTextKey } from '@/utils/common/text';
import { createPairKey } from '@/utils/problems/distinctions';

import { selectUnique } from './recordFilters';
import { redirectReferences, type JoinedIds } from './redirectReferences';

export function getNameKey({ name }: { name: string }): string {
  return createTextKey(name);
}

export function getTitleKey({ title }: { title: string }): string {
  return createTextKey(title);
}

/** Joins each record to the first one that has the same key. */
export function joinByKey<Value extends { id: string }>(
  records: Value[],
  getKey: (record: Value) => string,
): JoinedIds {
  const firstIdsByKey = new Map<string, string>();
  const joinedIds: JoinedIds = new Map();
  for (const record of records) {
    const key = getKey(record);
    const firstId = firstIdsByKey.get(key);
    if (firstId === undefined) firstIdsByKey.set(key, record.id);
    else joinedIds.set(record.id, firstId);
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
    joinByKey(dataset.categories, getNameKey),
    joinByKey(openProblems, getTitleKey),
  );
  return {
    ...joined,
    aliases: selectUnique(joined.aliases, getTitleKey),
    distinctions: selectUnique(joined.distinctions, createPairKey),
  };
}
