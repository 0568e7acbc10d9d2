import { exportMarkdown } from '../../../../../dev/node/exportMarkdown';
import { readDocxAsHtml, readZipEntry } from '../../../../../test/readers/readExports';

const exportDocx = async (markdown) => (await exportMarkdown('docx', markdown)).content;
const exportHtml = async (markdown) => readDocxAsHtml(await exportDocx(markdown));

test('headings use the heading styles', async () => {
  expect(await exportHtml('# Title\n\n## Section')).toBe('<h1>Title</h1><h2>Section</h2>');
});

test('emphasis, hard breaks and links are kept', async () => {
  expect(await exportHtml('**a** *b* ~~c~~\\\n[d](https://example.com/?x=1&y=2)')).toBe(
    '<p><strong>a</strong> <em>b</em> <s>c</s><br /><a href="https://example.com/?x=1&amp;y=2">d</a></p>',
  );
});

test('nested lists use Word numbering', async () => {
  expect(await exportHtml('1. a\n   - b\n2. c')).toBe('<ol><li>a<ul><li>b</li></ul></li><li>c</li></ol>');
});

test('each numbered list counts on its own', async () => {
  const xml = readZipEntry(await exportDocx('1. a\n\ntext\n\n1. b'), 'word/document.xml');
  expect(new Set(xml.match(/<w:numId [^>]*>/g)).size).toBe(2);
});

test('a numbered list keeps its start number', async () => {
  expect(readZipEntry(await exportDocx('7. a'), 'word/numbering.xml')).toContain(
    '<w:startOverride w:val="7"/>',
  );
});

test('a table keeps its cells and marks its header row', async () => {
  expect(await exportHtml('| A |\n|---|\n| 1<br>2 |')).toBe(
    '<table><thead><tr><th><p><strong>A</strong></p></th></tr></thead>' +
      '<tbody><tr><td><p>1<br />2</p></td></tr></tbody></table>',
  );
});

test('rows of the same format keep their own text, with markup as text', async () => {
  const rows = '| a | *b* |\n'.repeat(10);
  expect(await exportHtml(`| | |\n|---|---|\n${rows}| <w:t> & | *c\u0007d* |\n| $& | *e* |`)).toBe(
    `<table>${'<tr><td><p>a</p></td><td><p><em>b</em></p></td></tr>'.repeat(10)}` +
      '<tr><td><p>&lt;w:t&gt; &amp;</p></td><td><p><em>c d</em></p></td></tr>' +
      '<tr><td><p>$&amp;</p></td><td><p><em>e</em></p></td></tr></table>',
  );
});

test('rows of alternating formats keep their order and their format', async () => {
  const cells = [
    ['a', '<p>a</p>'],
    ['**b**', '<p><strong>b</strong></p>'],
    ['c<br>d', '<p>c<br />d</p>'],
    ['', ''],
    ['[e](https://example.com/)', '<p><a href="https://example.com/">e</a></p>'],
  ];
  const rows = [...cells, ...cells];
  expect(await exportHtml(`| |\n|---|\n${rows.map(([markdown]) => `| ${markdown} |\n`).join('')}`)).toBe(
    `<table>${rows.map(([, html]) => `<tr><td>${html}</td></tr>`).join('')}</table>`,
  );
});

test('a row takes the column alignment of its own table', async () => {
  const content = await exportDocx('| |\n|--:|\n| a |\n\n| |\n|:-:|\n| b |');
  expect(readZipEntry(content, 'word/document.xml').match(/(?<=<w:jc w:val=")\w+/g)).toEqual([
    'right',
    'center',
  ]);
});

test.each([
  [5, 5],
  [50, 1],
])(
  'in a table of %i body rows, %i rows are kept on the page of the next',
  async (rowCount, expectedCount) => {
    const content = await exportDocx(`| A |\n|---|\n${'| a |\n'.repeat(rowCount)}`);
    expect(readZipEntry(content, 'word/document.xml').match(/<w:keepNext\/>/g)).toHaveLength(expectedCount);
  },
);

test('every line height is a multiple of the font size', async () => {
  const spacings = readZipEntry(await exportDocx('a'), 'word/styles.xml').match(
    /<w:spacing [^>]*w:line=[^>]*>/g,
  );
  expect(spacings.filter((spacing) => !spacing.includes('w:lineRule="auto"'))).toEqual([]);
});

test('markup stays text, and characters that XML forbids become spaces', async () => {
  expect(await exportHtml('<w:p> & a\u0007b')).toBe('<p>&lt;w:p&gt; &amp; a b</p>');
});

test('a Hebrew paragraph is right to left', async () => {
  expect(readZipEntry(await exportDocx('שלום'), 'word/document.xml')).toMatch(/<w:bidi\/>.*<w:rtl\/>/);
});

test('the file names no author', async () => {
  expect(readZipEntry(await exportDocx('a'), 'docProps/core.xml')).not.toMatch(/<dc:creator>\w/);
});

describe('a document of several chunks', () => {
  const numbers = Array.from({ length: 400 }, (_, index) => index + 1);
  const repeatText = (createText) => numbers.map(createText).join('');

  test('keeps one numbering for a list that spans chunks', async () => {
    const content = await exportDocx(repeatText((number) => `${number}. Item\n`));
    const listIds = readZipEntry(content, 'word/document.xml').match(/<w:numId [^>]*>/g);
    expect(new Set(listIds).size).toBe(1);
    expect(await readDocxAsHtml(content)).toBe(`<ol>${'<li>Item</li>'.repeat(400)}</ol>`);
  });

  test('gives each list its own kind and start number', async () => {
    const content = await exportDocx(repeatText((number) => `${(number % 7) + 1}. a\n\n- b\n\n`));
    const numberingXml = readZipEntry(content, 'word/numbering.xml');
    const startNumbers = Array.from(
      readZipEntry(content, 'word/document.xml').matchAll(/<w:numId w:val="(\d+)"/g),
      ([, id]) => Number(new RegExp(`w:numId="${id}".*?startOverride w:val="(\\d+)"`).exec(numberingXml)[1]),
    );
    expect(startNumbers).toEqual(numbers.flatMap((number) => [(number % 7) + 1, 1]));
    expect(await readDocxAsHtml(content)).toBe('<ol><li>a</li></ol><ul><li>b</li></ul>'.repeat(400));
  });

  test('keeps the target of each link', async () => {
    expect(await exportHtml(repeatText((number) => `[é](https://example.com/${number})\n\n`))).toBe(
      repeatText((number) => `<p><a href="https://example.com/${number}">é</a></p>`),
    );
  });

  test('keeps a table that spans chunks one table with one header', async () => {
    const rowNumbers = Array.from({ length: 15_000 }, (_, index) => index);
    expect(await exportHtml(`| A |\n|---|\n${rowNumbers.map((number) => `| ${number} |\n`).join('')}`)).toBe(
      '<table><thead><tr><th><p><strong>A</strong></p></th></tr></thead>' +
        `<tbody>${rowNumbers.map((number) => `<tr><td><p>${number}</p></td></tr>`).join('')}</tbody></table>`,
    );
  });

  test('keeps tables apart where a chunk ends with one', async () => {
    const table = `| ${'x'.repeat(20_000)} |\n|---|\n\n`;
    expect(await exportHtml(table.repeat(3))).toBe((await exportHtml(table)).repeat(3));
  });
});
