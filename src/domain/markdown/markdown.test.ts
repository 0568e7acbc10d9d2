import * as fc from 'fast-check';
import { createPlainSpan, getCellTexts, getLeafBlocks } from './blocks';
import { convertTokens, parseBlocks, parseSections } from './parseBlocks';
import { markdownParser } from './parser';
import { toPlainText } from './plainText';
import { hasInlineSyntax } from './spans';
import { findTables } from './tables';

const FRAGMENTS = [
  ...['', '', '', '', ' ', 'text', '# Title', '---', '===', '-', '-:', '- item', '1. item', '  text'],
  ...['```', '````', '~~~', '  ```', '- ```', '> ```', '    code', '> quote', '>', '[x]: /url'],
  ...['| a | b |\n|---|--:|', 'a | b\n-|-', '| a |\n--', '| [x] | **y** |', 'c \\| d | e<br>f'],
  ...['> | a |\n> |:-:| ', '  | a |\n  |-|', '- | a |\n  |-|', '\t| a |\n\t|-|', 'text\r'],
];
const createMarkdownArbitrary = (fragments) =>
  fc.array(fc.constantFrom(...fragments), { maxLength: 30, size: 'max' }).map((lines) => lines.join('\n'));

const ROW_FRAGMENTS = [
  '|',
  '|',
  ' | ',
  ' ',
  '\t',
  '\u00A0',
  'a',
  '\\',
  '\\|',
  '_',
  '*',
  '`',
  '<br>',
  '&amp;',
  '[x]',
];
const rowArbitrary = fc.array(fc.constantFrom(...ROW_FRAGMENTS)).map((parts) => `|${parts.join('')}`);
const tableArbitrary = fc.array(rowArbitrary).map((rows) => ['| A | B |', '|---|--:|', ...rows].join('\n'));
const tableDocumentArbitrary = fc
  .tuple(createMarkdownArbitrary(FRAGMENTS), tableArbitrary, createMarkdownArbitrary(FRAGMENTS))
  .map((parts) => parts.join('\n\n'));

function parseWholeDocument(markdown) {
  const env = {};
  return convertTokens(markdownParser.parse(markdown, env), env);
}

describe('parseBlocks', () => {
  test('nested emphasis and links become flat spans', () => {
    expect(parseBlocks('**a *b*** [c](https://example.com)')[0].spans).toEqual([
      { ...createPlainSpan('a '), isBold: true },
      { ...createPlainSpan('b'), isBold: true, isItalic: true },
      createPlainSpan(' '),
      { ...createPlainSpan('c'), href: 'https://example.com' },
    ]);
  });

  test('HTML other than <br> is literal text', () => {
    expect(parseBlocks('<b>a</b><br>\\<br>')[0].spans).toEqual([createPlainSpan('<b>a</b>\n<br>')]);
  });

  test('parsing by section gives the blocks of a whole parse', () => {
    fc.assert(
      fc.property(
        fc.oneof(createMarkdownArbitrary([...FRAGMENTS, 'x'.repeat(9000)]), tableDocumentArbitrary),
        (markdown) => {
          expect(parseBlocks(markdown)).toEqual(parseWholeDocument(markdown));
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('a long table is parsed in several steps, and stays one table', () => {
    const markdown = `Intro\n\n| A |\n|---|\n${'| **cell** |\n'.repeat(3000)}`;
    expect(Array.from(parseSections(markdown)).length).toBeGreaterThan(4);
    expect(parseBlocks(markdown)).toEqual(parseWholeDocument(markdown));
  });

  test('content without inline syntax is literal text for markdown-it too', () => {
    const characterArbitrary = fc.constantFrom(...'_~&;#a1é.!]>', 'amp', '_ _');
    fc.assert(
      fc.property(fc.string({ unit: characterArbitrary }), (content) => {
        fc.pre(!hasInlineSyntax(content));
        expect(markdownParser.renderInline(content)).toBe(markdownParser.utils.escapeHtml(content));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('findTables', () => {
  test('returns cell texts without markers', () => {
    expect(findTables('Intro\n\n| **A** | B |\n|---|---|\n| 1<br>2 | x \\| y |')).toEqual([
      [
        ['A', 'B'],
        ['1\n2', 'x | y'],
      ],
    ]);
  });

  test('ignores a table inside fenced code', () => {
    expect(findTables('```\n\n| a |\n|---|\n\n```')).toEqual([]);
  });

  test('an unchanged row follows an edit of the link reference definitions', () => {
    const table = '| A |\n|---|\n| [x] |';
    const versions = [table, `${table}\n\n[x]: /url`, table];
    expect(versions.map((markdown) => findTables(markdown)[0][1])).toEqual([['[x]'], ['x'], ['[x]']]);
  });

  test('an unchanged row follows an edit of the column count', () => {
    findTables('| A |\n|---|\n| *a* | *b* |');
    expect(findTables('| A | B |\n|---|---|\n| *a* | *b* |')[0][1]).toEqual(['a', 'b']);
  });

  test('agrees with a whole parse', () => {
    fc.assert(
      fc.property(fc.oneof(createMarkdownArbitrary(FRAGMENTS), tableDocumentArbitrary), (markdown) => {
        const tables = getLeafBlocks(parseWholeDocument(markdown)).filter(({ kind }) => kind === 'table');
        expect(findTables(markdown)).toEqual(tables.map(getCellTexts));
      }),
      { seed: 1, numRuns: 8000 },
    );
  });
});

describe('toPlainText', () => {
  test('drops heading, emphasis and escape markers', () => {
    expect(toPlainText('## Scope\n\n**Bold** and 2 \\* 3\\\nnext')).toBe('Scope\n\nBold and 2 * 3\nnext');
  });

  test('indents nested lists and keeps their numbers', () => {
    expect(toPlainText('3. a\n   - b\n4. c')).toBe('3. a\n   • b\n4. c');
  });

  test('keeps the address of a link', () => {
    expect(toPlainText('[Site](https://a.example) <https://b.example>')).toBe(
      'Site (https://a.example) https://b.example',
    );
  });

  test('aligns table columns, with CJK characters two columns wide', () => {
    expect(toPlainText('| Item | Cost |\n|---|--:|\n| 屋根 | 5 |\n| a<br>b | 10 |').split('\n')).toEqual([
      'Item  Cost',
      '────  ────',
      '屋根     5',
      'a       10',
      'b',
    ]);
  });
});
