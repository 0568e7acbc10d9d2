import { expect, test } from './support/previewApp';

test.use({ locale: 'de-DE' });

test('the interface and its dates follow the system language', async ({ app }) => {
  await app.seedExtraction({ createdAt: '2020-03-15T12:00:00.000Z', pageCount: 2 });
  await app.open('/history');
  await expect(app.getText('15. März 2020 · 2 Seiten')).toBeVisible();
});
