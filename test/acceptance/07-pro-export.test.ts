import { getExportSheet, getFormatRow, receiveFile } from '../browser/support/exportSheet';
import { expect, test } from '../browser/support/previewApp';
import { readPdf, readXlsx } from '../readers/readExports';

const MARKDOWN = '| Item | Cost |\n|---|--:|\n| Roof | 4,800.00 |\n';

test("7. A Pro XLSX holds the table's cells, and a Pro PDF has no watermark", async ({ app }) => {
  await app.openAsPro(`/editor/${await app.seedExtraction({ markdown: MARKDOWN })}`);

  await app.getButton('Export').click();
  await getFormatRow(app, 'Excel').click();
  const sheets = await readXlsx((await receiveFile(app)).bytes);
  expect(sheets.map((sheet) => sheet.data)).toEqual([
    [
      ['Item', 'Cost'],
      ['Roof', 4800],
    ],
  ]);
  await expect(getExportSheet(app)).toBeHidden();

  await app.getButton('Export').click();
  await getFormatRow(app, 'PDF').click();
  const pages = readPdf((await receiveFile(app)).bytes);
  expect(pages.map((page) => page.text)).toEqual(['Item Cost\nRoof 4,800.00']);
});
