export function mapValues<Key extends string, Input, Output>(
  record: Record<Key, Input>,
  mapValue: (value: Input, key: Key) => Output,
): Record<Key, Output> {
  const entries = Object.entries<Input>(record).map(([key, value]) => [
    key,
    mapValue(value, key as Key),
  ]);
  return Object.fromEntries(entries);
}
