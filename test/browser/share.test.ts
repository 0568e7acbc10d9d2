import { writeFile } from 'node:fs/promises';
import { expect, test } from './support/previewApp';

test('a shared file is extracted', async ({ app, page }) => {
  await app.open('/history');
  await app.shareFiles('headings.pdf');
  await expect(page.getByText('## Scope of Work')).toBeVisible();
});

test('a shared link is extracted', async ({ app, page }) => {
  await app.open();
  await app.shareText('Worth reading: https://example.com/bridges');
  await expect(page.getByText('# How bridges are inspected')).toBeVisible();
});

test('shared text without a link gets a message', async ({ app }) => {
  await app.open();
  await app.shareText('Buy milk');
  await expect(app.getText(/The shared text has no link/)).toBeVisible();
});

test('several shared files open Upgrade for a free user', async ({ app }) => {
  await app.open();
  await app.shareFiles('headings.pdf', 'title-row.csv');
  await expect(app.getText('Extracting several files at once is part of Pro.')).toBeVisible();
});

test('several shared files go to the batch queue for a Pro user', async ({ app }) => {
  await app.openAsPro();
  await app.shareFiles('headings.pdf', 'title-row.csv');
  await expect(app.getText('2 of 2 finished')).toBeVisible();
});

test('a share at the daily limit opens Upgrade', async ({ app }) => {
  await app.seedUsedCount(5);
  await app.open();
  await app.shareFiles('headings.pdf');
  await expect(app.getText(/^You have used today’s free extractions/)).toBeVisible();
});

test('a shared file of an unsupported type gets a message', async ({ app }, testInfo) => {
  const path = testInfo.outputPath('song.mp3');
  await writeFile(path, Buffer.concat([Buffer.from('ID3\x04'), Buffer.alloc(200)]));
  await app.open();

  await app.shareFiles(path);

  await expect(app.getText('This file type is not supported')).toBeVisible();
});

test('an open edit is saved before a share is extracted', async ({ app, page }) => {
  const id = await app.seedExtraction();
  await app.open(`/editor/${id}`);
  await page.getByRole('textbox', { name: 'Title' }).fill('Renamed');

  await app.shareText('https://example.com/bridges');
  await page.waitForURL((url) => !url.pathname.includes(id));

  expect((await app.readExtractionFile(id)).extraction.title).toBe('Renamed');
});

test('shared files are extracted after buying Pro for them', async ({ app }) => {
  await app.open();
  await app.shareFiles('headings.pdf', 'title-row.csv');

  await app.getButton(/^Buy for/).click();

  await expect(app.getText('2 of 2 finished')).toBeVisible();
});

test('a share closes the sheet that was open', async ({ app }) => {
  await app.open();
  await app.getButton('Web URL').click();
  await app.getButton('Extract article').waitFor();

  await app.shareText('https://example.com/bridges');
  await app.waitForEditor();
  await app.getButton('Back').click();

  await expect(app.page).toHaveURL('/');
});
