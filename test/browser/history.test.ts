import { receiveFile } from './support/exportSheet';
import { expect, test } from './support/previewApp';

test('a row shows the format of its last export', async ({ app }) => {
  await app.seedExtraction();
  await app.open('/history');
  await app.getButton(/^Lease/).click();
  await app.getButton('Export').click();
  await receiveFile(app);
  await app.getButton('Share').waitFor({ state: 'hidden' });

  await app.getButton('Back').click();

  await expect(app.getButton(/^Lease/)).toContainText('PDF');
});

test('cancelling the confirmation keeps a swiped row', async ({ app }) => {
  await app.seedExtraction();
  await app.open('/history');
  await app.drag(app.getButton(/^Lease/), { x: -150, y: 0 });

  await app.getButton('Cancel').click();

  await expect(app.getButton(/^Lease/)).toBeEnabled();
  expect(await app.listExtractionFiles()).toHaveLength(1);
});

test('a search without matches says so', async ({ app, page }) => {
  await app.seedExtraction();
  await app.open('/history');
  await page.getByRole('textbox').fill('mortgage');
  await expect(app.getText('No results')).toBeVisible();
});

test('only the rows near the screen are rendered', async ({ app }) => {
  for (let index = 0; index < 200; index++) await app.seedExtraction();
  await app.open('/history');
  await app
    .getButton(/^Lease/)
    .first()
    .waitFor();
  expect(await app.getButton(/^Lease/).count()).toBeLessThan(40);
});
