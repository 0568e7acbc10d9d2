import { expect, test } from '../browser/support/previewApp';

test('1. A fresh install has an empty History and five extractions left', async ({ app }) => {
  await app.open();
  await expect(app.getText('5 of 5 left today')).toBeVisible();

  await app.openTab('History');

  await expect(app.getText('No extractions yet')).toBeVisible();
});
