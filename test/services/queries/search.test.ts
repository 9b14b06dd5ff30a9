import { renameProblem } from '@/services/problems';
import { searchProblems } from '@/services/queries/search';

import { REPOSITORIES } from '../../support/dataContext';
import {
  createAlias,
  createDataset,
  createOccurrence,
  createProblem,
} from '../../support/factories';
import { collectPlanSteps } from '../../support/queryPlans';

const TITLES = [
  'текст',
  'Straße',
  '会議室',
  'Battery at 50%',
  '500 errors',
  'a_b',
  'axb',
  'Wi-Fi drops',
  'Café queue',
  'Can’t find keys',
  'Printer jam',
  'Stand up overruns',
];

function runSearch({ repository }, text) {
  return repository.read((reader) => searchProblems(reader, text));
}

function createContexts(...contexts) {
  return contexts.map((context) => createOccurrence({ context }));
}

describe.each(REPOSITORIES)('problem search on %s', (_name, openContext) => {
  async function searchDataset(tables, text) {
    return runSearch(await openContext(createDataset(tables)), text);
  }

  async function findMatchedText(tables, text) {
    const [{ matchedText }] = await searchDataset(tables, text);
    return matchedText;
  }

  it.each([
    ['ТеКсТ', 'текст'],
    ['strasse', 'Straße'],
    ['会議', '会議室'],
    ['50%', 'Battery at 50%'],
    ['_', 'a_b'],
    ['  BATTERY   at ', 'Battery at 50%'],
    ['wifi', 'Wi-Fi drops'],
    ['wi-fi', 'Wi-Fi drops'],
    ['wi fi', 'Wi-Fi drops'],
    ['stand-up', 'Stand up overruns'],
    ['cafe', 'Café queue'],
    ["can't", 'Can’t find keys'],
    ['cant', 'Can’t find keys'],
    ['jam printer', 'Printer jam'],
  ])('finds only the expected title for %j', async (text, expectedTitle) => {
    const problems = TITLES.map((title) => createProblem({ id: title, title }));
    expect(await searchDataset({ problems }, text)).toEqual([
      { problemId: expectedTitle, matchedText: null },
    ]);
  });

  it.each(['', '  ', '\u200B', "- '"])('restricts nothing for %j', async (text) => {
    expect(await searchDataset({}, text)).toBeNull();
  });

  it.each(['printer zebra', 'jam\0', '\uD83D', '"]'])('finds nothing for %j', async (text) => {
    expect(await searchDataset({}, text)).toEqual([]);
  });

  it('does not search notes', async () => {
    const occurrences = [createOccurrence({ note: 'tray' })];
    expect(await searchDataset({ occurrences }, 'tray')).toEqual([]);
  });

  it('reports the alias that matched', async () => {
    const aliases = [createAlias({ title: 'Papier coincé' })];
    expect(await findMatchedText({ aliases }, 'coince')).toEqual({
      kind: 'alias',
      text: 'Papier coincé',
    });
  });

  it('reports the context that matched', async () => {
    const occurrences = createContexts('Desk', 'École');
    expect(await findMatchedText({ occurrences }, 'ECOLE')).toEqual({
      kind: 'context',
      text: 'École',
    });
  });

  it('reports no text when the title has every word', async () => {
    const occurrences = createContexts('Printer room');
    expect(await findMatchedText({ occurrences }, 'printer')).toBeNull();
  });

  it('prefers the text with all the words that the title lacks', async () => {
    const tables = {
      aliases: [createAlias({ title: 'Printer jam in room' })],
      occurrences: createContexts('Room 4', 'Room 52'),
    };
    expect(await findMatchedText(tables, 'printer jam room 52')).toMatchObject({ text: 'Room 52' });
  });

  it('finds words that are spread over the title, an alias and a context', async () => {
    const tables = { aliases: [createAlias()], occurrences: createContexts('Lobby') };
    expect(await findMatchedText(tables, 'lobby stuck jam')).toMatchObject({ text: 'Paper stuck' });
  });

  it("does not take a word from another problem's context", async () => {
    const tables = {
      problems: [createProblem(), createProblem({ id: 'train', title: 'Late train' })],
      occurrences: createContexts('Lobby'),
    };
    expect(await searchDataset(tables, 'train lobby')).toEqual([]);
  });

  it('finds a problem by its new title after a rename', async () => {
    const context = await openContext(createDataset());
    await renameProblem(context, 'printer', 'Déjà vu');
    expect(await runSearch(context, 'deja')).toEqual([{ problemId: 'printer', matchedText: null }]);
  });
});

it('reads contexts and aliases by problem from their indexes', async () => {
  const steps = await collectPlanSteps((context) => runSearch(context, 'floor'));
  expect(steps).toContainEqual(expect.stringMatching(/COVERING INDEX occurrences_by_context/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN (occurrences|aliases)/));
});
