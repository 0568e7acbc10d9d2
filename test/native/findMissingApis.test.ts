/** @jest-environment node */
import { findMissingApis } from '../../scripts/native/findMissingApis';

const findNames = (code) => findMissingApis(code).map((use) => use.name);

test.each([
  ['document.title', 'document'],
  ['Buffer.from("a")', 'Buffer'],
  ['crypto.randomUUID()', 'crypto'],
  ['new FinalizationRegistry(() => {})', 'FinalizationRegistry'],
  ['new Intl.PluralRules("de")', 'Intl.PluralRules'],
  ['[2, 1].toSorted()', 'toSorted'],
])('reports %s', (code, name) => {
  expect(findNames(code)).toEqual([name]);
});

test('accepts what Hermes and the polyfills provide', () => {
  expect(findNames('new Intl.NumberFormat(); structuredClone(new URL("https://a.example"))')).toEqual([]);
});

test('accepts a local variable with the name of a missing global', () => {
  expect(findNames('(document) => document.title')).toEqual([]);
});

test('rejects code that does not parse', () => {
  expect(() => findMissingApis('const')).toThrow('does not parse');
});
