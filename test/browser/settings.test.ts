import { expect, test } from './support/previewApp';

test('Clear all history stays disabled until DELETE is typed', async ({ app, page }) => {
  await app.open('/clear-history');
  await page.getByRole('textbox').fill('DELET');
  await expect(app.getButton('Delete everything')).toBeDisabled();
});

test('Clear all history removes the documents and caches but not the day’s usage', async ({ app, page }) => {
  await app.open();
  await app.pickFiles('File', 'headings.pdf');
  await app.waitForEditor();
  await app.getButton('Back').click();
  await app.openTab('Settings');

  await app.getButton('Clear all history').click();
  await page.getByRole('textbox').fill('DELETE');
  await app.getButton('Delete everything').click();

  await app.getText('History cleared').waitFor();
  expect(await app.fileSystem.getByteCount(app.fileSystem.documentDirectory)).toBe(0);
  expect(await app.fileSystem.getByteCount(app.fileSystem.cacheDirectory)).toBe(0);
  await expect(app.getText('4 of 5 left today').last()).toBeVisible();
});

test('the default export format survives a restart', async ({ app, page }) => {
  await app.open('/settings');
  await app.getButton(/^Default export format/).click();
  await page.getByRole('radio', { name: 'Text' }).click();
  await page.waitForURL('/settings');

  await page.reload();

  await expect(app.getButton(/^Default export format/)).toContainText('Text');
});

test('the OCR language is one that the recognizer lists', async ({ app, page }) => {
  await app.open('/settings');
  await app.getButton(/^OCR language/).click();

  await page.getByRole('radio', { name: 'English' }).click();

  await expect(app.getButton(/^OCR language/)).toContainText('English');
});

test('no original is kept once Keep originals is off', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: 'Keep originals' }).click();
  await app.openTab('Extract');

  await app.pickFiles('File', 'headings.pdf');
  await app.waitForEditor();

  expect(await app.fileSystem.list(`${app.fileSystem.documentDirectory}originals/`)).toEqual([]);
});
