import type { TableName } from '@/types/model';

/** What users call each kind of record. */
export const RECORD_NOUNS: Record<TableName, { singular: string; plural: string }> = {
  categories: { singular: 'category', plural: 'categories' },
  problems: { singular: 'problem', plural: 'problems' },
  occurrences: { singular: 'event', plural: 'events' },
  solutions: { singular: 'fix', plural: 'fixes' },
  presets: { singular: 'preset', plural: 'presets' },
  aliases: { singular: 'other name', plural: 'other names' },
  distinctions: { singular: 'problem pair', plural: 'problem pairs' },
};
