import type { FileChooser } from '@playwright/test';
import { expect, test, type PreviewApp } from './support/previewApp';
import { tapAgainWhenCovered, tapRapidly } from './support/rapidTaps';

function collectPickers(app: PreviewApp) {
  const pickers: FileChooser[] = [];
  app.page.on('filechooser', (picker) => pickers.push(picker));
  return pickers;
}

async function capturePages(app: PreviewApp, pageCount: number) {
  await app.open();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await app.pickFiles(pageNumber === 1 ? 'Camera' : 'Add page', 'page-photo.jpg');
    await app.getText(`Page ${pageNumber} of ${pageNumber}`).waitFor();
  }
}

for (const source of ['File', 'Photo library', 'Camera']) {
  test(`${source} opens one picker`, async ({ app }) => {
    const pickers = collectPickers(app);
    await app.open();
    await tapRapidly(app.getButton(source));
    await expect.poll(() => pickers.length).toBe(1);
  });
}

test('Web URL opens its sheet and leaves it open', async ({ app }) => {
  await app.open();
  await tapRapidly(app.getButton('Web URL'));
  await expect(app.getButton('Extract article')).toBeVisible();
});

test('Extract article saves one extraction', async ({ app, page }) => {
  await app.open('/web-url');
  await page.getByRole('textbox').fill('example.com');

  await tapRapidly(app.getButton('Extract article'));

  await app.waitForEditor();
  expect(await app.listExtractionFiles()).toHaveLength(1);
});

for (const tap of [tapRapidly, tapAgainWhenCovered]) {
  test(`the sample is extracted once (${tap.name})`, async ({ app }) => {
    await app.open();

    await tap(app.getButton(/^Try a sample/));
    await app.waitForEditor();
    await app.getButton('Back').click();

    await expect(app.getButton(/^Renovation proposal/)).toHaveCount(1);
  });

  test(`Use counts once and leaves no temporary file (${tap.name})`, async ({ app }) => {
    await capturePages(app, 1);

    await tap(app.getButton('Use'));
    await app.waitForEditor();
    await app.getButton('Back').click();

    await expect(app.getText('4 of 5 left today')).toBeVisible();
    await app.expectNoTemporaryFiles();
  });
}

test('Retry does not press the Cancel that replaces it', async ({ app }) => {
  await app.open('/', { network: 'offline' });
  await app.enterWebAddress('example.com');
  await app.getButton('Retry').waitFor();
  await app.setControls({ network: 'slow' });

  await tapRapidly(app.getButton('Retry'));

  await expect(app.getText('Loading the page')).toBeVisible();
});

test('Cancel returns to Home and leaves no temporary file', async ({ app, page }) => {
  const releaseRecognition = await app.holdRecognition();
  await app.open();
  await app.pickFiles('File', 'mixed.pdf');
  await page.getByLabel('Page 2, OCR, Reading').waitFor();

  await tapRapidly(app.getButton('Cancel'));
  releaseRecognition();

  await expect(app.getButton('File')).toBeVisible();
  await app.expectNoTemporaryFiles();
});

test('Back from a failure leaves no temporary file', async ({ app }) => {
  await app.open();
  await app.pickFiles('File', 'corrupt.pdf');

  await tapRapidly(app.getButton('Back'));

  await expect(app.getButton('File')).toBeVisible();
  await app.expectNoTemporaryFiles();
});

for (const action of ['Add page', 'Retake']) {
  test(`${action} opens the camera once`, async ({ app }) => {
    await capturePages(app, 1);
    const pickers = collectPickers(app);
    await tapRapidly(app.getButton(action));
    await expect.poll(() => pickers.length).toBe(1);
  });
}

test('Remove page removes one page', async ({ app }) => {
  await capturePages(app, 2);
  await tapRapidly(app.getButton('Remove page'));
  await expect(app.getText('Page 1 of 1')).toBeVisible();
});

test('discarding the pages while Use prepares them starts no extraction', async ({ app, page }) => {
  await capturePages(app, 1);
  const releaseEngine = await app.holdRequests('**/engine');
  await app.getButton('Use').click();
  // Without the removal, the held request still succeeds.
  await app.holdRequests('**/call/remove');
  await app.getButton('Close').click();
  await app.getButton('Discard').click();

  const response = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/engine'));
  releaseEngine();
  await response;
  await app.openTab('History');

  await expect(app.getText('No extractions yet')).toBeVisible();
});

test('Cancel all does not press the Done that replaces it', async ({ app }) => {
  await app.holdRecognition();
  await app.openAsPro();
  await app.pickFiles('File', 'mixed.pdf', 'headings.pdf');
  await app.getText('Running · page 2 of 4').waitFor();

  await tapRapidly(app.getButton('Cancel all'));

  await expect(app.getText('Cancelled')).toHaveCount(2);
});

test('Done closes the batch and leaves no temporary file', async ({ app }) => {
  await app.openAsPro();
  await app.pickFiles('File', 'corrupt.pdf', 'headings.pdf');

  await tapRapidly(app.getButton('Done'));

  await expect(app.getButton('File')).toBeVisible();
  await app.expectNoTemporaryFiles();
});

test('a batch row opens one Editor, and Back closes only that', async ({ app }) => {
  await app.openAsPro();
  await app.pickFiles('File', 'headings.pdf', 'title-row.csv');

  await tapRapidly(app.getButton(/^headings.pdf/));
  await app.waitForEditor();
  await tapRapidly(app.getButton('Back'));

  await expect(app.getText('2 of 2 finished')).toBeVisible();
  await expect(app.getButton('Done')).toBeVisible();
});

test('the Retry of a locked batch item opens one password prompt', async ({ app }) => {
  await app.openAsPro();
  await app.pickFiles('File', 'password.pdf', 'headings.pdf');

  await tapRapidly(app.getButton('Retry password.pdf'));
  await app.page.getByLabel('Password', { exact: true }).fill('grüne Wiese 7');
  await tapRapidly(app.getButton('Unlock'));

  await expect(app.getText(/^Done · /)).toHaveCount(2);
});
