import { CATALOGS, selectLanguage } from './catalogs';

/** Lists each message's path with its kind: text, or a function with its parameter count. */
function listKeys(value: unknown, path = ''): string[] {
  if (typeof value === 'function') return [`${path}(${value.length})`];
  if (typeof value === 'string') return [value === '' ? `${path} is empty` : path];
  return Object.entries(value as object).flatMap(([key, child]) => listKeys(child, `${path}.${key}`));
}

test.each(['de', 'es', 'tr'])('the %s catalog has every English key', (language) => {
  expect(listKeys(CATALOGS[language]).sort()).toEqual(listKeys(CATALOGS.en).sort());
});

test('the first preferred language that has a catalog is chosen', () => {
  const locales = [
    { languageCode: 'fr', languageTag: 'fr-CH' },
    { languageCode: 'de', languageTag: 'de-CH' },
  ];
  expect(selectLanguage(locales)).toEqual({ messages: CATALOGS.de, localeTag: 'de-CH' });
});

test('English is used when no preferred language has a catalog', () => {
  expect(selectLanguage([{ languageCode: 'ja', languageTag: 'ja-JP' }]).messages).toBe(CATALOGS.en);
});

test.each([
  ['en', '1 page', '2 pages'],
  ['de', '1 Seite', '2 Seiten'],
  ['es', '1 página', '2 páginas'],
  ['tr', '1 sayfa', '2 sayfa'],
])('%s counts pages as %s and %s', (language, one, two) => {
  expect([1, 2].map(CATALOGS[language]!.common.pageCount)).toEqual([one, two]);
});

test.each([
  [[2], 0, 'Page 2 was hard to read.'],
  [[2, 5, 7], 0, 'Pages 2, 5 and 7 were hard to read.'],
  [[2, 5], 9, 'Pages 2, 5 and 9 more were hard to read.'],
])('the pages %j with %i more are named in one sentence', (pageNumbers, otherPageCount, expected) => {
  expect(CATALOGS.en!.editor.notices.lowConfidence(pageNumbers, otherPageCount)).toBe(expected);
});
