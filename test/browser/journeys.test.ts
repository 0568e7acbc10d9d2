import { readDocxAsHtml, readPdf, readXlsx } from '../readers/readExports';
import { expect, test } from './support/editorPage';
import { getFormatRow, receiveFile } from './support/exportSheet';
import type { PreviewApp } from './support/previewApp';

async function exportAfterBuyingPro(app: PreviewApp, fixtureName: string, formatName: string) {
  await app.open();
  await app.pickFiles('File', fixtureName);
  await app.getButton('Export').click();
  await getFormatRow(app, formatName).click();
  await app.getButton(/^Buy for/).click();
  await expect(getFormatRow(app, formatName)).toBeChecked();
  return (await receiveFile(app)).bytes;
}

test('a two-column paper becomes a Word document in reading order', async ({ app }) => {
  const html = await readDocxAsHtml(await exportAfterBuyingPro(app, 'two-columns.pdf', 'Word'));

  expect(html).toMatch(
    /^<p>The survey team reviewed the final estimate before the spring meeting\. The harbour office approved/,
  );
});

test('a bank statement of three pages becomes one Excel sheet with numeric amounts', async ({ app }) => {
  const sheets = await readXlsx(await exportAfterBuyingPro(app, 'bank-statement.pdf', 'Excel'));

  expect(sheets.map(({ data }) => data.length)).toEqual([91]);
  expect(sheets[0]!.data[0]).toEqual(['Date', 'Description', 'Paid out', 'Paid in', 'Balance']);
  expect(sheets[0]!.data[90]!.slice(1)).toEqual(['Card payment Corner Bakery 1089', 12.9, null, 1098.57]);
});

test('a correction to a scan reaches the exported PDF', async ({ app, editor }) => {
  await app.open();
  await app.pickFiles('File', 'stamped-scan.pdf');
  await app.waitForEditor();
  await editor.setMode('Rich text');

  await editor.typeOver('Schedule', 'Dates');
  await app.getButton('Export').click();

  const [page] = readPdf((await receiveFile(app)).bytes);
  expect(page?.text).toMatch(/Delivery Dates\nThe committee documented the final estimate/);
});
