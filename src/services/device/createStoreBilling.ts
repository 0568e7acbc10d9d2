import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Entitlement } from '@/domain/model';
import { StoreBilling, type StorePurchase } from '../../../modules/store-billing';
import type { Billing, Product } from '../billing';
import type { Clock } from '../clock';

/** The subscriptions as they are named in App Store Connect and the Play Console. */
const PLANS: Pick<Product, 'id' | 'period'>[] = [
  { id: 'plainleaf.pro.yearly', period: 'year' },
  { id: 'plainleaf.pro.monthly', period: 'month' },
];

/** How long Pro lasts without another check, when the store confirms it but gives no future expiry. */
const ROLLING_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Google Play reports no expiry, and the App Store reports a past one during a billing grace period. */
function getExpirationTime({ expirationTime }: StorePurchase, now: Date): number {
  const isInFuture = expirationTime !== null && expirationTime > now.getTime();
  return isInFuture ? expirationTime : now.getTime() + ROLLING_VALIDITY_MS;
}

function createEntitlement(purchase: StorePurchase | undefined, now: Date): Entitlement {
  return {
    isPro: purchase !== undefined,
    productId: purchase?.productId ?? null,
    expiresAt: purchase ? new Date(getExpirationTime(purchase, now)).toISOString() : null,
    lastVerifiedAt: now.toISOString(),
  };
}

/**
 * Google Play refunds a purchase that is not acknowledged within three days. A failure here must not withhold Pro
 * from a user who has paid, and the next refresh tries again.
 */
async function acknowledgePurchases(purchases: StorePurchase[]): Promise<void> {
  const tokens = purchases.flatMap((purchase) => purchase.unacknowledgedToken ?? []);
  await Promise.allSettled(tokens.map((token) => StoreBilling.acknowledgePurchase(token)));
}

export function createStoreBilling(clock: Clock): Billing {
  async function acceptPurchases(purchases: StorePurchase[]): Promise<Entitlement> {
    const paidPurchases = purchases.filter(
      ({ productId, isPending }) => !isPending && PLANS.some((plan) => plan.id === productId),
    );
    await acknowledgePurchases(paidPurchases);
    return createEntitlement(paidPurchases[0], clock.getNow());
  }

  async function currentEntitlement(): Promise<Entitlement> {
    return acceptPurchases(await StoreBilling.listPurchases());
  }

  return {
    async getProducts() {
      const storeProducts = await StoreBilling.getProducts(PLANS.map((plan) => plan.id));
      const products = PLANS.flatMap((plan) => {
        const storeProduct = storeProducts.find(({ id }) => id === plan.id);
        return storeProduct ? { ...storeProduct, ...plan } : [];
      });
      if (products.length === 0) throw new Error('The store returned none of the products in PLANS');
      return products;
    },
    async buy(productId) {
      const { isCancelled, purchases } = await StoreBilling.purchaseProduct(productId);
      if (isCancelled) return { status: 'cancelled' };
      const entitlement = await acceptPurchases(purchases);
      return entitlement.isPro ? { status: 'purchased', entitlement } : { status: 'pending' };
    },
    async restore() {
      if (Platform.OS === 'ios') await StoreBilling.syncPurchases();
      return currentEntitlement();
    },
    currentEntitlement,
    subscribe(listener) {
      const subscription = StoreBilling.addListener('onStorePurchasesChanged', listener);
      return () => subscription.remove();
    },
    async openSubscriptionManagement() {
      await (Platform.OS === 'ios'
        ? StoreBilling.showManageSubscriptions()
        : openURL(PLAY_SUBSCRIPTIONS_URL));
    },
  };
}
