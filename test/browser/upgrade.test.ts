import { expect, test } from './support/previewApp';

const BUY_YEARLY = 'Buy for $24.99 a year';

test('buying at the limit returns to Home without a limit', async ({ app }) => {
  await app.seedUsedCount(5);
  await app.open();
  await app.getButton('Web URL').click();

  await app.getButton(BUY_YEARLY).click();

  await expect(app.getText('Unlimited')).toBeVisible();
});

test('high OCR quality is selected after buying Pro for it', async ({ app, page }) => {
  await app.open('/settings');
  await app.getButton(/^OCR quality/).click();
  await page.getByRole('radio', { name: 'High (300 DPI)' }).click();
  await expect(app.getText('High-quality OCR is part of Pro.')).toBeVisible();

  await app.getButton(BUY_YEARLY).click();

  await expect(page.getByRole('radio', { name: 'High (300 DPI)' })).toBeChecked();
});

test('a refused purchase shows a toast and stays on Upgrade', async ({ app }) => {
  await app.open('/upgrade', { purchaseOutcome: 'fail' });

  await app.getButton(BUY_YEARLY).click();

  await expect(app.getText(/^The store could not complete this/)).toBeVisible();
  await expect(app.getButton(BUY_YEARLY)).toBeEnabled();
});

test('a pending purchase unlocks Pro when the store confirms it', async ({ app }) => {
  await app.open('/upgrade', { purchaseOutcome: 'pending' });
  await app.getButton(BUY_YEARLY).click();
  await app.getText(/^Your purchase is waiting for approval/).waitFor();

  await app.setControls({ ownedPeriod: 'year' });

  await expect(app.getText('Unlimited')).toBeVisible();
});

test('the plans load on Retry once the store is reachable', async ({ app }) => {
  await app.open('/upgrade', { isStoreReachable: false });
  await app.getText(/^The store is not available/).waitFor();

  await app.setControls({ isStoreReachable: true });
  await app.getButton('Retry').click();

  await expect(app.getButton(BUY_YEARLY)).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ app }) => {
  await app.open('/upgrade');
  await app.getButton('Restore').click();
  await expect(app.getText('No subscription was found for this store account.')).toBeVisible();
});

test('Pro lapses at its expiry while the store is unreachable', async ({ app, page }) => {
  await app.open('/', { ownedPeriod: 'month' });
  await app.getText('Unlimited').waitFor();

  await app.setControls({ isStoreReachable: false, dayOffset: 31 });
  await page.reload();

  await expect(app.getText('5 of 5 left today')).toBeVisible();
});
