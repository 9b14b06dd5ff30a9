import type { TableName } from '@/types/model';

/** Parents before children: the order for inserting and validating, reversed for deleting. */
export const TABLE_NAMES = Object.keys({
  categories: true,
  problems: true,
  occurrences: true,
  solutions: true,
  presets: true,
  aliases: true,
  distinctions: true,
} satisfies Record<TableName, true>) as TableName[];
