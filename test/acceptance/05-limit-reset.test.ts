import { expect, test } from '../browser/support/previewApp';

test('5. The limit resets on the next day', async ({ app }) => {
  await app.seedUsedCount(5);
  await app.open();
  await expect(app.getText('0 of 5 left today')).toBeVisible();
  await app.openTab('History');

  await app.setControls({ dayOffset: 1 });
  await app.openTab('Extract');

  await expect(app.getText('5 of 5 left today')).toBeVisible();
});
