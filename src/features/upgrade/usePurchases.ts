import { useState } from 'react';
import { showToast } from '@/design/toast';
import { useSingleFlight } from '@/design/useSingleFlight';
import type { Entitlement } from '@/domain/model';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import { useStorage } from '@/storage/storage';

interface Purchases {
  isBusy: boolean;
  /** A purchase waits for approval or a deferred payment. */
  isPending: boolean;
  buy(productId: string): void;
  restore(): void;
}

export function usePurchases(): Purchases {
  const { billing } = useServices();
  const storage = useStorage();
  const messages = useMessages().upgrade;
  const [isPending, setIsPending] = useState(false);
  const { isRunning, run } = useSingleFlight(() => showToast('error', messages.storeFailed));

  async function storeEntitlement(entitlement: Entitlement): Promise<void> {
    // Pro holds in memory after a failed write, and the next launch asks the store again.
    await storage.entitlement.set(entitlement).catch(() => {});
    if (entitlement.isPro) showToast('success', messages.activated);
    else showToast('info', messages.nothingToRestore);
  }

  async function buy(productId: string): Promise<void> {
    const result = await billing.buy(productId);
    setIsPending(result.status === 'pending');
    if (result.status === 'purchased') await storeEntitlement(result.entitlement);
  }

  return {
    isBusy: isRunning,
    isPending,
    buy: (productId) => run(() => buy(productId)),
    restore: () => run(async () => storeEntitlement(await billing.restore())),
  };
}
