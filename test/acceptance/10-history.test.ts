import { expect, test } from '../browser/support/previewApp';

test('10. A row found by a word in its body is deleted by a swipe, and stays deleted', async ({
  app,
  page,
}) => {
  await app.seedExtraction({ title: 'Lease', markdown: 'The **deposit** is returned.' });
  await app.seedExtraction({ title: 'Invoice', markdown: 'Payable within 30 days.' });
  await app.seedExtraction({ title: 'Minutes', markdown: 'The board met in March.' });
  await app.open('/history');
  const rows = app.getButton(/1 page/);

  await page.getByRole('textbox').fill('deposit');
  await expect(rows).toHaveText([/^Lease/]);

  await app.drag(rows, { x: -150, y: 0 });
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(rows).toHaveCount(0);

  await page.reload();
  await expect(rows).toHaveCount(2);
  await expect(app.getText('Lease')).toBeHidden();
});
