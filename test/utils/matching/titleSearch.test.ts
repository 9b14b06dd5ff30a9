import { createTextKey } from '@/utils/common/text';
import { createTitleIndex } from '@/utils/matching/titleIndex';
import { findNearDuplicate, searchTitles } from '@/utils/matching/titleSearch';

import { createDatasetBuilder } from '../../../dev/data/datasetBuilder';
import { generateTitles } from '../../../dev/data/generatedTitles';
import TITLE_PAIRS from '../../fixtures/titlePairs.json';
import { NOW } from '../../support/factories';

function indexTitles(titles) {
  return createTitleIndex(titles.map((title) => ({ title })));
}

function listSuggestions(index, text, limit = 3) {
  return searchTitles(index, text, limit).map(({ item }) => item.title);
}

it('puts 95% of matches in the top three among 1,000 other titles', () => {
  const { matches } = TITLE_PAIRS;
  const existingTitles = [...new Set(matches.map(({ existingTitle }) => existingTitle))];
  const existingKeys = existingTitles.map(createTextKey);
  const otherTitles = generateTitles(1100, createDatasetBuilder(NOW))
    .filter((title) => !existingKeys.includes(createTextKey(title)))
    .slice(0, 1000);
  // Last in the index, so that a tie counts against the expected title.
  const index = indexTitles([...otherTitles, ...existingTitles]);
  const hits = matches.filter(({ typedText, existingTitle }) =>
    listSuggestions(index, typedText).includes(existingTitle),
  );
  expect(hits.length / matches.length).toBeGreaterThanOrEqual(0.95);
});

it('asks about at most 10% of non-matches', () => {
  const { nonMatches } = TITLE_PAIRS;
  const prompts = nonMatches.filter(({ typedText, existingTitle }) =>
    findNearDuplicate(indexTitles([existingTitle]), typedText),
  );
  expect(prompts.length / nonMatches.length).toBeLessThanOrEqual(0.1);
});

it.each([
  ['a word ending', 'printer jammed', 'Printer jam'],
  ['word order', 'late train', 'Train late'],
  ['a typo', 'pritner jam', 'Printer jam'],
  ['an accent', 'cafe queue', 'Café queue'],
  ['a hyphen', 'wifi drops', 'Wi-Fi drops'],
  ['a split word', 'dish washer full', 'Dishwasher full'],
  ['a Japanese particle', '電車遅延', '電車の遅延'],
])('treats a title that differs by %s as a near duplicate', (_case, typedText, title) => {
  expect(findNearDuplicate(indexTitles([title]), typedText)).toEqual({ title });
});

it.each([
  ['a number', 'Room 13 projector', 'Room 12 projector'],
  ['one of many words', 'Big meeting room speaker broken', 'Big meeting room projector broken'],
  ['a replaced letter', 'Stack is down', 'Slack is down'],
  ['a direction', 'Commute to work', 'Commute from work'],
  ['a first letter', 'Rain delay', 'Train delay'],
])('does not treat a title that differs by %s as a near duplicate', (_case, typedText, title) => {
  expect(findNearDuplicate(indexTitles([title]), typedText)).toBeUndefined();
});

it.each(['w', 'wi', 'wif', 'dro', 'drops wi'])('suggests a title for the prefix %j', (text) => {
  expect(listSuggestions(indexTitles(['Late train', 'Wi-Fi drops']), text)).toEqual([
    'Wi-Fi drops',
  ]);
});

it('suggests nothing for a shared stop word alone', () => {
  expect(listSuggestions(indexTitles(['Queue at the bank']), 'noise in the office')).toEqual([]);
});

it('suggests nothing for text longer than any title', () => {
  expect(listSuggestions(indexTitles(['Printer jam']), 'printer '.repeat(10_000))).toEqual([]);
});
