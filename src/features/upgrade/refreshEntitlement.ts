import type { Billing } from '@/services/billing';
import type { Storage } from '@/storage/storage';

/** Stores the store's current entitlement. When the store does not answer, the stored one stays. */
export async function refreshEntitlement(
  billing: Billing,
  entitlement: Storage['entitlement'],
): Promise<void> {
  const entitlementBefore = entitlement.get();
  try {
    const currentEntitlement = await billing.currentEntitlement();
    // A purchase that finished in the meantime is newer than this answer.
    const isOutdated = entitlement.get() !== entitlementBefore && !currentEntitlement.isPro;
    if (!isOutdated) await entitlement.set(currentEntitlement);
  } catch {
    // `getPlan` honours the stored entitlement until its `expiresAt`.
  }
}
