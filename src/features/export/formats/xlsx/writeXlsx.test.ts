import { exportMarkdown } from '../../../../../dev/node/exportMarkdown';
import { readXlsx, readZipEntry } from '../../../../../test/readers/readExports';

const TABLE = '| A |\n|---|\n| x |';
const exportXlsx = async (markdown) => (await exportMarkdown('xlsx', markdown)).content;
const exportSheets = async (markdown) => readXlsx(await exportXlsx(markdown));

test('each table is a sheet with its cells', async () => {
  expect(
    await exportSheets(`## Costs\n\n| Item | 2026 |\n|---|---|\n| **Roof** | 4,800.00 |\n\n${TABLE}`),
  ).toEqual([
    {
      sheet: 'Costs',
      data: [
        ['Item', '2026'],
        ['Roof', 4800],
      ],
    },
    { sheet: 'Table 2', data: [['A'], ['x']] },
  ]);
});

test('a document without tables is one sheet with a paragraph in each row', async () => {
  const sheets = await exportSheets('# Title\n\nFirst\nline\n\n1. Item');
  expect(sheets.map(({ data }) => data)).toEqual([[['Title'], ['First line'], ['1. Item']]]);
});

test('a heading that Excel refuses as a sheet name gives a numbered name', async () => {
  const headings = ['History', 'a/b', 'x'.repeat(32), 'Same', 'SAME', 'Table 7', "'a"];
  const sheets = await exportSheets(headings.map((heading) => `## ${heading}\n\n${TABLE}`).join('\n\n'));
  expect(sheets.map(({ sheet }) => sheet)).toEqual([
    'Table 1',
    'Table 2',
    'Table 3',
    'Same',
    'Table 5',
    'Table 6',
    'Table 7',
  ]);
});

test('a cell that starts with "=" is text, not a formula', async () => {
  const content = await exportXlsx('| A |\n|---|\n| =1+1 |');
  expect((await readXlsx(content))[0].data[1]).toEqual(['=1+1']);
  expect(readZipEntry(content, 'xl/worksheets/sheet1.xml')).not.toContain('<f>');
});

test("text over Excel's cell limit continues in the next row", async () => {
  const [{ data }] = await exportSheets(`| A | B |\n|---|---|\n| ${'x'.repeat(32_766)}😀y | b |\n| c | d |`);
  expect(data.slice(1)).toEqual([
    ['x'.repeat(32_766), 'b'],
    ['😀y', null],
    ['c', 'd'],
  ]);
});

test('the header row is frozen', async () => {
  expect(readZipEntry(await exportXlsx(TABLE), 'xl/worksheets/sheet1.xml')).toMatch(
    /<pane ySplit="1"[^>]*state="frozen"/,
  );
});

test('the header row repeats on each printed page of the sheets that have one', async () => {
  const content = await exportXlsx(`| |\n|---|\n| a |\n\n## Tenant's R&D\n\n${TABLE}`);
  expect(readZipEntry(content, 'xl/workbook.xml')).toContain(
    '</sheets><definedNames><definedName name="_xlnm.Print_Titles" localSheetId="1">' +
      "'Tenant''s R&amp;D'!$1:$1</definedName></definedNames>",
  );
});

test('an empty header row is left out', async () => {
  expect((await exportSheets('| | |\n|---|---|\n| a | 1 |'))[0].data).toEqual([['a', 1]]);
});

test('an empty document is one empty sheet', async () => {
  expect((await exportSheets('')).map(({ data }) => data)).toEqual([[]]);
});

describe('a workbook of several chunks', () => {
  const createNumbers = (length) => Array.from({ length }, (_, index) => index + 1);
  const formatTable = (rows) =>
    `| A | B |\n|---|---|\n${rows.map((row) => `| ${row.join(' | ')} |\n`).join('')}`;

  test('keeps the rows of a table that spans chunks in one sheet', async () => {
    const rows = createNumbers(2000).map((number) => (number % 3 ? [`é ${number}`, number] : [null, null]));
    expect(await exportSheets(formatTable(rows))).toEqual([
      { sheet: 'Table 1', data: [['A', 'B'], ...rows] },
    ]);
  });

  test('keeps the name and the cells of each sheet', async () => {
    const numbers = createNumbers(100);
    const markdown = numbers.map(
      (number) => `## R&D $& ${number}\n\n${formatTable([[`a${number}`, number]])}`,
    );
    expect(await exportSheets(markdown.join('\n'))).toEqual(
      numbers.map((number) => ({
        sheet: `R&D $& ${number}`,
        data: [
          ['A', 'B'],
          [`a${number}`, number],
        ],
      })),
    );
  });

  test('keeps the number format of a cell in the first and in the last chunk', async () => {
    const content = await exportXlsx(
      formatTable([['5%', 'a'], ...Array(2000).fill(['b', 'c']), ['d', '1.50']]),
    );
    const cellFormats = readZipEntry(content, 'xl/styles.xml')
      .split('<cellXfs')[1]
      .match(/<xf numFmtId="\d+"/g);
    const getCellFormat = (address) =>
      cellFormats[
        new RegExp(`r="${address}" s="(\\d+)"`).exec(readZipEntry(content, 'xl/worksheets/sheet1.xml'))[1]
      ];
    // SpreadsheetML's built-in format 9 is "0%", and 2 is "0.00".
    expect(['A2', 'B2003'].map(getCellFormat)).toEqual(['<xf numFmtId="9"', '<xf numFmtId="2"']);
  });
});
