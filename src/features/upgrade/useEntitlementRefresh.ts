import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services';
import { useStorage } from '@/storage/storage';
import { refreshEntitlement } from './refreshEntitlement';

/** Asks the store at launch, on return to the foreground, and when it reports a change. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const { entitlement } = useStorage();

  useEffect(() => {
    const refresh = (): void => void refreshEntitlement(billing, entitlement);
    refresh();
    const unsubscribe = billing.subscribe(refresh);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [billing, entitlement]);
}
