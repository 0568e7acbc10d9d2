import { expect, test } from './support/editorPage';
import { getExportSheet, getFormatRow } from './support/exportSheet';
import { collectDownloads, tapAgainWhenCovered, tapRapidly } from './support/rapidTaps';

for (const tap of [tapRapidly, tapAgainWhenCovered]) {
  test(`Export opens one sheet and shares nothing (${tap.name})`, async ({ app, editor }) => {
    const downloads = collectDownloads(app);
    await editor.open('Rent');

    await tap(app.getButton('Export'));
    await app.getButton('Close').click();

    await expect(getExportSheet(app)).toHaveCount(0);
    expect(downloads).toEqual([]);
  });

  test(`Original opens once (${tap.name})`, async ({ app, editor }) => {
    const id = await app.seedExtraction({}, [
      { index: 0, method: 'text', charCount: 30, confidence: null, doubtfulWords: [] },
    ]);
    await app.seedOriginal(id, 'headings.pdf');
    await app.open(`/editor/${id}`);

    await tap(app.getButton('Original'));
    await app.getText('Page 1 of 1').waitFor();
    await app.getButton('Back').click();

    await expect(editor.text).toBeVisible();
  });
}

for (const destination of ['Share', 'Save to Files']) {
  test(`${destination} delivers one file and returns to the Editor`, async ({ app, editor }) => {
    const downloads = collectDownloads(app);
    await editor.open('Rent');
    await app.getButton('Export').click();
    await getFormatRow(app, 'Text').click();

    await tapRapidly(app.getButton(destination));

    await expect(getExportSheet(app)).toHaveCount(0);
    await expect(editor.text).toBeVisible();
    expect(downloads).toEqual(['Lease.txt']);
    expect((await app.readExtractionFile(editor.id)).exportRecords).toHaveLength(1);
  });
}

test('a locked format opens Upgrade once, and Close returns to the sheet', async ({ app }) => {
  await app.open(`/export/${await app.seedExtraction()}`);

  await tapRapidly(getFormatRow(app, 'Word'));
  await app.getButton(/^Buy for/).waitFor();
  await tapRapidly(app.getButton('Close'));

  await expect(getFormatRow(app, 'PDF')).toBeChecked();
});

test('Buy returns to the sheet and presses nothing in it', async ({ app }) => {
  const downloads = collectDownloads(app);
  await app.open(`/export/${await app.seedExtraction()}`);
  await getFormatRow(app, 'Markdown').click();

  await tapRapidly(app.getButton(/^Buy for/));

  await expect(getFormatRow(app, 'Markdown')).toBeChecked();
  expect(downloads).toEqual([]);
});

test('Restore stays on Upgrade when there is nothing to restore', async ({ app }) => {
  await app.open('/upgrade');
  await tapRapidly(app.getButton('Restore'));
  await expect(app.getText(/^No subscription was found/)).toHaveCount(1);
  await expect(app.getButton(/^Buy for/)).toBeEnabled();
});

test('Copy all copies and saves the latest edit', async ({ app, editor, page }) => {
  await editor.open('Rent is due');
  await editor.typeOver('due', 'paid');

  await tapRapidly(app.getButton('Copy all'));

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Rent is paid');
  await editor.expectStored('Rent is paid');
});

test('Replace all replaces once, also when the replacement contains the query', async ({ app, editor }) => {
  await editor.open('Rent is due');
  await editor.find('due', 'overdue');

  await tapRapidly(app.getButton('Replace all'));

  await editor.expectStored('Rent is overdue');
});

test('Next match steps once for each tap', async ({ app, editor }) => {
  await editor.open('a a a a a');
  await editor.find('a');
  await tapRapidly(app.getButton('Next match'), 3);
  await expect(app.getText('4 of 5')).toBeVisible();
});

test('a History row opens one Editor, and Back saves its edit', async ({ app, editor }) => {
  editor.id = await app.seedExtraction({ markdown: 'Rent is due' });
  await app.open('/history');

  await tapRapidly(app.getButton(/^Lease/));
  await editor.typeOver('due', 'paid');
  await tapRapidly(app.getButton('Back'));

  await expect(app.page.getByRole('tab', { name: 'History' })).toHaveAttribute('aria-selected', 'true');
  await editor.expectStored('Rent is paid');
});

test('Delete removes one extraction and opens no row under the dialog', async ({ app }) => {
  for (let index = 0; index < 8; index++) await app.seedExtraction();
  await app.open('/history');
  await app.drag(app.getButton(/^Lease/).first(), { x: -150, y: 0 });

  await tapRapidly(app.getButton('Delete'));

  await expect(app.getButton(/^Lease/)).toHaveCount(7);
  await expect.poll(() => app.listExtractionFiles()).toHaveLength(7);
});

test('Delete everything returns to Settings', async ({ app, page }) => {
  await app.seedExtraction();
  await app.open('/settings');
  await app.getButton('Clear all history').click();
  await page.getByRole('textbox').fill('DELETE');

  await tapRapidly(app.getButton('Delete everything'));

  await expect(app.getText('History cleared')).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('closing the sheet while History is cleared goes back once', async ({ app, page }) => {
  await app.open('/');
  await app.openTab('Settings');
  await app.getButton('Clear all history').click();
  await page.getByRole('textbox').fill('DELETE');
  const releaseRemoval = await app.holdRequests('**/call/remove');
  await app.getButton('Delete everything').click();
  await app.getButton('Close').click();

  releaseRemoval();

  await expect(app.getText('History cleared')).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('a setting opens its sheet, and a choice closes only that', async ({ app, page }) => {
  await app.open('/');
  await app.openTab('Settings');

  await tapRapidly(app.getButton(/^Default export format/));
  await tapRapidly(getFormatRow(app, 'Text'));

  await expect(page).toHaveURL('/settings');
  await expect(app.getButton(/^Default export format/)).toContainText('Text');
});
