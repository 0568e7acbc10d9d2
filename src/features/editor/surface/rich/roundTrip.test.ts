import { getSchema } from '@tiptap/core';
import { Transform } from '@tiptap/pm/transform';
import * as fc from 'fast-check';
import { parseMarkdown } from './parseMarkdown';
import { schemaExtensions } from './schema';
import { createSourceMap, updateSourceMap } from './sourceMap';
import { describeStructure } from './structure';
import { writeBlock } from './writeBlock';

const schema = getSchema(schemaExtensions);
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 400 };

const SOURCE_BLOCKS = [
  '# Title',
  '##   Spaced heading ##',
  'Setext heading\n---',
  'Plain text with AT&T, snake_case and [1].',
  'A soft\nline break and a hard\\\nbreak',
  '__Bold__, _italic_, ***both*** and ~~struck~~',
  '(a) A clause label',
  '3.1 A numbered clause',
  '1\\. Not a list, \\*not italic\\*, \\# not a heading',
  '* star\n* bullets\n    * nested by four',
  '- dash\n  1. nested\n  2. numbers\n- (b) label',
  '7) seven\n8) eight',
  '- loose\n\n- list\n\n  second paragraph',
  '> quoted\n> - item',
  '|Item|Cost|\n|:-|-:|\n|a \\| b|1<br>2|\n|`x`||',
  '| a | b |\n| --- | --- |\n| 1 | 2 |',
  '```js\nconst a = 1;\n\n# not a heading\n```',
  '~~~\ntilde fence\n~~~',
  '[link](https://example.com/a_(b) "Title"), <https://example.com> and ![logo](logo.png)',
  '<script>alert(1)</script> &amp; &copy;',
  '___',
  'Türkçe, 中文，**粗体**。 😀',
];

const sourceArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...SOURCE_BLOCKS), fc.constantFrom('\n\n', '\n\n\n', '\n \n')), {
    minLength: 1,
  })
  .map((parts) => parts.flat().join(''));

const FRAGMENTS = [
  ...'ab1 *_`~\\[]()<>&#!|-+=.:"中。😀',
  '1. ',
  '&amp;',
  '<br>',
  '---',
  '](',
  'http://a.b',
  '  ',
];
const marksArbitrary = fc
  .subarray([
    schema.mark('link', { url: 'https://example.com/a_(b)?c=1&copy;' }),
    schema.mark('bold'),
    schema.mark('italic'),
    schema.mark('strike'),
    schema.mark('code'),
  ])
  .chain((marks) => fc.subarray(marks));
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 4 })
  .map((parts) => parts.join(''));
const inlineArbitrary = fc.array(
  fc.oneof(
    {
      weight: 8,
      arbitrary: fc.tuple(textArbitrary, marksArbitrary).map(([text, marks]) => schema.text(text, marks)),
    },
    { weight: 1, arbitrary: fc.constant(schema.node('hardBreak')) },
  ),
  { maxLength: 6 },
);

const createParagraph = (content) => schema.node('paragraph', null, content);
const createRow = (content) =>
  schema.node('tableRow', null, schema.node('tableCell', null, createParagraph(content)));
const CONTAINERS = {
  paragraph: createParagraph,
  heading: (content) => schema.node('heading', { level: 2 }, content),
  'list item': (content) =>
    schema.node('bulletList', null, schema.node('listItem', null, createParagraph(content))),
  'table cell': (content) => schema.node('table', null, [createRow(content), createRow(content)]),
};

const describeSource = (source) => describeStructure(createSourceMap(schema, source).doc);

/** Inserts `text` before the first occurrence of `anchor` in the visible text, and returns the new Markdown. */
function insertText(source, anchor, text) {
  const map = createSourceMap(schema, source);
  let position = -1;
  map.doc.descendants((node, nodePosition) => {
    if (position < 0 && node.text?.includes(anchor)) position = nodePosition + node.text.indexOf(anchor);
  });
  return updateSourceMap(map, new Transform(map.doc).insert(position, schema.text(text)).doc).source;
}

describe('without an edit', () => {
  test('any text comes back byte for byte', () => {
    const noiseArbitrary = fc.array(
      fc.constantFrom(...FRAGMENTS, '\n', '\r\n', '\r', '\t', '\n\n', '[a]: b', '```'),
      {
        size: 'medium',
      },
    );
    fc.assert(
      fc.property(
        fc.oneof(
          sourceArbitrary,
          noiseArbitrary.map((parts) => parts.join('')),
        ),
        (source) => {
          const map = createSourceMap(schema, source);
          expect(updateSourceMap(map, map.doc).source).toBe(source);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('HTML is parsed as text', () => {
    expect(createSourceMap(schema, '<img src=x onerror=a()>').doc.textContent).toBe(
      '<img src=x onerror=a()>',
    );
  });
});

describe('writing a block', () => {
  test.each(SOURCE_BLOCKS)('keeps the structure of %j', (source) => {
    expect(describeSource(writeBlock(parseMarkdown(schema, source)[0].node))).toBe(describeSource(source));
  });

  test.each(Object.keys(CONTAINERS))('keeps any characters and marks in a %s', (containerName) => {
    fc.assert(
      fc.property(inlineArbitrary, (content) => {
        const node = CONTAINERS[containerName](content);
        expect(describeSource(writeBlock(node))).toBe(describeStructure(schema.node('doc', null, node)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('leaves ordinary punctuation unescaped', () => {
    const text = '(a) AT&T, snake_case, [12], 3 < 4 and #5';
    expect(writeBlock(createParagraph(schema.text(text)))).toBe(text);
  });
});

describe('an edit', () => {
  test('leaves every byte outside its block as it was', () => {
    fc.assert(
      fc.property(sourceArbitrary, sourceArbitrary, textArbitrary, (before, after, text) => {
        const edited = insertText(`${before}Edit TARGET\n\n${after}`, 'TARGET', text);
        expect([edited.slice(0, before.length), edited.slice(-after.length)]).toEqual([before, after]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('at any position gives Markdown that parses to the edited document', () => {
    fc.assert(
      fc.property(sourceArbitrary, fc.nat(), textArbitrary, (source, seed, text) => {
        const map = createSourceMap(schema, source);
        const position = seed % map.doc.content.size;
        fc.pre(map.doc.resolve(position).parent.isTextblock);
        const { doc } = new Transform(map.doc).insert(position, schema.text(text));
        expect(describeSource(updateSourceMap(map, doc).source)).toBe(describeStructure(doc));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('that deletes, splits or formats any range gives Markdown that parses to the edited document', () => {
    const EDITS = [
      (transform, from, to) => transform.delete(from, to),
      (transform, from) => transform.split(from),
      (transform, from, to) => transform.addMark(from, to, schema.mark('italic')),
      (transform, from, to) => transform.setBlockType(from, to, schema.nodes.heading, { level: 2 }),
    ];
    const stepArbitrary = fc.tuple(fc.constantFrom(...EDITS), fc.nat(), fc.nat(40));
    // Markdown cannot keep two adjacent lists of one kind apart, and merging them loses no text.
    const describeItems = (structure) => structure.replace(/(bulletList|orderedList\d+)\(|\)/g, '');
    fc.assert(
      fc.property(sourceArbitrary, fc.array(stepArbitrary, { maxLength: 4 }), (source, steps) => {
        let map = createSourceMap(schema, source);
        for (const [edit, seed, length] of steps) {
          const from = seed % map.doc.content.size;
          const to = Math.min(from + length, map.doc.content.size);
          const parents = [from, to].map((position) => map.doc.resolve(position));
          if (
            !parents.every(
              ($position) => $position.parent.isTextblock && $position.node(1).type.name !== 'table',
            )
          )
            continue;
          map = updateSourceMap(map, edit(new Transform(map.doc), from, to).doc);
        }
        expect(describeItems(describeSource(map.source))).toBe(describeItems(describeStructure(map.doc)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('in a table leaves the other rows as they were', () => {
    expect(insertText('|a|b|\n|-|-:|\n|one|__1__|\n|two|2|\n', 'two', 'x')).toBe(
      '|a|b|\n|-|-:|\n|one|__1__|\n| xtwo | 2 |\n',
    );
  });

  test('in a list leaves the other items as they were', () => {
    expect(insertText('- __one__\n- two\n- a\\-b\n', 'two', 'x')).toBe('- __one__\n- xtwo\n- a\\-b\n');
  });

  test('keeps link reference definitions', () => {
    const source = 'See [this][a].\n\n[a]: https://example.com\n\nEnd\n';
    expect(insertText(source, 'End', 'The ')).toBe(source.replace('End', 'The End'));
  });

  test('that deletes a block keeps its neighbors separate', () => {
    const map = createSourceMap(schema, 'one\n## two\nthree');
    const { doc } = new Transform(map.doc).delete(5, 10);
    expect(updateSourceMap(map, doc).source).toBe('one\n\nthree');
  });

  test('that adds a paragraph after an unclosed fence closes the fence', () => {
    const map = createSourceMap(schema, '```\ncode');
    const { doc } = new Transform(map.doc).insert(
      map.doc.content.size,
      createParagraph(schema.text('after')),
    );
    expect(updateSourceMap(map, doc).source).toBe('```\ncode\n```\n\nafter');
  });
});
