import { expect, test } from './support/previewApp';

test('an extracted PDF opens again from History after a restart', async ({ app, page }) => {
  await app.open();
  await app.pickFiles('File', 'headings.pdf');
  await app.waitForEditor();

  await page.goto('/history');
  await app.getButton(/^Renovation Proposal/).click();

  await expect(page.getByText('## Scope of Work')).toBeVisible();
});

test('the sample document does not count toward the daily limit', async ({ app, page }) => {
  await app.open();

  await app.getButton(/^Try a sample document/).click();
  await expect(page.getByText('## Scope of work')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getText('5 of 5 left today')).toBeVisible();
});

test('a locked PDF opens with its password after an incorrect one', async ({ app, page }) => {
  await app.open();
  await app.pickFiles('File', 'password.pdf');

  await app.enterPassword('wrong');
  await expect(app.getText('Incorrect password')).toBeVisible();
  await app.enterPassword('grüne Wiese 7');

  await expect(page.getByText('# Renovation Proposal')).toBeVisible();
});

test('a failed extraction does not count', async ({ app }) => {
  await app.open();
  await app.pickFiles('File', 'corrupt.pdf');
  await expect(app.getText('Could not read this file')).toBeVisible();

  await app.getButton('Back').click();

  await expect(app.getText('5 of 5 left today')).toBeVisible();
});

test('a PDF of 1,001 pages is too large', async ({ app }) => {
  await app.open();
  await app.pickFiles('File', '1001-pages.pdf');
  await expect(app.getText('File too large')).toBeVisible();
});

test('progress names the method of each page', async ({ app, page }) => {
  await app.holdRecognition();
  await app.open();

  await app.pickFiles('File', 'mixed.pdf');

  await expect(page.getByLabel('Page 1, Text, Done')).toBeVisible();
  await expect(page.getByLabel('Page 2, OCR, Reading')).toBeVisible();
});

test('Cancel during OCR saves nothing and leaves no working file', async ({ app, page }) => {
  const releaseRecognition = await app.holdRecognition();
  await app.open();
  await app.pickFiles('File', 'mixed.pdf');
  await page.getByLabel('Page 2, OCR, Reading').waitFor();

  await app.getButton('Cancel').click();
  releaseRecognition();

  await expect.poll(() => app.fileSystem.list(`${app.fileSystem.cacheDirectory}work/`)).toEqual([]);
  expect(await app.listExtractionFiles()).toEqual([]);
});

test('Retry reads a web page once the network is back', async ({ app, page }) => {
  await app.open('/', { network: 'offline' });
  await app.enterWebAddress(' example.com/bridges ');
  await app.getButton('Retry').waitFor();

  await app.setControls({ network: 'online' });
  await app.getButton('Retry').click();

  await expect(page.getByText('## What the inspector looks for')).toBeVisible();
});

test('an address that is not http or https gets an error beside the field', async ({ app }) => {
  await app.open();
  await app.enterWebAddress('ftp://example.com');
  await expect(app.getText('Enter an address that starts with http or https')).toBeVisible();
});

test('a link to the progress route starts nothing', async ({ app }) => {
  await app.open('/extract?requestKey=1&url=https://example.com');
  await expect(app.getText('5 of 5 left today')).toBeVisible();
});

test('a denied photo library shows its explanation', async ({ app }) => {
  await app.open('/', { arePermissionsGranted: false });
  await app.getButton('Photo library').click();
  await expect(app.getText('Photo access is off')).toBeVisible();
});

test('the counter resets at midnight while Home stays open', async ({ app, page }) => {
  await page.clock.install();
  await app.seedUsedCount(5);
  await app.open();
  await app.getText('0 of 5 left today').waitFor();

  await page.clock.fastForward('24:00:00');

  await expect(app.getText('5 of 5 left today')).toBeVisible();
});
