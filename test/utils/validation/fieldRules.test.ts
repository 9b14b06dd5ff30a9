import { findMinutesError, findTitleError } from '@/utils/forms/fieldErrors';
import { parseMinutes } from '@/utils/validation/fieldRules';

it.each([' 12 ', '012', '１２', '١٢', '۱۲', '१२', '௧௨', '၁၂', '𝟙𝟚', '\u200F12'])(
  'parses %j as 12 minutes',
  (text) => {
    expect(parseMinutes(text)).toBe(12);
  },
);

it.each(['1', '1440'])('accepts the limit %j', (text) => {
  expect(parseMinutes(text)).toBe(Number(text));
});

it.each(['0', '1441', '-5', '1.5', '1,5', '1e2', '12abc', '', ' ', '0x10', '1 2', '2²', '½'])(
  'rejects %j as minutes',
  (text) => {
    expect(parseMinutes(text)).toBeNull();
  },
);

it.each([
  ['whitespace alone', ' \n\u3000', 'Enter what got in the way.'],
  ['a zero-width space', '\u200B', 'Enter what got in the way.'],
  ['invisible letters', '\u3164\u200D\u2800', 'Enter what got in the way.'],
  ['80 emoji', '😀'.repeat(80), null],
  ['80 characters and outer spaces', ` ${'x'.repeat(80)} `, null],
  ['81 emoji', '😀'.repeat(81), 'Use 80 characters or fewer. This has 81.'],
  ['an unpaired surrogate', 'jam \uD83D', 'This has a character that can’t be saved. Retype it.'],
])('validates a title of %s', (_case, title, expectedError) => {
  expect(findTitleError(title)).toBe(expectedError);
});

it('asks for whole minutes and states the range', () => {
  expect(findMinutesError('1.5')).toBe('Enter whole minutes, from 1 to 1,440.');
});
