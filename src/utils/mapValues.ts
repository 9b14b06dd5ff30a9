export function mapValues<Key extends string, Input, Output>(
  record: Record<Key, Input>,
  mapValue: (value: Input) => Output,
): Record<Key, Output> {
  const entries = Object.entries<Input>(record).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries);
}
