import sharp from 'sharp';
import { expect, test, type PreviewApp } from './support/previewApp';

async function capturePage(app: PreviewApp) {
  await app.open();
  await app.pickFiles('Camera', 'page-photo.jpg');
  await app.getText('Page 1 of 1').waitFor();
}

test('two photographed pages become one document with headings', async ({ app }) => {
  await capturePage(app);
  await app.pickFiles('Add page', 'page-photo.jpg');
  await app.getText('Page 2 of 2').waitFor();

  await app.getButton('Use').click();

  const { extraction } = await app.readExtractionFile(await app.waitForEditor());
  expect(extraction).toMatchObject({ sourceType: 'camera', pageCount: 2, ocrPageCount: 2 });
  expect(extraction.markdown).toContain('## Scope of work');
});

test('Back from the Editor of a photographed page goes to Home without a question', async ({ app }) => {
  await capturePage(app);
  await app.getButton('Use').click();
  await app.waitForEditor();

  await app.getButton('Back').click();

  await expect(app.getText('4 of 5 left today')).toBeVisible();
});

test('Cancel during OCR returns to the captured pages', async ({ app }) => {
  await app.holdRecognition();
  await capturePage(app);
  await app.getButton('Use').click();

  await app.getButton('Cancel').click();

  await expect(app.getText('Page 1 of 1')).toBeVisible();
});

test('a corner follows the finger', async ({ app, page }) => {
  await capturePage(app);
  const handle = page.getByTestId('cornerHandle').first();
  const start = (await handle.boundingBox())!;

  await app.drag(handle, { x: 40, y: 60 });

  await expect.poll(async () => (await handle.boundingBox())!.y - start.y).toBeGreaterThan(45);
});

test('leaving with a captured page asks first, and discarding removes the photo', async ({ app }) => {
  await capturePage(app);

  await app.getButton('Close').click();
  await app.getButton('Discard').click();

  await expect(app.getText('5 of 5 left today')).toBeVisible();
  await app.expectNoTemporaryFiles();
});

test('the camera opens on return from the system settings with the permission granted', async ({
  app,
  page,
}) => {
  await app.open('/', { arePermissionsGranted: false });
  await app.getButton('Camera').click();
  await app.getButton('Open settings').click();

  const picker = page.waitForEvent('filechooser');
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");

  expect((await picker).isMultiple()).toBe(false);
});

test('Add page explains a camera permission that was withdrawn', async ({ app }) => {
  await capturePage(app);
  await app.setControls({ arePermissionsGranted: false });

  await app.getButton('Add page').click();

  await expect(app.getText(/^Allow the camera in Settings/)).toBeVisible();
});

test('a photo without text saves an empty extraction and says so', async ({ app }, testInfo) => {
  const path = testInfo.outputPath('wall.png');
  await sharp({ create: { width: 400, height: 300, channels: 3, background: '#d8d4c8' } }).toFile(path);
  await app.open();

  await app.pickFiles('Photo library', path);

  await expect(app.getText(/^No text was found/)).toBeVisible();
  expect((await app.readExtractionFile(await app.waitForEditor())).extraction.markdown).toBe('');
});

test('the pages survive a kill while the system camera is open', async ({ app, page }) => {
  await capturePage(app);
  await Promise.all([page.waitForEvent('filechooser'), app.getButton('Add page').click()]);

  await page.goto('/');

  await expect(app.getText('Page 1 of 1')).toBeVisible();
});
