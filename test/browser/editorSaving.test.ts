import { expect, test, type EditorPage } from './support/editorPage';

const createOcrPage = (index: number, confidence: number, charCount = 500) =>
  ({ index, method: 'ocr', charCount, confidence, doubtfulWords: [] }) as const;

/** Makes an edit while timers are stopped, so that only an immediate save can store it. */
async function editWithoutAutosave(editor: EditorPage) {
  await editor.open('old text');
  await editor.select('old');
  await editor.app.page.evaluate(() => {
    const setRealTimeout = window.setTimeout;
    window.setTimeout = ((callback, delayMs) =>
      delayMs === 1000 ? 0 : setRealTimeout(callback, delayMs)) as never;
  });
  await editor.keyboard.type('new');
  await expect(editor.app.getText('Saving')).toBeVisible();
}

test('a changed title is saved', async ({ app, editor, page }) => {
  await editor.open('Text');
  await page.getByRole('textbox', { name: 'Title' }).fill('Signed lease');
  await expect(app.getText('Saved')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Signed lease');
});

for (const buttonName of ['Back', 'Copy all', 'Export']) {
  test(`${buttonName} saves at once`, async ({ app, editor }) => {
    await editWithoutAutosave(editor);
    await app.getButton(buttonName).click();
    await editor.expectStored('new text');
  });
}

test('going to the background saves at once', async ({ editor, page }) => {
  await editWithoutAutosave(editor);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await editor.expectStored('new text');
});

test('a failed write shows a toast and is retried', async ({ app, editor }) => {
  await editor.open('old text');
  await app.setControls({ areWritesFailing: true });
  await editor.typeOver('old', 'new');
  await expect(app.getText(/^Could not save/)).toBeVisible();
  await app.setControls({ areWritesFailing: false });
  await editor.expectStored('new text');
});

test('an edit that could not be written is shown on reopening', async ({ app, editor, page }) => {
  await editor.open('old text');
  await app.setControls({ areWritesFailing: true });
  await editor.typeOver('old', 'new');
  await app.getButton('Back').click();
  await expect(editor.text).toHaveCount(0);
  await page.getByRole('button', { name: /Lease/ }).first().click();
  await expect(editor.text).toHaveText('new text');
});

test('a deleted extraction says that it is gone', async ({ app }) => {
  await app.open('/editor/deleted');
  await expect(app.getText('This extraction is gone')).toBeVisible();
});

test('a damaged extraction says that it is damaged', async ({ app }) => {
  await app.fileSystem.write(`${app.fileSystem.documentDirectory}extractions/broken.json`, '{');
  await app.open('/editor/broken');
  await expect(app.getText('This extraction is damaged')).toBeVisible();
});

test('an extraction without text shows a notice until text is typed', async ({ app, editor }) => {
  await app.open(`/editor/${await app.seedExtraction({ markdown: '' }, [createOcrPage(0, 0, 0)])}`);
  await expect(app.getText(/^No text was found/)).toBeVisible();
  await editor.text.pressSequentially('Typed');
  await expect(app.getText(/^No text was found/)).toHaveCount(0);
});

test('Original is not offered without a kept original', async ({ app, editor }) => {
  await editor.open('Text');
  await expect(app.getButton('Original')).toHaveCount(0);
});

test('the low confidence notice names its pages and opens the first', async ({ app, page }) => {
  const id = await app.seedExtraction({}, [
    createOcrPage(0, 0.97),
    createOcrPage(1, 0.5),
    createOcrPage(2, 0.6),
  ]);
  await app.fileSystem.write(`${app.fileSystem.documentDirectory}originals/${id}/document.pdf`, '');
  await app.open(`/editor/${id}`);
  await expect(app.getText('Pages 2 and 3 were hard to read.')).toBeVisible();
  const openedUrl = page.waitForURL(new RegExp(`/original/${id}\\?page=1$`));
  await app.getButton('Check').click();
  await openedUrl;
});

test('the notice names a damaged page rather than one that was hard to read', async ({ app }) => {
  const pages = [createOcrPage(0, 0.5), { ...createOcrPage(1, 0.97), isDamaged: true }];
  await app.open(`/editor/${await app.seedExtraction({}, pages)}`);
  await expect(app.getText('Page 2 is damaged. Some text may be missing.')).toBeVisible();
});
