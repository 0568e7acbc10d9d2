import { readFile } from 'node:fs/promises';
import type { Download } from '@playwright/test';
import { DEFAULT_SETTINGS } from '@/domain/model';
import { readDocxAsHtml, readPdf } from '../readers/readExports';
import { getExportSheet, getFormatRow, LONG_MARKDOWN, receiveFile } from './support/exportSheet';
import { expect, test, type PreviewApp } from './support/previewApp';

const listTemporaryFiles = (app: PreviewApp) =>
  app.fileSystem.list(`${app.fileSystem.cacheDirectory}exports/`);
const readRecords = async (app: PreviewApp, id: string) => (await app.readExtractionFile(id)).exportRecords;

test('the default format from Settings is preselected', async ({ app }) => {
  await app.seedRecord('settings', { ...DEFAULT_SETTINGS, defaultExport: 'docx' });
  await app.openAsPro(`/export/${await app.seedExtraction()}`);
  await expect(getFormatRow(app, 'Word')).toBeChecked();
});

test('PDF is preselected when the default format is locked', async ({ app }) => {
  await app.seedRecord('settings', { ...DEFAULT_SETTINGS, defaultExport: 'docx' });
  await app.open(`/export/${await app.seedExtraction()}`);
  await expect(getFormatRow(app, 'PDF')).toBeChecked();
});

test('the locked format is selected after buying Pro', async ({ app }) => {
  await app.open(`/export/${await app.seedExtraction()}`);
  await getFormatRow(app, 'Word').click();
  await app.getButton(/^Buy for/).click();
  await expect(getFormatRow(app, 'Word')).toBeChecked();
  const { bytes } = await receiveFile(app);
  expect(await readDocxAsHtml(bytes)).toBe('<p>The deposit is returned within 30 days.</p>');
});

test('the file is named after the title, made safe', async ({ app }) => {
  await app.open(`/export/${await app.seedExtraction({ title: 'Договор 1/2: 50% #3' })}`);
  await getFormatRow(app, 'Text').click();
  expect((await receiveFile(app)).name).toBe('Договор 1 2 50% #3.txt');
});

test('a saved export is recorded, and its temporary file is removed', async ({ app }) => {
  const id = await app.seedExtraction();
  await app.open(`/export/${id}`);
  await app.page.getByLabel('File name').fill('Signed');
  await receiveFile(app, 'Save to Files');
  await expect(getExportSheet(app)).toBeHidden();
  expect(await app.readExtractionFile(id)).toMatchObject({
    extraction: { lastExportFormat: 'pdf' },
    exportRecords: [{ extractionId: id, format: 'pdf', fileName: 'Signed.pdf', watermarked: true }],
  });
  expect(await listTemporaryFiles(app)).toEqual([]);
});

test('a cancelled save dialog writes no record', async ({ app }) => {
  const id = await app.seedExtraction();
  await app.open(`/export/${id}`, { isSaveCancelled: true });
  await app.getButton('Save to Files').click();
  await expect(app.getButton('Save to Files')).toBeEnabled();
  expect(await readRecords(app, id)).toEqual([]);
});

test('a failed write shows a message and writes no record', async ({ app }) => {
  const id = await app.seedExtraction();
  await app.open(`/export/${id}`);
  await app.setControls({ areWritesFailing: true });
  await app.getButton('Share').click();
  await expect(app.getText(/^The export did not finish/)).toBeVisible();
  expect(await readRecords(app, id)).toEqual([]);
});

test('a cancelled export leaves no record and no file', async ({ app }) => {
  const id = await app.seedExtraction({ markdown: LONG_MARKDOWN.repeat(30) });
  await app.openAsPro(`/export/${id}`);
  await getFormatRow(app, 'Image').click();
  await app.getButton('Share').click();
  await expect.poll(() => listTemporaryFiles(app)).toHaveLength(1);
  await app.getButton('Cancel').click();
  await expect(app.getButton('Share')).toBeEnabled();
  await expect.poll(() => listTemporaryFiles(app)).toEqual([]);
  expect(await readRecords(app, id)).toEqual([]);
});

test('a PDF with characters that no font has is shared only after a warning', async ({ app }) => {
  await app.open(`/export/${await app.seedExtraction({ markdown: 'Hello ሰላም' })}`);
  await app.getButton('Share').click();
  await expect(app.getText(/cannot show some characters, such as ሰ ላ ም/)).toBeVisible();
  const [page] = readPdf((await receiveFile(app, 'Export anyway')).bytes);
  expect(page?.text).toContain('Hello ሰላም');
});

test('a JPG export is one image for each page, 1080 pixels wide', async ({ app }) => {
  const downloads: Download[] = [];
  app.page.on('download', (download) => downloads.push(download));
  await app.openAsPro(`/export/${await app.seedExtraction({ markdown: LONG_MARKDOWN })}`);
  await getFormatRow(app, 'Image').click();
  await app.getButton('Save to Photos').click();

  await expect
    .poll(() => downloads.map((download) => download.suggestedFilename()), { timeout: 120_000 })
    .toEqual(['Lease-1.jpg', 'Lease-2.jpg', 'Lease-3.jpg']);
  for (const download of downloads) {
    const width = await app.page.evaluate(
      async (bytes) => (await createImageBitmap(new Blob([new Uint8Array(bytes)]))).width,
      Array.from(await readFile(await download.path())),
    );
    expect(width).toBe(1080);
  }
});

test('a refused Photos permission offers Open settings', async ({ app }) => {
  await app.openAsPro(`/export/${await app.seedExtraction()}`);
  await app.setControls({ arePermissionsGranted: false });
  await getFormatRow(app, 'Image').click();
  await app.getButton('Save to Photos').click();
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('a deleted document shows a message', async ({ app }) => {
  await app.open('/export/deleted');
  await expect(app.getText('This document is not available')).toBeVisible();
});
