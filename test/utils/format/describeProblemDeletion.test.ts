import { describeProblemDeletion } from '@/utils/format/describeProblemDeletion';

it.each([
  [1, 0, [], 'This also deletes 1 event.'],
  [0, 0, ['Jam'], 'This also deletes the preset “Jam”.'],
  [30, 1, [], 'This also deletes 30 events and 1 fix.'],
  [3, 2, ['Jam', 'Tray'], 'This also deletes 3 events, 2 fixes and the presets “Jam” and “Tray”.'],
  [0, 0, [], 'It has no events.'],
])(
  'names %d events, %d fixes and the presets %j',
  (occurrenceCount, solutionCount, presetLabels, expected) => {
    expect(describeProblemDeletion({ occurrenceCount, solutionCount, presetLabels })).toBe(
      expected,
    );
  },
);
