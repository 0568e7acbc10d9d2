import { expect, test } from '../browser/support/previewApp';

test('2. A text PDF opens in the Editor with its headings and counts once', async ({ app, page }) => {
  await app.open();

  await app.pickFiles('File', 'headings.pdf');

  await expect(page.getByText('## Scope of Work')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Markdown' })).toBeChecked();
  await app.getButton('Back').click();
  await expect(app.getText('4 of 5 left today')).toBeVisible();
});
