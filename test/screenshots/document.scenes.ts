import type { Page } from '@playwright/test';
import { test } from './capture';

function waitForImage(page: Page, name: string) {
  return page.getByRole('img', { name }).evaluate((image: HTMLImageElement) => image.decode());
}

test('editor and export', async ({ app, page, capture, messages: { home, editor, common } }) => {
  await app.open();
  await app.getText(home.sampleTitle).click();
  await page.getByText('## Scope of work').waitFor();
  await capture('editor-markdown');
  await page.getByRole('radio', { name: editor.modes.rich }).click();
  await capture('editor-rich');
  await page.getByText('Gutters', { exact: true }).click();
  await capture('editor-table');
  await app.getButton(editor.find.open).click();
  await page.getByRole('textbox', { name: editor.find.query, exact: true }).fill('roof');
  await capture('editor-find');
  await app.getButton(editor.find.close).click();
  await app.getButton(editor.export).click();
  await capture('export');
  await app.getButton(common.close).click();
  await app.getButton(editor.original).click();
  await capture('original', () => waitForImage(page, common.page(1)));
});

test('low confidence and a failed save', async ({ app, page, capture, messages: { editor, common } }) => {
  const doubtfulWords = [{ left: 0.325, top: 0.095, width: 0.16, height: 0.03 }];
  const id = await app.seedExtraction({ ocrPageCount: 1 }, [
    { index: 0, method: 'ocr', charCount: 30, confidence: 0.5, doubtfulWords },
  ]);
  await app.seedOriginal(id, 'headings.pdf');
  await app.open(`/editor/${id}`);
  await app.getButton(editor.notices.check).waitFor();
  await capture('editor-low-confidence');
  await app.getButton(editor.notices.check).click();
  await capture('original-doubtful', () => waitForImage(page, common.page(1)));
  await app.getButton(common.back).click();
  await app.setControls({ areWritesFailing: true });
  await page
    .getByRole('textbox', { name: editor.title, exact: true })
    .fill('Lease for the flat on Harbour Road');
  await app.getText(editor.saveFailed).waitFor();
  await capture('editor-save-failed');
});

test('an empty document, and Pro export', async ({ app, page, capture, messages }) => {
  await app.openAsPro(
    `/editor/${await app.seedExtraction({ markdown: '', sourceType: 'image', ocrPageCount: 1 })}`,
  );
  await app.getText(messages.editor.notices.noText).waitFor();
  await capture('editor-no-text');
  await app.getButton(messages.editor.export).click();
  await page.getByRole('radio', { name: '.jpg' }).click();
  await capture('export-pro');
  await app.setControls({ areWritesFailing: true });
  await page.getByRole('radio', { name: '.txt' }).click();
  await app.getButton(messages.export.share).click();
  await app.getText(messages.export.failed).waitFor();
  await capture('export-failed');
});

test('missing documents', async ({ app, page, capture, messages: { editor, original } }) => {
  await app.open('/editor/deleted');
  await app.getText(editor.unavailable.missing.title).waitFor();
  await capture('editor-missing');
  await page.goto('/original/deleted');
  await app.getText(original.missingTitle).waitFor();
  await capture('original-missing');
});
