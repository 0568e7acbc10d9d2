import { EditorState } from '@codemirror/state';
import { continueList, getActiveFormats, toggleFormat } from './formatting';

/** In `markedText`, ‹ and › enclose the selection. */
function createState(markedText) {
  const selection = { anchor: markedText.indexOf('‹'), head: markedText.indexOf('›') - 1 };
  return EditorState.create({ doc: markedText.replace(/[‹›]/g, ''), selection });
}

function runCommands(markedText, ...commands) {
  let state = createState(markedText);
  for (const command of commands) command({ state, dispatch: (transaction) => (state = transaction.state) });
  return state.doc.toString();
}

const TOGGLES = [
  ['bold', 'a ‹word› b', 'a **word** b'],
  ['bold', 'a wo‹›rd b', 'a **word** b'],
  ['bold', 'a word‹› b', 'a **word** b'],
  ['bold', 'a‹ word ›b', 'a **word** b'],
  ['bold', '‹- one\n- two›', '- **one**\n- **two**'],
  ['bold', '‹one\ntwo›', '**one**\n**two**'],
  ['bold', 'a ‹›', 'a ****'],
  ['italic', '**‹word›**', '***word***'],
  ['heading', 'Sco‹›pe', '## Scope'],
  ['bulletList', '‹one\n\ntwo›', '- one\n\n- two'],
  ['orderedList', '‹one\ntwo›', '1. one\n2. two'],
];

test.each(TOGGLES)('%s turns %j into %j', (format, markedText, expected) => {
  expect(runCommands(markedText, (target) => toggleFormat(target, format))).toBe(expected);
});

test.each(TOGGLES)('toggling %s twice on %j restores the text', (format, markedText) => {
  const toggle = (target) => toggleFormat(target, format);
  expect(runCommands(markedText, toggle, toggle)).toBe(markedText.replace(/[‹›]/g, ''));
});

test('bold over two lines of one emphasis removes it once', () => {
  expect(runCommands('**‹one\ntwo›**', (target) => toggleFormat(target, 'bold'))).toBe('one\ntwo');
});

test('bold over partly bold text gives one emphasis', () => {
  expect(runCommands('‹a **b** c›', (target) => toggleFormat(target, 'bold'))).toBe('**a b c**');
});

test('one line format replaces another', () => {
  expect(runCommands('- o‹›ne', (target) => toggleFormat(target, 'orderedList'))).toBe('1. one');
});

test.each([
  ['## A **b‹›b**', ['bold', 'heading']],
  ['- ***b‹›b***', ['bold', 'italic', 'bulletList']],
  ['3. **b** c‹›', ['orderedList']],
  ['\\*a‹›b\\*', []],
])('the active formats of %j are %j', (markedText, expected) => {
  expect(getActiveFormats(createState(markedText))).toEqual(expected);
});

test.each([
  ['- one‹›', '- one\n- '],
  ['  9. one‹›', '  9. one\n  10. '],
  ['- one\n- ‹›', '- one\n\n'],
])('Enter turns %j into %j', (markedText, expected) => {
  expect(runCommands(markedText, continueList)).toBe(expected);
});
