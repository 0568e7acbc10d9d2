import type { Billing } from '@/services/billing';
import { openTestStorage } from '../../../test/fakes/openTestStorage';
import { refreshEntitlement } from './refreshEntitlement';

const FREE = { isPro: false, productId: null, expiresAt: null, lastVerifiedAt: '2027-01-10T00:00:00.000Z' };
const PRO = { ...FREE, isPro: true, productId: 'pro' };

const createBilling = (currentEntitlement: Billing['currentEntitlement']) =>
  ({ currentEntitlement }) as Billing;

test('revokes Pro when the store reports no subscription', async () => {
  const { entitlement } = await openTestStorage();
  await entitlement.set(PRO);
  await refreshEntitlement(
    createBilling(async () => FREE),
    entitlement,
  );
  expect(entitlement.get()).toEqual(FREE);
});

test('keeps the stored entitlement when the store is unreachable', async () => {
  const { entitlement } = await openTestStorage();
  await entitlement.set(PRO);
  await refreshEntitlement(
    createBilling(() => Promise.reject(new Error('Unreachable'))),
    entitlement,
  );
  expect(entitlement.get()).toEqual(PRO);
});

test('a slow answer does not undo a purchase that finished in the meantime', async () => {
  const { entitlement } = await openTestStorage();
  await refreshEntitlement(
    createBilling(() => entitlement.set(PRO).then(() => FREE)),
    entitlement,
  );
  expect(entitlement.get()).toEqual(PRO);
});
