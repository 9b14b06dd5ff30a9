/** Returns the first record of each key, except for the keys of `existingRecords`. */
export function selectUnique<Value extends Keyed, Keyed>(
  records: Value[],
  getKey: (record: Keyed) => string,
  existingRecords: Keyed[] = [],
): Value[] {
  const seenKeys = new Set(existingRecords.map(getKey));
  return records.filter((record) => {
    const key = getKey(record);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}

/** Returns the records whose IDs are not in `excludedRecords`. */
export function excludeIds<Value extends { id: string }>(
  records: Value[],
  excludedRecords: { id: string }[],
): Value[] {
  if (records.length === 0) return records;
  const excludedIds = new Set(excludedRecords.map(({ id }) => id));
  return records.filter(({ id }) => !excludedIds.has(id));
}
