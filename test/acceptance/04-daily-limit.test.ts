import { expect, test } from '../browser/support/previewApp';

test('4. At the daily limit, File opens Upgrade and no picker', async ({ app, page }) => {
  let pickerCount = 0;
  page.on('filechooser', () => pickerCount++);
  await app.seedUsedCount(5);
  await app.open();

  await app.getButton('File').click();

  await expect(app.getText('Plainleaf Pro')).toBeVisible();
  expect(pickerCount).toBe(0);
});
