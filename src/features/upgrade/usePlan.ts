import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getPlan, type Plan } from '@/domain/plan';
import { getNextLocalMidnight, getRemainingCount } from '@/domain/quota';
import { useServices } from '@/services/services';
import { useStorage } from '@/storage/storage';
import { useStoredValue } from '@/storage/storedValue';

/** Returns the time, refreshed on focus, in the foreground, at local midnight and when Pro expires. */
export function useNow(): Date {
  const { clock } = useServices();
  const expiresAt = useStoredValue(useStorage().entitlement)?.expiresAt;
  const [now, setNow] = useState(() => clock.getNow());
  const refresh = useCallback(() => setNow(clock.getNow()), [clock]);

  useFocusEffect(refresh);

  useEffect(() => {
    const midnight = getNextLocalMidnight(now).getTime();
    const expiry = expiresAt ? Date.parse(expiresAt) : Infinity;
    const nextChange = expiry > now.getTime() ? Math.min(expiry, midnight) : midnight;
    const timer = setTimeout(refresh, nextChange - clock.getNow().getTime());
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, expiresAt, now, refresh]);

  return now;
}

export function usePlan(): Plan {
  return getPlan(useStoredValue(useStorage().entitlement), useNow());
}

/** Returns how many extractions are left today, or null when there is no limit. */
export function useRemainingCount(): number | null {
  const { entitlement, usage } = useStorage();
  const now = useNow();
  return getRemainingCount(getPlan(useStoredValue(entitlement), now), useStoredValue(usage), now);
}
