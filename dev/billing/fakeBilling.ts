import { createStore, type StoreApi } from 'zustand';
import type { Entitlement } from '@/domain/model';
import type { Billing, Product } from '@/services/billing';
import type { Clock } from '@/services/clock';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = { year: 365, month: 30 };

const PRODUCTS: Product[] = [
  { id: 'fake.pro.yearly', period: 'year', displayPrice: '$24.99', price: 24.99 },
  { id: 'fake.pro.monthly', period: 'month', displayPrice: '$3.99', price: 3.99 },
];

export interface FakeStoreState {
  purchaseOutcome: 'succeed' | 'cancel' | 'fail' | 'pending';
  isStoreReachable: boolean;
  ownedPeriod: Product['period'] | null;
}

export const DEFAULT_STORE_STATE: FakeStoreState = {
  purchaseOutcome: 'succeed',
  isStoreReachable: true,
  ownedPeriod: null,
};

type FakeStore = Pick<StoreApi<FakeStoreState>, 'getState' | 'subscribe'> & {
  setState(state: Partial<FakeStoreState>): void;
};

/** A store with two products, whose behaviour follows `store`. */
export function createFakeBilling(
  clock: Clock,
  store: FakeStore = createStore(() => DEFAULT_STORE_STATE),
): Billing {
  async function checkReachable(): Promise<void> {
    if (!store.getState().isStoreReachable) throw new Error('The fake store is unreachable');
  }

  function getEntitlement(): Entitlement {
    const product = PRODUCTS.find(({ period }) => period === store.getState().ownedPeriod);
    const now = clock.getNow();
    return {
      isPro: product !== undefined,
      productId: product?.id ?? null,
      expiresAt: product
        ? new Date(now.getTime() + PERIOD_DAYS[product.period] * DAY_MS).toISOString()
        : null,
      lastVerifiedAt: now.toISOString(),
    };
  }

  return {
    getProducts: () => checkReachable().then(() => PRODUCTS),
    restore: () => checkReachable().then(getEntitlement),
    currentEntitlement: () => checkReachable().then(getEntitlement),
    openSubscriptionManagement: checkReachable,
    async buy(productId) {
      await checkReachable();
      const { purchaseOutcome } = store.getState();
      if (purchaseOutcome === 'fail') throw new Error('The fake store refused the purchase');
      if (purchaseOutcome === 'cancel') return { status: 'cancelled' };
      if (purchaseOutcome === 'pending') return { status: 'pending' };
      store.setState({ ownedPeriod: PRODUCTS.find(({ id }) => id === productId)?.period ?? null });
      return { status: 'purchased', entitlement: getEntitlement() };
    },
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.ownedPeriod !== previousState.ownedPeriod) listener();
      }),
  };
}
