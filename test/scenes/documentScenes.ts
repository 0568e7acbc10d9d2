import type { Page } from '@playwright/test';
import { LONG_MARKDOWN } from '../browser/support/exportSheet';
import type { Scenes } from './scene';

function waitForImage(page: Page, name: string) {
  return page.getByRole('img', { name }).evaluate((image: HTMLImageElement) => image.decode());
}

export const DOCUMENT_SCENES: Scenes = {
  'editor and export': async ({ app, page, capture, messages: { home, editor, common } }) => {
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
  },

  'low confidence and a failed save': async ({ app, page, capture, messages: { editor, common } }) => {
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
  },

  'an empty document, and Pro export': async ({ app, page, capture, messages }) => {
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
  },

  'missing documents': async ({ app, page, capture, messages: { editor, original } }) => {
    await app.open('/editor/deleted');
    await app.getText(editor.unavailable.missing.title).waitFor();
    await capture('editor-missing');
    await page.goto('/original/deleted');
    await app.getText(original.missingTitle).waitFor();
    await capture('original-missing');
  },

  'a long document with a damaged page': async ({
    app,
    page,
    capture,
    messages: { editor, common, original },
  }) => {
    const chapters = ['Definitions', 'Payment', 'Termination'].map(
      (title) => `## ${title}\n\n${LONG_MARKDOWN.repeat(12)}`,
    );
    const id = await app.seedExtraction(
      {
        title: 'Master services agreement between Harbour Lettings and its contractors',
        markdown: chapters.join(''),
        pageCount: 2,
      },
      [0, 1].map((index) => ({
        index,
        method: 'text',
        charCount: 30,
        confidence: null,
        doubtfulWords: [],
        isDamaged: index === 1,
      })),
    );
    await app.seedOriginal(id, 'corrupt.pdf');
    await app.open(`/editor/${id}`);
    await app.getButton(editor.notices.check).waitFor();
    await capture('editor-damaged-page');
    await app.getButton(editor.notices.dismiss).click();
    await page.getByRole('radio', { name: editor.modes.rich }).click();
    await app.getButton(editor.surface.nextSection).first().waitFor();
    await capture('editor-sections');
    await app.getButton(editor.original).click();
    await app.getButton(common.pageOf(1, 2)).click();
    await capture('original-page-failed', () => app.getText(original.pageFailed).first().waitFor());
  },

  'export steps': async ({ app, page, capture, messages }) => {
    await app.openAsPro(`/export/${await app.seedExtraction({ markdown: 'Hello ሰላም' })}`);
    const releaseFonts = await app.holdRequests('**/files/**/asset');
    await app.getButton(messages.export.share).click();
    await capture('export-running');
    releaseFonts();
    await app.getButton(messages.export.exportAnyway).waitFor();
    await capture('export-missing-characters');
    await app.setControls({ arePermissionsGranted: false });
    await page.getByRole('radio', { name: '.jpg' }).click();
    await app.getButton(messages.export.saveToPhotos).click();
    await capture('export-photos-denied');
  },

  'unavailable documents': async ({ app, page, capture, messages }) => {
    await app.fileSystem.write(`${app.fileSystem.documentDirectory}extractions/damaged.json`, '{');
    await app.open('/editor/damaged');
    await app.getText(messages.editor.unavailable.damaged.title).waitFor();
    await capture('editor-damaged');
    await page.goto('/export/deleted');
    await app.getText(messages.export.unavailableTitle).waitFor();
    await capture('export-missing');
  },
};
