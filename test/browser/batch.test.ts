import { expect, test } from './support/previewApp';

test('a done item opens its Editor', async ({ app, page }) => {
  await app.openAsPro();
  await app.pickFiles('File', 'headings.pdf', 'title-row.csv');
  await app.waitForDoubleTapTimeout();

  await app.getButton(/^headings.pdf/).click();

  await expect(page.getByText('## Scope of Work')).toBeVisible();
});

test('a locked PDF is retried with its password', async ({ app }) => {
  await app.openAsPro();
  await app.pickFiles('File', 'password.pdf', 'headings.pdf');

  await app.getButton('Retry password.pdf').click();
  await app.enterPassword('grüne Wiese 7');

  await expect(app.getText(/^Done · /)).toHaveCount(2);
});

test('the batch keeps running while Home is open, and Home links back to it', async ({ app }) => {
  const releaseRecognition = await app.holdRecognition();
  await app.openAsPro();
  await app.pickFiles('File', 'mixed.pdf', 'headings.pdf');
  await app.getButton('Back').click();

  releaseRecognition();
  await app.getButton(/2 of 2 finished/).click();

  await expect(app.getText(/^Done · /)).toHaveCount(2);
});

test('after a kill, the unfinished items show as interrupted', async ({ app, page }) => {
  await app.holdRecognition();
  await app.openAsPro();
  await app.pickFiles('File', 'headings.pdf', 'mixed.pdf', 'title-row.csv');
  await app.getText('Running · page 2 of 4').waitFor();

  await page.reload();

  await expect(app.getText(/^Done · /)).toHaveCount(1);
  await expect(app.getText('Interrupted')).toHaveCount(2);
});

test('more than 50 files are refused with a message', async ({ app }) => {
  await app.openAsPro();
  await app.pickFiles('File', ...Array(51).fill('title-row.csv'));
  await expect(app.getText('A batch holds up to 50 files. Choose fewer.')).toBeVisible();
});
