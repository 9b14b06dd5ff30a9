import * as fc from 'fast-check';

import { splitByMatch } from '@/utils/matching/highlight';

it.each([
  ['Lost keys', 'wheres my key', ['keys']],
  ['Wi-Fi drops', 'wif', ['Wi-Fi']],
  ['Queue at the café', 'at the cafe', ['café']],
  ['電車の遅延', '電車', ['電', '車']],
])('marks the words of %j that %j spells', (title, typedText, expectedTexts) => {
  const matches = splitByMatch(title, typedText).filter(({ isMatch }) => isMatch);
  expect(matches.map(({ text }) => text)).toEqual(expectedTexts);
});

it('loses no character of any title', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  const property = fc.property(anyText, anyText, (title, typedText) => {
    expect(
      splitByMatch(title, typedText)
        .map(({ text }) => text)
        .join(''),
    ).toBe(title);
  });
  fc.assert(property, { seed: 1 });
});
