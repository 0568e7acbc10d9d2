import { buildExtraction } from '../../../../test/fakes/buildExtraction';
import { MemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { openTestStorage } from '../../../../test/fakes/openTestStorage';
import { HistorySearch } from './historySearch';
import { parseQuery } from './searchText';

const { signal } = new AbortController();

async function createSearch(markdown: string, title = 'Lease') {
  const fileSystem = new MemoryFileSystem();
  const { extractions } = await openTestStorage(fileSystem);
  await extractions.add(buildExtraction({ title, markdown }), []);
  const search = new HistorySearch(extractions);

  async function isMatch(query: string, searchSignal = signal) {
    const onMatch = jest.fn();
    await search.findMatches(extractions.list.getState().summaries, parseQuery(query), searchSignal, onMatch);
    return onMatch.mock.calls.length > 0;
  }
  const findExcerpt = (query: string) => search.findExcerpt('first', parseQuery(query), signal);
  return { extractions, search, isMatch, findExcerpt };
}

test.each([
  ['DEPOSIT', 'The deposit'],
  ['cafe', 'Café'],
  ['café', 'CAFE\u0301'],
  ['istanbul', 'İSTANBUL'],
  ['ISIK', 'ışık'],
  ['strasse', 'Straße'],
  ['STRAẞE', 'Strasse'],
  ['office', 'oﬃce'],
  ['unbreakable', 'un**break**able'],
  ['the guide.', '[The guide](https://example.com).'],
  ['a|b', '| a\\|b |\n| --- |'],
  ['snake_case', 'snake_case'],
  ["tenant's", 'tenant’s'],
  ['wall north', 'The north wall'],
  ['2 * 3', '* a\n\n2 * 3'],
  ['total', '|Item|Total|\n|-|-|'],
  ['end', 'line\\\n**end**'],
  ['合同', '本合同自双方签字'],
])('%j matches the body %j', async (query, markdown) => {
  expect(await (await createSearch(markdown)).isMatch(query)).toBe(true);
});

test.each([
  ['example', '[The guide](https://example.com)'],
  ['##', '## Scope'],
  ['br', '| one<br>two |'],
  ['north roof', 'The north wall'],
])('%j does not match the body %j', async (query, markdown) => {
  expect(await (await createSearch(markdown)).isMatch(query)).toBe(false);
});

test('matches the title', async () => {
  expect(await (await createSearch('', 'Résumé')).isMatch('resume')).toBe(true);
});

test('finds a word at the end of a long single line', async () => {
  expect(await (await createSearch(`${'filler '.repeat(20_000)}needle`)).isMatch('needle')).toBe(true);
});

test('finds the edited text once the extraction is invalidated', async () => {
  const { extractions, search, isMatch } = await createSearch('before');
  await isMatch('before');
  await extractions.saveEdit('first', { title: 'Lease', markdown: 'after' });

  search.invalidate('first');

  expect(await isMatch('after')).toBe(true);
});

test('an aborted search reports nothing', async () => {
  expect(await (await createSearch('deposit')).isMatch('deposit', AbortSignal.abort())).toBe(false);
});

test('the excerpt highlights the text as it is written', async () => {
  const { findExcerpt } = await createSearch('# Title\n\nDie Größe der **Straße** überrascht.');
  expect(await findExcerpt('strasse')).toEqual({
    before: 'Die Größe der ',
    match: 'Straße',
    after: ' überrascht.',
  });
});

test('the excerpt starts at a word shortly before the match', async () => {
  const { findExcerpt } = await createSearch('At the end of the tenancy the deposit is returned');
  expect((await findExcerpt('deposit'))?.before).toBe('…tenancy the ');
});

test('the excerpt prefers the whole phrase to its first word', async () => {
  const { findExcerpt } = await createSearch('north side\n\nnorth wall');
  expect((await findExcerpt('north wall'))?.match).toBe('north wall');
});
