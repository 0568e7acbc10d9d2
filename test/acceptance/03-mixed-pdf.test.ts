import { expect, test } from '../browser/support/previewApp';

test('3. The scanned page of a mixed PDF is read by OCR and appears in order', async ({ app }) => {
  await app.open();

  await app.pickFiles('File', 'mixed.pdf');

  const { extraction } = await app.readExtractionFile(await app.waitForEditor());
  expect(extraction.ocrPageCount).toBe(1);
  expect(extraction.markdown).toMatch(/Scope of Work.*Delivery Schedule.*Payment Terms.*Closing Remarks/s);
});
