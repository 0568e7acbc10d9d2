import { expect, test } from './support/previewApp';

// The preview's `fontScale` control needs device mode.
test.use({ isMobile: true, viewport: { width: 320, height: 568 } });

test('content grows to twice its size', async ({ app }) => {
  await app.open('/history', { fontScale: 3 });
  await expect(app.getText(/^Everything you extract/)).toHaveCSS('font-size', '30px');
});

test('a footer grows to 1.3 times its size', async ({ app }) => {
  await app.open(`/editor/${await app.seedExtraction()}`, { fontScale: 3 });
  await expect(app.getText('Copy all')).toHaveCSS('font-size', '19.5px');
});

test('the document in the Editor follows the system text size', async ({ app, page }) => {
  await app.open(`/editor/${await app.seedExtraction()}`, { fontScale: 2 });
  await expect(page.locator('.editor-surface')).toHaveCSS('font-size', '32px');
});

test('two buttons stack when a label needs more than half of the row', async ({ app }) => {
  await app.open(`/export/${await app.seedExtraction()}`, { fontScale: 2 });

  const saveBox = (await app.getButton('Save to Files').boundingBox())!;

  expect(saveBox.width).toBe(280);
});
