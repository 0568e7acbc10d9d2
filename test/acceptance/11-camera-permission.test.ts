import { expect, test } from '../browser/support/previewApp';

test('11. A denied camera shows its explanation with Open settings', async ({ app }) => {
  await app.open('/', { arePermissionsGranted: false });

  await app.getButton('Camera').click();

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});
