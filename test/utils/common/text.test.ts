import * as fc from 'fast-check';

import { createTextKey, truncateText, createSearchKey, trimInput } from '@/utils/common/text';

it.each([
  ['École', 'ÉCOLE'],
  ['École', 'E\u0301cole'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['ТеКсТ', 'текст'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ﾌﾟﾘﾝﾀｰ', 'プリンター'],
  [' Late \t\u3000train\u00A0', 'late train'],
])('gives %j and %j the same key', (left, right) => {
  expect(createTextKey(left)).toBe(createTextKey(right));
});

it.each([
  ['cafe', 'café'],
  ['ılık', 'ilik'],
])('gives %j and %j different keys', (left, right) => {
  expect(createTextKey(left)).not.toBe(createTextKey(right));
});

it('truncates by code point', () => {
  expect(truncateText('😀😀😀😀', 3)).toBe('😀😀…');
});

it.each([
  ['Wi-Fi', 'wifi'],
  ['Café', 'cafe'],
  ['Can’t', 'cant'],
  ['Ｗｉ－Ｆｉ', 'wifi'],
  ['Can＇t', 'cant'],
  ['Can´t', 'cant'],
  ['Łódź', 'lodz'],
  ['ドア', 'ドア'],
])('gives %s the search key %s', (text, expected) => {
  expect(createSearchKey(text)).toBe(expected);
});

it.each([
  ['\u200B Printer jam\u200E\n', 'Printer jam'],
  ['\u200B\u200D', ''],
  ['Broken ❤️', 'Broken ❤️'],
])('trims %j to %j', (text, expected) => {
  expect(trimInput(text)).toBe(expected);
});

it('gives ASCII text the same search key as its non-ASCII equivalent', () => {
  const property = fc.property(fc.string(), (text) => {
    expect(createSearchKey(text)).toBe(createSearchKey(`${text}\u00A0`));
  });
  fc.assert(property, { seed: 20270110 });
});
