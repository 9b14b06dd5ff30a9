import type { Dataset } from '@/types/model';

export function createEmptyDataset(): Dataset {
  return {
    categories: [],
    problems: [],
    occurrences: [],
    solutions: [],
    presets: [],
    aliases: [],
    distinctions: [],
  };
}
