/** Parents before children: the order for inserting and validating, reversed for deleting. */
export const TABLE_NAMES = [
  'categories',
  'problems',
  'occurrences',
  'solutions',
  'presets',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
