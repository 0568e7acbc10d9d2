import { getFormatRow, LONG_MARKDOWN, receiveFile } from '../browser/support/exportSheet';
import { expect, test } from '../browser/support/previewApp';
import { readPdf } from '../readers/readExports';

test('6. A locked format opens Upgrade, and a free PDF has the watermark on each page', async ({ app }) => {
  await app.open(`/editor/${await app.seedExtraction({ markdown: LONG_MARKDOWN })}`);
  await app.getButton('Export').click();

  await getFormatRow(app, 'Word').click();
  await expect(app.getText('This export format is part of Pro.')).toBeVisible();
  await app.getButton('Close').last().click();

  await getFormatRow(app, 'PDF').click();
  const pages = readPdf((await receiveFile(app)).bytes);
  expect(pages.map((page) => page.text.endsWith('Created with the app'))).toEqual([true, true, true]);
});
