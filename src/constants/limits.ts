export interface Bounds {
  min: number;
  max: number;
}

export const MINUTES_RANGE: Bounds = { min: 1, max: 1440 };
export const SEVERITY_RANGE: Bounds = { min: 1, max: 5 };

/** Lengths in Unicode code points, after trimming. */
export const TEXT_LENGTHS = {
  id: { min: 1, max: 128 },
  categoryName: { min: 1, max: 30 },
  problemTitle: { min: 1, max: 80 },
  context: { min: 0, max: 80 },
  occurrenceNote: { min: 0, max: 1000 },
  intervention: { min: 1, max: 200 },
  solutionNote: { min: 0, max: 500 },
  presetLabel: { min: 1, max: 24 },
} satisfies Record<string, Bounds>;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
