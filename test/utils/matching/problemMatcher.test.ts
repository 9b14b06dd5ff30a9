import { createTextKey } from '@/utils/common/text';
import {
  createProblemIndex,
  findRepeatCandidates,
  suggestProblems,
} from '@/utils/matching/problemMatcher';

import { APP_MATCHER, TRIGRAM_BASELINE } from '../../../bench/matching/matchers';
import { simulateSaves } from '../../../bench/matching/measures';
import { createDatasetBuilder } from '../../../dev/data/datasetBuilder';
import { generateTitles } from '../../../dev/data/generatedTitles';
import REWORDINGS from '../../fixtures/rewordings.json';
import TITLE_PAIRS from '../../fixtures/titlePairs.json';
import { createAlias, NOW } from '../../support/factories';

/** A problem's ID is its title. */
function indexTitles(titles, aliases = []) {
  return createProblemIndex(
    titles.map((title) => ({ id: title, title })),
    aliases,
  );
}

function listTitles(matches) {
  return matches.map(({ problem }) => problem.title);
}

describe('Save', () => {
  it.each([
    ['a word ending', 'printer jammed', 'Printer jam'],
    ['word order', 'late train', 'Train late'],
    ['a replaced letter', 'Primter jam', 'Printer jam'],
    ['swapped letters', 'Lost kyes', 'Lost keys'],
    ['swapped letters in a short word', 'Bsu late', 'Bus late'],
    ['a typo in the stored title', 'Late train', 'late trian'],
    ['a typo inside a phrase', 'customer serivce', 'Customer service'],
    ['an accent', 'cafe queue', 'Café queue'],
    ['a hyphen', 'wifi drops', 'Wi-Fi drops'],
    ['a split word', 'lawn mower', 'Lawnmower'],
    ['a compound', 'Zugverspätung', 'Zug verspätet'],
    ['missing spaces', 'printerjam', 'Printer jam'],
    ['synonyms', 'Internet down', 'Wifi dropped'],
    ['a Russian ending', 'принтер завис', 'Принтер зависает'],
    ['a Japanese ending', '電車が遅れた', '電車の遅延'],
    ['a Thai word', 'รถติดมาก', 'รถติด'],
  ])('asks about a title that differs by %s', (_case, typedText, title) => {
    expect(listTitles(findRepeatCandidates(indexTitles([title]), typedText))).toEqual([title]);
  });

  it.each([
    ['the complaint', 'Lost wallet', 'Lost keys'],
    ['a synonym of the complaint', 'can’t find shoes', 'Lost keys'],
    ['stop words', 'noise in the office', 'Queue in the bank'],
    ['letters of another known word', 'Card', 'Car'],
    ['digits of another number', 'Error 404', 'Bus 440'],
  ])('does not ask about a title that shares only %s', (_case, typedText, title) => {
    expect(findRepeatCandidates(indexTitles([title]), typedText)).toEqual([]);
  });

  it('offers the best three problems', () => {
    const index = indexTitles([
      'Printer out of toner',
      'Printer slow',
      'Printer offline',
      'Printer jam',
    ]);
    const titles = listTitles(findRepeatCandidates(index, 'Printer jma'));
    expect(titles).toHaveLength(3);
    expect(titles[0]).toBe('Printer jam');
  });

  it('creates under half the duplicates of the trigram baseline, with few needless questions', () => {
    const rates = simulateSaves(APP_MATCHER, REWORDINGS.groups);
    const baselineRates = simulateSaves(TRIGRAM_BASELINE, REWORDINGS.groups);
    expect(rates.duplicatePercent).toBeLessThan(baselineRates.duplicatePercent / 2);
    expect(rates.needlessQuestionPercent).toBeLessThanOrEqual(20);
  });
});

describe('suggestions', () => {
  it.each(['w', 'wi', 'wif', 'dro', 'dro wi'])('match the prefix %j', (text) => {
    const index = indexTitles(['Late train', 'Wi-Fi drops']);
    expect(listTitles(suggestProblems(index, text))).toEqual(['Wi-Fi drops']);
  });

  it('match a prefix of the second word of a phrase', () => {
    expect(listTitles(suggestProblems(indexTitles(['Traffic jam']), 'ja'))).toEqual([
      'Traffic jam',
    ]);
  });

  it('match a prefix that is a stop word', () => {
    expect(listTitles(suggestProblems(indexTitles(['Thermostat']), 'the'))).toEqual(['Thermostat']);
  });

  it('rank the same thing above the same complaint', () => {
    const index = indexTitles(['Can’t find shoes', 'Lost keys']);
    expect(listTitles(suggestProblems(index, "can't find keys"))).toEqual([
      'Lost keys',
      'Can’t find shoes',
    ]);
  });

  it('keep the order of the problems for equal scores, and stop at five', () => {
    const titles = [7, 3, 9, 1, 5, 2].map((number) => `Room ${number}`);
    expect(listTitles(suggestProblems(indexTitles(titles), 'room'))).toEqual(titles.slice(0, 5));
  });

  it('are the start of the full ranking when many problems match', () => {
    const index = indexTitles(generateTitles(500, createDatasetBuilder(NOW)));
    const ranking = suggestProblems(index, 'office printer slow', 500);
    expect(suggestProblems(index, 'office printer slow')).toEqual(ranking.slice(0, 5));
  });

  it('name the alias that matched', () => {
    const index = indexTitles(
      ['Door badge'],
      [createAlias({ problemId: 'Door badge', title: 'reader beeps red' })],
    );
    expect(suggestProblems(index, 'reader')).toMatchObject([
      { problem: { title: 'Door badge' }, alias: 'reader beeps red' },
    ]);
  });

  it('list a problem once, by its title, when an alias matches about as well', () => {
    const index = indexTitles(
      ['Lost keys'],
      [createAlias({ problemId: 'Lost keys', title: 'keys again' })],
    );
    expect(suggestProblems(index, 'keys')).toMatchObject([{ alias: null }]);
  });

  it('are empty for text without a word', () => {
    expect(suggestProblems(indexTitles(['Printer jam', '???']), '!!')).toEqual([]);
  });

  it('have 95% of matches in the top three among 1,000 other titles', () => {
    const { matches } = TITLE_PAIRS;
    const existingTitles = [...new Set(matches.map(({ existingTitle }) => existingTitle))];
    const existingKeys = existingTitles.map(createTextKey);
    const otherTitles = generateTitles(1100, createDatasetBuilder(NOW))
      .filter((title) => !existingKeys.includes(createTextKey(title)))
      .slice(0, 1000);
    // Last in the index, so that a tie counts against the expected title.
    const index = indexTitles([...otherTitles, ...existingTitles]);
    const hits = matches.filter(({ typedText, existingTitle }) =>
      listTitles(suggestProblems(index, typedText)).slice(0, 3).includes(existingTitle),
    );
    expect(hits.length / matches.length).toBeGreaterThanOrEqual(0.95);
  });
});
