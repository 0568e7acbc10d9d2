import { router } from 'expo-router';
import { goBack } from '@/design/navigation';
import type { Messages } from '@/i18n';

export type UpgradeReason = keyof Messages['upgrade']['reasons'];

let blockedAction: (() => void) | undefined;

/** `onUpgraded` runs if the user leaves Upgrade with Pro, so that what they shared or chose is not lost. */
export function openUpgrade(reason: UpgradeReason, onUpgraded?: () => void): void {
  blockedAction = onUpgraded;
  router.navigate({ pathname: '/upgrade', params: { reason } });
}

export function closeUpgradeWithPro(): void {
  const action = blockedAction;
  blockedAction = undefined;
  goBack();
  action?.();
}
