import { expect, test, type PreviewApp } from './support/previewApp';

async function openOriginal(app: PreviewApp, fixtureName: string) {
  await app.open();
  await app.pickFiles('File', fixtureName);
  const id = await app.waitForEditor();
  await app.getButton('Original').click();
  return id;
}

test('one tap in the Editor shows the first page of the PDF', async ({ app, page }) => {
  await openOriginal(app, 'headings.pdf');
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeInViewport();
});

test('each page names its method', async ({ app }) => {
  await openOriginal(app, 'mixed.pdf');
  await expect(app.getText('Read from the PDF’s text')).toBeVisible();

  await app.getButton('Next page').click();

  await expect(app.getText('Read with OCR')).toBeVisible();
});

test('a typed page number goes to that page', async ({ app, page }) => {
  await openOriginal(app, 'headings.pdf');

  await app.getButton('Page 1 of 3').click();
  await page.getByRole('textbox', { name: 'Go to page' }).fill('3');
  await app.getButton('Go').click();

  await expect(page.getByRole('img', { name: 'Page 3' })).toBeInViewport();
});

test('the original of a locked PDF asks for its password again', async ({ app, page }) => {
  await app.open();
  await app.pickFiles('File', 'password.pdf');
  await app.enterPassword('grüne Wiese 7');
  await app.getButton('Original').click();

  await app.enterPassword('grüne Wiese 7');

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeInViewport();
});

test('Read again with OCR makes a second extraction and leaves the first unchanged', async ({
  app,
  page,
}) => {
  const firstId = await openOriginal(app, 'searchable-scan.pdf');
  const firstFile = await app.readExtractionFile(firstId);

  await app.getButton('Read again with OCR').click();
  await page.waitForURL((url) => url.pathname.startsWith('/editor/') && !url.pathname.includes(firstId));

  expect((await app.readExtractionFile(await app.waitForEditor())).extraction.ocrPageCount).toBe(1);
  expect(await app.readExtractionFile(firstId)).toEqual(firstFile);
});

test('the doubtful words of a page are marked', async ({ app, page }) => {
  const doubtfulWords = [{ left: 0.1, top: 0.2, width: 0.2, height: 0.03 }];
  const id = await app.seedExtraction({}, [
    { index: 0, method: 'ocr', charCount: 9, confidence: 0.5, doubtfulWords },
  ]);
  await app.seedOriginal(id, 'headings.pdf');

  await app.open(`/original/${id}`);

  await expect(page.getByTestId('doubtfulWord')).toHaveCount(1);
});

test('Remove originals in Settings keeps the text', async ({ app }) => {
  const id = await app.seedExtraction();
  await app.seedOriginal(id, 'headings.pdf');
  await app.open('/settings');

  await app.getButton(/^Remove originals/).click();
  await app.getButton('Remove').click();

  await expect(app.getButton(/^Remove originals/)).toContainText('0 KB');
  expect(await app.listExtractionFiles()).toHaveLength(1);
});
