import { expect, test } from '../browser/support/previewApp';

test('9. A web address shows the offline message and saves nothing without a network', async ({ app }) => {
  await app.open('/', { network: 'offline' });

  await app.enterWebAddress('https://example.com/bridges');

  await expect(app.getText("You're offline — web extraction needs a connection")).toBeVisible();
  expect(await app.listExtractionFiles()).toEqual([]);
});
