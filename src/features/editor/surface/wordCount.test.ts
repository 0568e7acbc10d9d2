import { EditorState, Text } from '@codemirror/state';
import * as fc from 'fast-check';
import { countWords, getWordCountDelta } from './wordCount';

test.each([
  ['## Scope of **work**', 3],
  ['- one\n12. two', 2],
  ['| a | b<br>c |\n| --- | ---: |', 3],
  ["It's 4,800.00 [net](https://example.com/a)", 3],
  ['中文 text', 3],
])('counts the words of %j without its markers', (markdown, expectedCount) => {
  expect(countWords(Text.of(markdown.split('\n')))).toBe(expectedCount);
});

test('the delta of any edit matches a full count', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '1. ') });
  fc.assert(
    fc.property(textArbitrary, fc.nat(), fc.nat(4), textArbitrary, (doc, seed, deleteCount, insert) => {
      const state = EditorState.create({ doc });
      const from = seed % (doc.length + 1);
      const transaction = state.update({
        changes: { from, to: Math.min(from + deleteCount, doc.length), insert },
      });
      expect(countWords(state.doc) + getWordCountDelta(transaction)).toBe(countWords(transaction.newDoc));
    }),
    { seed: 1 },
  );
});
