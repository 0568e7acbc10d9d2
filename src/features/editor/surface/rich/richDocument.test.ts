import { ChangeSet, Text } from '@codemirror/state';
import { getSchema } from '@tiptap/core';
import { Transform } from '@tiptap/pm/transform';
import { createSearchPattern } from '../textRanges';
import { RichDocument } from './richDocument';
import { schemaExtensions } from './schema';
import { splitSections } from './sections';
import { editWholeTable } from './splitTable';

const schema = getSchema(schemaExtensions);
const SENTENCE = 'The deposit is returned within thirty days of the end of the lease. '.repeat(10).trim();
const repeatLines = (count, createLine) =>
  Array.from({ length: count }, (_, index) => createLine(index)).join('');
const PROSE = repeatLines(130, (index) => `## Part ${index}\n\n${SENTENCE}\n\n`);
const TABLE = `| Name | Cost |\n| --- | ---: |\n${repeatLines(200, (index) => `| row ${index} | ${SENTENCE} |\n`)}`;
const LIST = repeatLines(100, (index) => `${index + 1}. ${SENTENCE}\n`);

const createText = (markdown) => Text.of(markdown.split('\n'));
const applyChanges = (markdown, changes) =>
  ChangeSet.of(changes, markdown.length).apply(createText(markdown)).toString();
const openDocument = (markdown) => new RichDocument(schema, createText(markdown));

function replaceAll(markdown, query, replacement) {
  const document = openDocument(markdown);
  return applyChanges(
    markdown,
    document.replaceMatches(document.findMatches(createSearchPattern(query)), replacement),
  );
}

describe('sections', () => {
  test('a short document is one section', () => {
    expect(splitSections(createText('# Title\n\nText'))).toHaveLength(1);
  });

  test('prose is split before headings', () => {
    const starts = splitSections(createText(PROSE)).map(({ from }) => PROSE.slice(from, from + 7));
    expect(starts).toEqual(['## Part', '## Part', '## Part']);
  });

  test('a code block is never split', () => {
    expect(splitSections(createText(`\`\`\`\n${PROSE}\`\`\`\n`))).toHaveLength(1);
  });

  test('each part of a long table repeats its header', () => {
    expect(openDocument(TABLE).getMap(1).doc.child(0).child(0).textContent).toBe('NameCost');
  });

  test('later parts of a long table show the new header after the old one is removed', () => {
    const document = openDocument(TABLE);
    const { doc } = document.getMap(0);
    const edited = new Transform(doc).delete(1, 1 + doc.child(0).child(0).nodeSize).doc;
    document.applySectionEdit(0, createText(applyChanges(TABLE, document.writeSection(0, edited))));
    expect(document.getMap(2).doc.child(0).child(0).child(0).textContent).toBe('row 0');
  });

  test('a paragraph at the end of a section stays separate from the rest of a split list', () => {
    const document = openDocument(LIST);
    const { doc } = document.getMap(0);
    const edited = new Transform(doc).insert(
      doc.content.size,
      schema.node('paragraph', null, schema.text('Note')),
    ).doc;
    expect(applyChanges(LIST, document.writeSection(0, edited))).toMatch(/lease\.\n\nNote\n\n\d+\. The/);
  });

  test('a column is added to every row of a split table', () => {
    const edited = applyChanges(TABLE, editWholeTable(createText(TABLE), 60_000, 0, 'addColumn'));
    expect(
      new Set(
        edited
          .trim()
          .split('\n')
          .map((row) => row.split('|').length),
      ),
    ).toEqual(new Set([5]));
  });
});

describe('find and replace', () => {
  test('matches visible text across formatting', () => {
    expect(replaceAll('the **north** wall\n', 'North wall', 'roof')).toBe('the **roof**\n');
  });

  test('ignores markers and addresses', () => {
    expect(openDocument('[a](https://example.com)').findMatches(createSearchPattern('example'))).toEqual([]);
  });

  test('inserts the replacement as literal text', () => {
    expect(replaceAll('a b', 'b', '*c*')).toBe('a \\*c\\*');
  });

  test('counts a repeated table header once', () => {
    expect(openDocument(TABLE).findMatches(createSearchPattern('Cost'))).toHaveLength(1);
  });

  test.each([
    ['prose', PROSE],
    ['a table', TABLE],
    ['a list', LIST],
  ])('replaces in every section of %s', (_name, markdown) => {
    expect(replaceAll(markdown, 'thirty', '30')).toBe(markdown.replaceAll('thirty', '30'));
  });
});
