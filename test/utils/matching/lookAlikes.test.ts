import { runInSlices } from '@/utils/common/runInSlices';
import { findLookAlikes } from '@/utils/matching/lookAlikes';
import { orderPair } from '@/utils/problems/distinctions';

import REWORDINGS from '../../fixtures/rewordings.json';
import { createAlias } from '../../support/factories';

const KEY_TITLES = [
  'Lost keys',
  "can't find keys",
  'misplaced house keys',
  'where are my keys',
  'looking for keys again',
];
const OTHER_TITLES = [
  'Lost wallet',
  "Can't find shoes",
  'Keyboard sticks',
  'Train late',
  'Missed train',
  'Bus late',
  'Printer jam',
  'Printer out of toner',
  'Slow laptop',
];

/** A problem's ID is its title. */
async function findTitles(titles, { aliases = [], distinctPairs = [] } = {}) {
  const steps = findLookAlikes({
    problems: titles.map((title) => ({ id: title, title })),
    aliases,
    distinctions: distinctPairs.map(([first, second]) => orderPair(first, second)),
  });
  const group = await runInSlices(steps, new AbortController().signal);
  return (
    group && {
      close: group.closeMatches.map(({ id }) => id).sort(),
      loose: group.looseMatches.map(({ id }) => id),
    }
  );
}

it('finds five wordings of lost keys among 14 problems', async () => {
  expect(await findTitles([...OTHER_TITLES, ...KEY_TITLES])).toEqual({
    close: [...KEY_TITLES].sort(),
    loose: [],
  });
});

it('finds nothing among thirty unrelated problems', async () => {
  expect(await findTitles(REWORDINGS.groups.map(([title]) => title))).toBeNull();
});

it('finds nothing when problems share only a thing or only a complaint', async () => {
  expect(await findTitles(OTHER_TITLES)).toBeNull();
});

it('adds a problem about the same thing as a loose match', async () => {
  expect(await findTitles(['Lost keys', 'keys missing', 'Door key sticks'])).toEqual({
    close: ['Lost keys', 'keys missing'],
    loose: ['Door key sticks'],
  });
});

it('prefers the larger group', async () => {
  const { close } = await findTitles(['Printer jam', 'printer jammed', ...KEY_TITLES]);
  expect(close).toHaveLength(KEY_TITLES.length);
});

it('matches a title to an alias of another problem', async () => {
  const aliases = [createAlias({ problemId: 'Morning chaos', title: 'lost shoes' })];
  const { close } = await findTitles(['Morning chaos', 'shoes missing'], { aliases });
  expect(close).toEqual(['Morning chaos', 'shoes missing']);
});

it('does not propose a pair that was called different', async () => {
  const titles = ['Lost keys', 'keys missing'];
  expect(await findTitles(titles, { distinctPairs: [titles] })).toBeNull();
});

it('does not join such a pair through a third problem', async () => {
  const { close, loose } = await findTitles(['Lost keys', 'keys missing', 'keys gone'], {
    distinctPairs: [['keys missing', 'keys gone']],
  });
  expect([...close, ...loose]).toEqual(['Lost keys', 'keys missing']);
});
