import { Platform } from 'react-native';
import { StoreBilling } from '../../../modules/store-billing';
import { createStoreBilling } from './createStoreBilling';

jest.mock('../../../modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    listPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(),
    syncPurchases: jest.fn(),
  },
}));

const MONTHLY_ID = 'plainleaf.pro.monthly';
const YEARLY_ID = 'plainleaf.pro.yearly';
const NOW = '2027-03-01T12:00:00.000Z';
const billing = createStoreBilling({ getNow: () => new Date(NOW) });

const createPurchase = (fields = {}) => ({
  productId: MONTHLY_ID,
  isPending: false,
  expirationTime: null,
  unacknowledgedToken: null,
  ...fields,
});

function getEntitlementFor(...purchases) {
  StoreBilling.listPurchases.mockResolvedValue(purchases);
  return billing.currentEntitlement();
}

function buyWithResult(result) {
  StoreBilling.purchaseProduct.mockResolvedValue({ isCancelled: false, purchases: [], ...result });
  return billing.buy(MONTHLY_ID);
}

beforeEach(() => Object.values(StoreBilling).forEach((method) => method.mockReset()));

test('lists the yearly plan first, with the prices of the store', async () => {
  StoreBilling.getProducts.mockResolvedValue([
    { id: MONTHLY_ID, displayPrice: '3,99 €', price: 3.99 },
    { id: YEARLY_ID, displayPrice: '24,99 €', price: 24.99 },
  ]);

  expect(await billing.getProducts()).toEqual([
    { id: YEARLY_ID, period: 'year', displayPrice: '24,99 €', price: 24.99 },
    { id: MONTHLY_ID, period: 'month', displayPrice: '3,99 €', price: 3.99 },
  ]);
});

test('rejects when the store offers no plan', async () => {
  StoreBilling.getProducts.mockResolvedValue([]);

  await expect(billing.getProducts()).rejects.toThrow('none of the products');
});

test('uses the expiry that the App Store reports', async () => {
  const expiresAt = '2027-04-01T00:00:00.000Z';

  expect(await getEntitlementFor(createPurchase({ expirationTime: Date.parse(expiresAt) }))).toEqual({
    isPro: true,
    productId: MONTHLY_ID,
    expiresAt,
    lastVerifiedAt: NOW,
  });
});

test.each([
  ['without an expiry', null],
  ['in a billing grace period', Date.parse('2027-02-27')],
])('grants seven days for a subscription %s', async (_title, expirationTime) => {
  const { expiresAt } = await getEntitlementFor(createPurchase({ expirationTime }));

  expect(expiresAt).toBe('2027-03-08T12:00:00.000Z');
});

test('revokes Pro when the store lists no subscription', async () => {
  expect(await getEntitlementFor()).toMatchObject({ isPro: false, productId: null, expiresAt: null });
});

test('grants nothing for an unknown product', async () => {
  expect((await getEntitlementFor(createPurchase({ productId: 'other' }))).isPro).toBe(false);
});

test('rejects instead of revoking Pro when the store is unreachable', async () => {
  StoreBilling.listPurchases.mockRejectedValue(new Error('Disconnected'));

  await expect(billing.currentEntitlement()).rejects.toThrow('Disconnected');
});

test('acknowledges a purchase that completed while the app was closed', async () => {
  await getEntitlementFor(createPurchase({ unacknowledgedToken: 'token' }));

  expect(StoreBilling.acknowledgePurchase.mock.calls).toEqual([['token']]);
});

test('does not acknowledge a purchase that awaits payment', async () => {
  await getEntitlementFor(createPurchase({ isPending: true, unacknowledgedToken: 'token' }));

  expect(StoreBilling.acknowledgePurchase).not.toHaveBeenCalled();
});

test('grants a paid purchase whose acknowledgement fails', async () => {
  StoreBilling.acknowledgePurchase.mockRejectedValue(new Error('Disconnected'));

  const result = await buyWithResult({ purchases: [createPurchase({ unacknowledgedToken: 'token' })] });

  expect(result).toMatchObject({ status: 'purchased', entitlement: { isPro: true } });
});

test.each([
  ['payment on Google Play', [createPurchase({ isPending: true })]],
  ['approval on the App Store', []],
])('reports a purchase that awaits %s as pending', async (_title, purchases) => {
  expect(await buyWithResult({ purchases })).toEqual({ status: 'pending' });
});

test('reports a cancelled purchase', async () => {
  expect(await buyWithResult({ isCancelled: true })).toEqual({ status: 'cancelled' });
});

test('asks for the App Store sign-in on restore, and not on refresh', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await getEntitlementFor();
  await billing.restore();

  expect(StoreBilling.syncPurchases).toHaveBeenCalledTimes(1);
});
