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
